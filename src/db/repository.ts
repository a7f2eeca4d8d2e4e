import { Mutex } from 'async-mutex'
import type { Database } from './database'
import { prepareDatabase } from './migrations'
import { runInTransaction, selectValue } from './sql'
import {
    createTables,
    USER_DATA_TABLES,
    type Queries,
    type TableName,
    type Transaction,
} from './tables'

export type ChangeListener = (changedTables: ReadonlySet<TableName>) => void

export interface Repository extends Queries {
    /**
     * Commits if `callback` resolves and rolls back if it rejects. Transactions run one at a time, so
     * `callback` must use its `transaction` argument: a query on the repository itself would deadlock.
     */
    runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>
    /** Calls `listener` after each commit that wrote. Returns the function that unsubscribes. */
    subscribe(listener: ChangeListener): () => void
    /** A counter that every commit to the user's data increments. It is never reset. */
    getDataRevision(): Promise<number>
    /** Removes the remains of deleted rows from the database file and its write-ahead log. */
    purgeDeletedData(): Promise<void>
}

/** A query on the single connection would otherwise join an open transaction and see uncommitted rows. */
function serializeAccess(database: Database, mutex: Mutex): Database {
    return {
        execAsync: (sql) => mutex.runExclusive(() => database.execAsync(sql)),
        runAsync: (sql, parameters) => mutex.runExclusive(() => database.runAsync(sql, parameters)),
        getAllAsync: (sql, parameters) =>
            mutex.runExclusive(() => database.getAllAsync(sql, parameters)),
    }
}

function observeWrites(database: Database, onWrite: () => void): Database {
    return {
        execAsync: (sql) => database.execAsync(sql),
        getAllAsync: (sql, parameters) => database.getAllAsync(sql, parameters),
        runAsync(sql, parameters) {
            onWrite()
            return database.runAsync(sql, parameters)
        },
    }
}

export async function openRepository(database: Database): Promise<Repository> {
    await prepareDatabase(database)

    const mutex = new Mutex()
    const serializedDatabase = serializeAccess(database, mutex)
    const listeners = new Set<ChangeListener>()

    return {
        ...createTables(() => serializedDatabase),
        async runTransaction(callback) {
            const changedTables = new Set<TableName>()
            const transaction = createTables((table) =>
                observeWrites(database, () => changedTables.add(table)),
            )
            const result = await mutex.runExclusive(() =>
                runInTransaction(database, async () => {
                    const callbackResult = await callback(transaction)
                    if (USER_DATA_TABLES.some((table) => changedTables.has(table))) {
                        await database.runAsync(
                            'UPDATE dataRevision SET revision = revision + 1',
                            [],
                        )
                    }
                    return callbackResult
                }),
            )
            if (changedTables.size > 0) {
                for (const listener of listeners) listener(changedTables)
            }
            return result
        },
        subscribe(listener) {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
        getDataRevision: () =>
            selectValue<number>(serializedDatabase, 'SELECT revision FROM dataRevision'),
        purgeDeletedData: () =>
            serializedDatabase.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'),
    }
}
