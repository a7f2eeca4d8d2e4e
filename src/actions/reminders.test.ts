import { buildReminder } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { failWrites } from '../../test/fakes/database'
import {
    buildRemindersWithTriggers,
    listScheduleChanges,
    listScheduledIds,
    startSyncedContext,
    waitForSync,
} from '../../test/notifications'
import type { ReminderFields } from '../domain/reminder'
import { snoozeReminder } from './notificationResponse'
import {
    deleteReminder,
    loadReminder,
    saveReminder,
    setReminderEnabled,
    updateClockAlerts,
} from './reminders'

const LUNCH_FIELDS: ReminderFields = {
    label: 'Lunch',
    kind: 'clockOut',
    hour: 12,
    minute: 0,
    weekdays: [1, 3],
    delivery: 'alarm',
}
const LUNCH = buildReminder({ ...LUNCH_FIELDS, id: 'lunch' })

describe('saveReminder', () => {
    it('stores a new reminder enabled', async () => {
        const context = await createTestContext()

        await saveReminder(context, {
            id: null,
            fields: LUNCH_FIELDS,
        })

        expect(await context.repository.reminders.list()).toMatchObject([{ enabled: true }])
    })

    it('trims the label', async () => {
        const context = await createTestContext()

        await saveReminder(context, {
            id: null,
            fields: { ...LUNCH_FIELDS, label: ' Lunch ' },
        })

        expect(await context.repository.reminders.list()).toMatchObject([{ label: 'Lunch' }])
    })

    it('sorts the weekdays and removes duplicates', async () => {
        const context = await createTestContext()

        await saveReminder(context, {
            id: null,
            fields: { ...LUNCH_FIELDS, weekdays: [3, 0, 3] },
        })

        expect(await context.repository.reminders.list()).toMatchObject([{ weekdays: [0, 3] }])
    })

    it('refuses a reminder without weekdays', async () => {
        const context = await createTestContext()

        const result = await saveReminder(context, {
            id: null,
            fields: { ...LUNCH_FIELDS, weekdays: [] },
        })

        expect(result).toEqual({ status: 'invalid', error: 'noWeekday' })
    })

    it('reports an edit of a deleted reminder', async () => {
        const context = await createTestContext()

        expect(await saveReminder(context, { id: 'lunch', fields: LUNCH_FIELDS })).toEqual({
            status: 'notFound',
        })
    })

    it('leaves a disabled reminder disabled', async () => {
        const context = await createTestContext({ reminders: [{ ...LUNCH, enabled: false }] })

        await saveReminder(context, { id: 'lunch', fields: { ...LUNCH_FIELDS, hour: 13 } })

        expect(await loadReminder(context, { id: 'lunch' })).toMatchObject({
            hour: 13,
            enabled: false,
        })
    })

    it('cancels all scheduledIds before it schedules an edited reminder', async () => {
        const { context } = await startSyncedContext({ reminders: [LUNCH] })

        await saveReminder(context, { id: 'lunch', fields: { ...LUNCH_FIELDS, weekdays: [1, 4] } })
        await waitForSync()

        expect(listScheduleChanges(context)).toEqual([
            'cancel lunch.1',
            'cancel lunch.3',
            'schedule lunch.1',
            'schedule lunch.4',
        ])
    })

    it('keeps the triggers when the write fails', async () => {
        const { context } = await startSyncedContext({ reminders: [LUNCH] })
        failWrites(context.services.database)

        await expect(
            saveReminder(context, { id: 'lunch', fields: { ...LUNCH_FIELDS, weekdays: [5] } }),
        ).rejects.toThrow('disk is full')
        await waitForSync()

        expect(listScheduledIds(context)).toEqual(['lunch.1', 'lunch.3'])
    })
})

