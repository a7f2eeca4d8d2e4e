import { buildSampleSetup, decodeJson } from '../../test/backupData'
import { createTestContext } from '../../test/context'
import { parseTime } from '../../test/time'
import { loadBackupStatus } from './backupState'
import { shareBackup, writeBackupToCache } from './shareBackup'

describe('shareBackup', () => {
    it('passes a JSON file named after the local time to the share sheet', async () => {
        const context = await createTestContext(buildSampleSetup())
        const uri = 'file:///cache/hourmark-backup-2026-06-10-150000.json'

        await shareBackup(context, await writeBackupToCache(context))

        expect(context.services.sharing.sharedFiles).toEqual([
            {
                uri,
                mimeType: 'application/json',
                uti: 'public.json',
                dialogTitle: 'Save your Hourmark backup',
            },
        ])
        expect(decodeJson(context.services.files.contentByUri.get(uri)).entries).toHaveLength(5)
    })

    it('stores the time of the backup', async () => {
        const context = await createTestContext()

        await shareBackup(context, await writeBackupToCache(context))

        expect((await loadBackupStatus(context)).lastBackupAt).toBe(parseTime('2026-06-10 15:00'))
    })

    it('stores no time if the share sheet fails', async () => {
        const context = await createTestContext()
        context.services.sharing.shareFile = () => Promise.reject(new Error('No share sheet'))

        const sharing = shareBackup(context, await writeBackupToCache(context))

        await expect(sharing).rejects.toThrow('No share sheet')
        expect((await loadBackupStatus(context)).lastBackupAt).toBeNull()
    })
})
