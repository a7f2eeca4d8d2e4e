import { parseTime, setTimeZone } from '../../test/time'
import { getNextFireAt } from './weeklyTime'

describe('getNextFireAt', () => {
    // 2026-06-10 is a Wednesday.
    it.each([
        ['later today', [3], '2026-06-10 08:29', '2026-06-10 08:30'],
        ['next week at the very minute', [3], '2026-06-10 08:30', '2026-06-17 08:30'],
        ['the nearest of several weekdays', [1, 5], '2026-06-10 08:00', '2026-06-12 08:30'],
        ['Sunday for weekday 0', [0], '2026-06-10 08:00', '2026-06-14 08:30'],
        ['the same wall time across daylight saving', [1], '2026-03-07 09:00', '2026-03-09 08:30'],
    ])('returns %s', (_title, weekdays, now, expected) => {
        const fireAt = getNextFireAt({ weekdays, hour: 8, minute: 30 }, parseTime(now))

        expect(fireAt).toBe(parseTime(expected))
    })

    it('moves a skipped time forward by the gap', () => {
        const fireAt = getNextFireAt(
            { weekdays: [0], hour: 2, minute: 30 },
            parseTime('2026-03-07 12:00'),
        )

        expect(fireAt).toBe(parseTime('2026-03-08 03:30'))
    })

    it('does not fire again in a repeated hour', () => {
        const fireAt = getNextFireAt(
            { weekdays: [0], hour: 1, minute: 30 },
            parseTime('2026-11-01 01:10-05:00'),
        )

        expect(fireAt).toBe(parseTime('2026-11-08 01:30'))
    })

    it('uses the weekday of the local zone', () => {
        setTimeZone('Pacific/Auckland')

        const fireAt = getNextFireAt(
            { weekdays: [4], hour: 8, minute: 30 },
            Date.UTC(2026, 5, 10, 19),
        )

        expect(fireAt).toBe(Date.UTC(2026, 5, 10, 20, 30))
    })
})
