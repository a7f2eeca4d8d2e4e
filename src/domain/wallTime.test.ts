import { parseTime, setTimeZone } from '../../test/time'
import { getUtcOffsetMin, resolveWallTime } from './wallTime'

describe('resolveWallTime', () => {
    it('finds one instant on an ordinary day', () => {
        expect(resolveWallTime('2026-06-10', { hour: 9, minute: 0 })).toEqual([
            parseTime('2026-06-10 13:00Z'),
        ])
    })

    it('finds none for a skipped time', () => {
        expect(resolveWallTime('2026-03-08', { hour: 2, minute: 30 })).toEqual([])
    })

    it('finds both instants of a repeated time, earliest first', () => {
        expect(resolveWallTime('2026-11-01', { hour: 1, minute: 30 })).toEqual([
            parseTime('2026-11-01 05:30Z'),
            parseTime('2026-11-01 06:30Z'),
        ])
    })

    it('finds one instant after the change on the day of a change', () => {
        expect(resolveWallTime('2026-11-01', { hour: 7, minute: 30 })).toEqual([
            parseTime('2026-11-01 12:30Z'),
        ])
    })
})

describe('getUtcOffsetMin', () => {
    it.each([
        ['America/New_York', -240],
        ['Asia/Kolkata', 330],
        ['UTC', 0],
    ])('in %s is %i', (timeZone, expectedOffsetMin) => {
        setTimeZone(timeZone)

        expect(getUtcOffsetMin(parseTime('2026-06-10 12:00Z'))).toBe(expectedOffsetMin)
    })
})
