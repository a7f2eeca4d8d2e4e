import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import type { NotificationRequest } from '../../domain/notification'
import { createExpoScheduler } from './scheduler'

// Importing the library needs its native modules, so its constants are repeated here.
jest.mock('expo-notifications', () => ({
    DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
    AndroidAudioContentType: { SONIFICATION: 4 },
    AndroidAudioUsage: { ALARM: 4 },
    AndroidImportance: { LOW: 4, DEFAULT: 5, MAX: 7 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
    __esModule: true,
    ...Object.fromEntries(
        [
            'addNotificationResponseReceivedListener',
            'cancelAllScheduledNotificationsAsync',
            'cancelScheduledNotificationAsync',
            'clearLastNotificationResponse',
            'dismissAllNotificationsAsync',
            'dismissNotificationAsync',
            'getAllScheduledNotificationsAsync',
            'getExactAlarmPermissionsAsync',
            'getLastNotificationResponse',
            'getPermissionsAsync',
            'getPresentedNotificationsAsync',
            'requestExactAlarmPermissionsAsync',
            'requestPermissionsAsync',
            'scheduleNotificationAsync',
            'setNotificationCategoriesAsync',
            'setNotificationChannelAsync',
            'setNotificationHandler',
        ].map((name) => [name, jest.fn()]),
    ),
}))

const expo = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>

const ALARM: NotificationRequest = {
    id: 'lunch.0',
    sourceId: 'lunch',
    title: 'Lunch',
    body: 'Time to clock out',
    category: 'clockOutReminder',
    channel: 'alarm',
    trigger: { type: 'weekly', weekday: 0, hour: 12, minute: 5 },
}
const STATUS: NotificationRequest = {
    ...ALARM,
    id: 'status',
    channel: 'status',
    trigger: { type: 'immediate' },
}

const LABELS = {
    channels: { alarm: 'Alarms', notification: 'Reminders', status: 'Clock status' },
    buttons: {
        clockIn: 'In',
        clockOut: 'Out',
        startBreak: 'Break',
        resume: 'Resume',
        snooze: 'Snooze',
    },
}

function buildExpoNotification({ id, sourceId, category, channel }: NotificationRequest) {
    return {
        date: 1234,
        request: {
            identifier: id,
            content: { data: { sourceId, category, channel, signature: 'v1' } },
        },
    }
}

function getForegroundBehavior(request: NotificationRequest) {
    return expo.setNotificationHandler.mock.lastCall[0].handleNotification(
        buildExpoNotification(request),
    )
}

beforeEach(() => jest.resetAllMocks())

describe('schedule', () => {
    it('passes a Sunday alarm as weekday 1 with alarm-clock delivery', async () => {
        await createExpoScheduler().schedule(ALARM, 'v1')

        expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
            identifier: 'lunch.0',
            content: {
                title: 'Lunch',
                body: 'Time to clock out',
                categoryIdentifier: 'clockOutReminder',
                data: {
                    sourceId: 'lunch',
                    category: 'clockOutReminder',
                    channel: 'alarm',
                    signature: 'v1',
                },
                sound: 'hourmark_alarm.wav',
                priority: 'max',
                interruptionLevel: 'timeSensitive',
            },
            trigger: {
                type: 'weekly',
                weekday: 1,
                hour: 12,
                minute: 5,
                channelId: 'alarm-v1',
                delivery: 'alarmClock',
            },
        })
    })

    it('passes a one-off notification on the default channel', async () => {
        await createExpoScheduler().schedule(
            { ...ALARM, channel: 'notification', trigger: { type: 'date', fireAt: 5000 } },
            'v1',
        )

        const [{ content, trigger }] = expo.scheduleNotificationAsync.mock.lastCall
        expect(content).toMatchObject({ sound: true, interruptionLevel: 'active' })
        expect(trigger).toEqual({
            type: 'date',
            date: 5000,
            channelId: 'default',
            delivery: 'bestEffort',
        })
    })

    it('passes the status notification as immediate, silent and ongoing', async () => {
        await createExpoScheduler().schedule(STATUS, 'v1')

        const [{ content, trigger }] = expo.scheduleNotificationAsync.mock.lastCall
        expect(content).toMatchObject({
            sound: false,
            priority: 'low',
            interruptionLevel: 'passive',
            sticky: true,
            autoDismiss: false,
        })
        expect(trigger).toEqual({ channelId: 'status-v1' })
    })

    it('has the limit of its platform', () => {
        expect(createExpoScheduler().maxScheduledCount).toBe(
            Platform.select({ ios: 64, android: 500 }),
        )
    })
})

describe('configure', () => {
    it('creates three channels on Android and none on iOS', async () => {
        await createExpoScheduler().configure(LABELS)

        expect(expo.setNotificationChannelAsync.mock.calls).toEqual(
            Platform.select({
                ios: [],
                android: [
                    [
                        'alarm-v1',
                        {
                            name: 'Alarms',
                            importance: 7,
                            sound: 'hourmark_alarm.wav',
                            audioAttributes: { usage: 4, contentType: 4 },
                            enableVibrate: true,
                        },
                    ],
                    ['default', { name: 'Reminders', importance: 5, enableVibrate: true }],
                    [
                        'status-v1',
                        { name: 'Clock status', importance: 4, sound: null, showBadge: false },
                    ],
                ],
            }),
        )
    })

    it('registers buttons that open the app', async () => {
        await createExpoScheduler().configure(LABELS)

        const options = { opensAppToForeground: true }
        const clockIn = { identifier: 'clockIn', buttonTitle: 'In', options }
        const clockOut = { identifier: 'clockOut', buttonTitle: 'Out', options }
        const startBreak = { identifier: 'startBreak', buttonTitle: 'Break', options }
        const resume = { identifier: 'resume', buttonTitle: 'Resume', options }
        const snooze = { identifier: 'snooze', buttonTitle: 'Snooze', options }
        expect(expo.setNotificationCategoriesAsync).toHaveBeenCalledWith([
            { identifier: 'clockInReminder', actions: [clockIn, snooze] },
            { identifier: 'clockOutReminder', actions: [clockOut, snooze] },
            { identifier: 'breakReminder', actions: [resume, snooze] },
            { identifier: 'clockedInStatus', actions: [clockOut, startBreak] },
            { identifier: 'onBreakStatus', actions: [clockOut, resume] },
        ])
    })
})

