import { test } from '../support/fixtures'

test('unknown link', async ({ page, preview, t, capture }) => {
    await preview.open('/unknown')
    await page.getByText(t('common.notFound.title')).waitFor()
    await capture('not-found')
})

test('recovery', async ({ page, preview, t, capture }) => {
    await preview.open('/', { device: { databaseFault: 'unopenable' } })
    await page.getByText(t('common.recovery.unreadableTitle')).waitFor()
    await capture('unreadable')
    await preview.setDevice({ databaseFault: 'tooNew' })
    await page.getByRole('button', { name: t('common.retry') }).click()
    await page.getByText(t('common.recovery.tooNewTitle')).waitFor()
    await capture('too-new')
})
