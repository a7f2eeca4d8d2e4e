import type { BackupDirectories, BackupDirectory } from '../../src/services/backupDirectories'

export interface FakeBackupDirectories extends BackupDirectories {
    /** What the user picks. Null cancels the picker. */
    directoryToPick: BackupDirectory | null
    /** A file's URI is `<directory URI>/<file name>`. */
    contentByUri: Map<string, Uint8Array>
    /** While set, `writeFile` stores half of the content and rejects with this. */
    writeError: Error | null
}

export function createFakeBackupDirectories(): FakeBackupDirectories {
    const directories: FakeBackupDirectories = {
        directoryToPick: { uri: 'content://Documents', name: 'Documents' },
        contentByUri: new Map(),
        writeError: null,
        pickDirectory: () => Promise.resolve(directories.directoryToPick),
        createFile(directoryUri, fileName) {
            let uri = `${directoryUri}/${fileName}`
            while (directories.contentByUri.has(uri)) uri += ' (1)'
            directories.contentByUri.set(uri, new Uint8Array())
            return Promise.resolve(uri)
        },
        writeFile(fileUri, content) {
            const { contentByUri, writeError } = directories
            contentByUri.set(fileUri, writeError ? content.slice(0, content.length / 2) : content)
            return writeError ? Promise.reject(writeError) : Promise.resolve()
        },
        deleteFile(fileUri) {
            directories.contentByUri.delete(fileUri)
            return Promise.resolve()
        },
    }
    return directories
}
