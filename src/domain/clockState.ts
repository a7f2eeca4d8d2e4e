import { HOUR_MS } from './duration'
import { getBreakMs, getDurationMs } from './entry'
import type { ReminderKind, TimeEntry } from './types'

export type ClockState =
    | { kind: 'out' }
    /** `entry` is the open entry and `startAt` is its start. */
    | { kind: 'in'; entry: TimeEntry; startAt: number }
    /** `entry` is the entry that the break closed and `startAt` is the start of the break. */
    | { kind: 'onBreak'; entry: TimeEntry; startAt: number }

const OVERLONG_ENTRY_MS = 16 * HOUR_MS
const LONG_BREAK_MS = 2 * HOUR_MS

/** `currentEntry` is the open entry or, if there is none, the entry that starts last. */
export function getClockState(currentEntry: TimeEntry | null, nowMs: number): ClockState {
    if (currentEntry === null) return { kind: 'out' }
    if (currentEntry.endAt === null) {
        return { kind: 'in', entry: currentEntry, startAt: currentEntry.startAt }
    }
    if (getBreakMs(currentEntry, nowMs) === null) return { kind: 'out' }
    return { kind: 'onBreak', entry: currentEntry, startAt: currentEntry.endAt }
}

/** The activity that clocking in starts unless the user picks another. */
export function getPreferredActivityId(
    state: ClockState,
    lastActivityId: string | null,
): string | null {
    return state.kind === 'onBreak' ? state.entry.activityId : lastActivityId
}

/** True if `entry` is so long that the user has probably forgotten to clock out. */
export function isOverlong(entry: TimeEntry, nowMs: number): boolean {
    return getDurationMs(entry, nowMs) > OVERLONG_ENTRY_MS
}

/** True if the break is so long that the user may have forgotten to resume. */
export function isOnLongBreak(state: ClockState, nowMs: number): boolean {
    return state.kind === 'onBreak' && nowMs - state.startAt >= LONG_BREAK_MS
}

/** A clock-in reminder is suppressed while an entry is open, and a clock-out reminder while none is. */
export function isReminderSuppressed(reminderKind: ReminderKind, state: ClockState): boolean {
    return reminderKind === 'clockIn' ? state.kind === 'in' : state.kind !== 'in'
}
