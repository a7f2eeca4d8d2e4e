import { act, fireEvent, screen } from '@testing-library/react-native'
import { buildEntry, buildReminder } from '../../../test/builders'
import { listAllEntries } from '../../../test/context'
import { failWrites } from '../../../test/fakes/database'
import {
    emitDeviceEvent,
    getDialogButton,
    pressButton,
    pressDialogButton,
} from '../../../test/interactions'
import { createPermittedContext } from '../../../test/notifications'
import { flushEffects, renderWithContext, renderApp, type TestApp } from '../../../test/renderApp'
import { parseTime } from '../../../test/time'
import type { ReminderKind, TimeEntry } from '../../domain/types'

const queryHeading = (name: string) => screen.queryByRole('heading', { name })

async function returnToForeground(app: TestApp, time: string) {
    app.services.nowMs = parseTime(time)
    await emitDeviceEvent(() => app.services.lifecycle.emit('foreground'))
}

describe('the question about an entry of over 16 hours', () => {
    const TITLE = 'When did you finish?'
    const entry = buildEntry({ start: '2026-06-09 09:00', end: null })

    it('ends the entry at the given time', async () => {
        const app = await renderApp({ entries: [entry] })
        await fireEvent.changeText(screen.getByLabelText('End'), '17:30')
        expect(screen.getByText('That makes 8:30 of work')).toBeOnTheScreen()

        await pressDialogButton(app, 'Clock out')

        expect(await listAllEntries(app)).toMatchObject([
            { endAt: parseTime('2026-06-09 17:30'), isTimeEdited: true },
        ])
        expect(queryHeading(TITLE)).not.toBeOnTheScreen()
    })

    it('suggests no time', async () => {
        await renderApp({ entries: [entry] })

        expect(getDialogButton('Clock out')).toBeDisabled()
    })

    it('keeps the typed time when the write fails', async () => {
        const app = await renderApp({ entries: [entry] })
        await fireEvent.changeText(screen.getByLabelText('End'), '17:30')
        failWrites(app.services.database)

        await pressDialogButton(app, 'Clock out')

        expect(screen.getByLabelText('End')).toHaveDisplayValue('17:30')
        expect(screen.getByText(/storage is full/)).toBeOnTheScreen()
    })

    it('is asked on return to the foreground', async () => {
        const app = await renderApp({ now: '2026-06-10 01:00', entries: [entry] })
        expect(queryHeading(TITLE)).not.toBeOnTheScreen()

        await returnToForeground(app, '2026-06-10 01:01')

        expect(queryHeading(TITLE)).toBeOnTheScreen()
    })

    it('is not repeated an hour after "Still working"', async () => {
        const app = await renderApp({ entries: [entry] })
        await pressButton(app, 'Still working')

        await returnToForeground(app, '2026-06-10 16:00')

        expect(queryHeading(TITLE)).not.toBeOnTheScreen()
        expect(await listAllEntries(app)).toEqual([entry])
    })

    it('is repeated 4 hours after "Still working"', async () => {
        const app = await renderApp({ entries: [entry] })
        await pressButton(app, 'Still working')

        await returnToForeground(app, '2026-06-10 19:00')

        expect(queryHeading(TITLE)).toBeOnTheScreen()
    })
})

describe('the question about a manual entry that ends in the future', () => {
    const entry = buildEntry({
        start: '2026-06-10 09:00',
        end: '2026-06-10 17:00',
        source: 'manual',
    })

    it('ends that entry and clocks in', async () => {
        const app = await renderApp({ entries: [entry] })
        await pressButton(app, 'Clock in')

        await pressButton(app, 'End it and clock in')

        expect(await listAllEntries(app)).toMatchObject([
            { endAt: parseTime('2026-06-10 15:00') },
            { status: 'open' },
        ])
    })

    it('changes nothing when canceled', async () => {
        const app = await renderApp({ entries: [entry] })
        await pressButton(app, 'Clock in')

        await pressButton(app, 'Cancel')

        expect(await listAllEntries(app)).toEqual([entry])
    })
})

describe('clocking at an earlier time', () => {
    it('clocks in 15 minutes ago', async () => {
        const app = await renderApp()
        await pressButton(app, 'Clock in earlier')
        await pressButton(app, '15 minutes ago')

        await pressDialogButton(app, 'Clock in')

        expect(screen.getByRole('timer')).toHaveTextContent('0:15:00')
    })

    it('shows an overlap in the dialog', async () => {
        const entry = buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 14:50' })
        const app = await renderApp({ entries: [entry] })
        await pressButton(app, 'Clock in earlier')
        await pressButton(app, '15 minutes ago')

        await pressDialogButton(app, 'Clock in')

        expect(screen.getByText('Overlaps entry at 09:00')).toBeOnTheScreen()
    })

    it('refuses a clock-out in the future', async () => {
        const app = await renderApp({
            entries: [buildEntry({ start: '2026-06-10 09:00', end: null })],
        })
        await pressButton(app, 'Clock out earlier')
        await fireEvent.changeText(screen.getByLabelText('End'), '15:30')

        await pressDialogButton(app, 'Clock out')

        expect(screen.getByText('The end can’t be in the future')).toBeOnTheScreen()
    })
})

describe('the question after a tap on a reminder', () => {
    async function tapReminder(kind: ReminderKind, entries: TimeEntry[]) {
        const reminder = buildReminder({ id: 'due', kind, hour: 15, minute: 1, weekdays: [3] })
        const app = await renderWithContext(
            await createPermittedContext({ reminders: [reminder], entries }),
        )
        app.services.nowMs = parseTime('2026-06-10 15:01')
        await act(() => {
            app.services.scheduler.deliverDue()
            app.services.scheduler.tap('due.3')
        })
        await flushEffects()
        return app
    }

    it.each([
        ['clockIn', 'Clock in', [], 'Clocked in to Work'],
        [
            'clockIn',
            'Resume',
            [
                buildEntry({
                    start: '2026-06-10 09:00',
                    end: '2026-06-10 14:30',
                    endReason: 'break',
                }),
            ],
            'Resumed Work',
        ],
        [
            'clockOut',
            'Clock out',
            [buildEntry({ start: '2026-06-10 09:00', end: null })],
            'Clocked out after 6:01',
        ],
    ] as const)('for %s acts on "%s"', async (kind, label, entries, message) => {
        const app = await tapReminder(kind, [...entries])

        await pressDialogButton(app, label)

        expect(screen.getByRole('alert')).toHaveTextContent(message)
    })

    it('asks for the end instead when the entry has just passed 16 hours', async () => {
        await tapReminder('clockOut', [buildEntry({ start: '2026-06-09 23:00', end: null })])

        expect(queryHeading('When did you finish?')).toBeOnTheScreen()
    })
})
