import type { Settings } from '../domain/types'
import type { Database } from './database'
import { insertRows, selectFirst, selectValue, updateRow, type Row } from './sql'

export interface SettingsQueries {
    /** False until the first launch has stored the defaults. */
    exists(): Promise<boolean>
    get(): Promise<Settings>
}

export interface SettingsTable extends SettingsQueries {
    insert(settings: Settings): Promise<void>
    update(changes: Partial<Settings>): Promise<void>
}

const ROW_ID = 1

const COLUMNS = [
    'locationEnabled',
    'weekStart',
    'biweeklyAnchor',
    'roundingMin',
    'use24h',
    'lastActivityId',
    'startingBalanceMinutes',
    'currencyCode',
    'exportName',
    'isLocationExported',
    'isAmountExported',
    'themeMode',
    'isSystemPaletteEnabled',
    'language',
    'isStatusNotificationEnabled',
    'shiftReminderMinutes',
    'breakReminderMinutes',
] as const

export function createSettingsTable(database: Database): SettingsTable {
    return {
        async exists() {
            return (await selectValue<number>(database, 'SELECT count(*) FROM settings')) > 0
        },
        async get() {
            const row = await selectFirst<Row<Settings>>(
                database,
                `SELECT ${COLUMNS.join(', ')} FROM settings`,
            )
            if (row === null) throw new Error('Table settings has no row')
            return {
                ...row,
                locationEnabled: row.locationEnabled === 1,
                use24h: row.use24h === null ? null : row.use24h === 1,
                isLocationExported: row.isLocationExported === 1,
                isAmountExported: row.isAmountExported === 1,
                isSystemPaletteEnabled: row.isSystemPaletteEnabled === 1,
                isStatusNotificationEnabled: row.isStatusNotificationEnabled === 1,
            }
        },
        insert: (settings) =>
            insertRows(database, 'settings', ['id', ...COLUMNS], [{ ...settings, id: ROW_ID }]),
        update: (changes) => updateRow(database, 'settings', ROW_ID, changes),
    }
}
