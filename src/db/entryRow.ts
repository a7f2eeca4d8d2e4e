import type { TimeEntry } from '../domain/types'
import type { Database, SqlValue } from './database'
import type { Row } from './sql'

export const ENTRY_COLUMNS = [
    'id',
    'activityId',
    'startAt',
    'endAt',
    'status',
    'source',
    'note',
    'isNotePrivate',
    'inLat',
    'inLng',
    'inAccuracyM',
    'outLat',
    'outLng',
    'outAccuracyM',
    'locationStatus',
    'outLocationStatus',
    'tzOffsetMin',
    'isTimeEdited',
    'endReason',
    'createdAt',
    'updatedAt',
] as const

export const SPAN_COLUMNS = ['activityId', 'startAt', 'endAt', 'endReason'] as const

export const SELECT_ENTRIES = `SELECT ${ENTRY_COLUMNS.join(', ')} FROM entries`

/** Runs a query that returns `ENTRY_COLUMNS`. */
export async function selectEntries(
    database: Database,
    sql: string,
    parameters: SqlValue[] = [],
): Promise<TimeEntry[]> {
    const rows = await database.getAllAsync<Row<TimeEntry>>(sql, parameters)
    return rows.map((row) => ({
        ...row,
        isNotePrivate: row.isNotePrivate === 1,
        isTimeEdited: row.isTimeEdited === 1,
    }))
}
