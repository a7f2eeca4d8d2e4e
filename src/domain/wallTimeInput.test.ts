import { parseTime } from '../../test/time'
import {
    createWallTimeInput,
    getInputInstant,
    inferDate,
    inferRecentDate,
    type WallTimeInput,
} from './wallTimeInput'

const REPEATED_TIME = { date: '2026-11-01', time: { hour: 1, minute: 30 } }

describe('createWallTimeInput', () => {
    it('has no occurrence for a wall time that occurs once', () => {
        const input = createWallTimeInput(parseTime('2026-06-10 09:05:29'))

        expect(input).toEqual({
            date: '2026-06-10',
            time: { hour: 9, minute: 5 },
            occurrence: null,
        })
    })

    it.each([
        ['2026-11-01 01:30:29-04:00', 'first'],
        ['2026-11-01 01:30:00-05:00', 'second'],
    ])('marks %s as the %s occurrence', (text, occurrence) => {
        const input = createWallTimeInput(parseTime(text))

        expect(input).toEqual({ ...REPEATED_TIME, occurrence })
    })
})

describe('getInputInstant', () => {
    it.each<[string, WallTimeInput]>([
        ['an empty time', { date: '2026-06-10', time: null, occurrence: null }],
        [
            'the skipped Mar 8 02:30',
            { date: '2026-03-08', time: { hour: 2, minute: 30 }, occurrence: null },
        ],
        ['the repeated Nov 1 01:30 without an occurrence', { ...REPEATED_TIME, occurrence: null }],
    ])('returns null for %s', (_title, input) => {
        expect(getInputInstant(input)).toBeNull()
    })

    it('ignores the occurrence of a wall time that occurs once', () => {
        const input = { ...REPEATED_TIME, date: '2026-11-02', occurrence: 'second' } as const

        expect(getInputInstant(input)).toBe(parseTime('2026-11-02 01:30'))
    })
})

describe('inferDate', () => {
    it.each([
        ['2026-06-10 09:00', 17, 0, '2026-06-10'],
        ['2026-06-10 09:00', 9, 0, '2026-06-10'],
        ['2026-06-10 09:00', 8, 59, '2026-06-11'],
        ['2026-03-08 01:00', 2, 30, '2026-03-08'],
        ['2026-03-08 05:00', 2, 30, '2026-03-09'],
        ['2026-11-01 01:30-04:00', 1, 15, '2026-11-01'],
        ['2026-11-01 01:30-05:00', 1, 15, '2026-11-02'],
    ])('after %s dates %i:%i on %s', (anchorText, hour, minute, expectedDate) => {
        const anchor = createWallTimeInput(parseTime(anchorText))

        const input = inferDate({ time: { hour, minute }, occurrence: null }, anchor)

        expect(input.date).toBe(expectedDate)
    })

    it('keeps the date of an anchor that has no time', () => {
        const anchor = { date: '2026-06-10', time: null, occurrence: null }

        const input = inferDate({ time: { hour: 0, minute: 0 }, occurrence: null }, anchor)

        expect(input.date).toBe('2026-06-10')
    })

    it('dates an earlier time on the next day while the anchor has no occurrence', () => {
        const anchor = { ...REPEATED_TIME, occurrence: null }

        const input = inferDate({ time: { hour: 0, minute: 30 }, occurrence: null }, anchor)

        expect(input.date).toBe('2026-11-02')
    })
})

describe('inferRecentDate', () => {
    it.each([
        ['2026-06-10 00:20', 22, '2026-06-09'],
        ['2026-06-10 00:20', 0, '2026-06-10'],
        ['2026-06-10 15:00', 16, '2026-06-10'],
    ])('at %s dates hour %i on %s', (now, hour, expectedDate) => {
        const input = { time: { hour, minute: 0 }, occurrence: null }

        expect(inferRecentDate(input, parseTime(now)).date).toBe(expectedDate)
    })
})
