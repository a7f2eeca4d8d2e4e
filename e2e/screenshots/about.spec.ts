import { test } from '../support/fixtures'

test('about and licenses', async ({ page, preview, t, capture }) => {
    await preview.open('/about')
    await page.getByText(t('about.storedTitle')).waitFor()
    await capture('overview')

    await page.getByRole('button', { name: t('about.licenses') }).click()
    await page.getByText(t('about.licensesIntro')).waitFor()
    await capture('licenses')

    await page.getByRole('button', { name: /^@react-native-vector-icons\/material/ }).click()
    await capture('license-text')
})
