import { screen } from '@testing-library/react-native'
import { buildEntry } from '../builders'
import { listAllEntries } from '../context'
import { fillField, pressButton } from '../interactions'
import { renderApp, type TestApp } from '../renderApp'
import { parseTime } from '../time'

function renderAppWithMorningEntry() {
    return renderApp({
        entries: [buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 11:00' })],
    })
}

async function addManualEntry(app: TestApp, start: string, end: string) {
    await app.openTab('Entries')
    await pressButton(app, 'Add hours')
    await fillField('Start', start)
    await fillField('End', end)
    await pressButton(app, /^Save/)
}

it('acceptance check 6: a manual entry that overlaps is blocked with a message', async () => {
    const app = await renderAppWithMorningEntry()

    await addManualEntry(app, '10:00', '12:00')

    expect(screen.getByRole('alert', { name: 'Overlaps entry at 09:00' })).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Save 2:00' })).toBeDisabled()
    expect(await listAllEntries(app)).toHaveLength(1)
})

it('acceptance check 7: a manual entry is saved and the weekly report grows by 1.5 h', async () => {
    const app = await renderAppWithMorningEntry()
    await app.openTab('Reports')
    expect(screen.getByRole('heading', { name: 'Total 2:00' })).toBeOnTheScreen()

    await addManualEntry(app, '13:00', '14:30')

    expect((await listAllEntries(app))[1]).toMatchObject({
        startAt: parseTime('2026-06-10 13:00'),
        endAt: parseTime('2026-06-10 14:30'),
        source: 'manual',
    })
    await app.openTab('Reports')
    expect(screen.getByRole('radio', { name: 'Weekly' })).toBeChecked()
    expect(screen.getByRole('heading', { name: 'Total 3:30' })).toBeOnTheScreen()
})
