import { buildActivity } from '../../test/builders'
import { test } from '../support/fixtures'

test('list and editor', async ({ page, preview, t, capture }) => {
    await preview.open('/activities', {
        demo: 'recentWeeks',
        activities: [
            buildActivity({
                name: 'Community garden, weekend volunteer rota',
                color: '#5A922E',
                archived: true,
            }),
        ],
    })
    await page.getByText('Studio').waitFor()
    await capture('list')

    await page.getByText('Studio').click()
    await page.getByText(t('activities.deleteInUse')).waitFor()
    await capture('edit')
    await page.getByRole('button', { name: t('common.close') }).click()

    await page.getByText('Community garden').click()
    await page.getByRole('button', { name: t('common.delete') }).click()
    await capture('delete')
    await page.getByRole('button', { name: t('common.cancel') }).click()
    await page.getByRole('button', { name: t('common.close'), exact: true }).click()

    await page.getByRole('button', { name: t('activities.add') }).click()
    await page.getByRole('textbox').fill('studio')
    await capture('duplicate')
})
