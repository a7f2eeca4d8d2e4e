import { readCsvSample } from '../test/csvFiles'
import { chooseFile } from './support/chooseFile'
import { expect, test } from './support/fixtures'

test('a Toggl export is imported once and appears in Entries', async ({ page, preview }) => {
    const file = Buffer.from(readCsvSample('toggl'))
    await preview.open('/settings')
    await page.getByRole('button', { name: 'Import from CSV' }).click()

    await chooseFile(page, 'Choose a file', 'toggl.csv', file)
    await page.getByRole('button', { name: 'Import 3 entries' }).click()
    await expect(page.getByText('3 entries imported')).toBeVisible()

    await chooseFile(page, 'Choose another file', 'toggl.csv', file)
    await expect(page.getByText('Nothing new to import')).toBeVisible()

    await chooseFile(
        page,
        'Choose another file',
        'more.csv',
        Buffer.from('Start,Hours\n2026-06-01 09:00,2'),
    )
    await page.getByRole('button', { name: 'Import 1 entry' }).click()
    await page.getByRole('button', { name: 'View entries' }).click()
    await expect(page.getByRole('button', { name: /Café Müller.*9:00 AM/ })).toBeVisible()
})
