import { buildEntry } from '../test/builders'
import { expect, test } from './support/fixtures'

test('a reminder one minute ahead survives a relaunch, appears and opens Clock', async ({
    page,
    preview,
}) => {
    await preview.open('/reminders')
    await page.getByRole('button', { name: 'Add reminder' }).click()
    await page.getByRole('textbox', { name: 'Time' }).fill('3:01 PM')
    await page.getByRole('textbox', { name: 'Label (optional)' }).fill('Start the shift')
    await page.getByRole('button', { name: 'Save' }).click()
    await expect(page.getByRole('switch', { name: 'Start the shift' })).toBeChecked()
    await preview.relaunch('/reminders')
    const notification = page.getByRole('group', { name: 'Start the shift' })
    await expect(notification).toBeHidden()

    await preview.setNow('2026-06-10 15:01')
    await notification.getByRole('button', { name: 'Time to clock in' }).click()

    await expect(page.getByRole('heading', { name: 'Clock in now?' })).toBeVisible()
    await expect(page).toHaveURL('/')
    await expect(notification).toBeHidden()
})

test('the buttons of the status notification take a break, resume and clock out', async ({
    page,
    preview,
}) => {
    await preview.open('/reminders', {
        entries: [buildEntry({ start: '2026-06-10 08:30', end: null })],
        device: { notificationPermission: 'granted' },
    })
    const tray = page.getByRole('region', { name: 'Notification tray' })
    await expect(tray).toContainText(/Work, since 0?8:30/)

    await tray.getByRole('button', { name: 'Break', exact: true }).click()
    await expect(page.getByText('Break started after 6:30 of work')).toBeVisible()
    await preview.setNow('2026-06-10 15:30')
    await tray.getByRole('button', { name: 'Resume' }).click()
    await expect(page.getByText('Resumed Work')).toBeVisible()
    await preview.setNow('2026-06-10 17:00')
    await tray.getByRole('button', { name: 'Clock out' }).click()

    await expect(page.getByText('Clocked out after 1:30')).toBeVisible()
    await expect(tray).toBeHidden()
})
