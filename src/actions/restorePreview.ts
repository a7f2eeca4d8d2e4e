import type { Queries } from '../db/tables'
import type { Backup } from '../formats/backup'
import type * as BackupParser from '../formats/backupParser'
import type { ActionContext, ProgressListener } from './context'
import { pickTextFile } from './pickTextFile'
import { yieldToEventLoop } from './yieldToEventLoop'

export interface DataSummary {
    entryCount: number
    activityCount: number
    reminderCount: number
    payRateCount: number
    dailyTargetCount: number
    /** Null, like `lastStartAt`, if there are no entries. */
    firstStartAt: number | null
    lastStartAt: number | null
    hasOpenEntry: boolean
}

export interface RestorePreview {
    backup: Backup
    backupSummary: DataSummary
    currentSummary: DataSummary
    /** The current entries with time after the backup was made. */
    newerEntryCount: number
}

export type RestoreRefusal = BackupParser.BackupError | { cause: 'tooLarge' | 'notUtf8' }

export type RestorePreviewResult =
    { status: 'ready'; preview: RestorePreview } | { status: 'refused'; refusal: RestoreRefusal }

function loadBackupParser(): typeof BackupParser {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps zod from being evaluated at launch.
    return require('../formats/backupParser') as typeof BackupParser
}

function summarizeBackup(backup: Backup): DataSummary {
    const startTimes = Float64Array.from(backup.entries, (entry) => entry.startAt).sort()
    return {
        entryCount: backup.entries.length,
        activityCount: backup.activities.length,
        reminderCount: backup.reminders.length,
        payRateCount: backup.payRates.length,
        dailyTargetCount: backup.dailyTargets.length,
        firstStartAt: startTimes.at(0) ?? null,
        lastStartAt: startTimes.at(-1) ?? null,
        hasOpenEntry: backup.entries.some((entry) => entry.status === 'open'),
    }
}

async function summarizeStoredData(queries: Queries): Promise<DataSummary> {
    const [firstEntry] = await queries.entries.listAfter(null, 1)
    return {
        entryCount: await queries.entries.count(),
        activityCount: (await queries.activities.list()).length,
        reminderCount: (await queries.reminders.list()).length,
        payRateCount: (await queries.payRates.list()).length,
        dailyTargetCount: (await queries.dailyTargets.list()).length,
        firstStartAt: firstEntry?.startAt ?? null,
        lastStartAt: (await queries.entries.getLatest())?.startAt ?? null,
        hasOpenEntry: (await queries.entries.getOpen()) !== null,
    }
}

async function buildPreview(
    { repository }: ActionContext,
    text: string,
    onProgress?: ProgressListener,
): Promise<RestorePreviewResult> {
    const result = await loadBackupParser().parseBackup(text, (fraction) => {
        onProgress?.(fraction)
        return yieldToEventLoop()
    })
    if (result.status === 'invalid') return { status: 'refused', refusal: result.error }

    const { backup } = result
    const preview = {
        backup,
        backupSummary: summarizeBackup(backup),
        currentSummary: await summarizeStoredData(repository),
        newerEntryCount: await repository.entries.countInRange({
            startAt: backup.createdAt,
            endAt: Number.MAX_SAFE_INTEGER,
        }),
    }
    return { status: 'ready', preview }
}

/** Asks for a file and validates all of it. It writes nothing. */
export async function previewBackupFile(
    context: ActionContext,
    onProgress?: ProgressListener,
): Promise<RestorePreviewResult | { status: 'canceled' }> {
    const file = await pickTextFile(context, { allowsTruncation: true })
    if (file.status === 'canceled') return file
    if (file.status !== 'picked') return { status: 'refused', refusal: { cause: file.status } }
    return buildPreview(context, file.text, onProgress)
}

/** Previews the data that the last restore replaced. Bringing it back is a restore like any other. */
export async function previewReplacedData(
    context: ActionContext,
    onProgress?: ProgressListener,
): Promise<RestorePreviewResult> {
    return buildPreview(context, await context.repository.replacedData.getText(), onProgress)
}
