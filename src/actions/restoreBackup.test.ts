import {
    buildManyEntries,
    buildSampleSetup,
    createBackupText,
    previewContent,
    readUserData,
    restoreContent,
} from '../../test/backupData'
import { buildEntry, buildReminder } from '../../test/builders'
import { createTestContext, listAllEntries } from '../../test/context'
import { NEW_YORK_POSITION } from '../../test/fakes/location'
import { createPermittedContext } from '../../test/notifications'
import { parseTime } from '../../test/time'
import { loadBackupStatus } from './backupState'
import { syncDevice } from './deviceSync'
import { captureLocation } from './locationCapture'
import { restoreBackup } from './restoreBackup'
import { previewReplacedData } from './restorePreview'

const MORNING = { start: '2026-06-10 09:00', end: '2026-06-10 11:00' }

async function restoreReplacedData(context) {
    const { preview } = await previewReplacedData(context)
    await restoreBackup(context, preview.backup)
}

describe('restoreBackup', () => {
    it('replaces all data with that of the backup', async () => {
        const context = await createTestContext({
            entries: [buildEntry(MORNING)],
            reminders: [buildReminder()],
        })

        await restoreContent(context, await createBackupText())

        expect(await readUserData(context)).toEqual(
            await readUserData(await createTestContext(buildSampleSetup())),
        )
    })

    it('keeps the device state', async () => {
        const key = { name: 'token', defaultValue: null }
        const context = await createTestContext()
        await context.repository.runTransaction(({ deviceState }) => deviceState.set(key, 'a1'))

        await restoreContent(context, await createBackupText())

        expect(await context.repository.deviceState.get(key)).toBe('a1')
    })

    it('schedules the restored reminders in place of the replaced ones', async () => {
        const context = await createPermittedContext({ reminders: [buildReminder({ hour: 6 })] })
        await syncDevice(context)
        const text = await createBackupText({
            reminders: [buildReminder({ hour: 17, weekdays: [1, 3] })],
        })

        await restoreContent(context, text)

        expect(context.services.scheduler.scheduled.map(({ trigger }) => trigger)).toMatchObject([
            { weekday: 1, hour: 17 },
            { weekday: 3, hour: 17 },
        ])
    })

    it('succeeds, and says so, if the scheduler fails', async () => {
        const context = await createTestContext()
        context.services.scheduler.onCall = () => {
            throw new Error('Scheduler unavailable')
        }

        const result = await restoreContent(context, await createBackupText())

        expect(result).toEqual({ isDeviceSynced: false })
        expect(await context.repository.entries.count()).toBe(5)
    })

    it('drops a location fix that was pending', async () => {
        const entry = buildEntry({
            start: '2026-06-10 15:00',
            end: null,
            locationStatus: 'unavailable',
        })
        const setup = { entries: [entry], settings: { locationEnabled: true } }
        const context = await createTestContext(setup)
        let deliverFix
        const fix = new Promise((resolve) => (deliverFix = resolve))
        context.services.location.produceFix = () => fix
        const capture = captureLocation(context, {
            targets: [{ entryId: entry.id, end: 'in' }],
            tapAt: entry.startAt,
        })

        await restoreContent(context, await createBackupText(setup))
        deliverFix({ ...NEW_YORK_POSITION, measuredAt: entry.startAt })
        await capture

        expect(await listAllEntries(context)).toMatchObject([{ locationStatus: 'unavailable' }])
    })

    it('divides its progress between the replaced and the restored entries', async () => {
        const context = await createTestContext({ entries: buildManyEntries(500) })
        const text = await createBackupText({ entries: buildManyEntries(1500) })
        const { preview } = await previewContent(context, text)
        const fractions = []

        await restoreBackup(context, preview.backup, (fraction) => fractions.push(fraction))

        expect(fractions).toEqual([0.25, 0.25, 0.75])
    })

    it('changes nothing, whichever statement of its transaction fails', async () => {
        const context = await createTestContext({ entries: [buildEntry(MORNING)] })
        await restoreContent(context, await createBackupText({ reminders: [buildReminder()] }))
        const { preview } = await previewContent(context, await createBackupText())
        const readState = async () => [
            await readUserData(context),
            await context.repository.replacedData.getText(),
            await loadBackupStatus(context),
        ]
        const expectedState = await readState()
        const statesAfterFailure = []

        for (let failingIndex = 0; ; failingIndex++) {
            let statementIndex = 0
            context.services.database.onStatement = () => {
                if (statementIndex++ === failingIndex) throw new Error('disk I/O error')
            }
            const [{ status }] = await Promise.allSettled([restoreBackup(context, preview.backup)])
            if (status === 'fulfilled') break
            statesAfterFailure.push(await readState())
        }

        expect(statesAfterFailure.length).toBeGreaterThan(20)
        expect(statesAfterFailure).toEqual(statesAfterFailure.map(() => expectedState))
    })
})

describe('the replaced data', () => {
    it('is listed with the time of the restore', async () => {
        const context = await createTestContext(buildSampleSetup())

        await restoreContent(context, await createBackupText({}))

        expect((await loadBackupStatus(context)).lastRestore).toEqual({
            restoredAt: parseTime('2026-06-10 15:00'),
            replacedEntryCount: 5,
        })
    })

    it('can be brought back whole', async () => {
        const context = await createTestContext({
            ...buildSampleSetup(),
            entries: buildManyEntries(1200),
        })
        const expectedData = await readUserData(context)
        await restoreContent(context, await createBackupText({}))

        await restoreReplacedData(context)

        expect(await readUserData(context)).toEqual(expectedData)
    })

    it('is that of the last restore only', async () => {
        const context = await createTestContext({ entries: [buildEntry(MORNING)] })
        await restoreContent(context, await createBackupText())
        await restoreContent(context, await createBackupText({}))

        await restoreReplacedData(context)

        expect(await context.repository.entries.count()).toBe(5)
    })

    it('swaps with the current data when it is brought back', async () => {
        const context = await createTestContext()
        await restoreContent(context, await createBackupText())

        await restoreReplacedData(context)

        expect((await previewReplacedData(context)).preview.backupSummary.entryCount).toBe(5)
    })
})
