import { createActivityTable, type ActivityQueries, type ActivityTable } from './activityTable'
import {
    createDailyTargetTable,
    type DailyTargetQueries,
    type DailyTargetTable,
} from './dailyTargetTable'
import type { Database } from './database'
import {
    createDeviceStateTable,
    type DeviceStateQueries,
    type DeviceStateTable,
} from './deviceStateTable'
import { createEntryTable, type EntryQueries, type EntryTable } from './entryTable'
import { createPayRateTable, type PayRateQueries, type PayRateTable } from './payRateTable'
import { createReminderTable, type ReminderQueries, type ReminderTable } from './reminderTable'
import { createSettingsTable, type SettingsQueries, type SettingsTable } from './settingsTable'

/** Read access, inside or outside a transaction. */
export interface Queries {
    activities: ActivityQueries
    entries: EntryQueries
    reminders: ReminderQueries
    payRates: PayRateQueries
    dailyTargets: DailyTargetQueries
    settings: SettingsQueries
    deviceState: DeviceStateQueries
}

export type TableName = keyof Queries

/** Read and write access, available only inside a transaction. */
export interface Transaction extends Queries {
    activities: ActivityTable
    entries: EntryTable
    reminders: ReminderTable
    payRates: PayRateTable
    dailyTargets: DailyTargetTable
    settings: SettingsTable
    deviceState: DeviceStateTable
    /** Empties every table. */
    deleteAllRows(): Promise<void>
}

// A table comes before the tables that it references.
const DELETION_ORDER: readonly TableName[] = [
    'deviceState',
    'settings',
    'dailyTargets',
    'payRates',
    'reminders',
    'entries',
    'activities',
]

export function createTables(getDatabase: (table: TableName) => Database): Transaction {
    return {
        activities: createActivityTable(getDatabase('activities')),
        entries: createEntryTable(getDatabase('entries')),
        reminders: createReminderTable(getDatabase('reminders')),
        payRates: createPayRateTable(getDatabase('payRates')),
        dailyTargets: createDailyTargetTable(getDatabase('dailyTargets')),
        settings: createSettingsTable(getDatabase('settings')),
        deviceState: createDeviceStateTable(getDatabase('deviceState')),
        async deleteAllRows() {
            for (const table of DELETION_ORDER) {
                await getDatabase(table).runAsync(`DELETE FROM ${table}`, [])
            }
        },
    }
}
