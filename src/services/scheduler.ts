import type {
    NotificationButton,
    NotificationChannel,
    NotificationRequest,
    NotificationResponse,
} from '../domain/notification'

/** `undetermined` means that the system would show a prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface SchedulerPermissions {
    notifications: NotificationPermission
    /** Without it Android may delay a trigger. Always true on iOS. */
    isExactAlarmGranted: boolean
}

export interface SchedulerLabels {
    channels: Record<NotificationChannel, string>
    buttons: Record<NotificationButton, string>
}

export interface StoredNotification {
    id: string
    /** The value passed to `schedule`; null for a notification that the system created. */
    signature: string | null
}

export interface Scheduler {
    /** How many pending notifications the system holds. */
    maxScheduledCount: number
    getPermissions(): Promise<SchedulerPermissions>
    /** Resolves when the user has answered the prompt. */
    requestNotificationPermission(): Promise<void>
    /** Opens the system setting, and resolves when the user returns. */
    requestExactAlarmPermission(): Promise<void>
    /** Creates or renames the channels and buttons. It must precede `schedule`. */
    configure(labels: SchedulerLabels): Promise<void>
    /** Replaces a notification that has the same id. Resolves with the id. */
    schedule(request: NotificationRequest, signature: string): Promise<string>
    listScheduled(): Promise<StoredNotification[]>
    cancel(id: string): Promise<void>
    listPresented(): Promise<StoredNotification[]>
    dismiss(id: string): Promise<void>
    /** Cancels every scheduled notification and dismisses every presented one. */
    clear(): Promise<void>
    /**
     * Calls `listener` with the response that launched the app, if any, and with each later one.
     * A response can arrive twice. Returns the function that unsubscribes.
     */
    subscribe(listener: (response: NotificationResponse) => void): () => void
}
