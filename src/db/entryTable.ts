import { foldForSearch } from '../domain/text'
import type { TimeEntry } from '../domain/types'
import type { Database, SqlValue } from './database'
import { createEntryPageQueries, type EntryPageQueries } from './entryPageQueries'
import { createEntryRangeQueries, type EntryRangeQueries } from './entryRangeQueries'
import { ENTRY_COLUMNS, SELECT_ENTRIES, selectEntries } from './entryRow'
import { insertRows, selectValue, updateRow } from './sql'

export interface EntryQueries extends EntryRangeQueries, EntryPageQueries {
    get(id: string): Promise<TimeEntry | null>
    getOpen(): Promise<TimeEntry | null>
    /** The entry that starts last. */
    getLatest(): Promise<TimeEntry | null>
    count(): Promise<number>
    /** The start of the latest entry of each activity that has entries. */
    getLastUseByActivityId(): Promise<Map<string, number>>
}

export interface EntryTable extends EntryQueries {
    insert(entries: readonly TimeEntry[]): Promise<void>
    /** Writes only the columns in `changes`. */
    update(
        id: string,
        changes: Partial<Omit<TimeEntry, 'id'>> & Pick<TimeEntry, 'updatedAt'>,
    ): Promise<void>
    delete(id: string): Promise<void>
}

function foldNote(note: string | null): string | null {
    return note === null ? null : foldForSearch(note)
}

export function createEntryTable(database: Database): EntryTable {
    async function selectEntry(
        clause: string,
        parameters: SqlValue[] = [],
    ): Promise<TimeEntry | null> {
        const entries = await selectEntries(
            database,
            `${SELECT_ENTRIES} ${clause} LIMIT 1`,
            parameters,
        )
        return entries[0] ?? null
    }

    return {
        ...createEntryRangeQueries(database),
        ...createEntryPageQueries(database),
        get: (id) => selectEntry('WHERE id = ?', [id]),
        getOpen: () => selectEntry("WHERE status = 'open'"),
        getLatest: () =>
            selectEntry(`WHERE startAt = (SELECT max(startAt) FROM entries)
                ORDER BY endAt DESC NULLS FIRST, updatedAt DESC`),
        count: () => selectValue<number>(database, 'SELECT count(*) FROM entries'),
        async getLastUseByActivityId() {
            const rows = await database.getAllAsync<{ id: string; startAt: number }>(
                `SELECT id, (SELECT max(startAt) FROM entries WHERE activityId = activities.id) AS startAt
                FROM activities WHERE startAt IS NOT NULL`,
                [],
            )
            return new Map(rows.map((row) => [row.id, row.startAt]))
        },
        async insert(entries) {
            const rows = entries.map((entry) => ({ ...entry, foldedNote: foldNote(entry.note) }))
            await insertRows(database, 'entries', [...ENTRY_COLUMNS, 'foldedNote'], rows)
        },
        async update(id, changes) {
            const values =
                changes.note === undefined
                    ? changes
                    : { ...changes, foldedNote: foldNote(changes.note) }
            await updateRow(database, 'entries', id, values)
        },
        async delete(id) {
            await database.runAsync('DELETE FROM entries WHERE id = ?', [id])
        },
    }
}
