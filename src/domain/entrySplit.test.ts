import fc from 'fast-check'
import { buildEntry, buildTodayRange } from '../../test/builders'
import { parseTime } from '../../test/time'
import { DAY_MS } from './duration'
import { getDurationMs } from './entry'
import { splitAroundGap } from './entrySplit'
import { inferDateInRange, suggestBreak, suggestSplitTime } from './entrySplitDefaults'
import { resolveTimePair } from './manualEntry'
import { buildReport } from './report'
import type { TimeEntry } from './types'

const PROPERTY_OPTIONS = { seed: 20261101, numRuns: 200 }
const NOW_MS = Date.UTC(2027, 0, 1)
const lengthMs = fc.integer({ min: 1, max: DAY_MS })

/** The entries of the properties lie around the end of October and the clock change of Nov 1. */
function buildAutumnEntry(offsetMs: number, durationMs: number) {
    const entry = buildEntry({ start: '2026-10-30 12:00', end: '2026-10-30 12:00' })
    const startAt = entry.startAt + offsetMs
    return { ...entry, startAt, endAt: startAt + durationMs }
}

function getOctoberTotalMs(entries: TimeEntry[]) {
    const period = { kind: 'monthly', startDate: '2026-10-01', endDate: '2026-10-31' } as const
    return buildReport({ entries, period, roundingMin: 0, nowMs: NOW_MS }).totalMs
}

describe('splitAroundGap', () => {
    it('keeps the unrounded total of a period for any split', () => {
        const property = fc.property(lengthMs, lengthMs, lengthMs, (offsetMs, firstMs, lastMs) => {
            const entry = buildAutumnEntry(offsetMs, firstMs + lastMs)
            const splitAt = entry.startAt + firstMs

            const parts = splitAroundGap(entry, { startAt: splitAt, endAt: splitAt }, 'id', NOW_MS)

            expect(getOctoberTotalMs(parts)).toBe(getOctoberTotalMs([entry]))
        })

        fc.assert(property, PROPERTY_OPTIONS)
    })

    it('removes exactly the length of any break', () => {
        const property = fc.property(lengthMs, lengthMs, lengthMs, (firstMs, breakMs, lastMs) => {
            const entry = buildAutumnEntry(0, firstMs + breakMs + lastMs)
            const startAt = entry.startAt + firstMs

            const parts = splitAroundGap(entry, { startAt, endAt: startAt + breakMs }, 'id', NOW_MS)

            expect(parts.map((part) => getDurationMs(part, NOW_MS))).toEqual([firstMs, lastMs])
        })

        fc.assert(property, PROPERTY_OPTIONS)
    })

    it('gives the last part the UTC offset of its own start', () => {
        const entry = buildEntry({ start: '2026-10-31 22:00', end: '2026-11-01 06:00' })
        const splitAt = parseTime('2026-11-01 03:00')

        const parts = splitAroundGap(entry, { startAt: splitAt, endAt: splitAt }, 'id', NOW_MS)

        expect(parts.map((part) => part.tzOffsetMin)).toEqual([-240, -300])
    })
})

describe('suggestSplitTime', () => {
    it.each([
        ['08:07', '16:12', '12:00'],
        ['09:00', '09:20', '09:10'],
        ['09:00:10', '09:01:20', '09:01'],
    ])('splits %s–%s at %s', (start, end, expectedTime) => {
        expect(suggestSplitTime(buildTodayRange(start, end))).toBe(
            parseTime(`2026-06-10 ${expectedTime}`),
        )
    })
})

describe('suggestBreak', () => {
    it.each([
        ['08:00', '16:00', '12:00', '12:30'],
        ['09:00', '10:00', '09:30', '09:45'],
    ])('in %s–%s suggests %s–%s', (start, end, expectedStart, expectedEnd) => {
        const input = suggestBreak(buildTodayRange(start, end))

        expect(resolveTimePair(input.start, input.end)).toEqual(
            buildTodayRange(expectedStart, expectedEnd),
        )
    })
})

describe('inferDateInRange', () => {
    it.each([
        ['replaces the date in a night shift', '2026-06-02 06:00', '2026-06-02'],
        ['keeps the date in an entry of 71 h', '2026-06-04 21:00', '2026-06-03'],
    ])('%s', (_title, end, expectedDate) => {
        const range = { startAt: parseTime('2026-06-01 22:00'), endAt: parseTime(end) }
        const input = { date: '2026-06-03', time: { hour: 2, minute: 0 }, occurrence: null }

        expect(inferDateInRange(input, range).date).toBe(expectedDate)
    })
})
