import type { Database } from './database'

export interface ReplacedDataQueries {
    /** Empty if no restore has replaced any data. */
    getText(): Promise<string>
}

/**
 * The data that the last restore replaced, as the text of a backup in chunks. It is in the database
 * so that it commits together with the restore, and as a backup so that it needs no migration.
 */
export interface ReplacedDataTable extends ReplacedDataQueries {
    append(chunk: string): Promise<void>
    clear(): Promise<void>
}

export function createReplacedDataTable(database: Database): ReplacedDataTable {
    return {
        async getText() {
            const rows = await database.getAllAsync<{ text: string }>(
                'SELECT text FROM replacedData ORDER BY chunkIndex',
                [],
            )
            return rows.map((row) => row.text).join('')
        },
        async append(chunk) {
            await database.runAsync('INSERT INTO replacedData (text) VALUES (?)', [chunk])
        },
        async clear() {
            await database.runAsync('DELETE FROM replacedData', [])
        },
    }
}
