import { getDateParts } from '../../domain/localDate'
import type { Period } from '../../domain/period'
import { getBarUnit } from '../../domain/reportSubtotals'
import type { LocalDate } from '../../domain/types'
import type { Formatter } from '../../i18n/formatter'

function formatYear(date: LocalDate): string {
    return String(getDateParts(date).year)
}

export function formatPeriod(formatter: Formatter, period: Period): string {
    if (period.kind === 'yearly') return formatYear(period.startDate)
    if (period.kind === 'monthly') return formatter.formatDate(period.startDate, 'monthYear')
    return formatter.formatDateRange(period.startDate, period.endDate)
}

/** The full name of the bar of `period` that starts on `date`. */
export function formatBarName(formatter: Formatter, period: Period, date: LocalDate): string {
    const unit = getBarUnit(period)
    if (unit === 'yearly') return formatYear(date)
    return formatter.formatDate(date, unit === 'day' ? 'weekdayMonthDay' : 'monthYear')
}

/** The short label below that bar. */
export function formatAxisLabel(formatter: Formatter, period: Period, date: LocalDate): string {
    const unit = getBarUnit(period)
    if (unit === 'yearly') return formatYear(date)
    if (unit === 'monthly')
        return formatter.formatDate(date, period.kind === 'yearly' ? 'narrowMonth' : 'month')
    return period.kind === 'weekly'
        ? formatter.formatDate(date, 'weekday')
        : String(getDateParts(date).day)
}
