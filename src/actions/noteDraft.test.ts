import { buildActivity, buildEntry } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { failWrites } from '../../test/fakes/database'
import { runClockCommand, type ClockCommand } from './clockCommand'
import { saveNoteDrafts, setNoteDraft } from './noteDraft'

const STUDIO = buildActivity({ name: 'Studio' })
const OPEN_ENTRY = buildEntry({ start: '2026-06-10 09:00', end: null, note: 'Stored' })

async function createContextWithDraft(text: string) {
    const context = await createTestContext({ activities: [STUDIO], entries: [OPEN_ENTRY] })
    setNoteDraft(context, { entryId: OPEN_ENTRY.id, text, isPrivate: true })
    return { context, loadEntry: () => context.repository.entries.get(OPEN_ENTRY.id) }
}

describe('a note draft', () => {
    it.each([
        [' Review ', 'Review'],
        ['  ', null],
    ])('%j is stored as %j', async (text, note) => {
        const { context, loadEntry } = await createContextWithDraft(text)

        await saveNoteDrafts(context)

        expect(await loadEntry()).toMatchObject({ note, isNotePrivate: true })
    })

    it.each<ClockCommand>([
        { kind: 'clockOut' },
        { kind: 'startBreak' },
        { kind: 'toggle' },
        { kind: 'switchActivity', activityId: STUDIO.id },
    ])('is stored in the entry that $kind closes', async (command) => {
        const { context, loadEntry } = await createContextWithDraft('Review')

        await runClockCommand(context, command)

        expect(await loadEntry()).toMatchObject({ status: 'closed', note: 'Review' })
    })

    it('stays pending after a failed write', async () => {
        const { context, loadEntry } = await createContextWithDraft('Review')
        failWrites(context.services.database)
        await expect(saveNoteDrafts(context)).rejects.toThrow('disk is full')
        context.services.database.onStatement = null

        await saveNoteDrafts(context)

        expect(await loadEntry()).toMatchObject({ note: 'Review' })
    })

    it('that is typed during a save stays pending', async () => {
        const { context, loadEntry } = await createContextWithDraft('Rev')
        const firstSave = saveNoteDrafts(context)
        setNoteDraft(context, { entryId: OPEN_ENTRY.id, text: 'Review', isPrivate: false })
        await firstSave

        await saveNoteDrafts(context)

        expect(await loadEntry()).toMatchObject({ note: 'Review' })
    })

    it('does not overwrite a later edit once it is stored', async () => {
        const { context, loadEntry } = await createContextWithDraft('Review')
        await saveNoteDrafts(context)
        await context.repository.runTransaction(({ entries }) =>
            entries.update(OPEN_ENTRY.id, { note: 'Edited', updatedAt: 0 }),
        )

        await saveNoteDrafts(context)

        expect(await loadEntry()).toMatchObject({ note: 'Edited' })
    })
})
