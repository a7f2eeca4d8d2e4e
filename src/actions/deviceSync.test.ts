import { buildEntry, buildReminder } from '../../test/builders'
import { createTestContext, type TestContext } from '../../test/context'
import {
    buildRemindersWithTriggers,
    createPermittedContext,
    failSchedulerCall,
    listScheduleChanges,
    listScheduledIds,
    startSyncedContext,
    waitForSync,
} from '../../test/notifications'
import { parseTime } from '../../test/time'
import { runClockCommand } from './clockCommand'
import { clearNotifications, syncDevice } from './deviceSync'
import { loadReminder, loadReminders, setReminderEnabled } from './reminders'
import { updateSettings } from './settings'
import { openContext } from './startup'

const LUNCH = buildReminder({
    id: 'lunch',
    label: 'Lunch',
    kind: 'clockOut',
    hour: 12,
    minute: 0,
    weekdays: [0, 3],
    delivery: 'alarm',
})
const MORNING = buildReminder({ id: 'morning', weekdays: [1] })
const FULL_RESCHEDULE = ['cancel lunch.0', 'cancel lunch.3', 'schedule lunch.0', 'schedule lunch.3']

/** A new process has a new context on the same database and device. */
async function relaunch(context: TestContext) {
    return syncDevice(await openContext(context.services))
}

describe('weekly triggers', () => {
    it('schedules one per weekday, with weekday 0 on Sunday', async () => {
        const { scheduler } = await startSyncedContext({ reminders: [LUNCH] })

        expect(scheduler.scheduled).toMatchObject([
            {
                trigger: { type: 'weekly', weekday: 0, hour: 12, minute: 0 },
                fireAt: parseTime('2026-06-14 12:00'),
            },
            {
                trigger: { type: 'weekly', weekday: 3, hour: 12, minute: 0 },
                fireAt: parseTime('2026-06-17 12:00'),
            },
        ])
    })

    it('gives a trigger the label, type and delivery of its reminder', async () => {
        const { scheduler } = await startSyncedContext({ reminders: [LUNCH] })

        expect(scheduler.scheduled[0]).toMatchObject({
            title: 'Lunch',
            body: 'Time to clock out',
            category: 'clockOutReminder',
            channel: 'alarm',
        })
    })

    it('titles a reminder without a label by its type', async () => {
        const { scheduler } = await startSyncedContext({ reminders: [{ ...MORNING, label: '' }] })

        expect(scheduler.scheduled).toMatchObject([{ title: 'Clock in', channel: 'notification' }])
    })

    it('replaces the scheduledIds of another device with its own', async () => {
        const { context } = await startSyncedContext({
            reminders: [{ ...LUNCH, scheduledIds: ['foreign'] }],
        })

        expect(await loadReminder(context, { id: 'lunch' })).toMatchObject({
            scheduledIds: ['lunch.0', 'lunch.3'],
        })
    })

    it('keeps a clock-in reminder scheduled while an entry is open', async () => {
        const { context } = await startSyncedContext({
            reminders: [MORNING],
            entries: [buildEntry({ start: '2026-06-10 08:00', end: null })],
        })

        expect(listScheduledIds(context)).toEqual(['morning.1'])
    })
})

describe('launch reconciliation', () => {
    it('leaves a due, undelivered trigger alone', async () => {
        const { context } = await startSyncedContext({ reminders: [LUNCH] })
        context.services.nowMs = parseTime('2026-06-14 12:01')

        await relaunch(context)

        expect(listScheduleChanges(context)).toEqual([])
    })

    it('leaves a delivered reminder in the tray', async () => {
        const { context, scheduler } = await startSyncedContext({ reminders: [LUNCH] })
        context.services.nowMs = parseTime('2026-06-14 12:00')
        scheduler.deliverDue()

        await relaunch(context)

        expect(scheduler.presented).toMatchObject([{ id: 'lunch.0' }])
    })

    it('schedules only the missing trigger', async () => {
        const { context, scheduler } = await startSyncedContext({ reminders: [LUNCH] })
        scheduler.scheduled.pop()

        await relaunch(context)

        expect(listScheduleChanges(context)).toEqual(['schedule lunch.3'])
    })

    it('cancels only the trigger that has no reminder', async () => {
        const { context, stopSync } = await startSyncedContext({
            reminders: [LUNCH, MORNING],
        })
        stopSync()
        await context.repository.runTransaction(({ reminders }) => reminders.delete('morning'))

        await relaunch(context)

        expect(listScheduleChanges(context)).toEqual(['cancel morning.1'])
    })

    it('never prompts for permission', async () => {
        const context = await createTestContext({ reminders: [LUNCH] })

        await syncDevice(context)

        expect(context.services.scheduler.permissions.notifications).toBe('undetermined')
    })
})

describe('full reschedule', () => {
    it.each<[string, (services: TestContext['services']) => unknown]>([
        ['time zone', ({ deviceLocale }) => (deviceLocale.timeZone = 'America/Chicago')],
        [
            'notification permission',
            ({ scheduler }) => (scheduler.permissions.notifications = 'denied'),
        ],
        [
            'exact alarm permission',
            ({ scheduler }) => (scheduler.permissions.isExactAlarmGranted = false),
        ],
        ['device language', ({ deviceLocale }) => (deviceLocale.languageCodes = ['de'])],
    ])('follows a change of the %s on foreground', async (_title, changeDevice) => {
        const { context } = await startSyncedContext({ reminders: [LUNCH] })
        changeDevice(context.services)

        context.services.lifecycle.emit('foreground')
        await waitForSync()

        expect(listScheduleChanges(context)).toEqual(FULL_RESCHEDULE)
    })

    it('translates triggers and buttons when the language setting changes', async () => {
        const { context, scheduler } = await startSyncedContext({ reminders: [MORNING] })

        await updateSettings(context, { language: 'de' })
        await waitForSync()

        expect(scheduler.scheduled).toMatchObject([{ body: 'Zeit zum Einstempeln' }])
        expect(scheduler.labels?.buttons.clockIn).toBe('Einstempeln')
    })
})

