import { screen } from '@testing-library/react-native'
import { createTestContext } from '../../../test/context'
import { renderWithContext, renderApp } from '../../../test/renderApp'

describe('launch', () => {
    it('hides the splash screen once the database is open', async () => {
        const app = await renderApp()

        expect(app.services.lifecycle.isSplashScreenVisible).toBe(false)
    })

    it('asks for an update when the database is newer than the app', async () => {
        const context = await createTestContext()
        await context.services.database.execAsync('PRAGMA user_version = 99')

        await renderWithContext(context)

        expect(
            screen.getByRole('heading', { name: 'Update Hourmark to continue' }),
        ).toBeOnTheScreen()
    })

    it('opens the app when a retry from the recovery screen succeeds', async () => {
        const context = await createTestContext()
        context.services.database.onStatement = () => {
            throw new Error('file is not a database')
        }
        const app = await renderWithContext(context)
        context.services.database.onStatement = null

        await app.user.press(screen.getByRole('button', { name: 'Try again' }))

        expect(await screen.findByRole('tab', { name: 'Clock' })).toBeOnTheScreen()
    })
})

describe('a database that becomes unreadable', () => {
    it('is not reported as a reminder failure', async () => {
        const app = await renderApp()
        app.services.database.onStatement = () => {
            throw new Error('disk I/O error')
        }

        app.services.lifecycle.emit('foreground')
        await app.advanceTime(0)

        expect(screen.getByRole('alert')).toHaveTextContent(
            'Couldn’t refresh, so this screen may be out of date.',
        )
    })
})

describe('a screen that throws', () => {
    it('is replaced by an error screen', async () => {
        const app = await renderApp()
        // React logs the error that the boundary catches.
        jest.spyOn(console, 'error').mockImplementation(() => undefined)
        app.services.palette.getSystemPalette = () => {
            throw new Error('Palette is unavailable')
        }

        await app.openTab('Settings')

        expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen()
    })
})

describe('navigation', () => {
    it('opens a tab from the bottom bar', async () => {
        const app = await renderApp()

        await app.openTab('Reports')

        expect(app.getPathname()).toBe('/reports')
    })

    it('leads from an unknown link to Clock', async () => {
        const app = await renderApp({ url: '/unknown' })

        await app.user.press(screen.getByRole('button', { name: 'Go to Clock' }))

        expect(app.getPathname()).toBe('/')
    })
})

describe('after a time zone change', () => {
    function moveToChicago(app) {
        app.services.deviceLocale = { ...app.services.deviceLocale, timeZone: 'America/Chicago' }
    }

    it('reloads on foreground', async () => {
        const app = await renderApp()
        moveToChicago(app)

        app.services.lifecycle.emit('foreground')
        await app.advanceTime(2000)

        expect(app.services.lifecycle.reloadCount).toBe(1)
    })

    it('reloads at the next minute while the app is open', async () => {
        const app = await renderApp()
        moveToChicago(app)

        await app.advanceTime(62_000)

        expect(app.services.lifecycle.reloadCount).toBe(1)
    })

    it('reloads when the screen is recreated in a runtime that started in the old zone', async () => {
        const app = await renderApp({ locale: { timeZone: 'America/Chicago' } })

        await app.advanceTime(2000)

        expect(app.services.lifecycle.reloadCount).toBe(1)
    })

    it('does not reload while a form has unsaved input', async () => {
        const app = await renderApp({ url: '/entry/new' })
        await app.user.type(screen.getByLabelText('Note'), 'Unsaved')
        moveToChicago(app)

        await app.advanceTime(62_000)

        expect(app.services.lifecycle.reloadCount).toBe(0)
    })

    it('does not reload while an action is running', async () => {
        const app = await renderApp({ url: '/settings' })
        app.services.location.requestPermission = () => new Promise(() => undefined)
        await app.user.press(screen.getByRole('switch', { name: 'Location capture' }))
        moveToChicago(app)

        await app.advanceTime(62_000)

        expect(app.services.lifecycle.reloadCount).toBe(0)
    })
})
