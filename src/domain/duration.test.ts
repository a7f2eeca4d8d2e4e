import {
    formatDuration,
    formatSignedDuration,
    formatTimer,
    HOUR_MS,
    MINUTE_MS,
    parseDurationMinutes,
    roundDuration,
    SECOND_MS,
} from './duration'

describe('roundDuration', () => {
    it('rounds a tie up', () => {
        expect(roundDuration(7.5 * MINUTE_MS, 15)).toBe(15 * MINUTE_MS)
    })

    it('keeps every millisecond when rounding is off', () => {
        expect(roundDuration(1234, 0)).toBe(1234)
    })

    it.each([
        [1, 0],
        [7, 0],
        [8, 0.25],
        [22, 0.25],
        [23, 0.5],
        [37, 0.5],
        [38, 0.75],
        [52, 0.75],
        [53, 1],
        [60, 1],
    ])('rounds %i min to %d h by the quarter hour', (minutes, expectedHours) => {
        expect(roundDuration(minutes * MINUTE_MS, 15) / HOUR_MS).toBe(expectedHours)
    })

    it.each([
        [179, 0],
        [180, 0.1],
        [539, 0.1],
        [540, 0.2],
    ])('rounds %i s to %d h by the tenth of an hour', (seconds, expectedHours) => {
        expect(roundDuration(seconds * SECOND_MS, 6) / HOUR_MS).toBe(expectedHours)
    })
})

describe('formatDuration', () => {
    it.each([
        [0, '0:00'],
        [119_000, '0:02'],
        [3_599_000, '1:00'],
        [2277 * MINUTE_MS, '37:57'],
    ])('formats %i ms as %s', (durationMs, expectedText) => {
        expect(formatDuration(durationMs)).toBe(expectedText)
    })
})

describe('formatSignedDuration', () => {
    it.each([
        [80 * MINUTE_MS, '+1:20'],
        [-56 * MINUTE_MS, '−0:56'],
        [-20 * SECOND_MS, '0:00'],
    ])('formats %i ms as %s', (durationMs, expectedText) => {
        expect(formatSignedDuration(durationMs)).toBe(expectedText)
    })
})

describe('formatTimer', () => {
    it('counts completed seconds', () => {
        expect(formatTimer(5_262_999)).toBe('1:27:42')
    })
})

describe('parseDurationMinutes', () => {
    it.each(['1:30', '1.5', '1,5', '1h30', '90m', ' 1 h 30 min ', '1.5H', '90 min'])(
        'reads "%s" as 90 minutes',
        (text) => {
            expect(parseDurationMinutes(text)).toBe(90)
        },
    )

    it.each(['', 'soon', '1:75', '1:5', '1 30', '-1', '1e3'])('refuses "%s"', (text) => {
        expect(parseDurationMinutes(text)).toBeNull()
    })
})
