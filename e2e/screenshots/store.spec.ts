import { buildEntry } from '../../test/builders'
import { test } from '../support/fixtures'

// The pictures in metadata/ and the README.
test('store listing', async ({ page, preview, t, capture }) => {
    await preview.open('/', {
        demo: 'recentWeeks',
        now: '2026-06-12 16:12:42',
        entries: [
            buildEntry({ start: '2026-06-12 12:45', end: null, note: 'Checkout page review' }),
        ],
        settings: { use24h: true, startingBalanceMinutes: 97, isStatusNotificationEnabled: false },
        device: { notificationPermission: 'granted' },
    })
    await page.getByText(/^[+−]\d+:\d\d$/).waitFor()
    await capture('clock')

    await page.getByRole('tab', { name: t('common.tabs.entries') }).click()
    await page.getByText(t('common.yesterday')).waitFor()
    await capture('entries')

    await page.getByRole('tab', { name: t('common.tabs.reports') }).click()
    await page.getByRole('group', { name: t('reports.chart') }).waitFor()
    await capture('reports')

    await page.getByRole('tab', { name: t('common.tabs.reminders') }).click()
    await page.getByRole('switch').first().waitFor()
    await capture('reminders')
})
