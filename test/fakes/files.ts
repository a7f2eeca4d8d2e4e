import type { Files } from '../../src/services/files'

export interface FakePickerFile {
    name: string | null
    /** A string is encoded as UTF-8. */
    content: string | Uint8Array
    /** The size that the picker reports. Defaults to the size of `content`. */
    byteCount?: number
}

export interface FakeFiles extends Files {
    contentByUri: Map<string, string | Uint8Array>
    /** What the user picks. Null cancels the picker. */
    fileToPick: FakePickerFile | null
    readCount: number
    unreleasedFileCount: number
}

export function createFakeFiles(): FakeFiles {
    const files: FakeFiles = {
        contentByUri: new Map(),
        fileToPick: null,
        readCount: 0,
        unreleasedFileCount: 0,
        writeCacheFile(fileName, content) {
            const uri = `file:///cache/${fileName}`
            files.contentByUri.set(uri, content)
            return Promise.resolve(uri)
        },
        clearCache() {
            files.contentByUri.clear()
            return Promise.resolve()
        },
        pickFile() {
            if (files.fileToPick === null) return Promise.resolve(null)
            const { name, content, byteCount } = files.fileToPick
            const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
            files.unreleasedFileCount += 1
            return Promise.resolve({
                name,
                byteCount: byteCount ?? bytes.byteLength,
                readBytes() {
                    files.readCount += 1
                    return Promise.resolve(bytes)
                },
                release() {
                    files.unreleasedFileCount -= 1
                },
            })
        },
    }
    return files
}
