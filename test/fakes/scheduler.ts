import type {
    NotificationButton,
    NotificationRequest,
    NotificationResponse,
    NotificationTrigger,
} from '../../src/domain/notification'
import { getNextFireAt } from '../../src/domain/weeklyTime'
import type {
    NotificationPermission,
    Scheduler,
    SchedulerLabels,
    SchedulerPermissions,
} from '../../src/services/scheduler'

export interface FakeNotification extends NotificationRequest {
    signature: string
    /** When a scheduled notification is due, or when a presented one was delivered. */
    fireAt: number
}

/** What the operating system keeps while the app is not running. */
export interface FakeSchedulerState {
    permissions: SchedulerPermissions
    /** What the user answers when prompted. */
    promptResult: NotificationPermission
    labels: SchedulerLabels | null
    scheduled: FakeNotification[]
    presented: FakeNotification[]
}

export interface FakeScheduler extends Scheduler, FakeSchedulerState {
    /** Each method called, in order, with the id that it was given: `cancel status`. */
    calls: string[]
    /** Called with each call before it takes effect. Throwing from it makes the call fail. */
    onCall: ((call: string) => void) | null
    /** Presents the notifications that are due, as the system does with or without the app. */
    deliverDue(): void
    /** Taps a presented notification, or its `button`. */
    tap(id: string, button?: NotificationButton): NotificationResponse
    /** Without a subscriber, `response` becomes the one that launches the app. */
    emit(response: NotificationResponse): void
}

function getFireAt(trigger: NotificationTrigger, nowMs: number): number {
    if (trigger.type === 'immediate') return nowMs
    if (trigger.type === 'date') return trigger.fireAt
    return getNextFireAt({ ...trigger, weekdays: [trigger.weekday] }, nowMs)
}

function excludeId(notifications: FakeNotification[], id: string): FakeNotification[] {
    return notifications.filter((notification) => notification.id !== id)
}

/** Starts as a fresh install on iOS: not yet asked for permission, and limited to 64. */
export function createFakeScheduler(getNowMs: () => number): FakeScheduler {
    const listeners = new Set<(response: NotificationResponse) => void>()
    let launchResponse: NotificationResponse | null = null

    function execute<Result>(call: string, runCall: () => Result): Promise<Result> {
        return new Promise((resolve) => {
            scheduler.calls.push(call)
            scheduler.onCall?.(call)
            resolve(runCall())
        })
    }

    function present(notification: FakeNotification): void {
        if (scheduler.permissions.notifications !== 'granted') return
        scheduler.presented = [...excludeId(scheduler.presented, notification.id), notification]
    }

    function enqueue(notification: Omit<FakeNotification, 'fireAt'>): void {
        const fireAt = getFireAt(notification.trigger, getNowMs())
        if (notification.trigger.type === 'immediate') {
            present({ ...notification, fireAt })
            return
        }
        if (fireAt <= getNowMs()) throw new RangeError(`fireAt ${fireAt} is not in the future`)
        scheduler.scheduled = [
            ...excludeId(scheduler.scheduled, notification.id),
            { ...notification, fireAt },
        ]
    }

    const scheduler: FakeScheduler = {
        maxScheduledCount: 64,
        permissions: { notifications: 'undetermined', isExactAlarmGranted: true },
        promptResult: 'granted',
        labels: null,
        scheduled: [],
        presented: [],
        calls: [],
        onCall: null,
        getPermissions: () => execute('getPermissions', () => ({ ...scheduler.permissions })),
        requestNotificationPermission: () =>
            execute('requestNotificationPermission', () => {
                if (scheduler.permissions.notifications !== 'undetermined') return
                scheduler.permissions.notifications = scheduler.promptResult
            }),
        requestExactAlarmPermission: () =>
            execute('requestExactAlarmPermission', () => {
                scheduler.permissions.isExactAlarmGranted = scheduler.promptResult === 'granted'
            }),
        configure: (labels) =>
            execute('configure', () => {
                scheduler.labels = labels
            }),
        schedule: (request, signature) =>
            execute(`schedule ${request.id}`, () => {
                enqueue({ ...request, signature })
                return request.id
            }),
        listScheduled: () => execute('listScheduled', () => scheduler.scheduled),
        cancel: (id) =>
            execute(`cancel ${id}`, () => {
                scheduler.scheduled = excludeId(scheduler.scheduled, id)
            }),
        listPresented: () => execute('listPresented', () => scheduler.presented),
        dismiss: (id) =>
            execute(`dismiss ${id}`, () => {
                scheduler.presented = excludeId(scheduler.presented, id)
            }),
        clear: () =>
            execute('clear', () => {
                scheduler.scheduled = []
                scheduler.presented = []
            }),
        subscribe(listener) {
            listeners.add(listener)
            if (launchResponse) listener(launchResponse)
            launchResponse = null
            return () => listeners.delete(listener)
        },
        deliverDue() {
            for (const notification of scheduler.scheduled) {
                if (notification.fireAt > getNowMs()) continue
                scheduler.scheduled = excludeId(scheduler.scheduled, notification.id)
                present(notification)
                if (notification.trigger.type === 'weekly') enqueue(notification)
            }
        },
        tap(id, button) {
            const notification = scheduler.presented.find((candidate) => candidate.id === id)
            if (!notification) throw new Error(`No presented notification has id ${id}`)
            // Android removes a notification only after a plain tap, and never an ongoing one.
            if (!button && notification.channel !== 'status') {
                scheduler.presented = excludeId(scheduler.presented, id)
            }
            const response = {
                notificationId: id,
                sourceId: notification.sourceId,
                category: notification.category,
                deliveredAt: notification.fireAt,
                button: button ?? null,
            }
            scheduler.emit(response)
            return response
        },
        emit(response) {
            if (listeners.size === 0) launchResponse = response
            for (const listener of listeners) listener(response)
        },
    }
    return scheduler
}
