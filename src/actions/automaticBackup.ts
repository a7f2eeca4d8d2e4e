import { getLocalDate } from '../domain/localDate'
import { BACKUP_MIME_TYPE, formatBackupFileName } from '../formats/backup'
import type { BackupDirectories } from '../services/backupDirectories'
import { createBackupFile } from './backupFile'
import {
    AUTOMATIC_BACKUP_KEY,
    LAST_BACKUP_AT_KEY,
    type AutomaticBackup,
    type AutomaticBackupFile,
} from './backupState'
import type { ActionContext, ProgressListener } from './context'
import { isStorageFullError } from './storageError'

/** One run of automatic backup. */
interface BackupRun {
    context: ActionContext
    directories: BackupDirectories
    directoryUri: string
}

const RETAINED_DAY_COUNT = 7

/** Returns false, and writes nothing, if the directory was changed or all data deleted during `run`. */
function updateState(
    { context, directoryUri }: BackupRun,
    getChanges: (state: AutomaticBackup) => Partial<AutomaticBackup>,
    lastBackupAt?: number,
): Promise<boolean> {
    return context.repository.runTransaction(async ({ deviceState }) => {
        const state = await deviceState.get(AUTOMATIC_BACKUP_KEY)
        if (state?.directory.uri !== directoryUri) return false
        await deviceState.set(AUTOMATIC_BACKUP_KEY, { ...state, ...getChanges(state) })
        if (lastBackupAt !== undefined) await deviceState.set(LAST_BACKUP_AT_KEY, lastBackupAt)
        return true
    })
}

/** Always writes a new file: document providers cannot rename, so none can be replaced atomically. */
async function writeNewFile(run: BackupRun, onProgress?: ProgressListener): Promise<void> {
    const { context, directories, directoryUri } = run
    const { content, createdAt, dataRevision } = await createBackupFile(context, onProgress)
    const fileName = formatBackupFileName(createdAt)
    const uri = await directories.createFile(directoryUri, fileName, BACKUP_MIME_TYPE)

    // Recorded before it is written, so that the next run deletes it if the process is killed.
    const file = { uri, date: getLocalDate(createdAt), isComplete: false }
    const listOtherFiles = (state: AutomaticBackup): AutomaticBackupFile[] =>
        state.files.filter((otherFile) => otherFile.uri !== uri)
    let isRecorded = false
    try {
        isRecorded = await updateState(run, (state) => ({
            files: [...listOtherFiles(state), file],
        }))
    } finally {
        if (!isRecorded) await directories.deleteFile(uri)
    }
    if (!isRecorded) return

    await directories.writeFile(uri, content)
    await updateState(
        run,
        (state) => ({
            files: [...listOtherFiles(state), { ...file, isComplete: true }],
            dataRevision,
            failure: null,
        }),
        createdAt,
    )
}

/** All but the newest complete file of each of the last seven days on which one was written. */
function listObsoleteFiles(files: readonly AutomaticBackupFile[]): AutomaticBackupFile[] {
    const retainedFiles = files
        .filter((file) => file.isComplete)
        .filter(
            (file, index, completeFiles) =>
                !completeFiles.slice(index + 1).some(({ date }) => date === file.date),
        )
        .slice(-RETAINED_DAY_COUNT)
    return files.filter((file) => !retainedFiles.includes(file))
}

async function deleteObsoleteFiles(run: BackupRun): Promise<void> {
    const state = await run.context.repository.deviceState.get(AUTOMATIC_BACKUP_KEY)
    for (const { uri } of listObsoleteFiles(state?.files ?? [])) {
        try {
            await run.directories.deleteFile(uri)
        } catch {
            // The file stays in the list, so the next run tries again.
            continue
        }
        await updateState(run, ({ files }) => ({ files: files.filter((file) => file.uri !== uri) }))
    }
}

/**
 * Renews today's file if automatic backup is on and the data has changed since the last file.
 * A failure to write it is stored for Settings to show; this rejects only if the database fails.
 */
export function runAutomaticBackup(
    context: ActionContext,
    onProgress?: ProgressListener,
): Promise<void> {
    return context.backupMutex.runExclusive(async () => {
        const directories = context.services.backupDirectories
        const state = await context.repository.deviceState.get(AUTOMATIC_BACKUP_KEY)
        if (directories === null || !state?.isEnabled) return
        if (state.dataRevision === (await context.repository.getDataRevision())) return

        const run = { context, directories, directoryUri: state.directory.uri }
        try {
            await writeNewFile(run, onProgress)
        } catch (error) {
            const failure = isStorageFullError(error) ? 'storageFull' : 'writeFailed'
            await updateState(run, () => ({ failure }))
        }
        await deleteObsoleteFiles(run)
    })
}

/** Asks for a directory and writes the first file. Changes nothing if the user cancels. */
export async function enableAutomaticBackup(
    context: ActionContext,
    onProgress?: ProgressListener,
): Promise<void> {
    const directory = await context.services.backupDirectories?.pickDirectory()
    if (!directory) return

    await context.repository.runTransaction(async ({ deviceState }) => {
        const previousState = await deviceState.get(AUTOMATIC_BACKUP_KEY)
        await deviceState.set(AUTOMATIC_BACKUP_KEY, {
            isEnabled: true,
            directory,
            files: previousState?.directory.uri === directory.uri ? previousState.files : [],
            dataRevision: null,
            failure: null,
        })
    })
    await runAutomaticBackup(context, onProgress)
}

/** Leaves the files where they are. */
export function disableAutomaticBackup({ repository }: ActionContext): Promise<void> {
    return repository.runTransaction(async ({ deviceState }) => {
        const state = await deviceState.get(AUTOMATIC_BACKUP_KEY)
        await deviceState.set(AUTOMATIC_BACKUP_KEY, state && { ...state, isEnabled: false })
    })
}
