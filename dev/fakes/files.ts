import type { Files, PickedFile } from '../../src/services/files'

export interface BrowserFiles extends Files {
    /** The file behind a URI that `writeCacheFile` returned. */
    getCacheFile(uri: string): File
}

function toPickedFile(file: File): PickedFile {
    return {
        name: file.name,
        byteCount: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        release: () => undefined,
    }
}

/** Keeps the cache in memory, and picks with the browser's file dialog. */
export function createBrowserFiles(): BrowserFiles {
    const fileByUri = new Map<string, File>()
    return {
        writeCacheFile(fileName, content) {
            const uri = `file:///cache/${fileName}`
            fileByUri.set(uri, new File([content.slice()], fileName))
            return Promise.resolve(uri)
        },
        getCacheFile(uri) {
            const file = fileByUri.get(uri)
            if (file === undefined) throw new Error(`The cache has no file with uri ${uri}`)
            return file
        },
        clearCache() {
            fileByUri.clear()
            return Promise.resolve()
        },
        pickFile: () =>
            new Promise((resolve) => {
                const input = document.createElement('input')
                input.type = 'file'
                input.onchange = input.oncancel = () => {
                    const file = input.files?.[0]
                    resolve(file === undefined ? null : toPickedFile(file))
                }
                input.click()
            }),
    }
}
