import { HOUR_MS } from '../../domain/duration'
import type { Columns } from './columns'
import { FileError } from './problems'
import type { Timestamp } from './timestamp'
import type { DateOrder, ParsedDate } from './parsedDate'
import { parsePlainNumber } from './parsedDuration'
import type { RawRow } from './rawRow'

/** What one row cannot tell, but the file as a whole can. */
export interface Conventions {
    dateOrder: DateOrder
    /** If one time is 8.75, then 8.50 may be half past eight. */
    hasDecimalTimes: boolean
    /** If one time is 16.30, then a duration of 7.30 may be seven and a half hours. */
    hasDottedTimes: boolean
    /** Whether some time, such as 17:00, shows that 1:00 is not in the afternoon. */
    has24HourTimes: boolean
    /** The unit of a plain number in the duration column. Null if some are too large for hours. */
    durationUnitMs: number | null
    /** Likewise for the break column. */
    breakUnitMs: number | null
}

interface AmbiguousDate {
    line: number
    value: string
    date: ParsedDate
}

const MAX_DURATION_HOURS = 24
export const MAX_BREAK_HOURS = 4

export const DECIMAL_NUMBER = /^\d\d?[.,]\d+$/
const DOTTED_TIME = /(^|[\sT])\d\d?[.,]\d\d\D*$/

/** The first occurrence of each date whose spelling does not fix the order of its numbers. */
function listAmbiguousDates(rows: readonly RawRow[]): AmbiguousDate[] {
    const datesByText = new Map<string, AmbiguousDate>()
    for (const row of rows) {
        for (const { text, date } of [row.date, row.start, row.endDate, row.end]) {
            const isAmbiguous =
                date !== null && (date.dayFirst !== date.monthFirst || date.yearFirst !== null)
            if (isAmbiguous && !datesByText.has(text)) {
                datesByText.set(text, { line: row.line, value: text, date })
            }
        }
    }
    return [...datesByText.values()]
}

/** In a log the day changes more often than the year, so 26-04-14 beside 26-04-15 starts with the year. */
function refuseYearFirstDates(ambiguousDates: readonly AmbiguousDate[]): void {
    const yearFirstDates = ambiguousDates.flatMap(({ date }) => date.yearFirst ?? [])
    const [firstDate] = ambiguousDates
    if (!firstDate || yearFirstDates.length < ambiguousDates.length) return

    const yearCount = new Set(yearFirstDates.map((date) => date.slice(0, 4))).size
    const dayCount = new Set(yearFirstDates.map((date) => date.slice(8))).size
    if (yearCount < dayCount) {
        throw new FileError({ line: firstDate.line, code: 'ambiguousYear', value: firstDate.value })
    }
}

function inferDateOrder(ambiguousDates: readonly AmbiguousDate[]): DateOrder {
    const dayFirstOnly = ambiguousDates.find(({ date }) => date.dayFirst && !date.monthFirst)
    const monthFirstOnly = ambiguousDates.find(({ date }) => date.monthFirst && !date.dayFirst)
    if (monthFirstOnly && !dayFirstOnly) return 'monthFirst'
    if (dayFirstOnly && !monthFirstOnly) return 'dayFirst'

    const undecidedDate = ambiguousDates.find(
        ({ date }) =>
            date.dayFirst &&
            date.monthFirst &&
            date.dayFirst !== date.monthFirst &&
            (monthFirstOnly !== undefined || !date.isDotted),
    )
    const example = undecidedDate ?? monthFirstOnly
    if (!example) return 'dayFirst'
    throw new FileError({ line: example.line, code: 'ambiguousDateOrder', value: example.value })
}

/** True for 8.75, which is no time of day, and for times that only ever end in quarters: 8.25, 16.50. */
function hasDecimalTimes(timeCells: readonly Timestamp[]): boolean {
    const minutes = timeCells
        .filter(({ text }) => DECIMAL_NUMBER.test(text))
        .map(({ time }) => time?.minute)
        .filter((minute) => minute !== 0)
    return (
        minutes.includes(undefined) ||
        (minutes.length > 0 && minutes.every((minute) => minute === 25 || minute === 50))
    )
}

function hasNumberAbove(limit: number, texts: readonly string[]): boolean {
    return texts.some((text) => (parsePlainNumber(text) ?? 0) > limit)
}

/** Throws a FileError if the dates are ambiguous. */
export function inferConventions(
    rows: readonly RawRow[],
    columns: Columns,
    dateOrder?: DateOrder,
): Conventions {
    const ambiguousDates = listAmbiguousDates(rows)
    refuseYearFirstDates(ambiguousDates)

    const timeCells = rows.flatMap((row) => [row.start, row.end])
    const rowsWithStart = rows.filter((row) => row.start.time !== null)
    const durationTexts = rowsWithStart.map((row) => row.duration)
    const breakTexts = rowsWithStart.map((row) => row.break)
    return {
        dateOrder: dateOrder ?? inferDateOrder(ambiguousDates),
        hasDecimalTimes: hasDecimalTimes(timeCells),
        hasDottedTimes: timeCells.some(({ text, time }) => time !== null && DOTTED_TIME.test(text)),
        has24HourTimes: timeCells.some(({ time }) => time?.hourCycle === 'h23'),
        durationUnitMs:
            columns.duration?.unitMs ??
            (hasNumberAbove(MAX_DURATION_HOURS, durationTexts) ? null : HOUR_MS),
        breakUnitMs:
            columns.break?.unitMs ?? (hasNumberAbove(MAX_BREAK_HOURS, breakTexts) ? null : HOUR_MS),
    }
}
