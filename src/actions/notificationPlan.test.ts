import { buildActivity, buildEntry } from '../../test/builders'
import { runCommandAt } from '../../test/clock'
import { createTestContext } from '../../test/context'
import {
    listScheduleChanges,
    listScheduledIds,
    startSyncedContext,
    waitForSync,
} from '../../test/notifications'
import { parseTime } from '../../test/time'
import { syncDevice } from './deviceSync'
import { updateClockAlerts } from './reminders'
import { openContext } from './startup'

const STUDIO = buildActivity({ name: 'Studio' })

function buildOpenEntry(start = '2026-06-10 08:30') {
    return buildEntry({ start, end: null, activityId: STUDIO.id })
}

function buildBreakEntry() {
    return buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 14:50', endReason: 'break' })
}

describe('status notification', () => {
    it('shows the activity and start while clocked in', async () => {
        const { scheduler } = await startSyncedContext({
            activities: [STUDIO],
            entries: [buildOpenEntry()],
        })

        expect(scheduler.presented).toMatchObject([
            {
                title: 'Clocked in',
                body: 'Studio, since 08:30',
                category: 'clockedInStatus',
                channel: 'status',
            },
        ])
    })

    it('shows the date of a start on an earlier day', async () => {
        const { scheduler } = await startSyncedContext({
            activities: [STUDIO],
            entries: [buildOpenEntry('2026-06-09 22:00')],
        })

        expect(scheduler.presented).toMatchObject([{ body: 'Studio, since Jun 9, 22:00' }])
    })

    it('shows the start of a break', async () => {
        const { scheduler } = await startSyncedContext({ entries: [buildBreakEntry()] })

        expect(scheduler.presented).toMatchObject([
            { title: 'On a break', body: 'Work, since 14:50', category: 'onBreakStatus' },
        ])
    })

    it('holds no note or location', async () => {
        const entry = buildEntry({
            start: '2026-06-10 08:30',
            end: null,
            note: 'Confidential',
            locationStatus: 'captured',
            inLat: 40.74171,
            inLng: -73.98931,
        })

        const { scheduler } = await startSyncedContext({ entries: [entry] })

        expect(scheduler.presented).toHaveLength(1)
        expect(JSON.stringify(scheduler.presented)).not.toMatch(/Confidential|40\.74|73\.98/)
    })

    it('follows a renamed activity', async () => {
        const { context, scheduler } = await startSyncedContext({
            activities: [STUDIO],
            entries: [buildOpenEntry()],
        })

        await context.repository.runTransaction(({ activities }) =>
            activities.update(STUDIO.id, { name: 'Atelier' }),
        )
        await waitForSync()

        expect(scheduler.presented).toMatchObject([{ body: 'Atelier, since 08:30' }])
    })

    it('is dismissed at clock-out', async () => {
        const { context, scheduler } = await startSyncedContext({
            activities: [STUDIO],
            entries: [buildOpenEntry()],
        })

        await runCommandAt(context, '2026-06-10 17:00', { kind: 'clockOut' })
        await waitForSync()

        expect(scheduler.presented).toEqual([])
    })

    it('is dismissed when turned off', async () => {
        const { context, scheduler } = await startSyncedContext({ entries: [buildBreakEntry()] })

        await updateClockAlerts(context, { isStatusNotificationEnabled: false })
        await waitForSync()

        expect(scheduler.presented).toEqual([])
    })

    it('is dismissed on foreground once a break has exceeded 8 hours', async () => {
        const { context, scheduler } = await startSyncedContext({ entries: [buildBreakEntry()] })
        context.services.nowMs = parseTime('2026-06-10 22:51')

        context.services.lifecycle.emit('foreground')
        await waitForSync()

        expect(scheduler.presented).toEqual([])
    })

    it('is presented again at launch after the system removed it', async () => {
        const { context, scheduler } = await startSyncedContext({
            activities: [STUDIO],
            entries: [buildOpenEntry()],
        })
        scheduler.presented = []

        await syncDevice(await openContext(context.services))

        expect(scheduler.presented).toMatchObject([{ body: 'Studio, since 08:30' }])
    })

    it('is left alone while it is right', async () => {
        const { context } = await startSyncedContext({ entries: [buildBreakEntry()] })

        await syncDevice(context)

        expect(listScheduleChanges(context)).toEqual([])
    })

    it('is skipped without a prompt while permission is undetermined', async () => {
        const context = await createTestContext({ entries: [buildBreakEntry()] })

        await syncDevice(context)

        expect(context.services.scheduler.calls).toEqual([
            'configure',
            'getPermissions',
            'listScheduled',
            'listPresented',
            'dismiss status',
        ])
    })
})

