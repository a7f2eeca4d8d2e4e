import { test } from '../support/fixtures'

test('no target', async ({ page, preview, t, capture }) => {
    await preview.open('/target')
    await page.getByText(t('target.empty.title')).waitFor()
    await capture('empty')

    await page.getByRole('button', { name: t('target.set') }).click()
    await capture('set')
})

test('target with history', async ({ page, preview, t, capture }) => {
    await preview.open('/target', {
        demo: 'recentWeeks',
        dailyTargets: [{ effectiveDate: '2026-07-01', targetMinutes: 360 }],
    })
    await page
        .getByText(/^[+−]\d/)
        .first()
        .waitFor()
    await capture('overview')

    await page.getByRole('button', { name: t('target.startingBalance') }).click()
    await capture('starting-balance')
    await page.getByRole('button', { name: t('common.cancel') }).click()

    await page.getByRole('button', { name: t('target.turnOff') }).click()
    await capture('turn-off')
    await page.getByRole('button', { name: t('common.cancel') }).click()

    await page.getByText(t('target.perDay', { duration: '8:00' })).scrollIntoViewIfNeeded()
    await capture('history')
})
