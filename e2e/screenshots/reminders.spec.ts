import { buildEntry, buildReminder } from '../../test/builders'
import { test } from '../support/fixtures'

const REMINDERS = [
    buildReminder({ id: 'morning', hour: 8, minute: 25, delivery: 'alarm' }),
    buildReminder({ label: 'Lunch break', kind: 'clockOut', hour: 12, minute: 0 }),
    buildReminder({ label: 'Spanish', hour: 19, minute: 0, weekdays: [3, 6], enabled: false }),
]

test('reminder list', async ({ page, preview, t, capture }) => {
    await preview.open('/reminders', {
        reminders: REMINDERS,
        device: { notificationPermission: 'granted' },
    })
    await page.getByText('Lunch break').waitFor()
    await capture('list')

    await preview.setDevice({ notificationPermission: 'denied' })
    await preview.simulateAppSwitch()
    await page.getByText(t('reminders.permission.denied')).waitFor()
    await capture('permission-denied')

    await preview.setDevice({ notificationPermission: 'granted', exactAlarmPermission: 'denied' })
    await preview.simulateAppSwitch()
    await page.getByText(t('reminders.permission.inexact')).waitFor()
    await capture('exact-alarm-denied')

    await page.getByText('Start of day').click()
    await page.getByRole('button', { name: t('reminders.editor.delete') }).waitFor()
    await capture('edit')
    await page.getByRole('button', { name: t('reminders.editor.delete') }).click()
    await capture('delete')
})

test('first reminder and clock alerts', async ({ page, preview, t, capture }) => {
    await preview.open('/reminders')
    await page.getByText(t('reminders.empty.title')).waitFor()
    await capture('empty')

    await page.getByRole('button', { name: t('reminders.alerts.title') }).click()
    await page.getByText(t('reminders.permission.undetermined')).waitFor()
    await capture('clock-alerts')
    await page.getByRole('button', { name: t('reminders.alerts.break') }).click()
    await capture('break-duration')
    await page.getByRole('button', { name: t('common.cancel') }).click()
    await page.getByRole('button', { name: t('common.back'), exact: true }).click()

    await page.getByRole('button', { name: t('reminders.add') }).click()
    await page.getByRole('checkbox').first().waitFor()
    for (let dayCount = 5; dayCount > 0; dayCount--) {
        await page.getByRole('checkbox', { checked: true }).first().click()
    }
    await capture('no-weekday')
})

test('reminders beyond the limit', async ({ page, preview, t, capture }) => {
    const reminders = Array.from({ length: 10 }, (_, index) =>
        buildReminder({
            label: 'Hand over to the night shift in building',
            hour: 10 + index,
            weekdays: [0, 1, 2, 3, 4, 5, 6],
        }),
    )
    await preview.open('/reminders', { reminders, device: { notificationPermission: 'granted' } })
    await page.getByText(t('reminders.alerts.title')).scrollIntoViewIfNeeded()
    await page.getByText(t('reminders.notScheduled')).waitFor()
    await capture('not-scheduled')

    await page.getByRole('button', { name: t('reminders.add') }).click()
    await page.getByRole('button', { name: t('common.save') }).click()
    await page.getByText(t('reminders.editor.limitTitle')).waitFor()
    await capture('limit')
})

test('notification tray', async ({ page, preview, t, capture }) => {
    await preview.open('/', {
        reminders: [buildReminder({ label: 'End of day', kind: 'clockOut', hour: 15, minute: 1 })],
        entries: [buildEntry({ start: '2026-06-10 08:30', end: null })],
        device: { notificationPermission: 'granted' },
    })
    await page.getByRole('group', { name: t('reminders.status.in') }).waitFor()
    await preview.setNow('2026-06-10 15:01')
    await page.getByRole('group', { name: 'End of day' }).waitFor()
    await capture('tray')
})
