import { screen } from '@testing-library/react-native'
import { buildEntry, buildReminder } from '../builders'
import { pressButton } from '../interactions'
import { createPermittedContext } from '../notifications'
import { renderWithContext } from '../renderApp'

it('acceptance check 12: "Delete all data" empties Entries and leaves no reminder scheduled', async () => {
    const context = await createPermittedContext({
        entries: [buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 11:00' })],
        reminders: [buildReminder({ weekdays: [1, 3] })],
    })
    const app = await renderWithContext(context, '/settings')
    expect(app.services.scheduler.scheduled).toHaveLength(2)

    await app.user.press(screen.getByRole('button', { name: 'Delete all data' }))
    await app.user.type(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE')
    await pressButton(app, 'Delete everything')
    await app.openTab('Entries')

    expect(screen.getByText('No hours yet — clock in to start')).toBeOnTheScreen()
    expect(app.services.scheduler.scheduled).toEqual([])
})
