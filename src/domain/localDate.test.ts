import { parseTime, setTimeZone } from '../../test/time'
import { getDayStartMs, isLocalDate } from './localDate'

describe('getDayStartMs', () => {
    it('starts September 6 at 01:00 in Santiago, where midnight is skipped', () => {
        setTimeZone('America/Santiago')

        expect(getDayStartMs('2026-09-06')).toBe(parseTime('2026-09-06 01:00-03:00'))
    })
})

describe('isLocalDate', () => {
    it.each([
        ['2028-02-29', true],
        ['2026-02-29', false],
        ['2026-6-1', false],
    ])('for %s is %s', (text, expectedResult) => {
        expect(isLocalDate(text)).toBe(expectedResult)
    })
})
