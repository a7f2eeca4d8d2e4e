import { buildActivity, buildEntry } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { parseTime, setTimeZone } from '../../test/time'
import { formatSignedDuration, HOUR_MS } from '../domain/duration'
import { addDays } from '../domain/localDate'
import { loadBalance, loadWorkday } from './balance'
import { updateSettings } from './settings'

const EIGHT_HOURS = [{ effectiveDate: '2026-01-01', targetMinutes: 480 }]
const STUDIO = buildActivity({ name: 'Studio' })
const HOBBY = buildActivity({ name: 'Hobby', isIncludedInTarget: false })

function createTargetContext(setup) {
    return createTestContext({ dailyTargets: EIGHT_HOURS, activities: [STUDIO, HOBBY], ...setup })
}

async function loadBalanceText(setup) {
    const balanceMs = await loadBalance(await createTargetContext(setup))
    return balanceMs === null ? null : formatSignedDuration(balanceMs)
}

describe('loadBalance', () => {
    it('is +0:30 for one shift from 22:00 to 06:30', async () => {
        const entries = [buildEntry({ start: '2026-06-01 22:00', end: '2026-06-02 06:30' })]

        expect(await loadBalanceText({ entries })).toBe('+0:30')
    })

    it('keeps a night shift together across a switch of activity at 02:00', async () => {
        const entries = [
            buildEntry({ start: '2026-06-01 22:00', end: '2026-06-02 02:00' }),
            buildEntry({
                start: '2026-06-02 02:00',
                end: '2026-06-02 06:30',
                activityId: STUDIO.id,
            }),
        ]

        expect(await loadBalanceText({ entries })).toBe('+0:30')
    })

    it('counts 09:00 to 17:00 with a break from 12:00 to 12:30 as 7:30', async () => {
        const entries = [
            buildEntry({ start: '2026-06-01 09:00', end: '2026-06-01 12:00', endReason: 'break' }),
            buildEntry({ start: '2026-06-01 12:30', end: '2026-06-01 17:00' }),
        ]

        expect(await loadBalanceText({ entries })).toBe('−0:30')
    })

    it.each([
        ['a break of 8 h joins', 'break', '2026-06-02 06:00', '2026-06-02 10:00', '0:00'],
        ['a break of over 8 h separates', 'break', '2026-06-02 06:01', '2026-06-02 10:01', '−8:00'],
        [
            'a gap after a clock-out separates',
            'clockOut',
            '2026-06-02 00:30',
            '2026-06-02 04:30',
            '−8:00',
        ],
    ] as const)(
        '%s two entries on different days',
        async (_title, endReason, start, end, expectedText) => {
            const entries = [
                buildEntry({ start: '2026-06-01 18:00', end: '2026-06-01 22:00', endReason }),
                buildEntry({ start, end }),
            ]

            expect(await loadBalanceText({ entries })).toBe(expectedText)
        },
    )

    it('continues a shift from its latest end when entries overlap', async () => {
        const entries = [
            buildEntry({ start: '2026-06-01 20:00', end: '2026-06-02 02:00' }),
            buildEntry({ start: '2026-06-01 21:00', end: '2026-06-01 22:00' }),
            buildEntry({ start: '2026-06-02 02:00', end: '2026-06-02 04:00' }),
        ]

        expect(await loadBalanceText({ entries })).toBe('+1:00')
    })

    it('keeps a shift in progress when a closed entry starts inside its open entry', async () => {
        const entries = [
            buildEntry({ start: '2026-06-09 20:00', end: null }),
            buildEntry({ start: '2026-06-09 21:00', end: '2026-06-09 22:00' }),
        ]

        expect(await loadBalanceText({ entries })).toBe('0:00')
    })

    it('subtracts the target once for two shifts on one day', async () => {
        const entries = [
            buildEntry({ start: '2026-06-01 06:00', end: '2026-06-01 10:00' }),
            buildEntry({ start: '2026-06-01 16:00', end: '2026-06-01 21:00' }),
        ]

        expect(await loadBalanceText({ entries })).toBe('+1:00')
    })

    it('adds nothing for a day with only excluded activities', async () => {
        const entries = [
            buildEntry({
                start: '2026-06-01 09:00',
                end: '2026-06-01 10:00',
                activityId: HOBBY.id,
            }),
        ]

        expect(await loadBalanceText({ entries })).toBe('0:00')
    })

    it('lets an excluded entry join a shift without counting its time', async () => {
        const entries = [
            buildEntry({ start: '2026-06-01 20:00', end: '2026-06-01 23:00' }),
            buildEntry({
                start: '2026-06-01 23:00',
                end: '2026-06-02 01:00',
                activityId: HOBBY.id,
            }),
            buildEntry({ start: '2026-06-02 01:00', end: '2026-06-02 07:00' }),
        ]

        expect(await loadBalanceText({ entries })).toBe('+1:00')
    })

    it('ignores the rounding setting', async () => {
        const entries = [buildEntry({ start: '2026-06-01 09:00', end: '2026-06-01 17:07' })]

        expect(await loadBalanceText({ entries, settings: { roundingMin: 15 } })).toBe('+0:07')
    })

    it('uses elapsed time across a daylight-saving change', async () => {
        setTimeZone('Europe/Berlin')
        const entries = [buildEntry({ start: '2026-03-28 22:00', end: '2026-03-29 06:00' })]

        expect(await loadBalanceText({ entries })).toBe('−1:00')
    })

    it('leaves out today', async () => {
        const entries = [buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 10:00' })]

        expect(await loadBalanceText({ entries })).toBe('0:00')
    })

    it.each([
        ['is open', { end: null }, '0:00'],
        ['is on a break', { end: '2026-06-10 02:00', endReason: 'break' }, '0:00'],
        ['ends in the future', { end: '2026-06-10 05:00' }, '0:00'],
        ['has just ended', { end: '2026-06-10 03:00' }, '−3:00'],
    ] as const)("when last night's shift %s (%j) is %s", async (_title, fields, expectedText) => {
        const entries = [
            buildEntry({ start: '2026-06-09 22:00', end: '2026-06-09 23:00' }),
            buildEntry({ start: '2026-06-09 23:00', ...fields }),
        ]

        expect(await loadBalanceText({ entries, now: '2026-06-10 03:00' })).toBe(expectedText)
    })

    it('uses the target in effect on each day and skips days without one', async () => {
        const dailyTargets = [
            { effectiveDate: '2026-06-02', targetMinutes: 480 },
            { effectiveDate: '2026-06-03', targetMinutes: 0 },
            { effectiveDate: '2026-06-04', targetMinutes: 360 },
        ]
        const entries = ['01', '02', '03', '04'].map((day) =>
            buildEntry({ start: `2026-06-${day} 09:00`, end: `2026-06-${day} 17:30` }),
        )

        expect(await loadBalanceText({ entries, dailyTargets })).toBe('+3:00')
    })

    it('leaves out the rest of a shift that began before the first target', async () => {
        const entries = [
            buildEntry({ start: '2025-12-31 09:00', end: '2025-12-31 17:00', endReason: 'break' }),
            buildEntry({ start: '2026-01-01 00:30', end: '2026-01-01 02:00' }),
        ]

        expect(await loadBalanceText({ entries })).toBe('0:00')
    })

    it('adds a negative starting balance', async () => {
        const entries = [buildEntry({ start: '2026-06-01 09:00', end: '2026-06-01 18:00' })]

        expect(await loadBalanceText({ entries, settings: { startingBalanceMinutes: -150 } })).toBe(
            '−1:30',
        )
    })

    it.each([
        ['no target', []],
        [
            'a target that was turned off',
            [...EIGHT_HOURS, { effectiveDate: '2026-06-10', targetMinutes: 0 }],
        ],
        ['a target that starts tomorrow', [{ effectiveDate: '2026-06-11', targetMinutes: 480 }]],
    ])('is null with %s', async (_title, dailyTargets) => {
        expect(await loadBalanceText({ dailyTargets })).toBeNull()
    })

    describe('with more entries than one page', () => {
        // Three entries a shift put a page edge inside a shift, between two entries with one start.
        function createHistoryContext() {
            const entries = Array.from({ length: 700 }, (_, dayIndex) => {
                const date = addDays('2024-01-01', dayIndex)
                return [
                    buildEntry({ start: `${date} 09:00`, end: `${date} 13:00` }),
                    buildEntry({ start: `${date} 09:00`, end: `${date} 09:01` }),
                    buildEntry({ start: `${date} 13:00`, end: `${date} 17:00` }),
                ]
            }).flat()
            const dailyTargets = [{ effectiveDate: '2024-01-01', targetMinutes: 480 }]
            return createTargetContext({ entries, dailyTargets })
        }

        it('counts every entry once', async () => {
            expect(await loadBalance(await createHistoryContext())).toBe(700 * 60_000)
        })

        it('lets a write finish first', async () => {
            const context = await createHistoryContext()

            const firstResult = await Promise.race([
                loadBalance(context).then(() => 'balance'),
                updateSettings(context, { roundingMin: 5 }).then(() => 'write'),
            ])

            expect(firstResult).toBe('write')
        })
    })
})

describe('loadWorkday', () => {
    it("holds today's counted time and the start of the open entry", async () => {
        const context = await createTargetContext({
            entries: [
                buildEntry({ start: '2026-06-09 09:00', end: '2026-06-09 17:00' }),
                buildEntry({
                    start: '2026-06-10 07:00',
                    end: '2026-06-10 08:00',
                    activityId: HOBBY.id,
                }),
                buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 12:00' }),
                buildEntry({ start: '2026-06-10 13:00', end: null }),
            ],
        })

        expect(await loadWorkday(context)).toEqual({
            date: '2026-06-10',
            isTargetSet: true,
            targetMs: 8 * HOUR_MS,
            closedMs: 3 * HOUR_MS,
            runningSinceAt: parseTime('2026-06-10 13:00'),
        })
    })

    it('stays on yesterday during a night shift', async () => {
        const context = await createTargetContext({
            now: '2026-06-10 03:00',
            entries: [
                buildEntry({
                    start: '2026-06-09 22:00',
                    end: '2026-06-10 02:00',
                    endReason: 'break',
                }),
                buildEntry({ start: '2026-06-10 02:30', end: null }),
            ],
        })

        expect(await loadWorkday(context)).toMatchObject({
            date: '2026-06-09',
            closedMs: 4 * HOUR_MS,
        })
    })

    it('starts today at zero after a night shift has ended', async () => {
        const context = await createTargetContext({
            entries: [buildEntry({ start: '2026-06-09 22:00', end: '2026-06-10 06:30' })],
        })

        expect(await loadWorkday(context)).toMatchObject({ date: '2026-06-10', closedMs: 0 })
    })

    it('does not run while an excluded activity is open', async () => {
        const context = await createTargetContext({
            entries: [buildEntry({ start: '2026-06-10 13:00', end: null, activityId: HOBBY.id })],
        })

        expect((await loadWorkday(context)).runningSinceAt).toBeNull()
    })

    it('counts every activity toward 8 h when no target is set', async () => {
        const context = await createTargetContext({
            dailyTargets: [],
            entries: [
                buildEntry({
                    start: '2026-06-10 09:00',
                    end: '2026-06-10 10:00',
                    activityId: HOBBY.id,
                }),
            ],
        })

        expect(await loadWorkday(context)).toMatchObject({
            isTargetSet: false,
            targetMs: 8 * HOUR_MS,
            closedMs: HOUR_MS,
        })
    })
})
