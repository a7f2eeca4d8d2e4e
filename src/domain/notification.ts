import type { ReminderDelivery, ReminderKind, TimeOfDay } from './types'

export type NotificationButton = 'clockIn' | 'clockOut' | 'startBreak' | 'resume' | 'snooze'

export const BUTTONS_BY_CATEGORY = {
    clockInReminder: ['clockIn', 'snooze'],
    clockOutReminder: ['clockOut', 'snooze'],
    breakReminder: ['resume', 'snooze'],
    clockedInStatus: ['clockOut', 'startBreak'],
    onBreakStatus: ['clockOut', 'resume'],
} as const satisfies Record<string, readonly NotificationButton[]>

export type NotificationCategory = keyof typeof BUTTONS_BY_CATEGORY

/** What Clock prompts for after a plain tap. */
export const REMINDER_KIND_BY_CATEGORY: Record<NotificationCategory, ReminderKind | null> = {
    clockInReminder: 'clockIn',
    clockOutReminder: 'clockOut',
    breakReminder: 'clockIn',
    clockedInStatus: null,
    onBreakStatus: null,
}

/** `status` is silent, and ongoing on Android. */
export type NotificationChannel = ReminderDelivery | 'status'

export type NotificationTrigger =
    /** `weekday` 0 is Sunday. */
    | ({ type: 'weekly'; weekday: number } & TimeOfDay)
    | { type: 'date'; fireAt: number }
    | { type: 'immediate' }

export interface NotificationRequest {
    id: string
    /** The id of the reminder, or the name of the clock alert, that this notification is for. */
    sourceId: string
    title: string
    body: string
    category: NotificationCategory
    channel: NotificationChannel
    trigger: NotificationTrigger
}

/** A tap on a notification or on one of its buttons. */
export interface NotificationResponse {
    notificationId: string
    sourceId: string
    category: NotificationCategory
    /** Distinguishes the deliveries of a weekly trigger, which share `notificationId`. */
    deliveredAt: number
    /** Null for a tap on the notification itself. */
    button: NotificationButton | null
}
