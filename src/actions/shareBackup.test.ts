import { buildManyEntries, buildSampleSetup, createBackupText } from '../../test/backupData'
import { buildReminder } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { parseTime } from '../../test/time'
import { createBackupFile } from './backupFile'
import { loadBackupStatus } from './backupState'
import { shareBackup, writeBackupToCache } from './shareBackup'

function decodeJson(content) {
    return JSON.parse(new TextDecoder().decode(content))
}

describe('createBackupFile', () => {
    it('holds a format marker, a version and every table but the device state', async () => {
        const file = JSON.parse(await createBackupText())

        expect(Object.keys(file)).toEqual([
            'format',
            'version',
            'createdAt',
            'settings',
            'activities',
            'reminders',
            'payRates',
            'dailyTargets',
            'entries',
        ])
        expect(file).toMatchObject({ format: 'hourmark-backup', version: 1 })
    })

    it('leaves out scheduledIds', async () => {
        const text = await createBackupText({ reminders: [buildReminder({ scheduledIds: ['a'] })] })

        expect(JSON.parse(text).reminders[0]).not.toHaveProperty('scheduledIds')
    })

    it.each([0, 1000, 2001])('holds each of %i entries once', async (entryCount) => {
        const { entries } = JSON.parse(
            await createBackupText({ entries: buildManyEntries(entryCount) }),
        )

        expect(entries).toHaveLength(entryCount)
        expect(new Set(entries.map((entry) => entry.id)).size).toBe(entryCount)
    })

    it('reports its progress after each page', async () => {
        const context = await createTestContext({ entries: buildManyEntries(2500) })
        const fractions = []

        await createBackupFile(context, (fraction) => fractions.push(fraction))

        expect(fractions).toEqual([0.4, 0.8, 1])
    })

    it('holds all of a write that commits between two pages', async () => {
        const context = await createTestContext({ entries: buildManyEntries(1500) })
        const deleteFirstAndLastEntry = jest.fn().mockImplementationOnce(() =>
            context.repository.runTransaction(async ({ entries }) => {
                await entries.delete('entry-0')
                await entries.delete('entry-1499')
            }),
        )

        const { content } = await createBackupFile(context, deleteFirstAndLastEntry)

        expect(decodeJson(content).entries).toHaveLength(1498)
    })
})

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
