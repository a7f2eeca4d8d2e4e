import { buildActivity, buildEntry, buildPayRate } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { HOUR_MS } from '../domain/duration'
import { loadReport } from './report'

const JUNE = { kind: 'monthly', startDate: '2026-06-01', endDate: '2026-06-30' }
const WEEK = { kind: 'weekly', startDate: '2026-06-08', endDate: '2026-06-14' }

async function loadReportOf(period, setup, activityIds = []) {
    const context = await createTestContext(setup)
    return loadReport(context, { period, activityIds, nowMs: context.services.nowMs })
}

function buildWorkday(date, fields = {}) {
    return buildEntry({ start: `${date} 09:00`, end: `${date} 17:00`, ...fields })
}

describe('loadReport', () => {
    it('applies the rounding of the settings', async () => {
        const entries = [buildEntry({ start: '2026-06-09 09:00', end: '2026-06-09 09:53' })]

        const { report } = await loadReportOf(WEEK, { entries, settings: { roundingMin: 15 } })

        expect(report.totalMinutes).toBe(60)
    })

    it('applies the activity filter to this period and the previous one', async () => {
        const studio = buildActivity({ name: 'Studio' })
        const entries = ['2026-06-01', '2026-06-02', '2026-06-08'].map((date) =>
            buildWorkday(date, { activityId: studio.id }),
        )

        const data = await loadReportOf(
            WEEK,
            {
                activities: [studio],
                entries: [...entries, buildWorkday('2026-06-03'), buildWorkday('2026-06-09')],
            },
            [studio.id],
        )

        expect([data.previousTotalMinutes, data.report.totalMinutes]).toEqual([960, 480])
    })

    it('counts hours before the period toward the overtime of its first week', async () => {
        const payRates = [
            buildPayRate({
                hourlyRateMinorUnits: 1000,
                overtimeThresholdMinutes: 600,
                overtimeMultiplierPercent: 150,
            }),
        ]
        const may = { kind: 'monthly', startDate: '2026-05-01', endDate: '2026-05-31' }

        const { pay } = await loadReportOf(may, {
            payRates,
            entries: [buildWorkday('2026-04-30'), buildWorkday('2026-05-01')],
        })

        expect(pay?.overtimeMs).toBe(6 * HOUR_MS)
    })

    it('clips the last week of a month to the month', async () => {
        const { weeks } = await loadReportOf(JUNE, {
            entries: [buildWorkday('2026-06-30'), buildWorkday('2026-07-01')],
        })

        expect(weeks.at(-1)).toEqual({
            startDate: '2026-06-29',
            endDate: '2026-06-30',
            minutes: 480,
        })
    })

    it('has no weekly subtotals for one week', async () => {
        const { weeks } = await loadReportOf(WEEK, { entries: [buildWorkday('2026-06-09')] })

        expect(weeks).toEqual([])
    })

    it.each([
        ['a month', '2026-06-01', '2026-06-30', 30],
        ['a year', '2026-01-01', '2026-12-31', 12],
        ['five years', '2022-01-01', '2026-12-31', 5],
    ])('draws %s (%s to %s) as %i bars', async (_name, startDate, endDate, expectedCount) => {
        const { bars } = await loadReportOf({ kind: 'custom', startDate, endDate }, {})

        expect(bars).toHaveLength(expectedCount)
    })
})
