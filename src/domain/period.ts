import {
    addDays,
    buildLocalDate,
    countDaysBetween,
    getDateParts,
    getDateRange,
    getFirstDayOfWeek,
} from './localDate'
import type { LocalDate, Settings, TimeRange } from './types'

export const CALENDAR_PERIOD_KINDS = ['weekly', 'biweekly', 'monthly', 'yearly'] as const
export type CalendarPeriodKind = (typeof CALENDAR_PERIOD_KINDS)[number]
export type PeriodKind = CalendarPeriodKind | 'custom'

/** Both dates are inclusive. */
export interface Period {
    kind: PeriodKind
    startDate: LocalDate
    endDate: LocalDate
}

export type PeriodSettings = Pick<Settings, 'weekStart' | 'biweeklyAnchor'>

/** The period of `kind` that contains `date`. */
export function getPeriod(
    kind: CalendarPeriodKind,
    date: LocalDate,
    settings: PeriodSettings,
): Period {
    const { year, month } = getDateParts(date)
    switch (kind) {
        case 'weekly': {
            const startDate = getFirstDayOfWeek(date, settings.weekStart)
            return { kind, startDate, endDate: addDays(startDate, 6) }
        }
        case 'biweekly': {
            const blockIndex = Math.floor(countDaysBetween(settings.biweeklyAnchor, date) / 14)
            const startDate = addDays(settings.biweeklyAnchor, blockIndex * 14)
            return { kind, startDate, endDate: addDays(startDate, 13) }
        }
        case 'monthly':
            return {
                kind,
                startDate: buildLocalDate({ year, month, day: 1 }),
                endDate: buildLocalDate({ year, month: month + 1, day: 0 }),
            }
        case 'yearly':
            return { kind, startDate: `${year}-01-01`, endDate: `${year}-12-31` }
    }
}

/** The period before (-1) or after (1). A custom period moves by its own length. */
export function getAdjacentPeriod(
    period: Period,
    direction: -1 | 1,
    settings: PeriodSettings,
): Period {
    if (period.kind === 'custom') {
        const offsetDays = direction * (countDaysBetween(period.startDate, period.endDate) + 1)
        return {
            kind: 'custom',
            startDate: addDays(period.startDate, offsetDays),
            endDate: addDays(period.endDate, offsetDays),
        }
    }
    const edgeDate = direction === 1 ? period.endDate : period.startDate
    return getPeriod(period.kind, addDays(edgeDate, direction), settings)
}

export function getPeriodRange(period: Period): TimeRange {
    return getDateRange(period.startDate, period.endDate)
}
