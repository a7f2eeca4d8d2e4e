import { DAY_MS, padTwoDigits } from './duration'
import type { LocalDate, TimeRange, WeekStart } from './types'

export interface DateParts {
    year: number
    /** 1–12 */
    month: number
    day: number
}

export function getDateParts(date: LocalDate): DateParts {
    return {
        year: Number(date.slice(0, 4)),
        month: Number(date.slice(5, 7)),
        day: Number(date.slice(8, 10)),
    }
}

/** A month or day outside its range carries over: day 0 is the last day of the previous month. */
export function buildLocalDate({ year, month, day }: DateParts): LocalDate {
    return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10)
}

export function isLocalDate(text: string): boolean {
    return /^\d{4}-\d{2}-\d{2}$/.test(text) && buildLocalDate(getDateParts(text)) === text
}

export function getLocalDate(instantMs: number): LocalDate {
    const date = new Date(instantMs)
    return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`
}

// Calendar arithmetic uses UTC, where every day has 24 hours. `Date.parse` reads a LocalDate as UTC.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10)
}

export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
    return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
    return new Date(Date.parse(date)).getUTCDay()
}

export function getFirstDayOfWeek(date: LocalDate, weekStart: WeekStart): LocalDate {
    const firstWeekday = weekStart === 'sun' ? 0 : 1
    return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7))
}

/** The first instant of `date`, which is 01:00 where daylight saving skips midnight. */
export function getDayStartMs(date: LocalDate): number {
    const { year, month, day } = getDateParts(date)
    return new Date(year, month - 1, day).getTime()
}

/** The instants from the start of `startDate` to the end of `endDate`. */
export function getDateRange(startDate: LocalDate, endDate: LocalDate): TimeRange {
    return { startAt: getDayStartMs(startDate), endAt: getDayStartMs(addDays(endDate, 1)) }
}

/** The start of each day from `startDate` to `endDate`, followed by the end of the last day. */
export function listDayBoundaries(startDate: LocalDate, endDate: LocalDate): number[] {
    const { year, month, day } = getDateParts(startDate)
    const boundaries: number[] = []
    const dayCount = countDaysBetween(startDate, endDate) + 1
    for (let dayIndex = 0; dayIndex <= dayCount; dayIndex++) {
        boundaries.push(new Date(year, month - 1, day + dayIndex).getTime())
    }
    return boundaries
}
