import { screen } from '@testing-library/react-native'
import { MINUTE_MS } from '../../src/domain/duration'
import { listAllEntries } from '../context'
import { pressButton, pressControl } from '../interactions'
import { renderWithContext, renderApp, type TestApp } from '../renderApp'
import { parseTime } from '../time'

async function toggleLocationCapture(app: TestApp) {
    await app.openTab('Settings')
    await pressControl(app, 'switch', /^Location capture/)
    await app.openTab('Clock')
}

it('acceptance check 1: clocking in and out records an entry of 2 minutes', async () => {
    const app = await renderApp({ now: '2026-06-10 09:00' })

    await pressButton(app, 'Clock in')
    await app.advanceTime(2 * MINUTE_MS)
    await pressButton(app, 'Clock out')

    expect(screen.getByRole('alert')).toHaveTextContent('Clocked out after 0:02')
    expect(screen.getByLabelText('Today 0:02')).toBeOnTheScreen()
    await app.openTab('Entries')
    expect(screen.getAllByRole('button', { name: /^Work, / })).toHaveLength(1)
    expect(screen.getByRole('button', { name: 'Work, 09:00 – 09:02, 0:02' })).toBeOnTheScreen()
})

it('acceptance check 2: the timer continues from the original start after a kill', async () => {
    const app = await renderApp({ now: '2026-06-10 09:00' })
    await pressButton(app, 'Clock in')

    await app.quit()
    app.services.nowMs = parseTime('2026-06-10 10:27:41')
    const relaunchedApp = await renderWithContext(app)
    await relaunchedApp.advanceTime(1000)

    expect(screen.getByRole('timer')).toHaveTextContent('1:27:42')
    expect(screen.getByText('since 09:00')).toBeOnTheScreen()
})

it('acceptance check 3: the detail shows the captured clock-in coordinates', async () => {
    const app = await renderApp()
    await toggleLocationCapture(app)

    await pressButton(app, 'Clock in')
    await pressButton(app, /^Work, 15:00/)

    expect(screen.getByText(/Captured · ±12 m\s40\.74171, -73\.98931/)).toBeOnTheScreen()
    expect(await listAllEntries(app)).toMatchObject([{ locationStatus: 'captured' }])
})

it('acceptance check 4: a revoked permission gives status denied and blocks nothing', async () => {
    const app = await renderApp()
    await toggleLocationCapture(app)
    app.services.location.permission = 'denied'

    await pressButton(app, 'Clock in')

    expect(screen.getByRole('alert')).toHaveTextContent('Clocked in to Work')
    expect(screen.getByRole('timer')).toHaveTextContent('0:00:00')
    expect(await listAllEntries(app)).toMatchObject([{ status: 'open', locationStatus: 'denied' }])
})

it('acceptance check 5: with location off there is no prompt and the status is off', async () => {
    const app = await renderApp({ settings: { locationEnabled: true } })
    await toggleLocationCapture(app)

    await pressButton(app, 'Clock in')
    await app.advanceTime(MINUTE_MS)
    await pressButton(app, 'Clock out')

    expect(app.services.location.calls).toEqual([])
    expect(await listAllEntries(app)).toMatchObject([
        { status: 'closed', locationStatus: 'off', outLocationStatus: 'off' },
    ])
})
