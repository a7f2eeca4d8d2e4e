import { screen } from '@testing-library/react-native'
import { failWrites } from '../../../test/fakes/database'
import { pressControl } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

async function selectChoice(app, rowName, choiceName) {
    await app.user.press(screen.getByRole('button', { name: rowName }))
    await pressControl(app, 'radio', choiceName)
}

async function toggleLocation(app) {
    await pressControl(app, 'switch', 'Location capture')
}

describe('SettingsScreen', () => {
    it.each([
        [/^Week starts on/, 'Sunday', { weekStart: 'sun' }],
        [/^Rounding/, 'Nearest 6 min', { roundingMin: 6 }],
        [/^Time format/, '12-hour', { use24h: false }],
        [/^Theme/, 'Dark', { themeMode: 'dark' }],
    ])('stores %s as "%s"', async (rowName, choiceName, expectedSettings) => {
        const app = await renderApp({ url: '/settings' })

        await selectChoice(app, rowName, choiceName)

        expect(await app.repository.settings.get()).toMatchObject(expectedSettings)
    })

    it('switches to German at once', async () => {
        const app = await renderApp({ url: '/settings' })

        await selectChoice(app, /^Language/, 'Deutsch')

        expect(screen.getByRole('button', { name: 'Sprache, Deutsch' })).toBeOnTheScreen()
    })

    it('tells the user when a setting cannot be stored', async () => {
        const app = await renderApp({ url: '/settings' })
        failWrites(app.services.database, 'disk I/O error')

        await selectChoice(app, /^Rounding/, 'Nearest 6 min')

        expect(screen.getByRole('alert')).toHaveTextContent(
            'Couldn’t save, so nothing was changed. Try again.',
        )
    })

    it('shows the daily target in effect', async () => {
        await renderApp({
            url: '/settings',
            dailyTargets: [{ effectiveDate: '2026-01-01', targetMinutes: 450 }],
        })

        expect(screen.getByRole('button', { name: 'Daily target, 7:30 a day' })).toBeOnTheScreen()
    })
})

describe('the location switch', () => {
    it.each([
        ['granted', true],
        ['denied', false],
    ])('after a %s prompt is checked: %s', async (promptResult, checked) => {
        const app = await renderApp({ url: '/settings' })
        app.services.location.promptResult = promptResult

        await toggleLocation(app)

        expect(screen.getByRole('switch', { name: 'Location capture', checked })).toBeOnTheScreen()
    })

    it('explains a denial', async () => {
        const app = await renderApp({ url: '/settings' })
        app.services.location.promptResult = 'denied'

        await toggleLocation(app)

        expect(screen.getByRole('alert')).toHaveTextContent(/isn’t allowed to use your location/)
    })
})
