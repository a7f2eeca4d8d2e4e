import type { EntryTimeError } from '../domain/entryValidation'
import type { TimeEntry } from '../domain/types'

/** A command that changed the clock state. `entry` is the entry that it opened or, failing that, closed. */
export interface ClockChange {
    kind: 'changed'
    change: 'clockedIn' | 'resumed' | 'switched' | 'clockedOut' | 'breakStarted' | 'shiftEnded'
    entry: TimeEntry
    /** The entry that the command closed, if its end is probably wrong. */
    warning?: { kind: 'overlong' | 'clockSetBack'; entry: TimeEntry }
}

export type ClockRefusalReason =
    | 'doubleTap'
    | 'alreadyClockedIn'
    | 'alreadyOnBreak'
    | 'notClockedIn'
    | 'notOnBreak'
    | 'sameActivity'
    | 'activityUnavailable'
    | 'noActiveActivity'

export type ClockRefusal =
    | { kind: 'refused'; reason: ClockRefusalReason }
    /** `entry` ends in the future. Clocking in to `activityId` succeeds with `shouldEndFutureEntry`. */
    | { kind: 'overlapsFutureEntry'; entry: TimeEntry; activityId: string }
    | { kind: 'invalidTime'; error: EntryTimeError | { kind: 'endInFuture' } }

export type ClockResult = ClockChange | ClockRefusal

export function createRefusal(reason: ClockRefusalReason): ClockRefusal {
    return { kind: 'refused', reason }
}
