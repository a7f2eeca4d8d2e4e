import { screen } from '@testing-library/react-native'
import { buildEntry } from '../../../test/builders'
import { pressButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

const ENTRY = buildEntry({ start: '2026-06-08 09:00', end: '2026-06-08 11:00', note: 'Inventory' })

function renderReports(entries = [ENTRY]) {
    return renderApp({ url: '/reports', entries })
}

function getButton(name) {
    return screen.getByRole('button', { name })
}

describe('disabled states', () => {
    it('disables both buttons for an empty period', async () => {
        await renderReports([])

        expect(getButton('Export')).toBeDisabled()
        expect(getButton('Share notes')).toBeDisabled()
    })

    it('disables only Share notes when every note is private', async () => {
        await renderReports([{ ...ENTRY, isNotePrivate: true }])

        expect(getButton('Export')).toBeEnabled()
        expect(getButton('Share notes')).toBeDisabled()
    })

    it('advises a shorter period above 20,000 entries', async () => {
        const entries = Array.from({ length: 20_001 }, (_, index) => ({
            ...ENTRY,
            id: String(index),
        }))

        await renderReports(entries)

        expect(screen.getByText(/up to 20,000 entries. Pick a shorter period/)).toBeOnTheScreen()
        expect(getButton('Export')).toBeDisabled()
    })

    it('shows progress and allows no second share while one is running', async () => {
        const app = await renderReports()
        app.services.sharing.shareFile = () => new Promise(() => undefined)

        await pressButton(app, 'Export')

        expect(getButton('Export')).toBeBusy()
        expect(getButton('Share notes')).toBeDisabled()
    })
})

describe('failures', () => {
    it.each([
        ['EACCES (Permission denied)', 'Export failed, try again'],
        ['ENOSPC (No space left on device)', /^Your phone’s storage is full/],
    ])('reports a write that fails with %s', async (errorMessage, toastMessage) => {
        const app = await renderReports()
        app.services.files.writeCacheFile = () => Promise.reject(new Error(errorMessage))

        await pressButton(app, 'Export')

        expect(screen.getByText(toastMessage)).toBeOnTheScreen()
    })

    it('offers Export again after the share sheet fails', async () => {
        const app = await renderReports()
        app.services.sharing.shareFile = () => Promise.reject(new Error('No activity found'))

        await pressButton(app, 'Export')

        expect(screen.getByText('Export failed, try again')).toBeOnTheScreen()
        expect(getButton('Export')).toBeEnabled()
    })

    it('reports notes that could not be shared', async () => {
        const app = await renderReports()
        app.services.sharing.shareText = () => Promise.reject(new Error('No activity found'))

        await pressButton(app, 'Share notes')

        expect(screen.getByText('Couldn’t share the notes. Try again.')).toBeOnTheScreen()
    })
})
