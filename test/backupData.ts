import type { ActionContext } from '../src/actions/context'
import { createBackupFile } from '../src/actions/backupFile'
import { restoreBackup } from '../src/actions/restoreBackup'
import { previewBackupFile } from '../src/actions/restorePreview'
import { MINUTE_MS } from '../src/domain/duration'
import { buildActivity, buildEntry, buildPayRate, buildReminder } from './builders'
import { createTestContext, listAllEntries, type TestContext, type TestSetup } from './context'

export const STUDIO_ID = '00000000-0000-4000-8000-0000000000a1'

/** Rows in every table, with the unusual entries that the app can store. */
export function buildSampleSetup(): TestSetup {
    const entries = [
        buildEntry({
            start: '2026-06-01 09:00',
            end: '2026-06-01 12:00',
            activityId: STUDIO_ID,
            note: 'Café, "会议" 🎬\nsecond line',
            isNotePrivate: true,
            endReason: 'break',
            locationStatus: 'captured',
            inLat: 40.74171,
            inLng: -73.98931,
            inAccuracyM: 12.5,
            outLocationStatus: 'captured',
            outLat: 0,
            outLng: 0,
        }),
        buildEntry({ start: '2026-06-01 11:00', end: '2026-06-01 13:00', source: 'manual' }),
        buildEntry({
            start: '2026-06-02 09:00',
            end: '2026-06-02 09:00',
            locationStatus: 'denied',
        }),
        buildEntry({ start: '2026-06-05 09:00', end: '2026-06-08 08:00', isTimeEdited: true }),
        buildEntry({ start: '2026-06-10 14:00', end: null, locationStatus: 'unavailable' }),
    ]
    return {
        activities: [buildActivity({ id: STUDIO_ID, name: 'Studio', archived: true })],
        entries: entries.map((entry, index) => ({
            ...entry,
            id: `00000000-0000-4000-8000-0000000000e${index + 1}`,
        })),
        reminders: [buildReminder({ id: '00000000-0000-4000-8000-0000000000b1' })],
        payRates: [
            buildPayRate({
                activityId: STUDIO_ID,
                hourlyRateMinorUnits: 1200,
                overtimeThresholdMinutes: 2400,
                overtimeMultiplierPercent: 150,
            }),
        ],
        dailyTargets: [{ effectiveDate: '2026-01-05', targetMinutes: 480 }],
        settings: { roundingMin: 15, lastActivityId: STUDIO_ID, exportName: 'Zoë' },
    }
}

/** One-minute entries. Each pair starts at the same instant, so that page boundaries meet ties. */
export function buildManyEntries(entryCount: number) {
    const entry = buildEntry({ start: '2026-01-01 09:00', end: '2026-01-01 09:01' })
    return Array.from({ length: entryCount }, (_, index) => {
        const startAt = entry.startAt + Math.ceil(index / 2) * MINUTE_MS
        return { ...entry, id: `entry-${index}`, startAt, endAt: startAt + MINUTE_MS }
    })
}

/** Everything that a backup holds, read from the tables. */
export async function readUserData(context: ActionContext) {
    const { repository } = context
    const reminders = await repository.reminders.list()
    return {
        settings: await repository.settings.get(),
        activities: await repository.activities.list(),
        reminders: reminders.map((reminder) => ({ ...reminder, scheduledIds: undefined })),
        payRates: await repository.payRates.list(),
        dailyTargets: await repository.dailyTargets.list(),
        entries: await listAllEntries(context),
    }
}

export async function createBackupText(setup: TestSetup = buildSampleSetup()): Promise<string> {
    const { content } = await createBackupFile(await createTestContext(setup))
    return new TextDecoder().decode(content)
}

export function previewContent(context: TestContext, content: string | Uint8Array) {
    context.services.files.fileToPick = { name: 'backup.json', content }
    return previewBackupFile(context)
}

export async function restoreContent(context: TestContext, content: string | Uint8Array) {
    const result = await previewContent(context, content)
    if (result.status !== 'ready') throw new Error(`Invalid backup: ${JSON.stringify(result)}`)
    return restoreBackup(context, result.preview.backup)
}

export function decodeJson(content) {
    return JSON.parse(new TextDecoder().decode(content))
}