describe('changes that do not matter', () => {
    it('makes no device call while a note is typed', async () => {
        const entry = buildEntry({ start: '2026-06-10 08:00', end: null })
        const { context, scheduler } = await startSyncedContext({
            reminders: [LUNCH],
            entries: [entry],
        })

        await context.repository.runTransaction(({ entries }) =>
            entries.update(entry.id, { note: 'Draft', updatedAt: 1 }),
        )
        await waitForSync()

        expect(scheduler.calls).toEqual([])
    })

    it('makes no device call after it is stopped', async () => {
        const { context, scheduler, stopSync } = await startSyncedContext({ reminders: [LUNCH] })
        stopSync()

        await setReminderEnabled(context, { id: 'lunch', enabled: false })
        context.services.lifecycle.emit('foreground')
        await waitForSync()

        expect(scheduler.calls).toEqual([])
    })

    it('makes no device call on background', async () => {
        const { context, scheduler } = await startSyncedContext({ reminders: [LUNCH] })

        context.services.lifecycle.emit('background')
        await waitForSync()

        expect(scheduler.calls).toEqual([])
    })

    it('does not sync again after storing scheduledIds', async () => {
        const { context, scheduler } = await startSyncedContext({
            reminders: [{ ...LUNCH, enabled: false }],
        })

        await setReminderEnabled(context, { id: 'lunch', enabled: true })
        await waitForSync()

        expect(scheduler.calls.filter((call) => call === 'listScheduled')).toHaveLength(1)
    })

    it('commits nothing when the device already matches', async () => {
        const { context } = await startSyncedContext({ reminders: [LUNCH] })
        const onCommit = jest.fn()
        context.repository.subscribe(onCommit)

        await syncDevice(context)

        expect(onCommit).not.toHaveBeenCalled()
    })
})

describe('failure part-way through scheduling', () => {
    async function enableWithFailure() {
        const synced = await startSyncedContext({
            reminders: [MORNING, { ...LUNCH, enabled: false }],
        })
        failSchedulerCall(synced.context, 'schedule lunch.3')
        await setReminderEnabled(synced.context, { id: 'lunch', enabled: true })
        await waitForSync()
        return synced
    }

    it('leaves no trigger of that reminder, and keeps the others', async () => {
        const { context } = await enableWithFailure()

        expect(listScheduledIds(context)).toEqual(['morning.1'])
    })

    it('marks that reminder in the list', async () => {
        const { context } = await enableWithFailure()

        expect(await loadReminders(context)).toMatchObject([
            { hasSchedulingFailed: false },
            { hasSchedulingFailed: true, reminder: { scheduledIds: [] } },
        ])
    })

    it('is reported once, although each foreground retries', async () => {
        const { context, onFailure } = await enableWithFailure()

        context.services.lifecycle.emit('foreground')
        await waitForSync()

        expect(onFailure).toHaveBeenCalledTimes(1)
    })

    it('is repaired on foreground once the device accepts the trigger', async () => {
        const { context, scheduler } = await enableWithFailure()
        scheduler.onCall = null

        context.services.lifecycle.emit('foreground')
        await waitForSync()

        expect(listScheduledIds(context)).toEqual(['morning.1', 'lunch.0', 'lunch.3'])
        expect(await loadReminders(context)).toMatchObject([{}, { hasSchedulingFailed: false }])
    })

    it('is not marked while notifications are not permitted', async () => {
        const context = await createTestContext({ reminders: [LUNCH] })
        failSchedulerCall(context, 'schedule lunch.0')

        await syncDevice(context)

        expect(await loadReminders(context)).toMatchObject([{ hasSchedulingFailed: false }])
    })
})

describe('other failures', () => {
    it('reports a trigger that cannot be canceled', async () => {
        const { context, onFailure } = await startSyncedContext({ reminders: [LUNCH] })
        failSchedulerCall(context, 'cancel lunch.0')

        await setReminderEnabled(context, { id: 'lunch', enabled: false })
        await waitForSync()

        expect(onFailure).toHaveBeenCalledTimes(1)
    })

    it('marks restored reminders beyond the limit instead of scheduling them in part', async () => {
        const context = await createPermittedContext({ reminders: buildRemindersWithTriggers(70) })

        await syncDevice(context)

        expect(listScheduledIds(context)).toHaveLength(63)
        expect(
            (await loadReminders(context)).filter((item) => item.hasSchedulingFailed),
        ).toMatchObject([{ reminder: { id: 'filler-9' } }])
    })
})

describe('clearNotifications', () => {
    it('cancels and dismisses everything', async () => {
        const { context, scheduler } = await startSyncedContext({
            reminders: [LUNCH],
            entries: [buildEntry({ start: '2026-06-10 08:00', end: null })],
        })

        await clearNotifications(context)

        expect(scheduler).toMatchObject({ scheduled: [], presented: [] })
    })
})

describe('a delivered reminder', () => {
    it('is dismissed once the user has clocked', async () => {
        const context = await createPermittedContext({
            now: '2026-06-10 11:00',
            reminders: [LUNCH],
            entries: [buildEntry({ start: '2026-06-10 09:00', end: null })],
        })
        await syncDevice(context)
        context.services.nowMs = parseTime('2026-06-10 12:00')
        context.services.scheduler.deliverDue()

        await runClockCommand(context, { kind: 'clockOut' })
        await syncDevice(context)

        expect(context.services.scheduler.presented).toEqual([])
    })
})
