import { buildManyEntries, createBackupText, previewContent } from '../../test/backupData'
import { buildEntry } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { parseTime } from '../../test/time'
import { previewBackupFile } from './restorePreview'

const MORNING = { start: '2026-06-10 09:00', end: '2026-06-10 11:00' }

describe('previewBackupFile', () => {
    it('summarizes what the file holds and what it would replace', async () => {
        const context = await createTestContext()

        const { preview } = await previewContent(context, await createBackupText())

        expect(preview.backupSummary).toEqual({
            entryCount: 5,
            activityCount: 2,
            reminderCount: 1,
            payRateCount: 1,
            dailyTargetCount: 1,
            firstStartAt: parseTime('2026-06-01 09:00'),
            lastStartAt: parseTime('2026-06-10 14:00'),
            hasOpenEntry: true,
        })
        expect(preview.currentSummary).toEqual({
            entryCount: 0,
            activityCount: 1,
            reminderCount: 0,
            payRateCount: 0,
            dailyTargetCount: 0,
            firstStartAt: null,
            lastStartAt: null,
            hasOpenEntry: false,
        })
    })

    it('counts the entries recorded after the backup was made', async () => {
        const context = await createTestContext({
            entries: [
                buildEntry(MORNING),
                buildEntry({ start: '2026-06-11 09:00', end: '2026-06-11 10:00' }),
            ],
        })

        const { preview } = await previewContent(
            context,
            await createBackupText({ now: '2026-06-10 15:00' }),
        )

        expect(preview.newerEntryCount).toBe(1)
    })

    it('reports its progress between batches of entries', async () => {
        const context = await createTestContext()
        const content = await createBackupText({ entries: buildManyEntries(2500) })
        context.services.files.fileToPick = { name: 'backup.json', content }
        const fractions = []

        await previewBackupFile(context, (fraction) => fractions.push(fraction))

        expect(fractions).toEqual([0.4, 0.8])
    })

    it('reports a canceled picker', async () => {
        expect(await previewBackupFile(await createTestContext())).toEqual({ status: 'canceled' })
    })

    it('refuses a file that is not UTF-8', async () => {
        const content = Buffer.from(await createBackupText(), 'latin1')

        const result = await previewContent(await createTestContext(), content)

        expect(result).toEqual({ status: 'refused', refusal: { cause: 'notUtf8' } })
    })

    it('refuses a file that is cut inside a character as truncated', async () => {
        const bytes = Buffer.from(await createBackupText())

        const result = await previewContent(
            await createTestContext(),
            bytes.subarray(0, bytes.indexOf('会') + 1),
        )

        expect(result).toEqual({ status: 'refused', refusal: { cause: 'truncated' } })
    })
})
