import { act, fireEvent, screen } from '@testing-library/react-native'
import { getItem } from '../../src/domain/array'
import { pressButton } from '../interactions'
import { flushEffects, renderApp } from '../renderApp'

it('acceptance check 9: a clock-out reminder one minute ahead arrives and opens Clock', async () => {
    const app = await renderApp({ now: '2026-06-10 15:00', url: '/reminders' })
    const { scheduler } = app.services
    await app.user.press(screen.getByRole('button', { name: 'Add reminder' }))
    await fireEvent.changeText(await screen.findByLabelText('Time'), '15:01')
    await app.user.press(screen.getByRole('radio', { name: 'Clock out' }))
    await app.user.press(screen.getByRole('radio', { name: 'Notification' }))
    await pressButton(app, 'Save')
    expect(screen.getByText('Next: today at 15:01')).toBeOnTheScreen()

    await app.advanceTime(60_000)
    scheduler.deliverDue()
    expect(scheduler.presented).toMatchObject([
        { body: 'Time to clock out', channel: 'notification' },
    ])

    await act(() => scheduler.tap(getItem(scheduler.presented, 0).id))
    await flushEffects()
    expect(app.getPathname()).toBe('/')
    expect(screen.getByRole('heading', { name: 'Clock' })).toBeOnTheScreen()
})