describe('permissions', () => {
    it.each([
        ['granted', true, true, 'granted'],
        ['undetermined', false, true, 'undetermined'],
        ['denied', false, true, 'undetermined'],
        ['denied', false, false, 'denied'],
        ['denied', true, true, 'denied'],
    ])(
        'maps status %s, granted %s, canAskAgain %s to %s',
        async (status, granted, canAskAgain, expected) => {
            expo.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain })
            expo.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false })

            expect(await createExpoScheduler().getPermissions()).toEqual({
                notifications: expected,
                isExactAlarmGranted: false,
            })
        },
    )

    it('asks for alerts and sound', async () => {
        await createExpoScheduler().requestNotificationPermission()

        expect(expo.requestPermissionsAsync).toHaveBeenCalledWith({
            ios: { allowAlert: true, allowSound: true },
            android: {},
        })
    })

    it('opens the exact alarm setting', async () => {
        await createExpoScheduler().requestExactAlarmPermission()

        expect(expo.requestExactAlarmPermissionsAsync).toHaveBeenCalledWith()
    })
})

describe('stored notifications', () => {
    it('lists scheduled ones with their signature', async () => {
        expo.getAllScheduledNotificationsAsync.mockResolvedValue([
            buildExpoNotification(ALARM).request,
        ])

        expect(await createExpoScheduler().listScheduled()).toEqual([
            { id: 'lunch.0', signature: 'v1' },
        ])
    })

    it('lists a presented one that the system created without a signature', async () => {
        expo.getPresentedNotificationsAsync.mockResolvedValue([
            { request: { identifier: 'summary', content: {} } },
        ])

        expect(await createExpoScheduler().listPresented()).toEqual([
            { id: 'summary', signature: null },
        ])
    })

    it('cancels by id', async () => {
        await createExpoScheduler().cancel('lunch.0')

        expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('lunch.0')
    })

    it('dismisses by id', async () => {
        await createExpoScheduler().dismiss('status')

        expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('status')
    })

    it('clears scheduled and presented ones', async () => {
        await createExpoScheduler().clear()

        expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalledWith()
        expect(expo.dismissAllNotificationsAsync).toHaveBeenCalledWith()
    })
})

describe('in the foreground', () => {
    it('shows a reminder with banner and sound, also after last week’s was dismissed', async () => {
        await createExpoScheduler().dismiss(ALARM.id)

        expect(await getForegroundBehavior(ALARM)).toEqual({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        })
    })

    it('shows the status notification only in the list', async () => {
        const scheduler = createExpoScheduler()
        await scheduler.dismiss('status')

        await scheduler.schedule(STATUS, 'v1')

        expect(await getForegroundBehavior(STATUS)).toEqual({
            shouldShowBanner: false,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false,
        })
    })

    it('drops a status notification that was dismissed before it was presented', async () => {
        const scheduler = createExpoScheduler()
        await scheduler.schedule(STATUS, 'v1')

        await scheduler.dismiss('status')

        expect(await getForegroundBehavior(STATUS)).toMatchObject({ shouldShowList: false })
    })
})

describe('subscribe', () => {
    const expectedResponse = {
        notificationId: 'lunch.0',
        sourceId: 'lunch',
        category: 'clockOutReminder',
        deliveredAt: 1234,
    }

    it('forwards the tap that launched the app, and clears it', () => {
        expo.getLastNotificationResponse.mockReturnValue({
            notification: buildExpoNotification(ALARM),
            actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
        })
        const listener = jest.fn()

        createExpoScheduler().subscribe(listener)

        expect(listener.mock.calls).toEqual([[{ ...expectedResponse, button: null }]])
        expect(expo.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
    })

    it('forwards a later button press', () => {
        const listener = jest.fn()
        createExpoScheduler().subscribe(listener)

        expo.addNotificationResponseReceivedListener.mock.lastCall[0]({
            notification: buildExpoNotification(ALARM),
            actionIdentifier: 'snooze',
        })

        expect(listener.mock.calls).toEqual([[{ ...expectedResponse, button: 'snooze' }]])
    })

    it('ignores a notification that the app did not schedule', () => {
        expo.getLastNotificationResponse.mockReturnValue({
            notification: { request: { content: {} } },
            actionIdentifier: 'clockOut',
        })
        const listener = jest.fn()

        createExpoScheduler().subscribe(listener)

        expect(listener).not.toHaveBeenCalled()
    })

    it('removes its listener on unsubscribe', () => {
        const remove = jest.fn()
        expo.addNotificationResponseReceivedListener.mockReturnValue({ remove })

        createExpoScheduler().subscribe(jest.fn())()

        expect(remove).toHaveBeenCalledTimes(1)
    })
})