describe('setReminderEnabled', () => {
    it('cancels the triggers of a disabled reminder and empties its scheduledIds', async () => {
        const { context } = await startSyncedContext({ reminders: [LUNCH] })

        await setReminderEnabled(context, { id: 'lunch', enabled: false })
        await waitForSync()

        expect(listScheduledIds(context)).toEqual([])
        expect(await loadReminder(context, { id: 'lunch' })).toMatchObject({ scheduledIds: [] })
    })

    it('ends in the last state after rapid toggles', async () => {
        const { context } = await startSyncedContext({ reminders: [LUNCH] })

        await Promise.all(
            [false, true, false, true].map((enabled) =>
                setReminderEnabled(context, { id: 'lunch', enabled }),
            ),
        )
        await waitForSync()

        expect(listScheduledIds(context)).toEqual(['lunch.1', 'lunch.3'])
    })
})

describe('deleteReminder', () => {
    it('removes the reminder, its triggers and its snooze', async () => {
        const { context } = await startSyncedContext({ reminders: [LUNCH] })
        await snoozeReminder(context, 'lunch')
        await waitForSync()

        await deleteReminder(context, 'lunch')
        await waitForSync()

        expect(await loadReminder(context, { id: 'lunch' })).toBeNull()
        expect(listScheduledIds(context)).toEqual([])
    })
})

describe('the limit of 64 pending notifications', () => {
    const REFUSAL = { status: 'limitExceeded', requiredCount: 65, maxCount: 64 }

    it('accepts a reminder that reaches it', async () => {
        const context = await createTestContext({ reminders: buildRemindersWithTriggers(62) })

        expect(await saveReminder(context, { id: null, fields: LUNCH_FIELDS })).toEqual({
            status: 'saved',
        })
    })

    it('refuses a reminder that exceeds it, and stores nothing', async () => {
        const context = await createTestContext({ reminders: buildRemindersWithTriggers(63) })

        const result = await saveReminder(context, { id: null, fields: LUNCH_FIELDS })

        expect(result).toEqual(REFUSAL)
        expect(await context.repository.reminders.list()).toHaveLength(9)
    })

    it('refuses to enable a reminder that exceeds it', async () => {
        const context = await createTestContext({
            reminders: [...buildRemindersWithTriggers(63), { ...LUNCH, enabled: false }],
        })

        expect(await setReminderEnabled(context, { id: 'lunch', enabled: true })).toEqual(REFUSAL)
    })

    it('does not count an edited reminder twice', async () => {
        const context = await createTestContext({
            reminders: [...buildRemindersWithTriggers(62), LUNCH],
        })

        expect(
            await saveReminder(context, { id: 'lunch', fields: { ...LUNCH_FIELDS, hour: 13 } }),
        ).toEqual({ status: 'saved' })
    })

    it('reserves one trigger for the one-off reminders', async () => {
        const context = await createTestContext({
            reminders: buildRemindersWithTriggers(62),
            settings: { shiftReminderMinutes: 480, breakReminderMinutes: 30 },
        })

        expect(await saveReminder(context, { id: null, fields: LUNCH_FIELDS })).toEqual(REFUSAL)
    })

    it('counts a pending snooze', async () => {
        const context = await createTestContext({ reminders: buildRemindersWithTriggers(62) })
        await snoozeReminder(context, 'filler-0')

        expect(await saveReminder(context, { id: null, fields: LUNCH_FIELDS })).toEqual(REFUSAL)
    })

    it('does not count a snooze that has fired', async () => {
        const context = await createTestContext({ reminders: buildRemindersWithTriggers(62) })
        await snoozeReminder(context, 'filler-0')
        context.services.nowMs += 600_000

        expect(await saveReminder(context, { id: null, fields: LUNCH_FIELDS })).toEqual({
            status: 'saved',
        })
    })

    it('refuses a one-off reminder that exceeds it', async () => {
        const context = await createTestContext({ reminders: buildRemindersWithTriggers(64) })

        expect(await updateClockAlerts(context, { breakReminderMinutes: 30 })).toEqual(REFUSAL)
    })

    it('lets restored reminders that exceed it be turned off', async () => {
        const context = await createTestContext({ reminders: buildRemindersWithTriggers(84) })

        expect(await setReminderEnabled(context, { id: 'filler-0', enabled: false })).toEqual({
            status: 'saved',
        })
    })
})
