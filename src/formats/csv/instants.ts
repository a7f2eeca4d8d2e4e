import { DAY_MS, MINUTE_MS } from '../../domain/duration'
import { addDays } from '../../domain/localDate'
import type { LocalDate } from '../../domain/types'
import { getUtcOffsetMin, resolveWallTime } from '../../domain/wallTime'
import { DECIMAL_NUMBER, type Conventions } from './conventions'
import { RowError } from './problems'
import type { Timestamp, WrittenTime } from './timestamp'

/** One instant that a written time can mean. */
export interface Reading {
    instantMs: number
    /** Set if the time has other readings, or exists only on a clock that missed a change. */
    doubt: 'skippedWallTime' | 'repeatedWallTime' | 'ambiguousMeridiem' | null
}

export function readDate({ text, date }: Timestamp, { dateOrder }: Conventions): LocalDate {
    const localDate = date?.[dateOrder]
    if (!localDate) throw new RowError(text === '' ? 'noDate' : 'invalidDate', text)
    return localDate
}

export function readTime({ text, time }: Timestamp, { hasDecimalTimes }: Conventions): WrittenTime {
    if (hasDecimalTimes && DECIMAL_NUMBER.test(text)) throw new RowError('decimalTime', text)
    if (time === null) throw new RowError('invalidTime', text)
    return time
}

/** One reading, or two around a daylight-saving change. */
export function listReadings(writtenDate: LocalDate, time: WrittenTime): Reading[] {
    const date = time.dayOffset === 0 ? writtenDate : addDays(writtenDate, time.dayOffset)
    const wallMs = Date.parse(date) + (time.hour * 60 + time.minute) * MINUTE_MS + time.secondsMs
    if (time.utcOffsetMin !== null) {
        return [{ instantMs: wallMs - time.utcOffsetMin * MINUTE_MS, doubt: null }]
    }

    const instants = resolveWallTime(date, time)
    if (instants.length === 0) {
        return [wallMs + DAY_MS, wallMs - DAY_MS].map((nearbyMs) => ({
            instantMs: wallMs - getUtcOffsetMin(nearbyMs) * MINUTE_MS,
            doubt: 'skippedWallTime',
        }))
    }
    const doubt = instants.length > 1 ? 'repeatedWallTime' : null
    return instants.map((instantMs) => ({ instantMs: instantMs + time.secondsMs, doubt }))
}

/** The readings of a time without a date: on `date`, or on the next day if that is before `fromMs`. */
export function listReadingsFrom(fromMs: number, date: LocalDate, time: WrittenTime): Reading[] {
    const readings = listReadings(date, time).filter((reading) => reading.instantMs >= fromMs)
    return readings.length > 0 ? readings : listReadings(addDays(date, 1), time)
}
