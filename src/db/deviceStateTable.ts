import type { Database } from './database'
import { selectFirst } from './sql'

/** Names one JSON value that belongs to this install. Device state is never part of a backup. */
export interface DeviceStateKey<Value> {
    name: string
    defaultValue: Value
}

export interface DeviceStateQueries {
    get<Value>(key: DeviceStateKey<Value>): Promise<Value>
}

export interface DeviceStateTable extends DeviceStateQueries {
    set<Value>(key: DeviceStateKey<Value>, value: Value): Promise<void>
}

export function createDeviceStateTable(database: Database): DeviceStateTable {
    return {
        async get<Value>(key: DeviceStateKey<Value>) {
            const row = await selectFirst<{ value: string }>(
                database,
                'SELECT value FROM deviceState WHERE name = ?',
                [key.name],
            )
            return row === null ? key.defaultValue : (JSON.parse(row.value) as Value)
        },
        async set(key, value) {
            await database.runAsync(
                `INSERT INTO deviceState (name, value) VALUES (?, ?)
                ON CONFLICT (name) DO UPDATE SET value = excluded.value`,
                [key.name, JSON.stringify(value)],
            )
        },
    }
}
