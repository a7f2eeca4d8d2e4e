import { createHash } from 'node:crypto'
import type { Database } from '../../src/db/database'

/** A hash of the schema version and of every row of every table. */
export async function getChecksum(database: Database): Promise<string> {
    const tables = await database.getAllAsync<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
        [],
    )
    const dump: Record<string, unknown> = {
        version: await database.getAllAsync('PRAGMA user_version', []),
    }
    for (const { name } of tables) {
        dump[name] = await database.getAllAsync(`SELECT * FROM ${name} ORDER BY 1`, [])
    }
    return createHash('sha256').update(JSON.stringify(dump)).digest('hex')
}
