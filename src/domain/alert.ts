import { getItem } from './array'
import { isReminderSuppressed, type ClockState } from './clockState'
import { MINUTE_MS } from './duration'
import { appendShifts, type Shift } from './shift'
import type { EntrySpan, Reminder, Settings } from './types'

export const SNOOZE_MINUTES = 10

export const SHIFT_REMINDER_ID = 'shift'
export const BREAK_REMINDER_ID = 'break'

export type ClockAlertSettings = Pick<
    Settings,
    'isStatusNotificationEnabled' | 'shiftReminderMinutes' | 'breakReminderMinutes'
>

export interface Snooze {
    /** The id of a weekly or one-off reminder. */
    sourceId: string
    fireAt: number
    /** The clock state when the user snoozed. */
    clockKind: ClockState['kind']
}

/** A reminder that fires once, after `minutes` in the current clock state. */
export interface OneOffReminder {
    id: typeof SHIFT_REMINDER_ID | typeof BREAK_REMINDER_ID
    minutes: number
    fireAt: number
}

/** The stored data that decides which notifications are scheduled. */
export interface AlertState {
    clock: ClockState
    settings: ClockAlertSettings
    reminders: Reminder[]
    oneOffReminder: OneOffReminder | null
    snoozes: Snooze[]
}

/**
 * Time on the clock counts the whole shift and leaves out its breaks.
 * `recentEntries` ends with the current shift, sorted by ascending `startAt`.
 */
export function getOneOffReminder(
    clock: ClockState,
    { shiftReminderMinutes, breakReminderMinutes }: ClockAlertSettings,
    recentEntries: readonly EntrySpan[],
): OneOffReminder | null {
    if (clock.kind === 'onBreak' && breakReminderMinutes !== null) {
        const fireAt = clock.startAt + breakReminderMinutes * MINUTE_MS
        return { id: BREAK_REMINDER_ID, minutes: breakReminderMinutes, fireAt }
    }
    if (clock.kind !== 'in' || shiftReminderMinutes === null) return null

    const shifts: Shift[] = []
    appendShifts(shifts, recentEntries, new Set())
    const workedMs = getItem(shifts, shifts.length - 1).includedMs
    const fireAt = clock.startAt + shiftReminderMinutes * MINUTE_MS - workedMs
    return { id: SHIFT_REMINDER_ID, minutes: shiftReminderMinutes, fireAt }
}

/** A snooze ends when its reminder is turned off, or once the user has done what it asks. */
export function isSnoozeActive(
    { sourceId, clockKind }: Snooze,
    { clock, reminders, oneOffReminder }: Omit<AlertState, 'snoozes'>,
): boolean {
    const reminder = reminders.find(({ id }) => id === sourceId)
    if (reminder === undefined) return oneOffReminder?.id === sourceId
    return (
        reminder.enabled &&
        (clock.kind === clockKind || !isReminderSuppressed(reminder.kind, clock))
    )
}

/** How many of the system's pending notifications `state` can need at one time. */
export function countRequiredTriggers(
    { reminders, settings, snoozes, oneOffReminder }: AlertState,
    nowMs: number,
): number {
    const weeklyCount = reminders
        .filter((reminder) => reminder.enabled)
        .reduce((count, reminder) => count + reminder.weekdays.length, 0)
    // Only one one-off reminder is pending at a time, and its snooze follows its delivery.
    const hasOneOffReminder =
        settings.shiftReminderMinutes !== null || settings.breakReminderMinutes !== null
    const pendingSnoozes = snoozes.filter(
        ({ sourceId, fireAt }) => fireAt > nowMs && sourceId !== oneOffReminder?.id,
    )
    return weeklyCount + Number(hasOneOffReminder) + pendingSnoozes.length
}
