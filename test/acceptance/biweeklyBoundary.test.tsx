import { screen } from '@testing-library/react-native'
import { buildEntry } from '../builders'
import { pressButton, pressControl } from '../interactions'
import { renderApp } from '../renderApp'

it('acceptance check 8: an entry on day 15 is in the second biweekly block, not the first', async () => {
    const app = await renderApp({
        now: '2026-06-16 12:00',
        settings: { biweeklyAnchor: '2026-06-01' },
        entries: [buildEntry({ start: '2026-06-15 09:00', end: '2026-06-15 11:00' })],
    })
    await app.openTab('Reports')

    await pressControl(app, 'radio', 'Biweekly')

    expect(screen.getByRole('heading', { name: 'Jun 15 – Jun 28, 2026' })).toBeOnTheScreen()
    expect(screen.getByRole('heading', { name: 'Total 2:00' })).toBeOnTheScreen()

    await pressButton(app, 'Previous period')

    expect(screen.getByRole('heading', { name: 'Jun 1 – Jun 14, 2026' })).toBeOnTheScreen()
    expect(screen.getByText('No hours in this period')).toBeOnTheScreen()
})
