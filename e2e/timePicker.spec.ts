import { expect, type Page } from '@playwright/test'
import { test } from './support/fixtures'

/** The dial reads the pointer's position; its numbers are not buttons. */
async function tapDial(page: Page, label: string) {
    await page.getByRole('dialog').getByText(label, { exact: true }).last().click({ force: true })
}

for (const { meridiem, expectedText } of [
    { meridiem: 'AM', expectedText: '12:15 AM' },
    { meridiem: 'PM', expectedText: '12:15 PM' },
]) {
    test(`the dial picks ${expectedText}`, async ({ page, preview }) => {
        await preview.open('/reminder/new')
        await page.getByRole('textbox', { name: 'Time' }).fill(`9 ${meridiem}`)
        await page.getByRole('button', { name: 'Pick a time: Time' }).click()

        await tapDial(page, '12')
        await tapDial(page, '15')
        await page.getByRole('button', { name: 'OK' }).click()

        await expect(page.getByRole('textbox', { name: 'Time' })).toHaveValue(expectedText)
    })
}

test('the 24-hour dial picks 00:15', async ({ page, preview }) => {
    await preview.open('/reminder/new', { settings: { use24h: true } })
    await page.getByRole('button', { name: 'Pick a time: Time' }).click()

    await tapDial(page, '00')
    await tapDial(page, '15')
    await page.getByRole('button', { name: 'OK' }).click()

    await expect(page.getByRole('textbox', { name: 'Time' })).toHaveValue('00:15')
})
