import { buildEntry } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { getDateRange } from '../domain/localDate'

const JUNE = getDateRange('2026-06-01', '2026-06-30')
const MORNING = { start: '2026-06-10 09:00', end: '2026-06-10 10:00' }

describe('entry table', () => {
    it('reads an entry back as it was inserted', async () => {
        const entry = buildEntry({
            ...MORNING,
            note: 'Rota',
            isNotePrivate: true,
            isTimeEdited: true,
        })
        const { repository } = await createTestContext({ entries: [entry] })

        expect(await repository.entries.get(entry.id)).toEqual(entry)
    })

    it.each([
        ['a new note', { note: 'Invoice' }, 'invoice', 1],
        ['a new note', { note: 'Invoice' }, 'rota', 0],
        ['no note', { note: null }, 'rota', 0],
        ['another column', { isNotePrivate: true }, 'rota', 1],
    ])(
        'after an update with %s (%j) a search for "%s" finds %i',
        async (_title, changes, text, expectedCount) => {
            const entry = buildEntry({ ...MORNING, note: 'Rota' })
            const { repository } = await createTestContext({ entries: [entry] })

            await repository.runTransaction(({ entries }) =>
                entries.update(entry.id, { ...changes, updatedAt: 1 }),
            )

            const filter = { searchTerms: [{ text, matchingActivityIds: [] }] }
            expect(await repository.entries.listMatchesInRange(JUNE, filter)).toHaveLength(
                expectedCount,
            )
        },
    )

    it.each([
        [null, ['a', 'b']],
        ['a', ['b', 'c']],
    ])('lists entries with one start after cursor id %s as %j', async (cursorId, expectedIds) => {
        const entries = ['c', 'a', 'b'].map((id) => buildEntry({ ...MORNING, id }))
        const { repository } = await createTestContext({ entries })
        const cursor = entries.find(({ id }) => id === cursorId) ?? null

        const page = await repository.entries.listAfter(cursor, 2)

        expect(page.map(({ id }) => id)).toEqual(expectedIds)
    })

    it('extends a page of spans over all entries that share its last start', async () => {
        const entries = [
            buildEntry(MORNING),
            buildEntry(MORNING),
            buildEntry({ start: '2026-06-10 11:00', end: null }),
        ]
        const { repository } = await createTestContext({ entries })

        expect(await repository.entries.listSpansAfter(0, 1)).toHaveLength(2)
    })
})
