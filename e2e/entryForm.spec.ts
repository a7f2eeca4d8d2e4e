import { buildEntry } from '../test/builders'
import { expect, test } from './support/fixtures'

test('a double tap on Save adds one entry on the picked date', async ({ page, preview }) => {
    await preview.open('/entries')
    await page.getByRole('button', { name: 'Add hours' }).click()
    await page.getByRole('button', { name: /^Date,/ }).click()
    await page.getByTestId('react-native-paper-dates-day-2026-5-8').click()
    await page.getByRole('textbox', { name: 'Start', exact: true }).fill('1900')
    await page.getByRole('textbox', { name: 'End', exact: true }).fill('730a')

    await page.getByRole('button', { name: 'Save 12:30' }).dblclick()

    await expect(page.getByText('Added 12:30 on Mon, Jun 8')).toBeVisible()
    await expect(page.getByText(/7:00 PM – 7:30 AM/)).toHaveCount(1)
})

test('an inserted break appears in Entries', async ({ page, preview }) => {
    const entry = buildEntry({ start: '2026-06-09 08:00', end: '2026-06-09 16:00' })
    await preview.open('/entries', { entries: [entry] })
    await page.getByText('8:00 AM – 4:00 PM').click()
    await page.getByRole('button', { name: /^Insert a break/ }).click()
    await page.getByRole('textbox', { name: 'Break start' }).fill('12:30')
    await page.getByRole('textbox', { name: 'Break end' }).fill('1 pm')

    await page.getByRole('button', { name: 'Insert', exact: true }).dblclick()

    await expect(page.getByText('Break 0:30')).toBeVisible()
    await expect(page.getByText('8:00 AM – 12:30 PM')).toBeVisible()
    await expect(page.getByText('1:00 PM – 4:00 PM')).toBeVisible()
})
