import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/duration'
import { addDays } from '../../domain/localDate'
import type { LocalDate, TimeRange } from '../../domain/types'
import { getTimeOfDay } from '../../domain/wallTime'
import type { Conventions } from './conventions'
import {
    listInstantCandidates,
    listInstantCandidatesFrom,
    readDate,
    readTime,
    type InstantCandidate,
} from './instants'
import { RowError, type CsvProblem, type WarningCode } from './problems'
import { readBreak, splitAtBreak, type RowBreak } from './rowBreak'
import type { ParsedTime } from './timestamp'
import { parseDurationMs, parsePlainNumber } from './parsedDuration'
import type { RawRow } from './rawRow'

export interface RowTimes {
    /** Two if the row has a break. */
    ranges: TimeRange[]
    warnings: CsvProblem<WarningCode>[]
}

/** One way to read a row's start and end. */
interface RangeCandidate extends TimeRange {
    ambiguity: InstantCandidate['ambiguity']
}

interface RowStart {
    date: LocalDate
    time: ParsedTime
}

const HALF_DAY_MS = 12 * HOUR_MS
const EARLIEST_USUAL_HOUR = 7

/** Times without seconds and hours with two decimals can disagree by this much. */
const PRECISION_TOLERANCE_MS = 2 * MINUTE_MS
/** Trackers can round the duration column while leaving the times exact. */
const ROUNDING_TOLERANCE_MS = 15 * MINUTE_MS

const BREAK_TYPE = /^(break|pause)$/i
const IN_PROGRESS = /^(in progress|running|läuft)$/i

function describeTimes({ start, end }: RawRow): string {
    return end.text === '' ? start.text : `${start.text} – ${end.text}`
}

function getLengthMs(range: TimeRange): number {
    return range.endAt - range.startAt
}

/** 9:00–5:00 is 20 hours as written, but may come from a 12-hour clock. */
function addMeridiemCandidate(
    candidate: RangeCandidate,
    start: ParsedTime,
    end: ParsedTime,
): RangeCandidate[] {
    const lengthMs = getLengthMs(candidate)
    const is24Hour = start.hourCycle === 'h23' || end.hourCycle === 'h23'
    if (is24Hour || lengthMs <= HALF_DAY_MS || lengthMs > DAY_MS) return [candidate]

    const ambiguity = 'ambiguousMeridiem'
    if (end.hourCycle === 'unknown') {
        return [candidate, { ...candidate, endAt: candidate.endAt - HALF_DAY_MS, ambiguity }]
    }
    if (start.hourCycle === 'unknown' && start.hour < 12) {
        return [candidate, { ...candidate, startAt: candidate.startAt + HALF_DAY_MS, ambiguity }]
    }
    return [candidate]
}

function listCandidatesByEnd(
    row: RawRow,
    start: RowStart,
    hasDuration: boolean,
    conventions: Conventions,
): RangeCandidate[] {
    const endTime = readTime(row.end, conventions)
    const endDateCell = row.end.date ? row.end : row.endDate
    const pairInstants = (
        listEndCandidates: (startAt: number) => InstantCandidate[],
    ): RangeCandidate[] =>
        listInstantCandidates(start.date, start.time).flatMap(({ instantMs: startAt, ambiguity }) =>
            listEndCandidates(startAt)
                .filter((end) => end.instantMs >= startAt)
                .map((end) => ({
                    startAt,
                    endAt: end.instantMs,
                    ambiguity: ambiguity ?? end.ambiguity,
                })),
        )

    if (endDateCell.text !== '') {
        return pairInstants(() =>
            listInstantCandidates(readDate(endDateCell, conventions), endTime),
        )
    }
    // A duration can show that 09:00–09:00 ends on the next day.
    return pairInstants((startAt) =>
        hasDuration
            ? [start.date, addDays(start.date, 1)].flatMap((date) =>
                  listInstantCandidates(date, endTime),
              )
            : listInstantCandidatesFrom(startAt, start.date, endTime),
    ).flatMap((candidate) => addMeridiemCandidate(candidate, start.time, endTime))
}

