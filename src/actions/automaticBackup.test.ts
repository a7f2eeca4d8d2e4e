import { setImmediate as flushPromises } from 'node:timers/promises'
import { buildEntry } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { failWrites } from '../../test/fakes/database'
import { parseTime } from '../../test/time'
import {
    disableAutomaticBackup,
    enableAutomaticBackup,
    runAutomaticBackup,
} from './automaticBackup'
import { startAutomaticBackup } from './automaticBackupTriggers'
import { loadBackupStatus } from './backupState'
import { recordClockIn, recordClockOut } from './clocking'
import { deleteAllData } from './deleteAllData'
import { setNoteDraft } from './noteDraft'
import { updateSettings } from './settings'

const OPEN_ENTRY = { start: '2026-06-10 09:00', end: null }

/** Automatic backup was turned on at 2026-06-10 15:00. */
async function createEnabledContext(setup = {}) {
    const context = await createTestContext(setup)
    await enableAutomaticBackup(context)
    return context
}

async function changeData(context, time) {
    context.services.nowMs = parseTime(time)
    await updateSettings(context, { exportName: time })
}

async function backUpChange(context, time) {
    await changeData(context, time)
    await runAutomaticBackup(context)
}

/** The file names without their constant parts. */
function listFiles({ services }) {
    return [...services.backupDirectories.contentByUri.keys()].map((uri) =>
        uri
            .replace('content://Documents/', '')
            .replace('hourmark-backup-', '')
            .replace('.json', ''),
    )
}

function readNewestFile({ services }) {
    const content = [...services.backupDirectories.contentByUri.values()].at(-1)
    return JSON.parse(new TextDecoder().decode(content))
}

async function getFailure(context) {
    return (await loadBackupStatus(context)).automaticBackup.failure
}

describe('turning automatic backup on and off', () => {
    it('writes a file at once', async () => {
        const context = await createEnabledContext()

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
        expect(await loadBackupStatus(context)).toMatchObject({
            lastBackupAt: parseTime('2026-06-10 15:00'),
            automaticBackup: { directory: { name: 'Documents' }, failure: null },
        })
    })

    it('stays off if the picker is canceled', async () => {
        const context = await createTestContext()
        context.services.backupDirectories.directoryToPick = null

        await enableAutomaticBackup(context)

        expect((await loadBackupStatus(context)).automaticBackup).toBeNull()
    })

    it('is unsupported without backup directories', async () => {
        const context = await createTestContext()
        context.services.backupDirectories = null

        expect((await loadBackupStatus(context)).isAutomaticBackupSupported).toBe(false)
    })

    it('keeps its files and writes no more once off', async () => {
        const context = await createEnabledContext()
        await disableAutomaticBackup(context)

        await backUpChange(context, '2026-06-10 16:00')

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
    })

    it('renews today’s file when turned on again in the same directory', async () => {
        const context = await createEnabledContext()
        await disableAutomaticBackup(context)
        context.services.nowMs = parseTime('2026-06-10 16:00')

        await enableAutomaticBackup(context)

        expect(listFiles(context)).toEqual(['2026-06-10-160000'])
    })

    it('leaves the files of the previous directory', async () => {
        const context = await createEnabledContext()
        context.services.backupDirectories.directoryToPick = { uri: 'content://Card', name: 'Card' }

        await enableAutomaticBackup(context)

        expect(listFiles(context)).toEqual([
            '2026-06-10-150000',
            'content://Card/2026-06-10-150000',
        ])
    })
})

