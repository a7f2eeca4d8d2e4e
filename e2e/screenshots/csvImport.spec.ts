import { buildEntry } from '../../test/builders'
import { chooseFile } from '../support/chooseFile'
import { test } from '../support/fixtures'

const buildMixedFile = (activityName: string) => `Date,Project,Client,Start,End,Break,Note
2026-06-01,Studio,Bakery,09:00,17:00,30,Lighting
2026-06-02,Café Müller,Bakery,09:00,12:30,,Menu
2026-06-03,${activityName},,09:00,11:00,,
2026-06-03,Studio,,10:30,12:00,,
2026-06-04,Studio,,9:00,5:00,,
2026-06-31,Studio,,09:00,10:00,,
2026-06-05,,,13:00,15:15,,
2026-06-08,Spring campaign for the municipal library and its branches,,08:00,16:00,,
Total,,,,,,
`

test('import', async ({ page, preview, t, capture }) => {
    const workName = t('common.defaultActivityName')
    await preview.open('/import', {
        entries: [buildEntry({ start: '2026-06-03 09:00', end: '2026-06-03 11:00' })],
    })
    await page.getByText(t('csvImport.intro.title')).waitFor()
    await capture('intro')

    await chooseFile(page, t('csvImport.chooseFile'), 'hours.csv', Buffer.from('Café', 'latin1'))
    await page.getByText(t('csvImport.refusedTitle')).waitFor()
    await capture('refused')

    const chooseAnotherFile = (text: string) =>
        chooseFile(page, t('csvImport.chooseAnotherFile'), 'hours-2026.csv', Buffer.from(text))
    await chooseAnotherFile('Date,Start,End\n03/04/2026,09:00,17:00')
    await page.getByText(t('csvImport.dateOrder.title')).waitFor()
    await capture('date-order')

    await chooseAnotherFile(buildMixedFile(workName))
    await page.getByText(t('csvImport.preview.newActivities')).waitFor()
    await capture('preview')
    await page.getByText(t('csvImport.preview.newActivities')).hover()
    await page.mouse.wheel(0, 600)
    await page.getByText(t('csvImport.groups.overlapping')).waitFor()
    await capture('skipped-rows')

    const fiveEntries = { count: 5, formattedCount: '5' }
    await page.getByRole('button', { name: t('csvImport.preview.import', fiveEntries) }).click()
    await page.getByText(t('csvImport.result.title', fiveEntries)).waitFor()
    await capture('result')

    await chooseAnotherFile(`Date,Activity,Start,End\n2026-06-03,${workName},09:00,11:00`)
    await page.getByText(t('csvImport.preview.nothingNew')).waitFor()
    await capture('nothing-new')

    await preview.setDevice({ databaseFault: 'blockReads' })
    await chooseAnotherFile(buildMixedFile(workName))
    await page.getByRole('dialog', { name: t('csvImport.reading') }).waitFor()
    await capture('progress')
})
