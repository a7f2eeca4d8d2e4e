import { fireEvent, screen } from '@testing-library/react-native'
import { buildReminder } from '../../../test/builders'
import { createTestContext, type TestContext } from '../../../test/context'
import { failWrites } from '../../../test/fakes/database'
import { emitDeviceEvent, pressButton, pressControl } from '../../../test/interactions'
import {
    buildRemindersWithTriggers,
    failSchedulerCall,
    createPermittedContext,
    listScheduledIds,
} from '../../../test/notifications'
import { renderWithContext, renderApp } from '../../../test/renderApp'
import type { SchedulerPermissions } from '../../services/scheduler'

const MORNING = buildReminder({ id: 'morning', weekdays: [1, 4], delivery: 'alarm' })
const DENIED_MESSAGE = 'Notifications are turned off, so reminders can’t reach you.'

async function launchWithPermissions(permissions: Partial<SchedulerPermissions>) {
    const context = await createPermittedContext({ reminders: [MORNING] })
    Object.assign(context.services.scheduler.permissions, permissions)
    return renderWithContext(context, '/reminders')
}

describe('list', () => {
    it('shows the empty state without a banner on a fresh install', async () => {
        await renderApp({ url: '/reminders' })

        expect(screen.getByRole('heading', { name: 'No reminders yet' })).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: 'Allow notifications' })).not.toBeOnTheScreen()
    })

    it('describes a reminder with its next time', async () => {
        await renderApp({ url: '/reminders', reminders: [MORNING] })

        expect(
            screen.getByRole('button', {
                name: '08:30, Start of day, Clock in, Alarm, Monday, Thursday, Next: tomorrow at 08:30',
            }),
        ).toBeOnTheScreen()
    })

    it('moves on to the next day once a reminder is due', async () => {
        const app = await renderApp({
            url: '/reminders',
            now: '2026-06-11 08:29',
            reminders: [MORNING],
        })

        await app.advanceTime(60_000)

        expect(screen.getByText('Next: Mon, Jun 15 at 08:30')).toBeOnTheScreen()
    })

    it('cancels a reminder that is switched off', async () => {
        const app = await launchWithPermissions({})

        await pressControl(app, 'switch', 'Start of day at 08:30')

        expect(screen.getByRole('switch')).not.toBeChecked()
        expect(listScheduledIds(app)).toEqual([])
    })

    it('says why a reminder beyond the limit stays off', async () => {
        const app = await renderApp({
            url: '/reminders',
            reminders: [
                ...buildRemindersWithTriggers(63),
                { ...MORNING, label: 'Extra', enabled: false },
            ],
        })

        await pressControl(app, 'switch', 'Extra at 08:30')

        expect(
            screen.getByText(/holds at most 64 upcoming notifications and this would need 65/),
        ).toBeOnTheScreen()
    })

    it('tells the user about a reminder that cannot be scheduled', async () => {
        const context = await createPermittedContext({ reminders: [MORNING] })
        failSchedulerCall(context, 'schedule morning.4')

        await renderWithContext(context, '/reminders')

        expect(screen.getByText(/A reminder or notification couldn’t be set/)).toBeOnTheScreen()
        expect(screen.getByText(/didn’t accept this reminder/)).toBeOnTheScreen()
    })

    it('schedules a failed reminder on Try again', async () => {
        const context = await createPermittedContext({ reminders: [MORNING] })
        failSchedulerCall(context, 'schedule morning.4')
        const app = await renderWithContext(context, '/reminders')
        app.services.scheduler.onCall = null

        await pressButton(app, 'Try again')

        expect(screen.getByText('Next: tomorrow at 08:30')).toBeOnTheScreen()
    })
})

describe('permission banner', () => {
    it('links to the system settings after a denial', async () => {
        const app = await launchWithPermissions({ notifications: 'denied' })

        await pressButton(app, 'Open settings')

        expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen()
        expect(app.services.links.systemSettingsOpenCount).toBe(1)
    })

    it('clears on return from the system settings', async () => {
        const app = await launchWithPermissions({ notifications: 'denied' })
        app.services.scheduler.permissions.notifications = 'granted'

        await emitDeviceEvent(() => app.services.lifecycle.emit('foreground'))

        expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen()
    })

    it.each([
        ['Allow notifications', { notifications: 'undetermined' as const }],
        ['Allow exact alarms', { isExactAlarmGranted: false }],
    ])('clears after "%s" is granted', async (name, permissions) => {
        const app = await launchWithPermissions(permissions)

        await pressButton(app, name)

        expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen()
    })
})

