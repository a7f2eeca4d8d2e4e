import { buildEntry, buildReminder } from '../../test/builders'
import { runCommandAt } from '../../test/clock'
import { createTestContext } from '../../test/context'
import {
    buildRemindersWithTriggers,
    listScheduledIds,
    startSyncedContext,
    waitForSync,
} from '../../test/notifications'
import { parseTime } from '../../test/time'
import type { NotificationResponse } from '../domain/notification'
import { claimResponse, finishResponse, snoozeReminder } from './notificationResponse'

const MORNING = buildReminder({ id: 'morning', weekdays: [1], delivery: 'alarm' })
const OPEN_ENTRY = buildEntry({ start: '2026-06-10 07:00', end: null })

describe('claimResponse', () => {
    const response: NotificationResponse = {
        notificationId: 'morning.1',
        sourceId: 'morning',
        category: 'clockInReminder',
        deliveredAt: parseTime('2026-06-08 08:30'),
        button: null,
    }

    it('grants one of two concurrent claims', async () => {
        const context = await createTestContext()

        expect(
            await Promise.all([claimResponse(context, response), claimResponse(context, response)]),
        ).toEqual([true, false])
    })

    it('grants next week’s response with the same identifier', async () => {
        const context = await createTestContext()
        await claimResponse(context, response)

        expect(
            await claimResponse(context, {
                ...response,
                deliveredAt: parseTime('2026-06-15 08:30'),
            }),
        ).toBe(true)
    })

    it('refuses a duplicate that arrives after another response', async () => {
        const context = await createTestContext()
        await claimResponse(context, response)
        await claimResponse(context, { ...response, button: 'snooze' })

        expect(await claimResponse(context, response)).toBe(false)
    })
})

describe('finishResponse', () => {
    it('dismisses a reminder after its button', async () => {
        const { context, scheduler } = await startSyncedContext({ reminders: [MORNING] })
        context.services.nowMs = parseTime('2026-06-15 08:30')
        scheduler.deliverDue()

        await finishResponse(context, scheduler.tap('morning.1', 'clockIn'))

        expect(scheduler.presented).toEqual([])
    })

    it('presents the status notification anew, so that its button can be pressed again', async () => {
        const { context, scheduler } = await startSyncedContext({ entries: [OPEN_ENTRY] })
        const response = scheduler.tap('status', 'clockOut')
        await claimResponse(context, response)
        context.services.nowMs += 1000

        await finishResponse(context, response)

        expect(await claimResponse(context, scheduler.tap('status', 'clockOut'))).toBe(true)
    })
})

describe('snoozeReminder', () => {
    it('repeats the reminder in 10 minutes with the same delivery', async () => {
        const { context, scheduler } = await startSyncedContext({ reminders: [MORNING] })

        await snoozeReminder(context, 'morning')
        await waitForSync()

        expect(scheduler.scheduled).toMatchObject([
            { id: 'morning.1' },
            {
                id: 'morning.snooze',
                title: 'Start of day',
                channel: 'alarm',
                fireAt: parseTime('2026-06-10 15:10'),
            },
        ])
    })

    it('replaces an earlier snooze of the same reminder', async () => {
        const { context, scheduler } = await startSyncedContext({ reminders: [MORNING] })
        await snoozeReminder(context, 'morning')
        context.services.nowMs = parseTime('2026-06-10 15:04')

        await snoozeReminder(context, 'morning')
        await waitForSync()

        expect(scheduler.scheduled.slice(1)).toMatchObject([
            { fireAt: parseTime('2026-06-10 15:14') },
        ])
    })

    it('ends for good once the user has clocked in', async () => {
        const { context } = await startSyncedContext({ reminders: [MORNING] })
        await snoozeReminder(context, 'morning')
        await runCommandAt(context, '2026-06-10 15:01', { kind: 'clockIn' })
        await waitForSync()

        await runCommandAt(context, '2026-06-10 15:02', { kind: 'clockOut' })
        await waitForSync()

        expect(listScheduledIds(context)).toEqual(['morning.1'])
    })

    it('keeps a clock-in reminder that was snoozed before a late break', async () => {
        const { context } = await startSyncedContext({
            reminders: [MORNING],
            entries: [OPEN_ENTRY],
        })
        await snoozeReminder(context, 'morning')

        await runCommandAt(context, '2026-06-10 15:01', { kind: 'startBreak' })
        await waitForSync()

        expect(listScheduledIds(context)).toEqual(['morning.1', 'morning.snooze'])
    })

    it('uses the trigger reserved for a one-off reminder at the limit', async () => {
        const { context } = await startSyncedContext({
            reminders: buildRemindersWithTriggers(63),
            entries: [OPEN_ENTRY],
            settings: { shiftReminderMinutes: 480 },
        })

        await snoozeReminder(context, 'shift')
        await waitForSync()

        expect(listScheduledIds(context)).toContain('shift.snooze')
    })

    it('cancels the snooze of a one-off reminder when the state changes', async () => {
        const { context, scheduler } = await startSyncedContext({
            entries: [OPEN_ENTRY],
            settings: { shiftReminderMinutes: 480 },
        })
        await snoozeReminder(context, 'shift')
        await waitForSync()

        await runCommandAt(context, '2026-06-10 15:01', { kind: 'clockOut' })
        await waitForSync()

        expect(scheduler.calls).toContain('cancel shift.snooze')
    })

    it.each([
        ['a disabled reminder', 'morning'],
        ['a deleted reminder', 'deleted'],
        ['a one-off reminder of an ended state', 'shift'],
    ])('refuses %s', async (_title, sourceId) => {
        const context = await createTestContext({
            reminders: [{ ...MORNING, enabled: false }],
            settings: { shiftReminderMinutes: 480 },
        })

        expect(await snoozeReminder(context, sourceId)).toEqual({ status: 'obsolete' })
    })

    it('refuses a 65th pending notification', async () => {
        const context = await createTestContext({ reminders: buildRemindersWithTriggers(64) })

        expect(await snoozeReminder(context, 'filler-0')).toMatchObject({ status: 'limitExceeded' })
    })
})
