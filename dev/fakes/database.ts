import type { Database } from '../../src/db/database'
import { MIGRATIONS } from '../../src/db/migrations'
import { waitForDelay } from './delay'
import { useDeviceStore, type DatabaseFault } from './deviceStore'

const SLOW_READ_MS = 1000
const POLL_INTERVAL_MS = 50

function hasFault(fault: DatabaseFault): boolean {
    return useDeviceStore.getState().databaseFault === fault
}

/** Applies the current `databaseFault` to each call, without changing the stored data. */
export function injectFaults(database: Database): Database {
    if (hasFault('unopenable')) throw new Error('file is not a database')

    return {
        execAsync: (sql) => database.execAsync(sql),
        async runAsync(sql, parameters) {
            if (hasFault('failWrites')) throw new Error('database or disk is full')
            return database.runAsync(sql, parameters)
        },
        async getAllAsync(sql, parameters) {
            if (hasFault('failReads')) throw new Error('disk I/O error')
            if (hasFault('slowReads')) await waitForDelay(SLOW_READ_MS)
            while (hasFault('blockReads')) await waitForDelay(POLL_INTERVAL_MS)
            if (hasFault('tooNew') && sql === 'PRAGMA user_version') {
                return database.getAllAsync(`SELECT ${MIGRATIONS.length + 1} AS user_version`, [])
            }
            return database.getAllAsync(sql, parameters)
        },
    }
}
