import fc from 'fast-check'
import { buildActivity, buildEntry, WORK_ID } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { parseTime, setTimeZone } from '../../test/time'
import { formatDuration, MINUTE_MS } from '../domain/duration'
import { createEntry } from '../domain/entry'
import { sumTimeOnDate } from '../domain/entryDay'
import { addDays } from '../domain/localDate'
import { loadEntryPage, loadNewerEndDate } from './entryPage'

const CAFE = buildActivity({ name: 'Café Müller' })

function getTotalMs(context, { date, entries, continuedEntries }) {
    return sumTimeOnDate([...entries, ...continuedEntries], date, context.services.getNowMs())
}

async function loadAllDays(context, params = {}) {
    const { days, nextEndDate } = await loadEntryPage(context, params)
    if (nextEndDate === null) return days
    return [...days, ...(await loadAllDays(context, { ...params, endDate: nextEndDate }))]
}

/** One `date entryCount total` line for each day. */
async function describeDays(setup, params = {}) {
    const context = await createTestContext({ activities: [CAFE], ...setup })
    const days = await loadAllDays(context, params)
    return days.map(
        (day) => `${day.date} ${day.entries.length} ${formatDuration(getTotalMs(context, day))}`,
    )
}

/** One shift from 22:00 to 06:00 on each of 50 nights, from April 1 to May 20. */
function buildNightShifts() {
    return Array.from({ length: 50 }, (_, dayIndex) => {
        const date = addDays('2026-04-01', dayIndex)
        return buildEntry({ start: `${date} 22:00`, end: `${addDays(date, 1)} 06:00` })
    })
}

describe('day totals', () => {
    it('lists an overnight entry under its start and splits its time at midnight', async () => {
        const entries = [buildEntry({ start: '2026-04-30 22:00', end: '2026-05-01 06:00' })]

        expect(await describeDays({ entries })).toEqual(['2026-05-01 0 6:00', '2026-04-30 1 2:00'])
    })

    it('adds nothing to the next day for an entry that ends at midnight', async () => {
        const entries = [buildEntry({ start: '2026-04-30 22:00', end: '2026-05-01 00:00' })]

        expect(await describeDays({ entries })).toEqual(['2026-04-30 1 2:00'])
    })

    it('lists a zero-length entry at midnight under the day that begins', async () => {
        const entries = [buildEntry({ start: '2026-05-01 00:00', end: '2026-05-01 00:00' })]

        expect(await describeDays({ entries })).toEqual(['2026-05-01 1 0:00'])
    })

    it('shows unrounded time', async () => {
        const entries = [buildEntry({ start: '2026-06-01 09:00', end: '2026-06-01 09:08' })]

        expect(await describeDays({ entries, settings: { roundingMin: 15 } })).toEqual([
            '2026-06-01 1 0:08',
        ])
    })

    it('rounds to a minute after summing', async () => {
        const entries = ['09', '10', '11'].map((hour) =>
            buildEntry({ start: `2026-06-01 ${hour}:00:00`, end: `2026-06-01 ${hour}:00:20` }),
        )

        expect(await describeDays({ entries })).toEqual(['2026-06-01 3 0:01'])
    })

    it('counts the open entry up to now on each day that it covers', async () => {
        const entries = [buildEntry({ start: '2026-06-08 16:00', end: null })]

        expect(await describeDays({ entries })).toEqual([
            '2026-06-10 0 15:00',
            '2026-06-09 0 24:00',
            '2026-06-08 1 8:00',
        ])
    })

    it.each([
        [
            'Europe/Berlin',
            '2022-03-26 22:00',
            '2022-03-27 06:00',
            ['2022-03-27 0 5:00', '2022-03-26 1 2:00'],
        ],
        ['Europe/Berlin', '2025-10-26 23:10', '2025-10-26 23:50', ['2025-10-26 1 0:40']],
        [
            'America/Santiago',
            '2026-09-05 22:00',
            '2026-09-06 03:00',
            ['2026-09-06 0 2:00', '2026-09-05 1 2:00'],
        ],
    ])(
        'follows daylight saving in %s from %s to %s',
        async (timeZone, start, end, expectedDays) => {
            setTimeZone(timeZone)

            expect(await describeDays({ entries: [buildEntry({ start, end })] })).toEqual(
                expectedDays,
            )
        },
    )

    it("groups by the device's current zone after travel", async () => {
        const entries = [buildEntry({ start: '2026-06-02 00:10', end: '2026-06-02 00:50' })]
        setTimeZone('America/Chicago')

        expect(await describeDays({ entries })).toEqual(['2026-06-01 1 0:40'])
    })
})

