import { screen } from '@testing-library/react-native'
import { buildSampleSetup } from '../../../test/backupData'
import { failWrites } from '../../../test/fakes/database'
import { pressButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

async function renderWithTypedText(text) {
    const app = await renderApp({ ...buildSampleSetup(), url: '/delete-data' })
    await app.user.paste(screen.getByLabelText('Type DELETE to confirm'), text)
    return app
}

async function pressDelete(app) {
    await pressButton(app, 'Delete everything')
}

it('says that backup files saved elsewhere remain', async () => {
    await renderApp({ url: '/delete-data' })

    expect(
        screen.getByText(/backup files and exports that you saved elsewhere remain/),
    ).toBeOnTheScreen()
})

it.each(['', 'DELET', 'yes'])('deletes nothing when %j is typed', async (text) => {
    const app = await renderWithTypedText(text)

    await pressDelete(app)

    expect(await app.repository.entries.count()).toBe(5)
})

it.each(['DELETE', 'delete '])('deletes and opens Clock when %j is typed', async (text) => {
    const app = await renderWithTypedText(text)

    await pressDelete(app)

    expect(await app.repository.entries.count()).toBe(0)
    expect(app.getPathname()).toBe('/')
})

it('stays open and says so when the deletion fails', async () => {
    const app = await renderWithTypedText('DELETE')
    failWrites(app.services.database, 'disk I/O error')

    await pressDelete(app)

    expect(screen.getByText(/^Couldn’t delete your data/)).toBeOnTheScreen()
    expect(app.getPathname()).toBe('/delete-data')
})

it('says so when a cleanup step fails', async () => {
    const app = await renderWithTypedText('DELETE')
    app.services.files.clearCache = () => Promise.reject(new Error('Busy'))

    await pressDelete(app)

    expect(screen.getByText(/temporary files may remain/)).toBeOnTheScreen()
})
