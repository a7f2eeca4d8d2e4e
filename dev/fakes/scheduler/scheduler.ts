import { create } from 'zustand'
import { persist } from 'zustand/middleware'
import { SECOND_MS } from '../../../src/domain/duration'
import type { NotificationButton } from '../../../src/domain/notification'
import type { Scheduler } from '../../../src/services/scheduler'
import { createFakeScheduler, type FakeSchedulerState } from '../../../test/fakes/scheduler'
import { getNowMs, useDeviceStore } from '../deviceStore'

type NotificationState = Pick<FakeSchedulerState, 'labels' | 'scheduled' | 'presented'>

/** Survives a reload, as a phone's notifications survive the app. */
export const useNotificationStore = create<NotificationState>()(
    persist((): NotificationState => ({ labels: null, scheduled: [], presented: [] }), {
        name: 'hourmark.notifications',
    }),
)

const fake = Object.assign(createFakeScheduler(getNowMs), useNotificationStore.getState())

function readDeviceState(): void {
    const device = useDeviceStore.getState()
    fake.permissions = {
        notifications: device.notificationPermission,
        isExactAlarmGranted: device.exactAlarmPermission === 'granted',
    }
    fake.promptResult = device.notificationPromptResult
}

function publishState(): void {
    const { labels, scheduled, presented } = fake
    useNotificationStore.setState({ labels, scheduled, presented })
}

export function tapNotification(id: string, button?: NotificationButton): void {
    fake.tap(id, button)
    publishState()
}

export function swipeNotification(id: string): void {
    void fake.dismiss(id)
}

/** The tests' fake, connected to the dev panel, the notification tray and the passage of time. */
export function createBrowserScheduler(): Scheduler {
    readDeviceState()
    useDeviceStore.subscribe(readDeviceState)
    // `onCall` runs before the call takes effect.
    fake.onCall = () => {
        queueMicrotask(publishState)
    }
    setInterval(() => {
        fake.deliverDue()
        publishState()
    }, SECOND_MS)

    return {
        ...fake,
        async requestNotificationPermission() {
            await fake.requestNotificationPermission()
            useDeviceStore.setState({ notificationPermission: fake.permissions.notifications })
        },
        requestExactAlarmPermission() {
            useDeviceStore.setState((device) => ({
                exactAlarmPermission: device.notificationPromptResult,
            }))
            return Promise.resolve()
        },
    }
}