describe('reminder after time on the clock', () => {
    const settings = { shiftReminderMinutes: 480 }

    it('is due that long after clock-in', async () => {
        const { context, scheduler } = await startSyncedContext({ settings })

        await runCommandAt(context, '2026-06-11 08:30', { kind: 'clockIn' })
        await waitForSync()

        expect(scheduler.scheduled).toMatchObject([
            {
                fireAt: parseTime('2026-06-11 16:30'),
                body: 'You’ve been on the clock for 8 h.',
                category: 'clockOutReminder',
            },
        ])
    })

    it('counts the shift without its break, and no earlier shift', async () => {
        const entries = [
            buildEntry({ start: '2026-06-10 05:00', end: '2026-06-10 07:00' }),
            buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 12:00', endReason: 'break' }),
            buildEntry({ start: '2026-06-10 12:30', end: null }),
        ]

        const { scheduler } = await startSyncedContext({
            settings: { shiftReminderMinutes: 450 },
            entries,
        })

        expect(scheduler.scheduled).toMatchObject([
            {
                fireAt: parseTime('2026-06-10 17:00'),
                body: 'You’ve been on the clock for 7 h 30 min.',
            },
        ])
    })

    it('keeps its time across a switch of activity', async () => {
        const { context, scheduler } = await startSyncedContext({
            settings,
            activities: [STUDIO],
            entries: [buildEntry({ start: '2026-06-10 09:00', end: null })],
        })

        await runCommandAt(context, '2026-06-10 15:30', {
            kind: 'switchActivity',
            activityId: STUDIO.id,
        })
        await waitForSync()

        expect(scheduler.scheduled).toMatchObject([{ fireAt: parseTime('2026-06-10 17:00') }])
    })

    it.each(['clockOut', 'startBreak'] as const)('is canceled by %s', async (kind) => {
        const { context } = await startSyncedContext({
            settings,
            activities: [STUDIO],
            entries: [buildOpenEntry()],
        })

        await runCommandAt(context, '2026-06-10 15:30', { kind })
        await waitForSync()

        expect(listScheduleChanges(context)).toContain('cancel shift')
        expect(listScheduledIds(context)).toEqual([])
    })

    it('is not scheduled, and is no failure, when its time has passed', async () => {
        const { context, onFailure } = await startSyncedContext({
            settings,
            activities: [STUDIO],
            entries: [buildOpenEntry('2026-06-10 06:00')],
        })

        expect(listScheduledIds(context)).toEqual([])
        expect(onFailure).not.toHaveBeenCalled()
    })

    it('is not canceled while it is due and undelivered', async () => {
        const { context } = await startSyncedContext({
            settings,
            activities: [STUDIO],
            entries: [buildOpenEntry()],
        })
        context.services.nowMs = parseTime('2026-06-10 16:31')

        await syncDevice(context)

        expect(listScheduledIds(context)).toEqual(['shift'])
    })
})

describe('reminder after time on a break', () => {
    const settings = { breakReminderMinutes: 30 }

    it('is due that long after the break starts', async () => {
        const { scheduler } = await startSyncedContext({ settings, entries: [buildBreakEntry()] })

        expect(scheduler.scheduled).toMatchObject([
            {
                fireAt: parseTime('2026-06-10 15:20'),
                body: 'You’ve been on a break for 30 min.',
                category: 'breakReminder',
            },
        ])
    })

    it.each(['resume', 'clockOut'] as const)('is canceled by %s', async (kind) => {
        const { context } = await startSyncedContext({ settings, entries: [buildBreakEntry()] })

        await runCommandAt(context, '2026-06-10 15:05', { kind })
        await waitForSync()

        expect(listScheduleChanges(context)).toContain('cancel break')
        expect(listScheduledIds(context)).toEqual([])
    })

    it('is dismissed when the user resumes after its delivery', async () => {
        const { context, scheduler } = await startSyncedContext({
            settings,
            entries: [buildBreakEntry()],
        })
        context.services.nowMs = parseTime('2026-06-10 15:20')
        scheduler.deliverDue()

        await runCommandAt(context, '2026-06-10 15:25', { kind: 'resume' })
        await waitForSync()

        expect(scheduler.calls).toContain('dismiss break')
    })
})
