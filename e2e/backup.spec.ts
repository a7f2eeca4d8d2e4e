import { readFileSync } from 'node:fs'
import type { Page } from '@playwright/test'
import { chooseFile } from './support/chooseFile'
import { downloadFrom } from './support/downloadFrom'
import { expect, test } from './support/fixtures'

async function downloadBackup(page: Page) {
    const download = await downloadFrom(page, 'Make backup file')
    return readFileSync(await download.path())
}

test('a backup brings back everything after "Delete all data"', async ({ page, preview }) => {
    await preview.open('/backup', { demo: 'recentWeeks' })
    const backup = await downloadBackup(page)
    expect(JSON.parse(String(backup)).entries.length).toBeGreaterThan(20)

    await preview.relaunch('/delete-data')
    await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE')
    await page.getByRole('button', { name: 'Delete everything' }).click()
    await expect(page.getByText('All data deleted')).toBeVisible()

    await preview.relaunch('/backup')
    await chooseFile(page, 'Restore from a file', 'backup.json', backup)
    await expect(page.getByRole('listitem', { name: 'Entries: now 0, afterwards' })).toBeVisible()
    await page.getByRole('button', { name: 'Replace', exact: true }).click()
    await expect(page.getByText('Backup restored')).toBeVisible()

    await preview.relaunch('/backup')
    expect(String(await downloadBackup(page))).toBe(String(backup))
})
