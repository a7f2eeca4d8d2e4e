import type { Database } from './database'
import { SCHEMA_VERSION_1 } from './schemaVersion1'
import { runInTransaction, selectValue } from './sql'

/** Append-only: item `n` upgrades `PRAGMA user_version` from `n` to `n + 1`. */
export const MIGRATIONS: readonly string[] = [SCHEMA_VERSION_1]

export class DatabaseTooNewError extends Error {
    constructor(version: number, supportedVersion: number) {
        super(
            `Database user_version ${version} is newer than the supported version ${supportedVersion}`,
        )
        this.name = 'DatabaseTooNewError'
    }
}

/** Configures the connection and upgrades the schema. A newer database is rejected before any write. */
export async function prepareDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
    const version = await selectValue<number>(database, 'PRAGMA user_version')
    if (version > migrations.length) throw new DatabaseTooNewError(version, migrations.length)

    // synchronous = FULL keeps an acknowledged write through a power loss.
    // journal_size_limit shrinks the write-ahead log again after a restore or an import.
    await database.execAsync(`
        PRAGMA journal_mode = WAL;
        PRAGMA journal_size_limit = 4194304;
        PRAGMA synchronous = FULL;
        PRAGMA foreign_keys = ON;
        PRAGMA secure_delete = ON;
    `)

    for (const [index, migration] of migrations.entries()) {
        if (index < version) continue
        await runInTransaction(database, async () => {
            await database.execAsync(migration)
            await database.execAsync(`PRAGMA user_version = ${index + 1}`)
        })
    }
}
