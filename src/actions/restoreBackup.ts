import type { Transaction } from '../db/tables'
import type { Backup } from '../formats/backup'
import { writeBackupText } from './backupFile'
import { LAST_RESTORE_KEY } from './backupState'
import type { ActionContext, ProgressListener } from './context'
import { syncDevice } from './deviceSync'
import { dropPendingFixes } from './locationCapture'
import { runWithNoteDrafts } from './noteDraft'

const ENTRIES_PER_BATCH = 1000

async function storeReplacedData(
    transaction: Transaction,
    restoredAt: number,
    onProgress: ProgressListener,
): Promise<void> {
    await transaction.replacedData.clear()
    await writeBackupText(transaction, {
        createdAt: restoredAt,
        writeChunk: (chunk) => transaction.replacedData.append(chunk),
        onProgress,
    })
}

async function insertBackup(
    transaction: Transaction,
    { activities, settings, reminders, payRates, dailyTargets, entries }: Backup,
    onProgress: ProgressListener,
): Promise<void> {
    await transaction.activities.insert(activities)
    await transaction.settings.insert(settings)
    await transaction.reminders.insert(
        reminders.map((reminder) => ({ ...reminder, scheduledIds: [] })),
    )
    await transaction.payRates.insert(payRates)
    await transaction.dailyTargets.insert(dailyTargets)
    for (let offset = 0; offset < entries.length; offset += ENTRIES_PER_BATCH) {
        onProgress(offset / entries.length)
        await transaction.entries.insert(entries.slice(offset, offset + ENTRIES_PER_BATCH))
    }
}

/**
 * Replaces the user's data with `backup` in one transaction, and keeps both the replaced data and
 * this install's device state. If it rejects, nothing has changed.
 */
export async function restoreBackup(
    context: ActionContext,
    backup: Backup,
    onProgress?: ProgressListener,
): Promise<{ isDeviceSynced: boolean }> {
    const restoredAt = context.services.getNowMs()
    await runWithNoteDrafts(context, async (transaction) => {
        const replacedEntryCount = await transaction.entries.count()
        const replacedFraction =
            replacedEntryCount / Math.max(1, replacedEntryCount + backup.entries.length)

        await storeReplacedData(transaction, restoredAt, (fraction) =>
            onProgress?.(fraction * replacedFraction),
        )
        await transaction.deviceState.set(LAST_RESTORE_KEY, { restoredAt, replacedEntryCount })
        await transaction.deleteUserData()
        await insertBackup(transaction, backup, (fraction) =>
            onProgress?.(replacedFraction + fraction * (1 - replacedFraction)),
        )
    })

    dropPendingFixes(context)
    const [sync] = await Promise.allSettled([syncDevice(context)])
    return { isDeviceSynced: sync.status === 'fulfilled' }
}
