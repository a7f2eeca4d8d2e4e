import { buildActivity, buildEntry, buildPayRate, WORK_ID } from '../../test/builders'
import { test } from '../support/fixtures'

const OVERTIME = { overtimeThresholdMinutes: 2400, overtimeMultiplierPercent: 150 }

test('first rate', async ({ page, preview, t, capture }) => {
    await preview.open(`/rates/${WORK_ID}`)
    await page.getByText(t('pay.emptyTitle')).waitFor()
    await capture('empty')

    await page.getByRole('button', { name: t('pay.addRate') }).click()
    await page.getByRole('textbox').waitFor()
    await capture('new')

    await page.getByRole('textbox').fill('1,200')
    await page.getByRole('switch').click()
    await page.getByLabel(t('pay.form.multiplier')).fill('150')
    await capture('invalid')
})

test('rate history', async ({ page, preview, t, capture }) => {
    const activity = buildActivity({ name: 'Night shifts at the municipal hospital' })
    const payRates = [
        { effectiveDate: '2025-01-01', hourlyRateMinorUnits: 2150 },
        { effectiveDate: '2026-03-01', hourlyRateMinorUnits: 2475, ...OVERTIME },
        { effectiveDate: '2026-10-01', hourlyRateMinorUnits: 0 },
    ].map((fields) => buildPayRate({ ...fields, activityId: activity.id }))
    await preview.open(`/rates/${activity.id}`, { activities: [activity], payRates })
    await page.getByText(t('pay.history.title')).waitFor()
    await capture('history')

    await page.getByRole('button', { name: t('pay.currency.title') }).click()
    await page.getByLabel(t('pay.currency.code')).fill('JPY')
    await capture('currency')
    await page.getByRole('button', { name: t('common.cancel') }).click()

    await page.getByRole('button', { name: /24[.,]75/ }).click()
    await page.getByText(t('pay.form.editTitle')).waitFor()
    await capture('edit')

    await page.getByRole('button', { name: t('pay.history.delete') }).click()
    await capture('delete')
})

test('rates of a deleted activity', async ({ page, preview, t, capture }) => {
    await preview.open('/rates/unknown')
    await page.getByText(t('activities.missing')).waitFor()
    await capture('missing')
})

test('export settings', async ({ page, preview, t, capture }) => {
    await preview.open('/export-settings')
    await page.getByLabel(t('exportSettings.name')).fill('Night team')
    await capture('export-settings')
})

test('rates that fail to load', async ({ page, preview, t, capture }) => {
    await preview.open(`/activities/${WORK_ID}`, {
        payRates: [buildPayRate({ hourlyRateMinorUnits: 2150 })],
    })
    await page.getByText(/21[.,]50/).waitFor()
    await preview.setDevice({ databaseFault: 'failReads' })
    await page.getByRole('button', { name: t('pay.title') }).click()
    await page.getByRole('heading', { name: t('common.loadFailedTitle') }).waitFor()
    await capture('error')
})

test('report actions', async ({ page, preview, t, capture }) => {
    const entry = buildEntry({
        start: '2026-06-08 09:00',
        end: '2026-06-08 11:00',
        note: 'Inventory',
    })
    const exportButton = page.getByRole('button', { name: t('reports.export'), exact: true })
    await preview.open('/reports', { entries: [entry] })
    await exportButton.scrollIntoViewIfNeeded()
    await capture('actions')

    await preview.setDevice({ externalApps: 'unavailable' })
    await page.getByRole('button', { name: t('reports.export'), exact: true }).click()
    await page.getByText(t('reports.exportFailed')).waitFor()
    await capture('export-failed')
})