describe('runAutomaticBackup', () => {
    it('renews today’s file', async () => {
        const context = await createEnabledContext()

        await backUpChange(context, '2026-06-10 16:00')

        expect(listFiles(context)).toEqual(['2026-06-10-160000'])
        expect(readNewestFile(context).settings.exportName).toBe('2026-06-10 16:00')
    })

    it('keeps the last seven days that have a file', async () => {
        const context = await createEnabledContext()

        for (const day of [11, 12, 13, 14, 15, 16, 29, 30])
            await backUpChange(context, `2026-06-${day} 12:00`)

        expect(listFiles(context).map((name) => name.slice(8, 10))).toEqual([
            '12',
            '13',
            '14',
            '15',
            '16',
            '29',
            '30',
        ])
    })

    it('touches no file of another install', async () => {
        const context = await createEnabledContext()
        const otherUri = 'content://Documents/hourmark-backup-2026-06-10-160000.json'
        context.services.backupDirectories.contentByUri.set(otherUri, Uint8Array.of(1))

        await backUpChange(context, '2026-06-10 16:00')
        await backUpChange(context, '2026-06-10 17:00')

        expect(context.services.backupDirectories.contentByUri.get(otherUri)).toEqual(
            Uint8Array.of(1),
        )
    })

    it('keeps a file that has the URI of one that the user deleted', async () => {
        const context = await createEnabledContext()
        context.services.backupDirectories.contentByUri.clear()

        await backUpChange(context, '2026-06-10 15:00')

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
    })

    it('writes one file for two concurrent calls', async () => {
        const context = await createEnabledContext()
        await changeData(context, '2026-06-10 16:00')
        const createFile = jest.spyOn(context.services.backupDirectories, 'createFile')

        await Promise.all([runAutomaticBackup(context), runAutomaticBackup(context)])

        expect(createFile).toHaveBeenCalledTimes(1)
    })

    it.each([
        ['write failed: ENOSPC (No space left on device)', 'storageFull'],
        ['Permission denied', 'writeFailed'],
    ])('keeps the good file and reports "%s" as %s', async (message, expectedFailure) => {
        const context = await createEnabledContext()
        context.services.backupDirectories.writeError = new Error(message)

        await backUpChange(context, '2026-06-10 16:00')

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
        expect(await getFailure(context)).toBe(expectedFailure)
    })

    it('clears the failure when a retry succeeds', async () => {
        const context = await createEnabledContext()
        context.services.backupDirectories.writeError = new Error('Permission denied')
        await backUpChange(context, '2026-06-10 16:00')
        context.services.backupDirectories.writeError = null

        await runAutomaticBackup(context)

        expect(listFiles(context)).toEqual(['2026-06-10-160000'])
        expect(await getFailure(context)).toBeNull()
    })

    it('deletes on the next run a file that it could not delete', async () => {
        const context = await createEnabledContext()
        jest.spyOn(context.services.backupDirectories, 'deleteFile').mockRejectedValueOnce(
            new Error('Busy'),
        )
        await backUpChange(context, '2026-06-10 16:00')

        await backUpChange(context, '2026-06-10 17:00')

        expect(listFiles(context)).toEqual(['2026-06-10-170000'])
    })

    it('keeps the good file and stays off if all data is deleted meanwhile', async () => {
        const context = await createEnabledContext()
        await changeData(context, '2026-06-10 16:00')
        const deleteOnce = jest.fn().mockImplementationOnce(() => deleteAllData(context))

        await runAutomaticBackup(context, deleteOnce)

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
        expect((await loadBackupStatus(context)).automaticBackup).toBeNull()
    })
})

describe('startAutomaticBackup', () => {
    async function createStartedContext(setup) {
        const context = await createEnabledContext(setup)
        const errors = []
        const stop = startAutomaticBackup(context, (error) => errors.push(error.message))
        context.services.nowMs = parseTime('2026-06-10 16:00')
        return { context, errors, stop }
    }

    async function leaveForeground(context) {
        context.services.lifecycle.emit('background')
        await flushPromises()
    }

    it('backs up after a clock-out', async () => {
        const { context } = await createStartedContext({ entries: [buildEntry(OPEN_ENTRY)] })

        await recordClockOut(context)
        await flushPromises()

        expect(readNewestFile(context).entries).toMatchObject([{ status: 'closed' }])
    })

    it('does not back up after a clock-in', async () => {
        const { context } = await createStartedContext()

        await recordClockIn(context)
        await flushPromises()

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
    })

    it('backs up when the app leaves the foreground with changes', async () => {
        const { context } = await createStartedContext()
        await recordClockIn(context)

        await leaveForeground(context)

        expect(listFiles(context)).toEqual(['2026-06-10-160000'])
    })

    it('does not back up when the app leaves the foreground without changes', async () => {
        const { context } = await createStartedContext()

        await leaveForeground(context)

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
    })

    it('does not back up when the app returns to the foreground', async () => {
        const { context } = await createStartedContext()
        await recordClockIn(context)

        context.services.lifecycle.emit('foreground')
        await flushPromises()

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
    })

    it('includes a note that is still being typed', async () => {
        const entry = buildEntry(OPEN_ENTRY)
        const { context } = await createStartedContext({ entries: [entry] })
        setNoteDraft(context, { entryId: entry.id, text: 'Draft', isPrivate: false })

        await leaveForeground(context)

        expect(readNewestFile(context).entries).toMatchObject([{ note: 'Draft' }])
    })

    it('reports a failure that the database cannot store', async () => {
        const { context, errors } = await createStartedContext()
        await recordClockIn(context)
        failWrites(context.services.database)

        await leaveForeground(context)

        expect(errors).toEqual(['database or disk is full'])
        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
    })

    it('does nothing once stopped', async () => {
        const { context, stop } = await createStartedContext({ entries: [buildEntry(OPEN_ENTRY)] })
        stop()

        await recordClockOut(context)
        await leaveForeground(context)

        expect(listFiles(context)).toEqual(['2026-06-10-150000'])
    })
})
