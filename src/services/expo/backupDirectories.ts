import { Directory, File } from 'expo-file-system'
import { Platform } from 'react-native'
import type { BackupDirectories } from '../backupDirectories'

// Only this provider puts the path in its document ids, as in `primary:Documents/Hours`.
const LOCAL_STORAGE_URI_PREFIX = 'content://com.android.externalstorage.documents/'

function getDirectoryName(directory: Directory): string | null {
    if (!directory.uri.startsWith(LOCAL_STORAGE_URI_PREFIX)) return null
    const name = directory.name.replace(/^[^:]*:/, '')
    return name === '' ? null : name
}

function isPickerCancellation(error: unknown): boolean {
    return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED'
}

/** Uses the Storage Access Framework, whose URIs support neither `File.create` nor `rename`. */
export function createExpoBackupDirectories(): BackupDirectories | null {
    if (Platform.OS !== 'android') return null
    return {
        async pickDirectory() {
            try {
                // The picker also takes the persistable URI permission.
                const directory = await Directory.pickDirectoryAsync()
                return { uri: directory.uri, name: getDirectoryName(directory) }
            } catch (error) {
                if (isPickerCancellation(error)) return null
                throw error
            }
        },
        createFile: (directoryUri, fileName, mimeType) =>
            Promise.resolve().then(
                () => new Directory(directoryUri).createFile(fileName, mimeType).uri,
            ),
        writeFile: (fileUri, content) => new File(fileUri).write(content),
        deleteFile: (fileUri) =>
            Promise.resolve().then(() => {
                const file = new File(fileUri)
                if (file.exists) file.delete()
            }),
    }
}
