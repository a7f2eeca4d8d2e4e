import type { Files } from '../../src/services/files'

export interface FakeFiles extends Files {
    contentByUri: Map<string, string | Uint8Array>
}

export function createFakeFiles(): FakeFiles {
    const contentByUri = new Map<string, string | Uint8Array>()
    return {
        contentByUri,
        writeCacheFile(fileName, content) {
            const uri = `file:///cache/${fileName}`
            contentByUri.set(uri, content)
            return Promise.resolve(uri)
        },
        clearCache() {
            contentByUri.clear()
            return Promise.resolve()
        },
    }
}
