import { buildEntry } from '../../test/builders'
import { setTimeZone } from '../../test/time'
import { formatUtcOffset, getRecordedStart, isRecordedInOtherZone } from './recordedTime'

describe('isRecordedInOtherZone', () => {
    it.each([
        ['America/New_York', false],
        ['America/Chicago', true],
    ])('for a New York entry viewed in %s is %s', (timeZone, expected) => {
        const entry = buildEntry({ start: '2026-01-10 09:00', end: '2026-01-10 12:00' })
        setTimeZone(timeZone)

        expect(isRecordedInOtherZone(entry)).toBe(expected)
    })
})

describe('getRecordedStart', () => {
    it('returns the date and time at the recorded offset', () => {
        const entry = buildEntry({ start: '2026-06-09 20:00', end: null, tzOffsetMin: 330 })

        expect(getRecordedStart(entry)).toEqual({
            date: '2026-06-10',
            time: { hour: 5, minute: 30 },
        })
    })
})

describe('formatUtcOffset', () => {
    it.each([
        [330, 'UTC+5:30'],
        [0, 'UTC+0:00'],
        [-240, 'UTC−4:00'],
    ])('formats %i as %s', (offsetMin, expectedText) => {
        expect(formatUtcOffset(offsetMin)).toBe(expectedText)
    })
})
