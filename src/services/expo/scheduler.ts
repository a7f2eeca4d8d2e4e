import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import {
    BUTTONS_BY_CATEGORY,
    type NotificationButton,
    type NotificationChannel,
    type NotificationRequest,
    type NotificationResponse,
} from '../../domain/notification'
import type {
    NotificationPermission,
    Scheduler,
    SchedulerLabels,
    StoredNotification,
} from '../scheduler'

const IOS_MAX_SCHEDULED_COUNT = 64
// AlarmManager throws beyond this many alarms per app.
const ANDROID_MAX_SCHEDULED_COUNT = 500

const ALARM_SOUND_FILE = 'hourmark_alarm.wav'

// Android freezes a channel's sound and importance on creation: changing either needs a new id.
const CHANNEL_IDS: Record<NotificationChannel, string> = {
    alarm: 'alarm-v1',
    notification: 'default',
    status: 'status-v1',
}

const CONTENT_BY_CHANNEL: Record<NotificationChannel, Notifications.NotificationContentInput> = {
    alarm: { sound: ALARM_SOUND_FILE, priority: 'max', interruptionLevel: 'timeSensitive' },
    notification: { sound: true, interruptionLevel: 'active' },
    status: {
        sound: false,
        priority: 'low',
        interruptionLevel: 'passive',
        sticky: true,
        autoDismiss: false,
    },
}

type NotificationData = Pick<NotificationRequest, 'sourceId' | 'category' | 'channel'> & {
    signature: string
}

function getData({ content }: Notifications.NotificationRequest): Partial<NotificationData> {
    return content.data ?? {}
}

function toStoredNotification(request: Notifications.NotificationRequest): StoredNotification {
    return { id: request.identifier, signature: getData(request).signature ?? null }
}

function toTriggerInput({
    trigger,
    channel,
}: NotificationRequest): Notifications.NotificationTriggerInput {
    const channelId = CHANNEL_IDS[channel]
    const delivery = channel === 'alarm' ? 'alarmClock' : 'bestEffort'
    const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes
    switch (trigger.type) {
        case 'immediate':
            return { channelId }
        case 'date':
            return { type: DATE, date: trigger.fireAt, channelId, delivery }
        case 'weekly':
            // Expo counts weekdays from Sunday = 1.
            return { ...trigger, type: WEEKLY, weekday: trigger.weekday + 1, channelId, delivery }
    }
}

function toPermission({
    status,
    granted,
    canAskAgain,
}: Notifications.PermissionResponse): NotificationPermission {
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted'
    // Android 13+ reports `denied` before the first prompt. It reports `denied` together with
    // `granted: true` when notifications are blocked by a setting that no prompt can change.
    return canAskAgain && !granted ? 'undetermined' : 'denied'
}

async function setAndroidChannels(names: SchedulerLabels['channels']): Promise<void> {
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.alarm, {
        name: names.alarm,
        importance: Notifications.AndroidImportance.MAX,
        sound: ALARM_SOUND_FILE,
        audioAttributes: {
            usage: Notifications.AndroidAudioUsage.ALARM,
            contentType: Notifications.AndroidAudioContentType.SONIFICATION,
        },
        enableVibrate: true,
    })
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.notification, {
        name: names.notification,
        importance: Notifications.AndroidImportance.DEFAULT,
        enableVibrate: true,
    })
    await Notifications.setNotificationChannelAsync(CHANNEL_IDS.status, {
        name: names.status,
        importance: Notifications.AndroidImportance.LOW,
        sound: null,
        showBadge: false,
    })
}

function setCategories(titles: SchedulerLabels['buttons']): Promise<void> {
    return Notifications.setNotificationCategoriesAsync(
        Object.entries(BUTTONS_BY_CATEGORY).map(([identifier, buttons]) => ({
            identifier,
            actions: buttons.map((button) => ({
                identifier: button,
                buttonTitle: titles[button],
                // A terminated app runs no JavaScript for a button that does not open it.
                options: { opensAppToForeground: true },
            })),
        })),
    )
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    function forwardResponse({
        notification,
        actionIdentifier,
    }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse()
        const { sourceId, category } = getData(notification.request)
        if (sourceId === undefined || category === undefined) return
        const isPlainTap = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER
        listener({
            notificationId: notification.request.identifier,
            sourceId,
            category,
            deliveredAt: notification.date,
            button: isPlainTap ? null : (actionIdentifier as NotificationButton),
        })
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(forwardResponse)
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) forwardResponse(launchResponse)
    return () => {
        subscription.remove()
    }
}

export function createExpoScheduler(): Scheduler {
    // `schedule` resolves before an immediate notification is presented, so `dismiss` can come first.
    const dismissedIds = new Set<string>()

    Notifications.setNotificationHandler({
        handleNotification({ request }) {
            const isStatus = getData(request).channel === 'status'
            return Promise.resolve({
                shouldShowBanner: !isStatus,
                shouldShowList: !isStatus || !dismissedIds.has(request.identifier),
                shouldPlaySound: !isStatus,
                shouldSetBadge: false,
            })
        },
    })

    return {
        maxScheduledCount:
            Platform.OS === 'ios' ? IOS_MAX_SCHEDULED_COUNT : ANDROID_MAX_SCHEDULED_COUNT,
        getPermissions: async () => ({
            notifications: toPermission(await Notifications.getPermissionsAsync()),
            isExactAlarmGranted: (await Notifications.getExactAlarmPermissionsAsync()).granted,
        }),
        async requestNotificationPermission() {
            await Notifications.requestPermissionsAsync({
                ios: { allowAlert: true, allowSound: true },
                android: {},
            })
        },
        async requestExactAlarmPermission() {
            await Notifications.requestExactAlarmPermissionsAsync()
        },
        async configure(labels) {
            if (Platform.OS === 'android') await setAndroidChannels(labels.channels)
            await setCategories(labels.buttons)
        },
        schedule(request, signature) {
            const { id, sourceId, title, body, category, channel } = request
            const data: NotificationData = { sourceId, category, channel, signature }
            dismissedIds.delete(id)
            return Notifications.scheduleNotificationAsync({
                identifier: id,
                content: {
                    title,
                    body,
                    categoryIdentifier: category,
                    data,
                    ...CONTENT_BY_CHANNEL[channel],
                },
                trigger: toTriggerInput(request),
            })
        },
        async listScheduled() {
            const requests = await Notifications.getAllScheduledNotificationsAsync()
            return requests.map(toStoredNotification)
        },
        cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
        async listPresented() {
            const notifications = await Notifications.getPresentedNotificationsAsync()
            return notifications.map(({ request }) => toStoredNotification(request))
        },
        dismiss(id) {
            dismissedIds.add(id)
            return Notifications.dismissNotificationAsync(id)
        },
        async clear() {
            await Notifications.cancelAllScheduledNotificationsAsync()
            await Notifications.dismissAllNotificationsAsync()
        },
        subscribe: subscribeToResponses,
    }
}
