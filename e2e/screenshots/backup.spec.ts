import { readFileSync } from 'node:fs'
import path from 'node:path'
import { chooseFile } from '../support/chooseFile'
import { test } from '../support/fixtures'

const SAMPLE_BACKUP = readFileSync(path.join(__dirname, '../../test/fixtures/backup-v1.json'))

test('backup', async ({ page, preview, t, capture }) => {
    await preview.open('/backup', { demo: 'recentWeeks' })
    await page.getByText(t('backup.lastBackup.never')).waitFor()
    await capture('never')

    await page.getByRole('switch', { name: t('backup.automatic.toggle') }).click()
    await page.getByText(t('backup.lastBackup.today')).waitFor()
    await capture('automatic')

    await preview.setDevice({ backupDirectoryAccess: 'revoked' })
    await page
        .getByRole('button', { name: `${t('backup.automatic.directory')}, Documents` })
        .click()
    await page
        .getByRole('button', { name: t('backup.automatic.pickDirectory') })
        .scrollIntoViewIfNeeded()
    await capture('automatic-failed')
})

test('restore', async ({ page, preview, t, capture }) => {
    await preview.open('/backup', { demo: 'recentWeeks', now: '2026-06-12 15:00' })
    const pickFile = (content: Buffer) =>
        chooseFile(page, t('backup.restore.fromFile'), 'backup.json', content)

    await pickFile(Buffer.from(String(SAMPLE_BACKUP).replace('40.74171', '140')))
    await page.getByText(t('backup.refusal.title')).waitFor()
    await capture('refused')
    await page.getByRole('button', { name: t('common.ok'), exact: true }).click()

    await pickFile(SAMPLE_BACKUP)
    await page.getByText(t('backup.preview.title.file')).waitFor()
    await capture('preview')

    await preview.setDevice({ databaseFault: 'slowReads' })
    await page.getByRole('button', { name: t('backup.preview.confirm'), exact: true }).click()
    await capture('progress')

    await preview.setDevice({ databaseFault: 'none' })
    await page.getByRole('button', { name: t('backup.restore.undo') }).scrollIntoViewIfNeeded()
    await capture('restored')
})

test('delete all data', async ({ page, preview, t, capture }) => {
    await preview.open('/delete-data')
    await page.getByRole('textbox').waitFor()
    await capture('delete')

    await page.getByRole('textbox').fill(t('deletion.confirmationWord'))
    await capture('delete-confirmed')
})
