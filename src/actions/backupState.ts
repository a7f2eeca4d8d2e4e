import type { DeviceStateKey } from '../db/deviceStateTable'
import type { LocalDate } from '../domain/types'
import type { BackupDirectory } from '../services/backupDirectories'
import type { ActionContext } from './context'

export type AutomaticBackupFailure = 'storageFull' | 'writeFailed'

export interface AutomaticBackupFile {
    uri: string
    date: LocalDate
    /** False from the file's creation until all of it is written. */
    isComplete: boolean
}

export interface AutomaticBackup {
    isEnabled: boolean
    directory: BackupDirectory
    /** The files that this install created in `directory`, oldest first. No other file is touched. */
    files: AutomaticBackupFile[]
    /** The data revision in the newest complete file. */
    dataRevision: number | null
    /** Null if the last attempt succeeded. */
    failure: AutomaticBackupFailure | null
}

export interface LastRestore {
    restoredAt: number
    replacedEntryCount: number
}

export const AUTOMATIC_BACKUP_KEY: DeviceStateKey<AutomaticBackup | null> = {
    name: 'automaticBackup',
    defaultValue: null,
}

export const LAST_BACKUP_AT_KEY: DeviceStateKey<number | null> = {
    name: 'lastBackupAt',
    defaultValue: null,
}

export const LAST_RESTORE_KEY: DeviceStateKey<LastRestore | null> = {
    name: 'lastRestore',
    defaultValue: null,
}

export interface BackupStatus {
    lastBackupAt: number | null
    lastRestore: LastRestore | null
    isAutomaticBackupSupported: boolean
    /** Null while automatic backup is off. */
    automaticBackup: Pick<AutomaticBackup, 'directory' | 'failure'> | null
}

export async function loadBackupStatus({
    repository,
    services,
}: ActionContext): Promise<BackupStatus> {
    const automaticBackup = await repository.deviceState.get(AUTOMATIC_BACKUP_KEY)
    return {
        lastBackupAt: await repository.deviceState.get(LAST_BACKUP_AT_KEY),
        lastRestore: await repository.deviceState.get(LAST_RESTORE_KEY),
        isAutomaticBackupSupported: services.backupDirectories !== null,
        automaticBackup: automaticBackup?.isEnabled
            ? { directory: automaticBackup.directory, failure: automaticBackup.failure }
            : null,
    }
}
