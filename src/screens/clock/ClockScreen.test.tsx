import { screen } from '@testing-library/react-native'
import { buildActivity, buildEntry } from '../../../test/builders'
import { archiveWorkActivity, createTestContext, listAllEntries } from '../../../test/context'
import { failWrites } from '../../../test/fakes/database'
import { emitDeviceEvent, pressButton, pressControl } from '../../../test/interactions'
import { renderWithContext, renderApp } from '../../../test/renderApp'
import { parseTime } from '../../../test/time'
import { MINUTE_MS, SECOND_MS } from '../../domain/duration'

const STUDIO = buildActivity({ name: 'Studio' })
const OPEN_ENTRY = buildEntry({ start: '2026-06-10 13:30', end: null })
const BREAK_ENTRY = buildEntry({
    start: '2026-06-10 09:00',
    end: '2026-06-10 14:50',
    endReason: 'break',
})
const EIGHT_HOUR_TARGET = { effectiveDate: '2026-06-01', targetMinutes: 480 }

describe('clocked out', () => {
    it('selects the last used activity', async () => {
        await renderApp({ activities: [STUDIO], settings: { lastActivityId: STUDIO.id } })

        expect(screen.getByRole('radio', { name: 'Studio' })).toBeChecked()
    })

    it('clocks in to the picked activity', async () => {
        const app = await renderApp({ activities: [STUDIO] })
        await app.user.press(screen.getByRole('radio', { name: 'Studio' }))

        await pressButton(app, 'Clock in')

        expect(await listAllEntries(app)).toMatchObject([{ activityId: STUDIO.id }])
        expect(screen.getByRole('alert')).toHaveTextContent('Clocked in to Studio')
    })

    it('gives haptic feedback on a clock-in', async () => {
        const app = await renderApp()

        await pressButton(app, 'Clock in')

        expect(app.services.hapticCount).toBe(1)
    })

    it('keeps its state and says so when the write fails', async () => {
        const app = await renderApp({ activities: [STUDIO] })
        await app.user.press(screen.getByRole('radio', { name: 'Studio' }))
        failWrites(app.services.database, 'disk I/O error')

        await pressButton(app, 'Clock in')

        expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/)
        expect(screen.getByRole('radio', { name: 'Studio' })).toBeChecked()
        expect(app.services.hapticCount).toBe(0)
    })

    it.each([
        ['New activity', '/activities/new'],
        ['Restore an activity', '/activities'],
    ])('offers "%s" when all activities are archived', async (label, pathname) => {
        const context = await createTestContext()
        await archiveWorkActivity(context)
        const app = await renderWithContext(context)
        expect(screen.queryByRole('button', { name: 'Clock in' })).not.toBeOnTheScreen()

        await pressButton(app, label)

        expect(app.getPathname()).toBe(pathname)
    })
})

describe('clocked in', () => {
    it('ignores a tap on Clock out 200 ms after the clock-in', async () => {
        const app = await renderApp()
        await pressButton(app, 'Clock in')
        await app.advanceTime(200)

        await pressButton(app, 'Clock out')

        expect(await listAllEntries(app)).toMatchObject([{ status: 'open' }])
    })

    it('keeps the timer running when the clock-out cannot be written', async () => {
        const app = await renderApp({ entries: [OPEN_ENTRY] })
        failWrites(app.services.database)

        await pressButton(app, 'Clock out')

        expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/)
        expect(screen.getByRole('timer')).toHaveTextContent('1:30:00')
    })

    it('switches to the chosen activity', async () => {
        const app = await renderApp({ activities: [STUDIO], entries: [OPEN_ENTRY] })
        await pressButton(app, 'Switch activity')

        await pressControl(app, 'radio', 'Studio')

        expect(screen.getByRole('alert')).toHaveTextContent('Switched to Studio')
        expect(screen.getByRole('timer')).toHaveTextContent('0:00:00')
    })

    it('offers to correct the end after 71 hours', async () => {
        const entry = buildEntry({ start: '2026-06-07 16:00', end: null })
        const app = await renderApp({ entries: [entry] })
        await pressButton(app, 'Still working')
        await pressButton(app, 'Clock out')
        expect(screen.getByRole('alert')).toHaveTextContent(/lasted 71:00/)

        await pressButton(app, 'Correct end')

        expect(app.getPathname()).toBe(`/entry/${entry.id}`)
    })

    it('shows no negative time after the device clock is set back', async () => {
        const entry = buildEntry({ start: '2026-06-10 09:00', end: null })
        await renderApp({ now: '2026-06-10 08:30', entries: [entry] })

        expect(screen.getByRole('timer')).toHaveTextContent('0:00:00')
    })

    it('offers an edit on a clock-out after the device clock is set back', async () => {
        const entry = buildEntry({ start: '2026-06-10 09:00', end: null })
        const app = await renderApp({ now: '2026-06-10 08:30', entries: [entry] })

        await pressButton(app, 'Clock out')

        expect(screen.getByRole('alert')).toHaveTextContent(/clock was set back/)
        expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen()
    })

    it('opens Entry detail from today’s entry', async () => {
        const app = await renderApp({ entries: [OPEN_ENTRY] })

        await pressButton(app, /^Work, 13:30/)

        expect(app.getPathname()).toBe(`/entry/${OPEN_ENTRY.id}`)
    })
})

