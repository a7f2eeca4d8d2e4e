import type { Reminder } from '../domain/types'
import type { Database } from './database'
import { insertRows, updateRow, type Row } from './sql'

export interface ReminderQueries {
    /** Sorted by time of day. */
    list(): Promise<Reminder[]>
}

export interface ReminderTable extends ReminderQueries {
    insert(reminders: readonly Reminder[]): Promise<void>
    update(reminder: Reminder): Promise<void>
    delete(id: string): Promise<void>
}

type ReminderRow = Omit<Row<Reminder>, 'weekdays' | 'scheduledIds'> & {
    weekdays: string
    scheduledIds: string
}

const COLUMNS = [
    'id',
    'label',
    'kind',
    'hour',
    'minute',
    'weekdays',
    'delivery',
    'enabled',
    'scheduledIds',
] as const

function toRow(reminder: Reminder): ReminderRow {
    return {
        ...reminder,
        enabled: Number(reminder.enabled),
        weekdays: JSON.stringify(reminder.weekdays),
        scheduledIds: JSON.stringify(reminder.scheduledIds),
    }
}

export function createReminderTable(database: Database): ReminderTable {
    return {
        async list() {
            const rows = await database.getAllAsync<ReminderRow>(
                `SELECT ${COLUMNS.join(', ')} FROM reminders ORDER BY hour, minute, rowid`,
                [],
            )
            return rows.map((row) => ({
                ...row,
                enabled: row.enabled === 1,
                weekdays: JSON.parse(row.weekdays) as number[],
                scheduledIds: JSON.parse(row.scheduledIds) as string[],
            }))
        },
        insert: (reminders) => insertRows(database, 'reminders', COLUMNS, reminders.map(toRow)),
        update: (reminder) => updateRow(database, 'reminders', reminder.id, toRow(reminder)),
        async delete(id) {
            await database.runAsync('DELETE FROM reminders WHERE id = ?', [id])
        },
    }
}
