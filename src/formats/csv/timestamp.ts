import { DAY_MS, SECOND_MS } from '../../domain/duration'
import { parseTimeOfDay } from '../../domain/timeOfDay'
import type { TimeOfDay } from '../../domain/types'
import { parseDate, type ParsedDate } from './parsedDate'

export interface ParsedTime extends TimeOfDay {
    /** The seconds and their fraction. */
    secondsMs: number
    /** 1 for 24:00, which is 00:00 on the next day. */
    dayOffset: number
    /** Null for a time in the device's zone. */
    utcOffsetMin: number | null
    /** `unknown` for 5:00, which could be in the afternoon. */
    hourCycle: 'h12' | 'h23' | 'unknown'
}

/** A cell with a date, a time or both. Both are null if it is empty or unreadable. */
export interface Timestamp {
    text: string
    date: ParsedDate | null
    time: ParsedTime | null
}

const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30)
const SERIAL_DATE = /^[3-5]\d{4}([.,]\d+)?$/
const DATE_THEN_TIME = /^(.{5,30}?\d)(?:t|,? (?:at |um )?)(\d\d?(?:[:.]\d\d| ?[ap]).*)$/
const UTC_SUFFIX = / ?(?:z|utc|gmt)$/
const OFFSET_SUFFIX = / ?(?:utc|gmt)?([+-])(0?\d|1[0-4]):?([0-5]\d)?$/
const SECONDS = /^(\d\d?:\d\d):([0-5]\d(?:[.,]\d{1,9})?)(?!\d)/

function splitUtcOffset(text: string): { clockText: string; utcOffsetMin: number | null } {
    if (UTC_SUFFIX.test(text)) return { clockText: text.replace(UTC_SUFFIX, ''), utcOffsetMin: 0 }

    const match = OFFSET_SUFFIX.exec(text)
    if (!match) return { clockText: text, utcOffsetMin: null }
    const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0)
    return {
        clockText: text.slice(0, match.index),
        utcOffsetMin: match[1] === '-' ? -minutes : minutes,
    }
}

function getHourCycle(text: string, hour: number): ParsedTime['hourCycle'] {
    if (/[ap]/.test(text)) return 'h12'
    return hour === 0 || hour > 12 ? 'h23' : 'unknown'
}

function parseTime(text: string, hasDate: boolean): ParsedTime | null {
    const { clockText, utcOffsetMin } = splitUtcOffset(text)
    // Without a date or seconds, 09:00-12:00 is a range and not a time with an offset.
    if (!hasDate && /^\d\d?([:.]?\d\d)? ?-/.test(text)) return null

    const seconds = Number(SECONDS.exec(clockText)?.[2]?.replace(',', '.') ?? 0)
    const minuteText = clockText.replace(SECONDS, '$1').replace(/ ?uhr$/, '')
    const isEndOfDay = /^24([:.]?00)?$/.test(minuteText)
    const time = parseTimeOfDay(isEndOfDay ? '00:00' : minuteText)
    if (time === null) return null
    return {
        hour: time.hour,
        minute: time.minute,
        secondsMs: Math.round(seconds * SECOND_MS),
        dayOffset: isEndOfDay ? 1 : 0,
        utcOffsetMin,
        hourCycle: getHourCycle(minuteText, time.hour),
    }
}

/** A spreadsheet saves an unformatted date as its day number, with the time as the fraction. */
function expandSerialDate(text: string): string {
    if (!SERIAL_DATE.test(text)) return text
    const dayCount = Number(text.replace(',', '.'))
    const wallMs = SERIAL_EPOCH_MS + Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS
    const isoText = new Date(wallMs).toISOString().toLowerCase()
    return isoText.slice(0, /[.,]/.test(text) ? 19 : 10)
}

function normalizeText(text: string): string {
    return (
        text
            .normalize('NFKC')
            .toLowerCase()
            // Text copied from a web page can contain zero-width and direction marks.
            .replace(/[\u200b-\u200f]/g, '')
            .replace(/[\u2010-\u2015\u2212]/g, '-')
            .replace(/\s+/g, ' ')
            // A German LibreOffice writes these for AM and PM.
            .replace('vorm.', 'am')
            .replace('nachm.', 'pm')
    )
}

/** `isUtc` says that the column's title declares its times to be UTC. */
export function parseTimestamp(text: string, isUtc: boolean): Timestamp {
    const normalizedText = expandSerialDate(normalizeText(text))
    const [, dateText, timeText] = DATE_THEN_TIME.exec(normalizedText) ?? []
    const date = parseDate(dateText ?? normalizedText)
    if (date !== null && timeText === undefined) return { text, date, time: null }

    const time = parseTime(timeText ?? normalizedText, dateText !== undefined)
    if (time === null || (dateText !== undefined && date === null)) {
        return { text, date: null, time: null }
    }
    if (isUtc) time.utcOffsetMin ??= 0
    return { text, date, time }
}
