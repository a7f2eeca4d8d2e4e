import type { Page } from '@playwright/test'
import { readCsvSample } from '../test/csvFiles'
import { chooseFile } from './support/chooseFile'
import { expect, test } from './support/fixtures'

const TOGGL_FILE = Buffer.from(readCsvSample('toggl'))

async function importTogglFile(page: Page) {
    await page.getByRole('button', { name: 'Import from CSV' }).click()
    await chooseFile(page, 'Choose a file', 'toggl.csv', TOGGL_FILE)
    await page.getByRole('button', { name: 'Import 3 entries' }).click()
    await expect(page.getByText('3 entries imported')).toBeVisible()
}

test.beforeEach(({ preview }) => preview.open('/settings'))

test('an imported Toggl export appears in Entries', async ({ page }) => {
    await importTogglFile(page)

    await page.getByRole('button', { name: 'View entries' }).click()

    await expect(page.getByRole('button', { name: /Café Müller.*9:00 AM/ })).toBeVisible()
})

test('a file that was already imported adds nothing', async ({ page }) => {
    await importTogglFile(page)

    await chooseFile(page, 'Choose another file', 'toggl.csv', TOGGL_FILE)

    await expect(page.getByText('Nothing new to import')).toBeVisible()
})

test('another file can be imported after the first', async ({ page }) => {
    await importTogglFile(page)

    await chooseFile(
        page,
        'Choose another file',
        'more.csv',
        Buffer.from('Start,Hours\n2026-06-01 09:00,2'),
    )
    await page.getByRole('button', { name: 'Import 1 entry' }).click()

    await expect(page.getByText('1 entry imported')).toBeVisible()
})
