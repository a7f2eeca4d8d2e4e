import { test } from '../support/fixtures'

test('settings', async ({ page, preview, t, capture }) => {
    await preview.open('/settings', { device: { locationPromptResult: 'denied' } })
    await page.getByText(t('common.off'), { exact: true }).waitFor()
    await capture('top')
    await page.getByRole('button', { name: t('settings.rounding.title') }).click()
    await capture('rounding')
    await page.getByRole('button', { name: t('common.cancel') }).click()
    await page.getByRole('button', { name: t('about.title') }).scrollIntoViewIfNeeded()
    await capture('end')
    await page.getByRole('switch', { name: t('settings.location.title') }).click()
    await page.getByText(t('settings.location.denied')).waitFor()
    await capture('location-denied')
})

test('automation links', async ({ page, preview, t, capture }) => {
    await preview.open('/automation')
    await page.getByRole('switch').waitFor()
    await capture('automation-off')
    await page.getByRole('switch').click()
    await page.getByText(t('automation.links')).waitFor()
    await capture('automation-on')
    await page.getByRole('button', { name: t('automation.reset.action') }).click()
    await capture('automation-reset')
})
