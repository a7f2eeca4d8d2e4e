import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import type { Files, PickedFile } from '../files'

// Libraries keep their own files in the cache directory, so the app's go in a subdirectory.
function getOutputDirectory(): Directory {
    return new Directory(Paths.cache, 'exports')
}

/** On Android `File.name` is the end of a document id: `primary:hours.csv`, or an opaque `msf:42`. */
function getDocumentName(file: File): string | null {
    return file.extension === '' ? null : file.name.replace(/^[^:]*:/, '')
}

function toPickedFile(file: File): PickedFile {
    // The iOS picker returns a temporary copy. The Android picker returns the user's own document.
    const isCopy = Platform.OS === 'ios'
    return {
        name: isCopy ? file.name : getDocumentName(file),
        byteCount: file.size,
        readBytes: () => file.bytes(),
        release() {
            if (isCopy) file.delete()
        },
    }
}

export function createExpoFiles(): Files {
    return {
        async writeCacheFile(fileName, content) {
            const outputDirectory = getOutputDirectory()
            outputDirectory.create({ idempotent: true })
            const file = new File(outputDirectory, fileName)
            await file.write(content)
            // Android writes bytes with one FileChannel.write, which stops without an error on a full disk.
            if (typeof content !== 'string' && file.size < content.byteLength) {
                throw new Error(
                    `ENOSPC (No space left on device): wrote ${file.size} of ${content.byteLength} bytes to ${fileName}`,
                )
            }
            return file.uri
        },
        clearCache: () =>
            Promise.resolve().then(() => {
                const outputDirectory = getOutputDirectory()
                if (outputDirectory.exists) outputDirectory.delete()
            }),
        async pickFile() {
            // Providers disagree on the MIME types of CSV and JSON, so a filter would hide valid files.
            const { result } = await File.pickFileAsync({ mimeTypes: ['*/*'] })
            return result === null ? null : toPickedFile(result)
        },
    }
}
