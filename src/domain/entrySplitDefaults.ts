import { floorToMinute, HOUR_MS, MINUTE_MS } from './duration'
import type { TimeRange } from './types'
import { createWallTimeInput, inferDate, type TimeInput, type WallTimeInput } from './wallTimeInput'

/** A day on which the clocks go forward. */
const SHORTEST_DAY_MS = 23 * HOUR_MS
const SUGGESTED_BREAK_MS = 30 * MINUTE_MS
const SUGGESTION_STEP_MS = 15 * MINUTE_MS

export interface BreakInput {
    start: WallTimeInput
    end: TimeInput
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
