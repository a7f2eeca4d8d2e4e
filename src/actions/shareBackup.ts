import { BACKUP_MIME_TYPE, formatBackupFileName } from '../formats/backup'
import { createBackupFile } from './backupFile'
import { LAST_BACKUP_AT_KEY } from './backupState'
import type { ActionContext, ProgressListener } from './context'
import { loadLocalization } from './localization'

export interface CachedBackup {
    uri: string
    createdAt: number
}

/** Separate from `shareBackup`, so that the progress dialog closes before the share sheet opens. */
export async function writeBackupToCache(
    context: ActionContext,
    onProgress?: ProgressListener,
): Promise<CachedBackup> {
    const { content, createdAt } = await createBackupFile(context, onProgress)
    const uri = await context.services.files.writeCacheFile(
        formatBackupFileName(createdAt),
        content,
    )
    return { uri, createdAt }
}

export async function shareBackup(
    context: ActionContext,
    { uri, createdAt }: CachedBackup,
): Promise<void> {
    const { t } = await loadLocalization(context)
    await context.services.sharing.shareFile({
        uri,
        mimeType: BACKUP_MIME_TYPE,
        uti: 'public.json',
        dialogTitle: t('backup.shareTitle'),
    })
    await context.repository.runTransaction((transaction) =>
        transaction.deviceState.set(LAST_BACKUP_AT_KEY, createdAt),
    )
}