describe('editor', () => {
    async function openEditor(context: TestContext, name: string | RegExp) {
        const app = await renderWithContext(context, '/reminders')
        await pressButton(app, name)
        return app
    }

    it('saves every field of an edit and returns to the list', async () => {
        const app = await openEditor(
            await createPermittedContext({ reminders: [MORNING] }),
            /Start of day/,
        )
        await fireEvent.changeText(screen.getByLabelText('Time'), '1745')
        await fireEvent.changeText(screen.getByLabelText('Label (optional)'), 'Go home')
        await pressControl(app, 'checkbox', 'Monday')
        await pressControl(app, 'checkbox', 'Sunday')
        await pressControl(app, 'radio', 'Clock out')
        await pressControl(app, 'radio', 'Notification')

        await pressButton(app, 'Save')

        expect(
            screen.getByRole('button', {
                name: /^17:45, Go home, Clock out, Notification, Sunday, Thursday/,
            }),
        ).toBeOnTheScreen()
    })

    it('saves a reminder although the user denies the prompt, and shows the banner', async () => {
        const app = await openEditor(await createTestContext(), 'Add reminder')
        app.services.scheduler.promptResult = 'denied'

        await pressButton(app, 'Save')

        expect(screen.getByRole('switch', { name: 'Clock in at 09:00' })).toBeChecked()
        expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen()
    })

    it('blocks saving without a weekday', async () => {
        const app = await openEditor(
            await createTestContext({ reminders: [{ ...MORNING, weekdays: [1] }] }),
            /Start of day/,
        )

        await pressControl(app, 'checkbox', 'Monday')

        expect(screen.getByText('Pick at least one day')).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    })

    it('blocks saving without a time', async () => {
        await renderApp({ url: '/reminder/new' })

        await fireEvent.changeText(screen.getByLabelText('Time'), '')

        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    })

    it('refuses a reminder beyond the limit and says why', async () => {
        const app = await openEditor(
            await createTestContext({ reminders: buildRemindersWithTriggers(60) }),
            'Add reminder',
        )

        await pressButton(app, 'Save')

        expect(
            screen.getByText(/holds at most 64 upcoming notifications and this would need 65/),
        ).toBeOnTheScreen()
        expect(app.getPathname()).toBe('/reminder/new')
    })

    it('keeps the input when the write fails', async () => {
        const app = await openEditor(await createTestContext(), 'Add reminder')
        await fireEvent.changeText(screen.getByLabelText('Label (optional)'), 'Go home')
        failWrites(app.services.database)

        await pressButton(app, 'Save')

        expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
        expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('Go home')
    })

    it('deletes a reminder after confirmation', async () => {
        const app = await openEditor(
            await createPermittedContext({ reminders: [MORNING] }),
            /Start of day/,
        )
        await pressButton(app, 'Delete reminder')

        await pressButton(app, 'Delete')

        expect(screen.getByRole('heading', { name: 'No reminders yet' })).toBeOnTheScreen()
        expect(listScheduledIds(app)).toEqual([])
    })

    it('explains a link to a deleted reminder', async () => {
        await renderApp({ url: '/reminder/deleted' })

        expect(
            screen.getByRole('heading', { name: 'This reminder no longer exists' }),
        ).toBeOnTheScreen()
    })
})

describe('clock alerts', () => {
    it('turns the status notification off without a prompt', async () => {
        const app = await renderApp({ url: '/clock-alerts' })

        await pressControl(app, 'switch', /Status notification/)

        expect(await app.repository.settings.get()).toMatchObject({
            isStatusNotificationEnabled: false,
        })
        expect(app.services.scheduler.permissions.notifications).toBe('undetermined')
    })

    it.each([
        [/Long shift/, '8 h', { shiftReminderMinutes: 480 }],
        [/Long break/, '30 min', { breakReminderMinutes: 30 }],
    ])('sets %s to %s and asks for permission', async (rowName, choice, expected) => {
        const app = await renderApp({ url: '/clock-alerts' })
        await pressButton(app, rowName)

        await pressControl(app, 'radio', choice)

        expect(await app.repository.settings.get()).toMatchObject(expected)
        expect(app.services.scheduler.permissions.notifications).toBe('granted')
    })
})
