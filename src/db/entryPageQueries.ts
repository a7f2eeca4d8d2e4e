import type { EntrySpan, TimeEntry, TimeRange } from '../domain/types'
import type { Database } from './database'
import { buildFilterCondition, type EntryFilter } from './entryFilter'
import { buildRangeQuery } from './entryRangeQueries'
import { ENTRY_COLUMNS, SELECT_ENTRIES, selectEntries, SPAN_COLUMNS } from './entryRow'

/** A position in the order (`startAt`, `id`). */
export type EntryCursor = Pick<TimeEntry, 'startAt' | 'id'>

export interface EntryPageQueries {
    /** Up to `limit` entries after `cursor`, oldest first. A null cursor starts at the oldest entry. */
    listAfter(cursor: EntryCursor | null, limit: number): Promise<TimeEntry[]>
    /**
     * The first `limit` spans that start after `cursorAt`, oldest first, plus any that start together
     * with the last of them, so that its `startAt` alone is the next cursor.
     */
    listSpansAfter(cursorAt: number, limit: number): Promise<EntrySpan[]>
    /** The `startAt` of up to `limit` matching entries in `range`, from its oldest or newest end. */
    listStarts(
        range: TimeRange,
        filter: EntryFilter,
        order: 'ASC' | 'DESC',
        limit: number,
    ): Promise<number[]>
    /** Like `listInRange`, with a search. */
    listMatchesInRange(range: TimeRange, filter: EntryFilter): Promise<TimeEntry[]>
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
        listSpansAfter(cursorAt, limit) {
            return database.getAllAsync<EntrySpan>(
                `SELECT ${SPAN_COLUMNS.join(', ')} FROM entries
                WHERE startAt > ? AND startAt <= (
                    SELECT max(startAt)
                    FROM (SELECT startAt FROM entries WHERE startAt > ? ORDER BY startAt LIMIT ?)
                )
                ORDER BY startAt`,
                [cursorAt, cursorAt, limit],
            )
        },
        async listStarts(range, filter, order, limit) {
            const condition = buildFilterCondition(filter)
            const rows = await database.getAllAsync<Pick<TimeEntry, 'startAt'>>(
                `SELECT startAt FROM entries WHERE startAt >= ? AND startAt < ? AND ${condition.sql}
                ORDER BY startAt ${order} LIMIT ?`,
                [range.startAt, range.endAt, ...condition.parameters, limit],
            )
            return rows.map((row) => row.startAt)
        },
        listMatchesInRange(range, filter) {
            const { sql, parameters } = buildRangeQuery(ENTRY_COLUMNS.join(', '), range, filter)
            return selectEntries(database, sql, parameters)
        },
    }
}
