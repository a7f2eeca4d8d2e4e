import { screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { renderApp } from '../../../test/renderApp'

afterEach(() => jest.restoreAllMocks())

it('shows the version', async () => {
    await renderApp({ url: '/about' })

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen()
})

it("says that the app is used at the user's own risk", async () => {
    await renderApp({ url: '/about' })

    expect(
        screen.getByText(/not meant to suit every clocking situation and is used at your own risk/),
    ).toBeOnTheScreen()
})

it.each([
    ['android', /cloud backup does not include Hourmark/],
    ['ios', /iCloud or computer backup of this phone includes Hourmark’s data/],
])(
    "says whether the phone's own backup includes the data on %s",
    async (platform, expectedText) => {
        jest.replaceProperty(Platform, 'OS', platform)

        await renderApp({ url: '/about' })

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    },
)

it('leads to the licenses', async () => {
    const app = await renderApp({ url: '/about' })

    await app.user.press(screen.getByRole('button', { name: 'Open-source licenses' }))

    expect(app.getPathname()).toBe('/licenses')
})

it('shows the license text of a package', async () => {
    const app = await renderApp({ url: '/licenses' })

    await app.user.press(screen.getByRole('button', { name: 'react, MIT' }))

    expect(
        screen.getByText(/Copyright \(c\) Meta Platforms[^]*Permission is hereby granted/),
    ).toBeOnTheScreen()
})
