import { DAY_MS, MINUTE_MS } from '../../domain/duration'
import { addDays } from '../../domain/localDate'
import type { LocalDate } from '../../domain/types'
import { getUtcOffsetMin, resolveWallTime } from '../../domain/wallTime'
import { DECIMAL_NUMBER, type Conventions } from './conventions'
import { RowError } from './problems'
import type { Timestamp, ParsedTime } from './timestamp'

/** One instant that a parsed time can mean. */
export interface InstantCandidate {
    instantMs: number
    /** Set if the time has other candidates, or is skipped by a daylight-saving change. */
    ambiguity: 'skippedWallTime' | 'repeatedWallTime' | 'ambiguousMeridiem' | null
}

export function readDate({ text, date }: Timestamp, { dateOrder }: Conventions): LocalDate {
    const localDate = date?.[dateOrder]
    if (!localDate) throw new RowError(text === '' ? 'noDate' : 'invalidDate', text)
    return localDate
}

export function readTime({ text, time }: Timestamp, { hasDecimalTimes }: Conventions): ParsedTime {
    if (hasDecimalTimes && DECIMAL_NUMBER.test(text)) throw new RowError('decimalTime', text)
    if (time === null) throw new RowError('invalidTime', text)
    return time
}

/** One candidate, or two around a daylight-saving change. */
export function listInstantCandidates(cellDate: LocalDate, time: ParsedTime): InstantCandidate[] {
    const date = time.dayOffset === 0 ? cellDate : addDays(cellDate, time.dayOffset)
    const wallMs = Date.parse(date) + (time.hour * 60 + time.minute) * MINUTE_MS + time.secondsMs
    if (time.utcOffsetMin !== null) {
        return [{ instantMs: wallMs - time.utcOffsetMin * MINUTE_MS, ambiguity: null }]
    }

    const instants = resolveWallTime(date, time)
    if (instants.length === 0) {
        return [wallMs + DAY_MS, wallMs - DAY_MS].map((nearbyMs) => ({
            instantMs: wallMs - getUtcOffsetMin(nearbyMs) * MINUTE_MS,
            ambiguity: 'skippedWallTime',
        }))
    }
    const ambiguity = instants.length > 1 ? 'repeatedWallTime' : null
    return instants.map((instantMs) => ({ instantMs: instantMs + time.secondsMs, ambiguity }))
}

/** The candidates for a time without a date: on `date`, or on the next day if that is before `fromMs`. */
export function listInstantCandidatesFrom(
    fromMs: number,
    date: LocalDate,
    time: ParsedTime,
): InstantCandidate[] {
    const candidates = listInstantCandidates(date, time).filter(
        (candidate) => candidate.instantMs >= fromMs,
    )
    return candidates.length > 0 ? candidates : listInstantCandidates(addDays(date, 1), time)
}
