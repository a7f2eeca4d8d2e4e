import type { BackupDirectories } from '../../src/services/backupDirectories'

export type FakeBackupDirectories = BackupDirectories

export function createFakeBackupDirectories(): FakeBackupDirectories {
    return {}
}
