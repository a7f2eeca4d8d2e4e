import { renderApp } from './renderApp'

function mockRejectLoad(name) {
    throw new Error(`${name} was evaluated at launch`)
}

jest.mock('xlsx/dist/xlsx.mini.min.js', () => mockRejectLoad('xlsx'))
jest.mock('csv-parse/browser/esm/sync', () => mockRejectLoad('csv-parse'))
jest.mock('zod/mini', () => mockRejectLoad('zod'))

it('opens every tab without evaluating xlsx, csv-parse or zod', async () => {
    const app = await renderApp()

    for (const tabName of ['Entries', 'Reports', 'Reminders', 'Settings'])
        await app.openTab(tabName)

    expect(app.getPathname()).toBe('/settings')
})
