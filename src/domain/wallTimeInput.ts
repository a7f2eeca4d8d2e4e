import { HOUR_MS } from './duration'
import { addDays, getLocalDate } from './localDate'
import { getMinuteOfDay } from './timeOfDay'
import type { LocalDate, TimeOfDay } from './types'
import { getTimeOfDay, resolveWallTime } from './wallTime'

export const OCCURRENCES = ['first', 'second'] as const
export type Occurrence = (typeof OCCURRENCES)[number]

/** The state of a time field. */
export interface TimeInput {
    /** Null while the field is empty or unreadable. */
    time: TimeOfDay | null
    /** Selects the instant of a wall time that daylight saving repeats. Null until the user chooses. */
    occurrence: Occurrence | null
}

export interface WallTimeInput extends TimeInput {
    date: LocalDate
}

export function createWallTimeInput(instantMs: number): WallTimeInput {
    const date = getLocalDate(instantMs)
    const time = getTimeOfDay(instantMs)
    const [, secondInstantMs] = resolveWallTime(date, time)
    if (secondInstantMs === undefined) return { date, time, occurrence: null }
    return { date, time, occurrence: instantMs < secondInstantMs ? 'first' : 'second' }
}

/** Null for a missing time, a skipped one, and a repeated one without an `occurrence`. */
export function getInputInstant({ date, time, occurrence }: WallTimeInput): number | null {
    if (time === null) return null
    const instants = resolveWallTime(date, time)
    if (instants.length < 2) return instants[0] ?? null
    if (occurrence === null) return null
    return occurrence === 'first' ? Math.min(...instants) : Math.max(...instants)
}

/** Dates `input` on the day of `anchor`, or on the next day if its time is earlier than the anchor's. */
export function inferDate(input: TimeInput, anchor: WallTimeInput): WallTimeInput {
    const { time, occurrence } = input
    const sameDayInput = { date: anchor.date, time, occurrence }
    if (time === null || anchor.time === null) return sameDayInput
    if (getMinuteOfDay(time) >= getMinuteOfDay(anchor.time)) return sameDayInput

    // In a repeated hour the second 01:15 is later than the first 01:30.
    const anchorMs = getInputInstant(anchor) ?? Infinity
    const isLaterOnSameDay = resolveWallTime(anchor.date, time).some(
        (instantMs) => instantMs > anchorMs,
    )
    return isLaterOnSameDay ? sameDayInput : { ...sameDayInput, date: addDays(anchor.date, 1) }
}

const RECENT_PAST_MS = 12 * HOUR_MS

/** Dates `input` yesterday if that is within the last 12 hours, as 22:00 is at 00:20, and otherwise today. */
export function inferRecentDate(input: TimeInput, nowMs: number): WallTimeInput {
    const today = getLocalDate(nowMs)
    const yesterdayInput = { ...input, date: addDays(today, -1) }
    const isRecent = (getInputInstant(yesterdayInput) ?? -Infinity) >= nowMs - RECENT_PAST_MS
    return isRecent ? yesterdayInput : { ...input, date: today }
}
