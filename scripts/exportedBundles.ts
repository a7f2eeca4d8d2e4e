import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const OUTPUT_DIRECTORY = 'dist'

export interface ExportedBundle {
    platform: string
    byteCount: number
    /** The path of each module, relative to the repository and with a leading slash. */
    sources: string[]
}

export function readJson(filePath: string): unknown {
    return JSON.parse(readFileSync(filePath, 'utf8'))
}

/** Reads the output of `npm run build`. */
export function readExportedBundles(): ExportedBundle[] {
    const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')) as {
        fileMetadata: Record<string, { bundle: string }>
    }
    return Object.entries(fileMetadata).map(([platform, { bundle }]) => {
        const bundlePath = path.join(OUTPUT_DIRECTORY, bundle)
        const { sources } = readJson(`${bundlePath}.map`) as { sources: string[] }
        return { platform, byteCount: statSync(bundlePath).size, sources }
    })
}
