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
import {
    createReplacedDataTable,
    type ReplacedDataQueries,
    type ReplacedDataTable,
} from './replacedDataTable'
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
    replacedData: ReplacedDataQueries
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
    replacedData: ReplacedDataTable
    /** Empties the tables that a backup holds. */
    deleteUserData(): Promise<void>
    /** Empties every table. */
    deleteAllRows(): Promise<void>
}

/** The tables that a backup holds. A table comes before the tables that it references. */
export const USER_DATA_TABLES: readonly TableName[] = [
    'settings',
    'dailyTargets',
    'payRates',
    'reminders',
    'entries',
    'activities',
]

export function createTables(getDatabase: (table: TableName) => Database): Transaction {
    async function deleteRows(tables: readonly TableName[]): Promise<void> {
        for (const table of tables) await getDatabase(table).runAsync(`DELETE FROM ${table}`, [])
    }

    return {
        activities: createActivityTable(getDatabase('activities')),
        entries: createEntryTable(getDatabase('entries')),
        reminders: createReminderTable(getDatabase('reminders')),
        payRates: createPayRateTable(getDatabase('payRates')),
        dailyTargets: createDailyTargetTable(getDatabase('dailyTargets')),
        settings: createSettingsTable(getDatabase('settings')),
        deviceState: createDeviceStateTable(getDatabase('deviceState')),
        replacedData: createReplacedDataTable(getDatabase('replacedData')),
        deleteUserData: () => deleteRows(USER_DATA_TABLES),
        deleteAllRows: () => deleteRows([...USER_DATA_TABLES, 'deviceState', 'replacedData']),
    }
}