describe('paging', () => {
    it('is empty without entries', async () => {
        expect(await loadEntryPage(await createTestContext(), {})).toEqual({
            days: [],
            nextEndDate: null,
        })
    })

    it('reads only the newest days first', async () => {
        const context = await createTestContext({ entries: buildNightShifts() })

        const { days, nextEndDate } = await loadEntryPage(context, {})

        expect([days[0]?.date, days.at(-1)?.date, nextEndDate]).toEqual([
            '2026-05-21',
            '2026-05-01',
            '2026-04-30',
        ])
    })

    it('has complete totals on both sides of a page edge', async () => {
        const days = await describeDays({ entries: buildNightShifts() })

        expect(days.slice(20, 22)).toEqual(['2026-05-01 1 8:00', '2026-04-30 1 8:00'])
    })

    it('starts at endDate', async () => {
        const days = await describeDays({ entries: buildNightShifts() }, { endDate: '2026-04-02' })

        expect(days).toEqual(['2026-04-02 1 8:00', '2026-04-01 1 2:00'])
    })

    it.each([
        ['2026-04-10', '2026-04-09'],
        ['2026-05-15', '2026-04-30'],
    ])('with throughDate %s continues at %s', async (throughDate, expectedEndDate) => {
        const context = await createTestContext({ entries: buildNightShifts() })

        expect((await loadEntryPage(context, { throughDate })).nextEndDate).toBe(expectedEndDate)
    })

    it.each([
        ['2026-04-05', '2026-04-25'],
        ['2026-05-10', null],
    ])('moves endDate %s forward to %s', async (endDate, expectedEndDate) => {
        const context = await createTestContext({ entries: buildNightShifts() })

        expect(await loadNewerEndDate(context, { endDate })).toBe(expectedEndDate)
    })

    it('lists each matching entry once and all of its time, for any history', async () => {
        const spanArbitrary = fc.record({
            offsetMinutes: fc.integer({ min: 0, max: 30 * 1440 }),
            lengthMinutes: fc.integer({ min: 0, max: 3000 }),
            activityId: fc.constantFrom(WORK_ID, CAFE.id),
        })
        const property = fc.asyncProperty(
            fc.array(spanArbitrary, { minLength: 60, maxLength: 150 }),
            async (spans) => {
                const entries = spans.map(({ offsetMinutes, lengthMinutes, activityId }, index) => {
                    const startAt = parseTime('2026-02-20 00:00') + offsetMinutes * MINUTE_MS
                    const endAt = startAt + lengthMinutes * MINUTE_MS
                    return createEntry(
                        { id: String(index), activityId, startAt, endAt, source: 'live' },
                        0,
                    )
                })
                const context = await createTestContext({ activities: [CAFE], entries })
                const matches = spans.filter((span) => span.activityId === CAFE.id)

                const days = await loadAllDays(context, { activityIds: [CAFE.id] })

                expect(days.flatMap((day) => day.entries)).toHaveLength(matches.length)
                expect(days.reduce((sum, day) => sum + getTotalMs(context, day), 0)).toBe(
                    matches.reduce((sum, span) => sum + span.lengthMinutes * MINUTE_MS, 0),
                )
            },
        )

        await fc.assert(property, { seed: 1, numRuns: 20 })
    })
})

describe('search', () => {
    function buildNotes() {
        return [
            buildEntry({
                start: '2026-06-01 09:00',
                end: '2026-06-01 10:00',
                note: 'Résumé, 50% done',
            }),
            buildEntry({
                start: '2026-06-02 09:00',
                end: '2026-06-02 10:00',
                note: "Straße's file_name",
            }),
            buildEntry({ start: '2026-06-03 09:00', end: '2026-06-03 10:00', activityId: CAFE.id }),
            buildEntry({
                start: '2026-06-03 11:00',
                end: '2026-06-03 13:00',
                note: 'Call the cafe',
            }),
        ]
    }

    it.each([
        ['RESUME', ['2026-06-01 1 1:00']],
        [' strasse ', ['2026-06-02 1 1:00']],
        ['%', ['2026-06-01 1 1:00']],
        ['_', ['2026-06-02 1 1:00']],
        ["'", ['2026-06-02 1 1:00']],
        ['muller', ['2026-06-03 1 1:00']],
        ['café', ['2026-06-03 2 3:00']],
        ['r_sum', []],
        ['done resume', ['2026-06-01 1 1:00']],
        ['work cafe', ['2026-06-03 1 2:00']],
    ])('for "%s" finds %j', async (searchText, expectedDays) => {
        expect(await describeDays({ entries: buildNotes() }, { searchText })).toEqual(expectedDays)
    })

    it('stays within the activity filter', async () => {
        const days = await describeDays(
            { entries: buildNotes() },
            { searchText: 'cafe', activityIds: [WORK_ID] },
        )

        expect(days).toEqual(['2026-06-03 1 2:00'])
    })
})
