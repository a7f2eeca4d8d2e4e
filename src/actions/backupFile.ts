import type { Queries } from '../db/tables'
import type { TimeEntry } from '../domain/types'
import { BACKUP_FOOTER, formatBackupEntries, formatBackupHeader } from '../formats/backup'
import type { ActionContext, ProgressListener } from './context'

export interface BackupFile {
    content: Uint8Array
    createdAt: number
    /** The repository's data revision that the file holds. */
    dataRevision: number
}

interface WriteBackupOptions {
    createdAt: number
    writeChunk: (chunk: string) => Promise<void> | void
    onProgress?: ProgressListener
}

const ENTRIES_PER_CHUNK = 1000

/** Passes the text of a backup to `writeChunk`, holding one page of entries in memory at a time. */
export async function writeBackupText(
    queries: Queries,
    { createdAt, writeChunk, onProgress }: WriteBackupOptions,
): Promise<void> {
    await writeChunk(
        formatBackupHeader({
            createdAt,
            settings: await queries.settings.get(),
            activities: await queries.activities.list(),
            reminders: await queries.reminders.list(),
            payRates: await queries.payRates.list(),
            dailyTargets: await queries.dailyTargets.list(),
        }),
    )

    const entryCount = await queries.entries.count()
    let writtenCount = 0
    let page: TimeEntry[] = []
    do {
        page = await queries.entries.listAfter(page.at(-1) ?? null, ENTRIES_PER_CHUNK)
        await writeChunk(formatBackupEntries(page, writtenCount))
        writtenCount += page.length
        onProgress?.(writtenCount / Math.max(entryCount, writtenCount, 1))
    } while (page.length === ENTRIES_PER_CHUNK)

    await writeChunk(BACKUP_FOOTER)
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0))
    let offset = 0
    for (const chunk of chunks) {
        bytes.set(chunk, offset)
        offset += chunk.length
    }
    return bytes
}

/**
 * A consistent snapshot of the user's data. A transaction would block clocking for seconds on a
 * large database, so this reads without one and starts again if a write commits meanwhile.
 */
export async function createBackupFile(
    { repository, services }: ActionContext,
    onProgress?: ProgressListener,
): Promise<BackupFile> {
    const encoder = new TextEncoder()
    for (;;) {
        const createdAt = services.getNowMs()
        const dataRevision = await repository.getDataRevision()
        const chunks: Uint8Array[] = []
        await writeBackupText(repository, {
            createdAt,
            writeChunk: (chunk) => void chunks.push(encoder.encode(chunk)),
            onProgress,
        })
        if (dataRevision === (await repository.getDataRevision())) {
            return { content: concatenateBytes(chunks), createdAt, dataRevision }
        }
    }
}
