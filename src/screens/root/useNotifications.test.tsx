import { act, screen } from '@testing-library/react-native'
import { buildEntry, buildReminder } from '../../../test/builders'
import { listAllEntries, type TestSetup } from '../../../test/context'
import { failWrites } from '../../../test/fakes/database'
import { emitDeviceEvent } from '../../../test/interactions'
import { createPermittedContext } from '../../../test/notifications'
import { flushEffects, renderWithContext, type TestApp } from '../../../test/renderApp'
import { parseTime } from '../../../test/time'
import { syncDevice } from '../../actions/deviceSync'
import type { NotificationButton } from '../../domain/notification'

// Both are due on Wednesday at 15:01, a minute after each test starts.
const CLOCK_IN = buildReminder({ id: 'in', kind: 'clockIn', hour: 15, minute: 1, weekdays: [3] })
const CLOCK_OUT = { ...CLOCK_IN, id: 'out', kind: 'clockOut' as const }
const OPEN_ENTRY = buildEntry({ start: '2026-06-10 08:30', end: null })
const BREAK_ENTRY = buildEntry({
    start: '2026-06-10 08:30',
    end: '2026-06-10 14:31',
    endReason: 'break',
})
const TAPPED_AT = parseTime('2026-06-10 15:01')

type AppState = 'foreground' | 'background' | 'cold start'

/** Delivers what is due at 15:01 and taps notification `id` while the app is in `appState`. */
async function tapNotification(
    appState: AppState,
    setup: TestSetup,
    id: string,
    button?: NotificationButton,
) {
    const context = await createPermittedContext(setup)
    const { services } = context
    function deliverAndTap() {
        services.nowMs = TAPPED_AT
        services.scheduler.deliverDue()
        return services.scheduler.tap(id, button)
    }

    if (appState === 'cold start') {
        await syncDevice(context)
        const response = deliverAndTap()
        return { app: await renderWithContext(context), response }
    }
    const app = await renderWithContext(context, '/reminders')
    const response = await act(() => {
        if (appState === 'foreground') return deliverAndTap()
        services.lifecycle.emit('background')
        const backgroundResponse = deliverAndTap()
        services.lifecycle.emit('foreground')
        return backgroundResponse
    })
    await flushEffects()
    return { app, response }
}

function getSnoozeTimes({ services }: TestApp) {
    return services.scheduler.scheduled
        .filter(({ id }) => id.endsWith('.snooze'))
        .map(({ fireAt }) => fireAt)
}

describe.each<AppState>(['foreground', 'background', 'cold start'])('from %s', (appState) => {
    it('a plain tap opens Clock and prompts, without clocking in', async () => {
        const { app } = await tapNotification(appState, { reminders: [CLOCK_IN] }, 'in.3')

        expect(app.getPathname()).toBe('/')
        expect(screen.getByRole('heading', { name: 'Clock in now?' })).toBeOnTheScreen()
        expect(await listAllEntries(app)).toEqual([])
    })

    it('the Clock in button clocks in and replaces the reminder with the status', async () => {
        const { app } = await tapNotification(
            appState,
            { reminders: [CLOCK_IN] },
            'in.3',
            'clockIn',
        )

        expect(await listAllEntries(app)).toMatchObject([{ startAt: TAPPED_AT, endAt: null }])
        expect(app.services.scheduler.presented).toMatchObject([{ body: 'Work, since 15:01' }])
    })

    it('the Clock out button of a reminder clocks out', async () => {
        const { app } = await tapNotification(
            appState,
            { reminders: [CLOCK_OUT], entries: [OPEN_ENTRY] },
            'out.3',
            'clockOut',
        )

        expect(await listAllEntries(app)).toMatchObject([{ endAt: TAPPED_AT }])
        expect(screen.getByText('Clocked out after 6:31')).toBeOnTheScreen()
    })

    it('Snooze repeats the reminder in 10 minutes', async () => {
        const { app } = await tapNotification(appState, { reminders: [CLOCK_IN] }, 'in.3', 'snooze')

        expect(getSnoozeTimes(app)).toEqual([parseTime('2026-06-10 15:11')])
        expect(screen.getByText('Snoozed until 15:11')).toBeOnTheScreen()
    })

    it('the Clock out button of the status clocks out and removes it', async () => {
        const { app } = await tapNotification(
            appState,
            { entries: [OPEN_ENTRY] },
            'status',
            'clockOut',
        )

        expect(await listAllEntries(app)).toMatchObject([
            { endAt: TAPPED_AT, endReason: 'clockOut' },
        ])
        expect(app.services.scheduler.presented).toEqual([])
    })

    it('the Break button of the status starts a break', async () => {
        const { app } = await tapNotification(
            appState,
            { entries: [OPEN_ENTRY] },
            'status',
            'startBreak',
        )

        expect(await listAllEntries(app)).toMatchObject([{ endAt: TAPPED_AT, endReason: 'break' }])
        expect(app.services.scheduler.presented).toMatchObject([{ title: 'On a break' }])
    })

    it.each(['status', 'break'])('the Resume button of notification %s resumes', async (id) => {
        const { app } = await tapNotification(
            appState,
            { entries: [BREAK_ENTRY], settings: { breakReminderMinutes: 30 } },
            id,
            'resume',
        )

        expect(await listAllEntries(app)).toMatchObject([{}, { startAt: TAPPED_AT, endAt: null }])
        expect(app.services.scheduler.presented).toMatchObject([{ title: 'Clocked in' }])
    })

    it('a button that no longer applies changes nothing and says why', async () => {
        const { app } = await tapNotification(
            appState,
            { reminders: [CLOCK_IN], entries: [OPEN_ENTRY] },
            'in.3',
            'clockIn',
        )

        expect(await listAllEntries(app)).toEqual([OPEN_ENTRY])
        expect(screen.getByText('You are already clocked in')).toBeOnTheScreen()
    })
})

