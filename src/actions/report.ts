import { roundToMinutes } from '../domain/duration'
import { buildPayReport, getPayRange, type PayReport } from '../domain/pay'
import { getAdjacentPeriod, getPeriodRange, type Period } from '../domain/period'
import { buildReport, sumPeriodMs, type Report } from '../domain/report'
import {
    countWorkedDays,
    getBarUnit,
    listSubtotals,
    listWeekSubtotals,
    type Subtotal,
    type WeekSubtotal,
} from '../domain/reportSubtotals'
import type { ActionContext } from './context'

export interface ReportParams {
    period: Period
    /** Empty for every activity. */
    activityIds: readonly string[]
    nowMs: number
}

export interface ReportData {
    period: Period
    report: Report
    /** Null when no rate applies. */
    pay: PayReport | null
    bars: Subtotal[]
    weeks: WeekSubtotal[]
    averagePerWorkedDayMs: number
    previousTotalMinutes: number
}

export async function loadReport(
    { repository }: ActionContext,
    { period, activityIds, nowMs }: ReportParams,
): Promise<ReportData> {
    const settings = await repository.settings.get()
    const { roundingMin, weekStart } = settings
    const previousPeriod = getAdjacentPeriod(period, -1, settings)
    const rates = await repository.payRates.list()
    const entries = await repository.entries.listSpansInRange(
        getPayRange(period, weekStart),
        activityIds,
    )
    const previousEntries = await repository.entries.listSpansInRange(
        getPeriodRange(previousPeriod),
        activityIds,
    )

    const report = buildReport({ entries, period, roundingMin, nowMs })
    return {
        period,
        report,
        pay: buildPayReport({ entries, period, roundingMin, nowMs, rates, weekStart }),
        bars: listSubtotals(report, period, getBarUnit(period), settings),
        weeks: listWeekSubtotals(report, period, settings),
        averagePerWorkedDayMs:
            report.totalMs / Math.max(1, countWorkedDays(entries, period, nowMs)),
        previousTotalMinutes: roundToMinutes(
            sumPeriodMs({ entries: previousEntries, period: previousPeriod, roundingMin, nowMs }),
        ),
    }
}
