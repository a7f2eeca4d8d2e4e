import { padTwoDigits } from '../../domain/duration'
import { isLocalDate } from '../../domain/localDate'
import type { LocalDate } from '../../domain/types'

export type DateOrder = 'dayFirst' | 'monthFirst'

/** A date's value under each order. Both are equal if the spelling leaves no choice. */
export interface ParsedDate extends Record<DateOrder, LocalDate | null> {
    /** Whether the numbers are separated by dots, which implies that the day comes first. */
    isDotted: boolean
    /** The third interpretation of a date such as 26-04-14. */
    yearFirst: LocalDate | null
}

const MIN_YEAR = 1970
const MAX_YEAR = 2099

const MONTH_NAMES = [
    'january januar jänner',
    'february februar',
    'march märz maerz mrz',
    'april',
    'may mai',
    'june juni',
    'july juli',
    'august',
    'september',
    'october oktober',
    'november',
    'december dezember',
].map((names) => names.split(' '))

const WEEKDAY = /\(?\b(mo|tu|we|th|fr|sa|su|di|mi|do|so)[a-z]*\.?\)?,?/
const ORDINAL_SUFFIX = /(\d)(st|nd|rd|th)\b/
const YEAR_LAST = /^(\d\d?)([-/. ]) ?(\d\d?)\2 ?(\d\d|\d{4})\.?$/

/** Spellings that show which number is the day. */
const FIXED_PATTERNS = [
    /^(?<year>\d{4})[-/. ]+(?<month>\d\d?|[a-zä]{3,})[-/. ]+(?<day>\d\d?)\.?$/,
    /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
    /^(?<day>\d\d?)[-/. ]*(?<month>[a-zä]{3,})[-/., ]*(?<year>\d\d|\d{4})$/,
    /^(?<month>[a-zä]{3,})[-/. ]*(?<day>\d\d?)[-/., ]+(?<year>\d\d|\d{4})$/,
]

function expandYear(yearText: string): number {
    const year = Number(yearText)
    if (yearText.length > 2) return year
    return 1900 + year >= MIN_YEAR ? 1900 + year : 2000 + year
}

function buildDate(yearText: string, month: number, day: number): LocalDate | null {
    const year = expandYear(yearText)
    const date = `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`
    return year >= MIN_YEAR && year <= MAX_YEAR && isLocalDate(date) ? date : null
}

/** 1–12, or 0 if `prefix` starts no month's name. */
function findMonth(prefix: string): number {
    return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(prefix))) + 1
}

function parseFixedDate(text: string): LocalDate | null {
    for (const pattern of FIXED_PATTERNS) {
        const { year, month, day } = pattern.exec(text)?.groups ?? {}
        if (year && month && day)
            return buildDate(year, Number(month) || findMonth(month), Number(day))
    }
    return null
}

/** Reads a lower-case date in numbers or with an English or German month name. */
export function parseDate(lowerCaseText: string): ParsedDate | null {
    const text = lowerCaseText.replace(ORDINAL_SUFFIX, '$1').replace(WEEKDAY, '').trim()
    const [, first, separator, second, last] = YEAR_LAST.exec(text) ?? []
    if (!first || !last) {
        const date = parseFixedDate(text)
        if (date === null) return null
        return { dayFirst: date, monthFirst: date, yearFirst: null, isDotted: false }
    }
    return {
        dayFirst: buildDate(last, Number(second), Number(first)),
        monthFirst: buildDate(last, Number(first), Number(second)),
        yearFirst: first.length === 2 ? buildDate(first, Number(second), Number(last)) : null,
        isDotted: separator === '.',
    }
}