function listCandidatesByDuration(
    row: RawRow,
    start: RowStart,
    durationMs: number | null,
    conventions: Conventions,
): RangeCandidate[] {
    if (row.duration === '') throw new RowError('noEnd', row.start.text)
    if (durationMs === null) {
        const isNumber = parsePlainNumber(row.duration) !== null
        throw new RowError(isNumber ? 'ambiguousDurationUnit' : 'invalidDuration', row.duration)
    }
    return listInstantCandidates(start.date, start.time).map(
        ({ instantMs: startAt, ambiguity }) => {
            const breakMs = readBreak(row, startAt, conventions).durationMs
            return { startAt, endAt: startAt + durationMs + breakMs, ambiguity }
        },
    )
}

function readDurationMs({ duration }: RawRow, { durationUnitMs }: Conventions): number | null {
    if (duration === '') return null
    if (durationUnitMs === null && parsePlainNumber(duration) !== null) return null
    return parseDurationMs(duration, durationUnitMs ?? HOUR_MS)
}

/** A sheet's hours may include the break or not. */
function getDeviationMs(range: TimeRange, rowBreak: RowBreak, durationMs: number): number {
    const excessMs = getLengthMs(range) - durationMs
    return Math.min(Math.abs(excessMs), Math.abs(excessMs - rowBreak.durationMs))
}

/** The one candidate that agrees with the row's duration. Throws if there is none or more than one. */
function selectCandidate(
    row: RawRow,
    candidates: readonly RangeCandidate[],
    durationMs: number | null,
    conventions: Conventions,
): RangeCandidate {
    if (candidates.length === 0) throw new RowError('endBeforeStart', describeTimes(row))

    const matches = candidates.filter(
        (candidate) =>
            durationMs === null ||
            getDeviationMs(candidate, readBreak(row, candidate.startAt, conventions), durationMs) <=
                ROUNDING_TOLERANCE_MS,
    )
    const [match] = matches
    if (!match) throw new RowError('durationMismatch', `${describeTimes(row)} ≠ ${row.duration}`)

    const ambiguity = matches.find((candidate) => candidate.ambiguity)?.ambiguity
    const isUnconfirmed = ambiguity === 'skippedWallTime' && durationMs === null
    if (ambiguity && (matches.length > 1 || isUnconfirmed))
        throw new RowError(ambiguity, describeTimes(row))
    if (getLengthMs(match) === 0) throw new RowError('zeroLength', describeTimes(row))
    return match
}

/** 1:00–5:00 is four hours either way, but in a sheet with no later time it may be the afternoon. */
function isMorningAssumed({ start }: RawRow, startAt: number, conventions: Conventions): boolean {
    return (
        !conventions.has24HourTimes &&
        start.date === null &&
        start.time?.hourCycle === 'unknown' &&
        getTimeOfDay(startAt).hour < EARLIEST_USUAL_HOUR
    )
}

/** Throws a RowError unless the row's times have exactly one interpretation. */
export function readRowTimes(row: RawRow, conventions: Conventions): RowTimes {
    if (row.start.text === '') throw new RowError('noStart', row.date.text)
    // Clockify lists breaks among the entries.
    if (BREAK_TYPE.test(row.type)) throw new RowError('breakRow', row.type)
    if (IN_PROGRESS.test(row.end.text)) throw new RowError('inProgress', row.end.text)

    const start = {
        time: readTime(row.start, conventions),
        date: readDate(row.start.date ? row.start : row.date, conventions),
    }
    const durationMs = readDurationMs(row, conventions)
    // An "End date" column beside a duration holds no time.
    const hasEndTime =
        row.end.text !== '' && !(row.end.date && !row.end.time && durationMs !== null)
    const candidates = hasEndTime
        ? listCandidatesByEnd(row, start, durationMs !== null, conventions)
        : listCandidatesByDuration(row, start, durationMs, conventions)
    const { startAt, endAt } = selectCandidate(row, candidates, durationMs, conventions)

    const range = { startAt, endAt }
    const rowBreak = readBreak(row, startAt, conventions)
    const warnings: CsvProblem<WarningCode>[] = []
    if (rowBreak.durationMs > 0 && rowBreak.startAt === null) {
        warnings.push({ line: row.line, code: 'breakCentered', value: rowBreak.text })
    }
    if (
        durationMs !== null &&
        getDeviationMs(range, rowBreak, durationMs) > PRECISION_TOLERANCE_MS
    ) {
        warnings.push({ line: row.line, code: 'durationRounded', value: row.duration })
    }
    if (isMorningAssumed(row, startAt, conventions)) {
        warnings.push({ line: row.line, code: 'morningAssumed', value: row.start.text })
    }
    return { ranges: splitAtBreak(range, rowBreak), warnings }
}
