import type { BackupDirectories } from '../../src/services/backupDirectories'

interface BrowserBackupDirectoriesOptions {
    /** While it returns false, the directory behaves as if its permission were revoked. */
    isAccessible: () => boolean
    /** Called with the directory's files after each change. */
    onFilesChange: (files: File[]) => void
}

const DIRECTORY = { uri: 'content://preview/Documents', name: 'Documents' }

/** One directory in memory, which the picker returns at once. */
export function createBrowserBackupDirectories({
    isAccessible,
    onFilesChange,
}: BrowserBackupDirectoriesOptions): BackupDirectories {
    const fileByUri = new Map<string, File>()

    function changeFiles(applyChange: () => void): Promise<void> {
        if (!isAccessible()) return Promise.reject(new Error(`Permission denied: ${DIRECTORY.uri}`))
        applyChange()
        onFilesChange([...fileByUri.values()])
        return Promise.resolve()
    }

    function writeFile(fileUri: string, content: Uint8Array): Promise<void> {
        const fileName = fileUri.slice(fileUri.lastIndexOf('/') + 1)
        return changeFiles(() => fileByUri.set(fileUri, new File([content.slice()], fileName)))
    }

    return {
        pickDirectory: () => Promise.resolve(DIRECTORY),
        async createFile(directoryUri, fileName) {
            let uri = `${directoryUri}/${fileName}`
            while (fileByUri.has(uri)) uri += ' (1)'
            await writeFile(uri, new Uint8Array())
            return uri
        },
        writeFile,
        deleteFile: (fileUri) => changeFiles(() => fileByUri.delete(fileUri)),
    }
}
