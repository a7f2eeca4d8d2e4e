import { buildEntry } from '../../test/builders'
import { test } from '../support/fixtures'

test('periods and filter', async ({ page, preview, t, capture }) => {
    await preview.open('/reports', {
        demo: 'recentWeeks',
        entries: [buildEntry({ start: '2026-06-10 14:45', end: null })],
    })
    const chart = page.getByRole('group', { name: t('reports.chart') })
    await chart.waitFor()
    await capture('weekly')
    await page.getByRole('button', { name: t('reports.previousPeriod') }).click()
    await page.getByRole('button', { name: t('reports.previousPeriod') }).click()
    await chart.getByRole('button').nth(3).click()
    await capture('selected-bar')
    await page.getByRole('radio', { name: t('reports.kinds.monthly'), exact: true }).click()
    await page.getByText(t('reports.weeks')).waitFor()
    await capture('monthly')
    await page
        .getByRole('heading', { name: t('reports.weeks') })
        .evaluate((heading) => heading.scrollIntoView())
    await capture('monthly-end')
    await page.getByRole('button', { name: t('reports.filter.open') }).click()
    await page.getByRole('checkbox', { name: 'Studio' }).click()
    await capture('filter-dialog')
    await page.getByRole('button', { name: t('reports.filter.apply') }).click()
    await page.getByRole('radio', { name: t('reports.kinds.biweekly') }).click()
    await capture('filtered')
    await page.getByRole('button', { name: t('reports.range.open') }).click()
    await capture('range-dialog')
    await page.getByRole('button', { name: `${t('reports.range.from')},` }).click()
    await capture('date-picker')
})

test('five years', async ({ page, preview, t, capture }) => {
    await preview.open('/reports', { demo: 'fiveYears' })
    await page.getByRole('radio', { name: t('reports.kinds.yearly') }).click()
    await page.getByRole('button', { name: t('reports.previousPeriod') }).click()
    await page
        .getByRole('button', { name: /2025, / })
        .nth(11)
        .click()
    await capture('yearly')
})

test('long names', async ({ page, preview, t, capture }) => {
    await preview.open('/reports', { demo: 'longContent' })
    await page.getByRole('group', { name: t('reports.chart') }).waitFor()
    await page.getByText(t('reports.average')).evaluate((label) => label.scrollIntoView())
    await capture('long-names')
})

test('empty, error and loading', async ({ page, preview, t, capture }) => {
    await preview.open('/reports')
    await page.getByText(t('reports.empty')).waitFor()
    await capture('empty')
    await preview.setDevice({ databaseFault: 'failReads' })
    await page.getByRole('button', { name: t('reports.previousPeriod') }).click()
    await page.getByText(t('common.loadFailedTitle')).waitFor()
    await capture('error')
    await preview.setDevice({ databaseFault: 'blockReads' })
    await page.getByRole('button', { name: t('common.retry') }).click()
    await page.getByRole('progressbar').waitFor()
    await capture('loading')
})
