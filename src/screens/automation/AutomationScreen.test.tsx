import { screen } from '@testing-library/react-native'
import { pressButton, pressControl } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

async function renderWithLinksOn() {
    const app = await renderApp({ url: '/automation' })
    await pressControl(app, 'switch', 'Use automation links')
    return app
}

async function copyToggleLink(app) {
    await pressButton(app, /^Clock in or out/)
    return app.services.copiedTexts.at(-1)
}

describe('AutomationScreen', () => {
    it('is off on a fresh install', async () => {
        await renderApp({ url: '/automation' })

        expect(screen.getByRole('switch', { name: 'Use automation links' })).not.toBeChecked()
    })

    it('copies a link with the token', async () => {
        const app = await renderWithLinksOn()

        expect(await copyToggleLink(app)).toMatch(
            /^hourmark:\/\/clock\/toggle\?token=[\da-f-]{36}$/,
        )
    })

    it('keeps the links when they are turned off and on', async () => {
        const app = await renderWithLinksOn()
        const link = await copyToggleLink(app)

        for (let pressCount = 0; pressCount < 2; pressCount++) {
            await pressControl(app, 'switch', 'Use automation links')
        }

        await copyToggleLink(app)

        expect(app.services.copiedTexts).toEqual([link, link])
    })

    it('gives new links after a reset', async () => {
        const app = await renderWithLinksOn()
        const oldLink = await copyToggleLink(app)

        await app.user.press(screen.getByRole('button', { name: 'Reset links' }))
        await pressButton(app, 'Reset')

        expect(await copyToggleLink(app)).not.toBe(oldLink)
    })
})
