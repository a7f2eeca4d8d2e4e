import { buildEntry, buildReminder } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { listScheduleChanges, startSyncedContext } from '../../test/notifications'
import { syncDevice } from './deviceSync'
import {
    requestExactAlarmPermission,
    requestNotificationPermission,
} from './notificationPermission'

describe('requestNotificationPermission', () => {
    it('presents the status notification once the user allows it', async () => {
        const context = await createTestContext({
            entries: [buildEntry({ start: '2026-06-10 08:30', end: null })],
        })

        await requestNotificationPermission(context)

        expect(context.services.scheduler.presented).toMatchObject([{ id: 'status' }])
    })

    it('does not prompt after a denial', async () => {
        const context = await createTestContext()
        context.services.scheduler.permissions.notifications = 'denied'

        await requestNotificationPermission(context)

        expect(context.services.scheduler.calls).toEqual(['getPermissions'])
    })
})

describe('requestExactAlarmPermission', () => {
    it('reschedules inexact triggers once the user allows it', async () => {
        const { context, scheduler } = await startSyncedContext({
            reminders: [buildReminder({ id: 'morning', weekdays: [1] })],
        })
        scheduler.permissions.isExactAlarmGranted = false
        await syncDevice(context)
        scheduler.calls = []

        await requestExactAlarmPermission(context)

        expect(listScheduleChanges(context)).toEqual(['cancel morning.1', 'schedule morning.1'])
    })
})
