import { allocateByLargestRemainder } from './allocation'
import { getItem } from './array'
import { MINUTE_MS } from './duration'
import { getEffectiveEndAt } from './entry'
import { addDays, countDaysBetween } from './localDate'
import { getPeriod, getPeriodRange, type Period, type PeriodSettings } from './period'
import { sumTotals, type Report, type TimeTotal } from './report'
import { appendShifts, type Shift } from './shift'
import type { EntrySpan, LocalDate } from './types'

export type SubtotalUnit = 'day' | 'weekly' | 'monthly' | 'yearly'

/** The time of one day, week, month or year, clipped to the report's period. */
export interface Subtotal extends TimeTotal {
    startDate: LocalDate
    endDate: LocalDate
}

const MAX_DAY_BAR_COUNT = 62
const MAX_MONTH_BAR_DAY_COUNT = 3 * 366

function countDays(period: Period): number {
    return countDaysBetween(period.startDate, period.endDate) + 1
}

/** The finest unit whose bars still fit on a phone. */
export function getBarUnit(period: Period): Exclude<SubtotalUnit, 'weekly'> {
    if (countDays(period) <= MAX_DAY_BAR_COUNT) return 'day'
    return countDays(period) <= MAX_MONTH_BAR_DAY_COUNT ? 'monthly' : 'yearly'
}

export function listSubtotals(
    report: Report,
    period: Period,
    unit: SubtotalUnit,
    settings: PeriodSettings,
): Subtotal[] {
    if (unit === 'day') {
        return report.days.map((day, index) => {
            const date = addDays(period.startDate, index)
            return { ...day, startDate: date, endDate: date }
        })
    }

    const subtotals: Subtotal[] = []
    for (let startDate = period.startDate; startDate <= period.endDate;) {
        const unitEndDate = getPeriod(unit, startDate, settings).endDate
        const endDate = unitEndDate < period.endDate ? unitEndDate : period.endDate
        const days = report.days.slice(
            countDaysBetween(period.startDate, startDate),
            countDaysBetween(period.startDate, endDate) + 1,
        )
        subtotals.push({ ...sumTotals(days), startDate, endDate })
        startDate = addDays(endDate, 1)
    }
    return subtotals
}

export interface WeekSubtotal {
    startDate: LocalDate
    endDate: LocalDate
    minutes: number
}

/** Empty for a single week and for a period drawn by month. The minutes add up to the report's total. */
export function listWeekSubtotals(
    report: Report,
    period: Period,
    settings: PeriodSettings,
): WeekSubtotal[] {
    if (countDays(period) <= 7 || getBarUnit(period) !== 'day') return []

    const weeks = listSubtotals(report, period, 'weekly', settings)
    const minutes = allocateByLargestRemainder(
        weeks.map((week) => week.totalMs / MINUTE_MS),
        report.totalMinutes,
    )
    return weeks.map(({ startDate, endDate }, index) => ({
        startDate,
        endDate,
        minutes: getItem(minutes, index),
    }))
}

/** The days on which the shifts with time in `period` start, so that a night shift is one day. */
export function countWorkedDays(
    entries: readonly EntrySpan[],
    period: Period,
    nowMs: number,
): number {
    const range = getPeriodRange(period)
    const workedEntries = entries.filter(
        (entry) =>
            Math.min(getEffectiveEndAt(entry, nowMs), range.endAt) >
            Math.max(entry.startAt, range.startAt),
    )
    const shifts: Shift[] = []
    appendShifts(shifts, workedEntries, new Set())
    return new Set(shifts.map((shift) => shift.date)).size
}
