import { buildActivity, buildEntry, WORK_ID } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { getSharedContent } from '../../test/workbook'
import { loadHasShareableNotes, sharePeriodNotes } from './sharePeriodNotes'

const WEEK = { kind: 'weekly', startDate: '2026-06-08', endDate: '2026-06-14' }
const ALL_OF_WEEK = { period: WEEK, activityIds: [] }
const STUDIO = buildActivity({ name: 'Studio' })

function buildMorning(date, fields) {
    return buildEntry({ start: `${date} 09:00`, end: `${date} 11:00`, ...fields })
}

describe('sharePeriodNotes', () => {
    it('shares one line for each shareable note of the period, oldest first', async () => {
        const context = await createTestContext({
            activities: [STUDIO],
            entries: [
                buildMorning('2026-06-10', { note: 'Lighting', activityId: STUDIO.id }),
                buildMorning('2026-06-09', { note: 'Dentist', isNotePrivate: true }),
                buildMorning('2026-06-08', { note: 'Inventory' }),
                buildMorning('2026-06-07', { note: 'Last week' }),
            ],
        })

        await sharePeriodNotes(context, ALL_OF_WEEK)

        expect(context.services.sharing.sharedTexts).toEqual([
            'Jun 8, 2026 · Work · 09:00–11:00 · Inventory\nJun 10, 2026 · Studio · 09:00–11:00 · Lighting',
        ])
    })

    it('leaves out the notes of a filtered-out activity', async () => {
        const context = await createTestContext({
            activities: [STUDIO],
            entries: [
                buildMorning('2026-06-08', { note: 'Inventory' }),
                buildMorning('2026-06-09', { note: 'Lighting', activityId: STUDIO.id }),
            ],
        })

        await sharePeriodNotes(context, { period: WEEK, activityIds: [STUDIO.id] })

        expect(context.services.sharing.sharedTexts).toEqual([
            'Jun 9, 2026 · Studio · 09:00–11:00 · Lighting',
        ])
    })

    it('shares nothing for a period that the open entry has not reached', async () => {
        const entries = [buildMorning('2026-06-05', { note: 'Call', end: null })]
        const context = await createTestContext({ entries, now: '2026-06-05 10:00' })

        expect(await sharePeriodNotes(context, ALL_OF_WEEK)).toEqual({ status: 'empty' })
    })

    it('shares very long text as a file', async () => {
        const note = 'x'.repeat(2000)
        const entries = Array.from({ length: 25 }, () => buildMorning('2026-06-08', { note }))
        const context = await createTestContext({ entries })

        await sharePeriodNotes(context, ALL_OF_WEEK)

        expect(context.services.sharing).toMatchObject({
            sharedTexts: [],
            sharedFiles: [{ mimeType: 'text/plain', uti: 'public.plain-text' }],
        })
        expect(getSharedContent(context.services).split('\n')).toEqual(
            Array(25).fill(`Jun 8, 2026 · Work · 09:00–11:00 · ${note}`),
        )
    })
})

describe('loadHasShareableNotes', () => {
    it.each([
        [true, 'a note', buildMorning('2026-06-08', { note: 'a' })],
        [true, 'a note on the open entry', buildMorning('2026-06-10', { note: 'a', end: null })],
        [false, 'no note', buildMorning('2026-06-08', {})],
        [false, 'a private note', buildMorning('2026-06-08', { note: 'a', isNotePrivate: true })],
        [false, 'a note in another period', buildMorning('2026-06-07', { note: 'a' })],
        [
            false,
            'a note in a filtered-out activity',
            buildMorning('2026-06-08', { note: 'a', activityId: STUDIO.id }),
        ],
    ])('is %s for %s', async (expectedResult, _, entry) => {
        const context = await createTestContext({ activities: [STUDIO], entries: [entry] })

        const result = await loadHasShareableNotes(context, {
            period: WEEK,
            activityIds: [WORK_ID],
        })

        expect(result).toBe(expectedResult)
    })
})
