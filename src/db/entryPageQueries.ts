import type { TimeEntry } from '../domain/types'
import type { Database } from './database'
import { SELECT_ENTRIES, selectEntries } from './entryRow'

/** A position in the order (`startAt`, `id`). */
export type EntryCursor = Pick<TimeEntry, 'startAt' | 'id'>

export interface EntryPageQueries {
    /** Up to `limit` entries after `cursor`, oldest first. A null cursor starts at the oldest entry. */
    listAfter(cursor: EntryCursor | null, limit: number): Promise<TimeEntry[]>
}

export function createEntryPageQueries(database: Database): EntryPageQueries {
    return {
        listAfter(cursor, limit) {
            return selectEntries(
                database,
                `${SELECT_ENTRIES} WHERE (startAt, id) > (?, ?) ORDER BY startAt, id LIMIT ?`,
                [cursor?.startAt ?? Number.MIN_SAFE_INTEGER, cursor?.id ?? '', limit],
            )
        },
    }
}
