import { foldCase } from '../domain/text'
import type { Activity } from '../domain/types'
import type { Database } from './database'
import { insertRows, updateRow, type Row } from './sql'

export interface ActivityQueries {
    /** Oldest first, archived ones included. */
    list(): Promise<Activity[]>
}

export interface ActivityTable extends ActivityQueries {
    insert(activities: readonly Activity[]): Promise<void>
    update(id: string, changes: Partial<Omit<Activity, 'id'>>): Promise<void>
    delete(id: string): Promise<void>
}

const COLUMNS = ['id', 'name', 'color', 'archived', 'isIncludedInTarget', 'createdAt'] as const

export function createActivityTable(database: Database): ActivityTable {
    return {
        async list() {
            const rows = await database.getAllAsync<Row<Activity>>(
                `SELECT ${COLUMNS.join(', ')} FROM activities ORDER BY createdAt, rowid`,
                [],
            )
            return rows.map((row) => ({
                ...row,
                archived: row.archived === 1,
                isIncludedInTarget: row.isIncludedInTarget === 1,
            }))
        },
        async insert(activities) {
            const rows = activities.map((activity) => ({
                ...activity,
                foldedName: foldCase(activity.name),
            }))
            await insertRows(database, 'activities', [...COLUMNS, 'foldedName'], rows)
        },
        async update(id, changes) {
            const values =
                changes.name === undefined
                    ? changes
                    : { ...changes, foldedName: foldCase(changes.name) }
            await updateRow(database, 'activities', id, values)
        },
        async delete(id) {
            await database.runAsync('DELETE FROM activities WHERE id = ?', [id])
        },
    }
}
