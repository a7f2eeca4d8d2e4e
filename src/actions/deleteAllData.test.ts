import { readdirSync, readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import {
    buildManyEntries,
    buildSampleSetup,
    createBackupText,
    readUserData,
    restoreContent,
} from '../../test/backupData'
import { buildActivity, buildEntry, buildReminder } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { failWrites, openTestDatabase } from '../../test/fakes/database'
import { createPermittedContext } from '../../test/notifications'
import { setUpDatabasePath } from '../../test/temporaryDatabase'
import { enableAutomaticBackup } from './automaticBackup'
import { loadBackupStatus } from './backupState'
import { deleteAllData } from './deleteAllData'
import { syncDevice } from './deviceSync'

const getDatabasePath = setUpDatabasePath()

it('leaves the data of a fresh install', async () => {
    const context = await createTestContext(buildSampleSetup())
    const freshData = await readUserData(await createTestContext())

    const result = await deleteAllData(context)

    expect(result).toEqual({ isCleanedUp: true })
    expect(await readUserData(context)).toEqual({
        ...freshData,
        activities: [{ ...freshData.activities[0], id: expect.any(String) }],
    })
})

it('cancels and dismisses every notification', async () => {
    const context = await createPermittedContext({
        reminders: [buildReminder()],
        entries: [buildEntry({ start: '2026-06-10 09:00', end: null })],
    })
    const { scheduler } = context.services
    await syncDevice(context)
    expect([scheduler.scheduled.length, scheduler.presented.length]).toEqual([5, 1])

    await deleteAllData(context)

    expect([scheduler.scheduled.length, scheduler.presented.length]).toEqual([0, 0])
})

it('removes cached exports', async () => {
    const context = await createTestContext()
    await context.services.files.writeCacheFile('hours.xlsx', 'content')

    await deleteAllData(context)

    expect(context.services.files.contentByUri.size).toBe(0)
})

it('turns off automatic backup and leaves its files', async () => {
    const context = await createTestContext()
    await enableAutomaticBackup(context)

    await deleteAllData(context)

    expect(await loadBackupStatus(context)).toMatchObject({
        automaticBackup: null,
        lastBackupAt: null,
    })
    expect(context.services.backupDirectories.contentByUri.size).toBe(1)
})

it('removes the copy kept by a restore', async () => {
    const context = await createTestContext(buildSampleSetup())
    await restoreContent(context, await createBackupText({}))

    await deleteAllData(context)

    expect(await context.repository.replacedData.getText()).toBe('')
    expect((await loadBackupStatus(context)).lastRestore).toBeNull()
})

it('leaves no deleted text in the database file or its log', async () => {
    const setup = {
        activities: [buildActivity({ name: 'Confidential client' })],
        entries: buildManyEntries(300).map((entry) => ({ ...entry, note: 'Confidential note' })),
        reminders: [buildReminder({ label: 'Confidential label' })],
        settings: { exportName: 'Confidential name' },
    }
    const directory = dirname(getDatabasePath())
    const listFilesWithText = () =>
        readdirSync(directory).filter((name) =>
            /confidential/i.test(readFileSync(join(directory, name), 'latin1')),
        )
    const context = await createTestContext({
        ...setup,
        database: openTestDatabase(getDatabasePath()),
    })
    await context.services.database.execAsync('PRAGMA wal_checkpoint')
    await restoreContent(context, await createBackupText(setup))
    expect(listFilesWithText()).toEqual(['hourmark.db', 'hourmark.db-wal'])

    await deleteAllData(context)

    expect(listFilesWithText()).toEqual([])
})

it('changes nothing if the transaction fails', async () => {
    const context = await createTestContext(buildSampleSetup())
    const expectedData = await readUserData(context)
    failWrites(context.services.database)

    await expect(deleteAllData(context)).rejects.toThrow('database or disk is full')

    expect(await readUserData(context)).toEqual(expectedData)
    expect(context.services.scheduler.calls).toEqual([])
})

it('does the other cleanup steps, and says so, if one fails', async () => {
    const context = await createTestContext(buildSampleSetup())
    await context.services.files.writeCacheFile('hours.xlsx', 'content')
    context.services.scheduler.clear = () => Promise.reject(new Error('Scheduler unavailable'))

    const result = await deleteAllData(context)

    expect(result).toEqual({ isCleanedUp: false })
    expect(context.services.files.contentByUri.size).toBe(0)
})
