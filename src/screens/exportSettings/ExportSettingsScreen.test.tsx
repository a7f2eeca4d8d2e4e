import { screen } from '@testing-library/react-native'
import { pressButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

it('saves the name and what to leave out of the file', async () => {
    const app = await renderApp({ url: '/export-settings' })
    await app.user.type(screen.getByLabelText('Your name'), ' A. Lee ')
    await app.user.press(screen.getByRole('switch', { name: 'Locations' }))

    await pressButton(app, 'Save')

    expect(await app.repository.settings.get()).toMatchObject({
        exportName: 'A. Lee',
        isLocationExported: false,
        isAmountExported: true,
    })
})
