import { getItem } from '../../domain/array'
import { floorToMinute, MINUTE_MS } from '../../domain/duration'
import { getLocalDate } from '../../domain/localDate'
import type { TimeRange } from '../../domain/types'
import { MAX_BREAK_HOURS, type Conventions } from './conventions'
import { listInstantCandidatesFrom, readTime } from './instants'
import { RowError } from './problems'
import type { Timestamp } from './timestamp'
import { parseDurationMs, parsePlainNumber } from './parsedDuration'
import type { RawRow } from './rawRow'

export interface RowBreak {
    durationMs: number
    /** Null if the file gives only the length. */
    startAt: number | null
    text: string
}

/** A multiple of every rounding increment, so that the two parts round to the same total as the whole. */
const SPLIT_INCREMENT_MS = 30 * MINUTE_MS

function readBreakTimes(row: RawRow, rowStartAt: number, conventions: Conventions): RowBreak {
    const text = `${row.breakStart.text}–${row.breakEnd.text}`
    const readInstant = (timestamp: Timestamp, fromMs: number): number => {
        if (timestamp.text === '') throw new RowError('invalidBreak', text)
        const time = readTime(timestamp, conventions)
        const { instantMs, ambiguity } = getItem(
            listInstantCandidatesFrom(fromMs, getLocalDate(fromMs), time),
            0,
        )
        if (ambiguity) throw new RowError(ambiguity, timestamp.text)
        return instantMs
    }
    const startAt = readInstant(row.breakStart, rowStartAt)
    return { startAt, durationMs: readInstant(row.breakEnd, startAt) - startAt, text }
}

export function readBreak(row: RawRow, rowStartAt: number, conventions: Conventions): RowBreak {
    if (row.breakStart.text !== '' || row.breakEnd.text !== '') {
        return readBreakTimes(row, rowStartAt, conventions)
    }
    const text = row.break
    if (text === '') return { startAt: null, durationMs: 0, text }

    // Beside a break of 30, which is minutes, one of 1 could be a minute or an hour.
    const plainNumber = parsePlainNumber(text) ?? 0
    if (conventions.breakUnitMs === null && plainNumber > 0 && plainNumber <= MAX_BREAK_HOURS) {
        throw new RowError('ambiguousDurationUnit', text)
    }
    const durationMs = parseDurationMs(text, conventions.breakUnitMs ?? MINUTE_MS)
    if (durationMs === null) throw new RowError('invalidBreak', text)
    return { startAt: null, durationMs, text }
}

function getCenteredStart({ startAt, endAt }: TimeRange, breakMs: number): number {
    const halfMs = (endAt - startAt - breakMs) / 2
    return startAt + (halfMs - (halfMs % SPLIT_INCREMENT_MS) || floorToMinute(halfMs))
}

/** The time before and after the break. */
export function splitAtBreak(range: TimeRange, rowBreak: RowBreak): TimeRange[] {
    if (rowBreak.durationMs === 0) return [range]

    const breakStartAt = rowBreak.startAt ?? getCenteredStart(range, rowBreak.durationMs)
    const breakEndAt = breakStartAt + rowBreak.durationMs
    if (breakStartAt <= range.startAt || breakEndAt >= range.endAt) {
        throw new RowError('invalidBreak', rowBreak.text)
    }
    return [
        { startAt: range.startAt, endAt: breakStartAt },
        { startAt: breakEndAt, endAt: range.endAt },
    ]
}
