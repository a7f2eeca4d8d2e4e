import {
    getAdjacentPeriod,
    getPeriod,
    type CalendarPeriodKind,
    type Period,
    type PeriodSettings,
} from './period'
import type { LocalDate } from './types'

/**
 * What the user chose in Reports. A calendar period is kept as a date inside it, so that it follows a change
 * of the week start or anchor; a null date follows today.
 */
export type PeriodChoice =
    | { kind: CalendarPeriodKind; date: LocalDate | null }
    | { kind: 'custom'; startDate: LocalDate; endDate: LocalDate }

export function resolvePeriod(
    choice: PeriodChoice,
    today: LocalDate,
    settings: PeriodSettings,
): Period {
    return choice.kind === 'custom'
        ? choice
        : getPeriod(choice.kind, choice.date ?? today, settings)
}

export function containsDate(period: Period, date: LocalDate): boolean {
    return period.startDate <= date && date <= period.endDate
}

/** The period of `kind` around the shown one. */
export function chooseKind(
    kind: CalendarPeriodKind,
    shownPeriod: Period,
    today: LocalDate,
): PeriodChoice {
    return { kind, date: containsDate(shownPeriod, today) ? null : shownPeriod.startDate }
}

export function chooseAdjacent(
    shownPeriod: Period,
    direction: -1 | 1,
    today: LocalDate,
    settings: PeriodSettings,
): PeriodChoice {
    const period = getAdjacentPeriod(shownPeriod, direction, settings)
    return period.kind === 'custom'
        ? { ...period, kind: 'custom' }
        : chooseKind(period.kind, period, today)
}
