import { buildEntry } from '../../test/builders'
import { parseTime } from '../../test/time'
import { HOUR_MS } from './duration'
import { buildReport } from './report'
import { getAveragePerWorkedDayMs } from './reportSubtotals'

const WEEK = { kind: 'weekly', startDate: '2026-06-08', endDate: '2026-06-14' }

function buildWeekReport(entries) {
    return buildReport({
        entries,
        period: WEEK,
        roundingMin: 0,
        nowMs: parseTime('2026-06-10 15:00'),
    })
}

describe('getAveragePerWorkedDayMs', () => {
    it('leaves out days without time', () => {
        const report = buildWeekReport([
            buildEntry({ start: '2026-06-08 09:00', end: '2026-06-08 17:00' }),
            buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 13:00' }),
        ])

        expect(getAveragePerWorkedDayMs(report)).toBe(6 * HOUR_MS)
    })

    it('is 0 for an empty period', () => {
        expect(getAveragePerWorkedDayMs(buildWeekReport([]))).toBe(0)
    })
})