describe('a plain tap', () => {
    it.each([
        ['a clock-in reminder while an entry is open', 'in.3', [OPEN_ENTRY]],
        ['a clock-out reminder while none is open', 'out.3', []],
        ['the status notification', 'status', [OPEN_ENTRY]],
    ])('on %s opens Clock without a prompt', async (_title, id, entries) => {
        const { app } = await tapNotification(
            'background',
            { reminders: [CLOCK_IN, CLOCK_OUT], entries },
            id,
        )

        expect(app.getPathname()).toBe('/')
        expect(screen.queryByRole('heading', { name: /now\?/ })).not.toBeOnTheScreen()
    })

    it('on the reminder after time on the clock prompts to clock out', async () => {
        await tapNotification(
            'background',
            { entries: [OPEN_ENTRY], settings: { shiftReminderMinutes: 391 } },
            'shift',
        )

        expect(screen.getByRole('heading', { name: 'Clock out now?' })).toBeOnTheScreen()
    })

    it('works again next week', async () => {
        const { app } = await tapNotification('cold start', { reminders: [CLOCK_IN] }, 'in.3')
        await app.user.press(screen.getByRole('button', { name: 'Not now' }))
        app.services.nowMs = parseTime('2026-06-17 15:01')
        app.services.scheduler.deliverDue()

        await emitDeviceEvent(() => app.services.scheduler.tap('in.3'))

        expect(screen.getByRole('heading', { name: 'Clock in now?' })).toBeOnTheScreen()
    })

    it('leaves a stacked screen for Clock', async () => {
        const app = await renderWithContext(
            await createPermittedContext({ entries: [OPEN_ENTRY] }),
            '/reminders',
        )
        await app.user.press(screen.getByRole('button', { name: /Clock alerts/ }))

        await emitDeviceEvent(() => app.services.scheduler.tap('status'))

        expect(app.getPathname()).toBe('/')
    })

    it('opens Clock although the storage is full', async () => {
        const app = await renderWithContext(
            await createPermittedContext({ entries: [OPEN_ENTRY] }),
            '/reminders',
        )
        failWrites(app.services.database)

        await emitDeviceEvent(() => app.services.scheduler.tap('status'))

        expect(app.getPathname()).toBe('/')
    })
})

describe('one event delivered twice', () => {
    it('snoozes once', async () => {
        const { app, response } = await tapNotification(
            'background',
            { reminders: [CLOCK_IN] },
            'in.3',
            'snooze',
        )
        await app.advanceTime(60_000)

        await emitDeviceEvent(() => app.services.scheduler.emit(response))

        expect(getSnoozeTimes(app)).toEqual([parseTime('2026-06-10 15:11')])
    })

    it('does not clock in again after a relaunch', async () => {
        const { app, response } = await tapNotification(
            'cold start',
            { reminders: [CLOCK_IN] },
            'in.3',
            'clockIn',
        )
        await app.advanceTime(60_000)
        await app.user.press(screen.getByRole('button', { name: 'Clock out' }))
        await app.advanceTime(60_000)
        await app.quit()
        app.services.scheduler.emit(response)

        await renderWithContext(app)

        expect(await listAllEntries(app)).toMatchObject([{ status: 'closed' }])
    })
})

it('says why the reminder of a deleted source is not snoozed', async () => {
    const app = await renderWithContext(await createPermittedContext())
    const response = {
        notificationId: 'gone.3',
        sourceId: 'gone',
        category: 'clockInReminder',
        deliveredAt: TAPPED_AT,
        button: 'snooze',
    } as const

    await emitDeviceEvent(() => app.services.scheduler.emit(response))

    expect(
        screen.getByText('Not snoozed: this reminder is off or no longer applies.'),
    ).toBeOnTheScreen()
})
