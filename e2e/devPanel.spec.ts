import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'

async function openDevPanel(page: Page) {
    await page.getByRole('button', { name: 'Open dev panel' }).click()
    return page.getByRole('dialog', { name: 'Dev panel' })
}

test('loads demo data', async ({ page, preview }) => {
    await preview.open()
    const panel = await openDevPanel(page)

    await panel.getByRole('button', { name: 'Six weeks' }).click()

    await expect(page.getByText('Client site').first()).toBeVisible()
})

test('reaches the recovery screen of a newer database', async ({ page, preview }) => {
    await preview.open()
    const panel = await openDevPanel(page)
    await panel.getByLabel('Database').selectOption('tooNew')

    await preview.relaunch()

    await expect(page.getByRole('heading', { name: 'Update Hourmark to continue' })).toBeVisible()
})
