import type { ReminderKind, TimeEntry } from '../domain/types'

/** A question that the Clock screen shows as a dialog. A clock command that succeeds closes it. */
export type ClockPrompt =
    | { kind: 'reminder'; reminderKind: ReminderKind }
    /** Whether to end `entry`, which ends in the future, and clock in to `activityId`. */
    | { kind: 'futureEntry'; entry: TimeEntry; activityId: string }
    /** When the user finished the open entry, which has run for over 16 hours. */
    | { kind: 'overlongEntry' }
    /** Whether the user went back to `activityId` without resuming. */
    | { kind: 'longBreak'; activityId: string }
    | { kind: 'clockInEarlier'; activityId: string }
    | { kind: 'clockOutEarlier' }
    | { kind: 'switchActivity' }