describe('a timer tick', () => {
    it('runs no query', async () => {
        const app = await renderApp({ entries: [OPEN_ENTRY], dailyTargets: [EIGHT_HOUR_TARGET] })
        const onStatement = jest.fn()
        app.services.database.onStatement = onStatement

        await app.advanceTime(2 * MINUTE_MS)

        expect(screen.getByRole('timer')).toHaveTextContent('1:32:00')
        expect(screen.getByLabelText('Today 1:32')).toBeOnTheScreen()
        expect(onStatement).not.toHaveBeenCalled()
    })

    it('renders only the timer again', async () => {
        const app = await renderApp({ entries: [OPEN_ENTRY], dailyTargets: [EIGHT_HOUR_TARGET] })
        await app.advanceTime(5 * SECOND_MS)
        // React gives an element a new props object each time that it renders it.
        const listElements = () => screen.container.queryAll(() => true)
        const previousProps = new Set(listElements().map((element) => element.props))

        await app.advanceTime(SECOND_MS)

        const renderedElements = listElements().filter(({ props }) => !previousProps.has(props))
        expect(renderedElements.map(({ props }) => props.children)).toEqual(['1:30:06'])
    })
})

describe('a break', () => {
    it('starts its own timer', async () => {
        const app = await renderApp({ entries: [OPEN_ENTRY] })

        await pressButton(app, 'Break')
        await app.advanceTime(5 * MINUTE_MS)

        expect(screen.getByText('On a break')).toBeOnTheScreen()
        expect(screen.getByRole('timer')).toHaveTextContent('0:05:00')
        expect(screen.getByLabelText('Today 1:30')).toBeOnTheScreen()
    })

    it('is listed between the entries after Resume', async () => {
        const app = await renderApp({ entries: [BREAK_ENTRY] })

        await pressButton(app, 'Resume')

        expect(screen.getByText('Break 0:10')).toBeOnTheScreen()
    })

    it('ends with End shift', async () => {
        const app = await renderApp({ entries: [BREAK_ENTRY] })

        await pressButton(app, 'End shift')

        expect(screen.getByRole('alert')).toHaveTextContent('Shift ended at 14:50')
        expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen()
    })

    it('ends by itself after 8 hours', async () => {
        const app = await renderApp({ now: '2026-06-10 22:50', entries: [BREAK_ENTRY] })
        expect(screen.getByRole('timer')).toHaveTextContent('8:00:00')

        await app.advanceTime(MINUTE_MS)

        expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen()
    })
})

describe('the summary', () => {
    const entries = [
        buildEntry({ start: '2026-06-07 09:00', end: '2026-06-07 17:00' }),
        buildEntry({ start: '2026-06-09 09:00', end: '2026-06-09 18:22' }),
        OPEN_ENTRY,
    ]

    it('shows unrounded totals and no balance without a target', async () => {
        await renderApp({ entries, settings: { roundingMin: 15 } })

        expect(screen.getByLabelText('Today 1:30')).toBeOnTheScreen()
        expect(screen.getByLabelText('This week 10:52')).toBeOnTheScreen()
        expect(screen.getByLabelText('1:30 of 8:00 worked')).toBeOnTheScreen()
        expect(screen.queryByText('Balance')).not.toBeOnTheScreen()
    })

    it('shows the balance and when the target will be reached', async () => {
        await renderApp({ entries, dailyTargets: [EIGHT_HOUR_TARGET] })

        expect(screen.getByLabelText('Balance +1:22')).toBeOnTheScreen()
        expect(screen.getByText('You reach your 8:00 target at 21:30')).toBeOnTheScreen()
    })

    it.each([
        [480, '2:10 left of your 8:00 target'],
        [300, '5:00 target reached'],
    ])('with a target of %i minutes and 5:50 worked reads "%s"', async (targetMinutes, text) => {
        await renderApp({
            entries: [BREAK_ENTRY],
            dailyTargets: [{ ...EIGHT_HOUR_TARGET, targetMinutes }],
        })

        expect(screen.getByText(text)).toBeOnTheScreen()
    })

    it('does not make the first paint wait for the balance', async () => {
        const context = await createTestContext({ entries, dailyTargets: [EIGHT_HOUR_TARGET] })
        const { database } = context.services
        const { getAllAsync } = database
        // Only the balance reads pages of history.
        database.getAllAsync = (sql, parameters) =>
            sql.includes('LIMIT ?') ? new Promise(() => undefined) : getAllAsync(sql, parameters)

        await renderWithContext(context)

        expect(screen.getByRole('timer')).toHaveTextContent('1:30:00')
        expect(screen.getByLabelText('Balance …')).toBeOnTheScreen()
    })
})

describe('midnight', () => {
    const nightEntry = buildEntry({ start: '2026-06-10 22:00', end: null })

    it('starts a new day while the app is open', async () => {
        const app = await renderApp({ now: '2026-06-10 23:59', entries: [nightEntry] })

        await app.advanceTime(3 * MINUTE_MS)

        expect(screen.getByText('Thu, Jun 11')).toBeOnTheScreen()
        expect(screen.getByLabelText('Today 0:02')).toBeOnTheScreen()
        expect(screen.getByText('since Jun 10, 22:00')).toBeOnTheScreen()
        expect(screen.getByRole('timer')).toHaveTextContent('2:02:00')
    })

    it('starts a new day while the app is suspended', async () => {
        const app = await renderApp({ now: '2026-06-10 23:00', entries: [nightEntry] })
        app.services.nowMs = parseTime('2026-06-11 05:30')

        await emitDeviceEvent(() => app.services.lifecycle.emit('foreground'))

        expect(screen.getByLabelText('Today 5:30')).toBeOnTheScreen()
        expect(screen.getByRole('timer')).toHaveTextContent('7:30:00')
    })
})
