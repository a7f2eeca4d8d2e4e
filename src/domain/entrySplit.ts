import { HOUR_MS, MINUTE_MS } from './duration'
import { getEffectiveEndAt, NO_CLOCK_IN_STAMP, NO_CLOCK_OUT_STAMP } from './entry'
import type { EntryTimes } from './entryValidation'
import { getOffsetForNewStart } from './recordedTime'
import type { TimeEntry, TimeRange } from './types'
import {
    createWallTimeInput,
    floorToMinute,
    inferDate,
    type TimeInput,
    type WallTimeInput,
} from './wallTimeInput'

export type GapError = { kind: 'outsideEntry' } | { kind: 'emptyBreak' } | { kind: 'breakInFuture' }

export interface BreakInput {
    start: WallTimeInput
    end: TimeInput
}

/** A day on which the clocks go forward. */
const SHORTEST_DAY_MS = 23 * HOUR_MS
const SUGGESTED_BREAK_MS = 30 * MINUTE_MS
const SUGGESTION_STEP_MS = 15 * MINUTE_MS

/** Each part must keep some time, and the second one must not start in the future. */
export function findGapError(times: EntryTimes, gap: TimeRange, nowMs: number): GapError | null {
    if (gap.startAt <= times.startAt || gap.endAt >= getEffectiveEndAt(times, nowMs)) {
        return { kind: 'outsideEntry' }
    }
    return gap.endAt > nowMs ? { kind: 'breakInFuture' } : null
}

export function findBreakError(times: EntryTimes, gap: TimeRange, nowMs: number): GapError | null {
    return gap.endAt <= gap.startAt ? { kind: 'emptyBreak' } : findGapError(times, gap, nowMs)
}

/**
 * The parts of `entry` before and after `gap`, which is a break unless its length is zero.
 * The first part keeps the id, the note and the clock-in stamp; the second gets the clock-out stamp.
 * The note is not copied: a copy would still be shared after the user made the original private.
 */
export function splitAroundGap(
    entry: TimeEntry,
    gap: TimeRange,
    secondId: string,
    nowMs: number,
): [TimeEntry, TimeEntry] {
    const sharedFields = { ...entry, isTimeEdited: entry.source === 'live', updatedAt: nowMs }
    return [
        {
            ...sharedFields,
            ...NO_CLOCK_OUT_STAMP,
            endAt: gap.startAt,
            status: 'closed',
            endReason: gap.endAt > gap.startAt ? 'break' : 'clockOut',
        },
        {
            ...sharedFields,
            ...NO_CLOCK_IN_STAMP,
            id: secondId,
            note: null,
            startAt: gap.endAt,
            tzOffsetMin: getOffsetForNewStart(entry, gap.endAt),
            createdAt: nowMs,
        },
    ]
}

/** The middle of `range`, on a quarter hour if the range lasts at least an hour. */
export function suggestSplitTime({ startAt, endAt }: TimeRange): number {
    const middleMs = (startAt + endAt) / 2
    if (endAt - startAt < 4 * SUGGESTION_STEP_MS) return floorToMinute(middleMs + MINUTE_MS / 2)
    return Math.floor(middleMs / SUGGESTION_STEP_MS) * SUGGESTION_STEP_MS
}

/** Half an hour from the middle of `range`, or a quarter of a short range. */
export function suggestBreak(range: TimeRange): BreakInput {
    const startAt = suggestSplitTime(range)
    const quarterMs = floorToMinute((range.endAt - range.startAt) / 4)
    const endAt = startAt + Math.min(SUGGESTED_BREAK_MS, quarterMs)
    return { start: createWallTimeInput(startAt), end: createWallTimeInput(endAt) }
}

/** Whether `range` is long enough to contain the same time of day on two dates. */
export function needsDateInput({ startAt, endAt }: TimeRange): boolean {
    return endAt - startAt > SHORTEST_DAY_MS
}

/** Replaces the date of `input` with the one that its time implies in `range`, if it implies one. */
export function inferDateInRange(input: WallTimeInput, range: TimeRange): WallTimeInput {
    return needsDateInput(range) ? input : inferDate(input, createWallTimeInput(range.startAt))
}
