import { DAY_MS, HOUR_MS, MINUTE_MS, padTwoDigits } from '../domain/duration'
import { getLocalDate } from '../domain/localDate'
import { getCurrencyDecimals, toMajorUnits } from '../domain/money'
import { LANGUAGES, type Language, type LocalDate, type TimeOfDay } from '../domain/types'
import { getTimeOfDay } from '../domain/wallTime'

const DATE_STYLES = {
    /** Jan 8 */
    monthDay: { month: 'short', day: 'numeric' },
    /** Jan 8, 2027 */
    date: { year: 'numeric', month: 'short', day: 'numeric' },
    /** 01/08/2027 */
    numericDate: { year: 'numeric', month: '2-digit', day: '2-digit' },
    /** Fri, Jan 8 */
    weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
    /** Fri, Jan 8, 2027 */
    weekdayDate: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
    /** Friday, January 8 */
    longWeekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
    /** January 2027 */
    monthYear: { year: 'numeric', month: 'long' },
    /** Jan */
    month: { month: 'short' },
    /** J */
    narrowMonth: { month: 'narrow' },
    /** Fri */
    weekday: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

export interface Formatter {
    is24Hour: boolean
    getDecimalSeparator(): ',' | '.'
    formatDate(date: LocalDate, style: DateStyle): string
    /** `Jan 4 – Jan 10, 2027` */
    formatDateRange(startDate: LocalDate, endDate: LocalDate): string
    /** `weekday` 0 is Sunday. */
    formatWeekday(weekday: number, width: 'long' | 'short' | 'narrow'): string
    formatTime(instantMs: number): string
    /** `Jan 8, 2027, 08:30` */
    formatDateTime(instantMs: number): string
    formatTimeOfDay(time: TimeOfDay): string
    formatNumber(value: number, options?: Intl.NumberFormatOptions): string
    /** `$1,234.50`, with the currency's own number of decimals. */
    formatMoney(minorUnits: number, currencyCode: string): string
    /** `38.00` */
    formatDecimalHours(durationMs: number): string
}

interface FormatterOptions {
    /** Decides the order and punctuation of dates and numbers. */
    regionTag: string
    /** Decides the names of weekdays and months. */
    language: Language
    is24Hour: boolean
}

/** A weekday or month in English or German, with the dot of an abbreviation. */
const NAME_PATTERN = /[a-zä]+\.?/gi

const FIRST_SUNDAY_MS = Date.UTC(1970, 0, 4)

// Intl formatters are slow to construct on Hermes. They format in UTC, so a zone change cannot make them stale.
const dateFormats = new Map<string, Intl.DateTimeFormat>()
const numberFormats = new Map<string, Intl.NumberFormat>()

function getDateFormat(tag: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const key = tag + JSON.stringify(options)
    const format =
        dateFormats.get(key) ?? new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' })
    dateFormats.set(key, format)
    return format
}

function getNumberFormat(tag: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
    const key = tag + JSON.stringify(options)
    const format = numberFormats.get(key) ?? new Intl.NumberFormat(tag, options)
    numberFormats.set(key, format)
    return format
}

export function createFormatter({ regionTag, language, is24Hour }: FormatterOptions): Formatter {
    // Patterns of other languages contain words ("8 de enero") that cannot be mixed with translated names.
    const shouldTranslateNames = LANGUAGES.some(
        (code) => code !== language && regionTag.startsWith(`${code}-`),
    )

    function formatUtcDate(utcMs: number, options: Intl.DateTimeFormatOptions): string {
        const regionText = getDateFormat(regionTag, options).format(utcMs)
        if (!shouldTranslateNames) return regionText

        // Both languages name the weekday before the month. Hermes on iOS mislabels `formatToParts`.
        const names = [
            ...(getDateFormat(language, options).format(utcMs).match(NAME_PATTERN) ?? []),
        ]
        return regionText.replace(NAME_PATTERN, (name) => names.shift() ?? name)
    }

    function formatDate(date: LocalDate, style: DateStyle): string {
        return formatUtcDate(Date.parse(date), DATE_STYLES[style])
    }

    function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
        if (is24Hour) return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`
        // The app's language supplies AM and PM, so that a time field can read its own text back.
        return getDateFormat(language, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' })
            .format(hour * HOUR_MS + minute * MINUTE_MS)
            .replace(/\s/g, ' ')
    }

    function formatTime(instantMs: number): string {
        return formatTimeOfDay(getTimeOfDay(instantMs))
    }

    function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
        return getNumberFormat(regionTag, options).format(value)
    }

    return {
        is24Hour,
        getDecimalSeparator: () => (formatNumber(0.5).includes(',') ? ',' : '.'),
        formatDate,
        formatDateRange(startDate, endDate) {
            if (startDate === endDate) return formatDate(startDate, 'date')
            const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4)
            return `${formatDate(startDate, isSameYear ? 'monthDay' : 'date')} – ${formatDate(endDate, 'date')}`
        },
        formatWeekday: (weekday, width) =>
            formatUtcDate(FIRST_SUNDAY_MS + weekday * DAY_MS, { weekday: width }),
        formatTime,
        formatDateTime: (instantMs) =>
            `${formatDate(getLocalDate(instantMs), 'date')}, ${formatTime(instantMs)}`,
        formatTimeOfDay,
        formatNumber,
        formatMoney(minorUnits, currencyCode) {
            const decimals = getCurrencyDecimals(currencyCode)
            return formatNumber(toMajorUnits(minorUnits, currencyCode), {
                style: 'currency',
                currency: currencyCode,
                minimumFractionDigits: decimals,
                maximumFractionDigits: decimals,
            })
        },
        formatDecimalHours: (durationMs) =>
            formatNumber(durationMs / HOUR_MS, {
                minimumFractionDigits: 2,
                maximumFractionDigits: 2,
            }),
    }
}
