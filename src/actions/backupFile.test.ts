import { buildManyEntries, createBackupText, decodeJson } from '../../test/backupData'
import { buildReminder } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { createBackupFile } from './backupFile'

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
