export type BackupDirectories = object
