import type { EntrySpan, TimeEntry, TimeRange } from '../domain/types'
import type { Database } from './database'
import { buildFilterCondition, type EntryFilter, type SqlFragment } from './entryFilter'
import { ENTRY_COLUMNS, selectEntries, SPAN_COLUMNS } from './entryRow'
import { selectValue } from './sql'

/**
 * An entry is in a range if it has time there, or has zero length and starts there. The open entry is
 * included whenever it starts before the range's end; callers clip it to the current time.
 * A missing or empty `activityIds` means every activity. Lists are sorted by ascending `startAt`.
 */
export interface EntryRangeQueries {
    listInRange(range: TimeRange, activityIds?: readonly string[]): Promise<TimeEntry[]>
    listSpansInRange(range: TimeRange, activityIds?: readonly string[]): Promise<EntrySpan[]>
    countInRange(range: TimeRange, activityIds?: readonly string[]): Promise<number>
    hasShareableNoteInRange(range: TimeRange, activityIds?: readonly string[]): Promise<boolean>
}

export function buildRangeQuery(
    columns: string,
    range: TimeRange,
    filter: EntryFilter,
): SqlFragment {
    const condition = buildFilterCondition(filter)
    // No closed entry that starts before `startAt - longest duration` can reach the range,
    // which bounds the index scan on both sides.
    const sql = `
        SELECT ${columns} FROM entries INDEXED BY entriesByStart
        WHERE startAt >= ? - (SELECT coalesce(max(endAt - startAt), 0) FROM entries) AND startAt < ?
            AND endAt IS NOT NULL AND (endAt > ? OR startAt >= ?) AND ${condition.sql}
        UNION ALL
        SELECT ${columns} FROM entries INDEXED BY entriesOpen
        WHERE status = 'open' AND startAt < ? AND ${condition.sql}
        ORDER BY startAt`
    const { startAt, endAt } = range
    return {
        sql,
        parameters: [
            startAt,
            endAt,
            startAt,
            startAt,
            ...condition.parameters,
            endAt,
            ...condition.parameters,
        ],
    }
}

export function createEntryRangeQueries(database: Database): EntryRangeQueries {
    return {
        listInRange(range, activityIds) {
            const { sql, parameters } = buildRangeQuery(ENTRY_COLUMNS.join(', '), range, {
                activityIds,
            })
            return selectEntries(database, sql, parameters)
        },
        listSpansInRange(range, activityIds) {
            const { sql, parameters } = buildRangeQuery(SPAN_COLUMNS.join(', '), range, {
                activityIds,
            })
            return database.getAllAsync<EntrySpan>(sql, parameters)
        },
        countInRange(range, activityIds) {
            const { sql, parameters } = buildRangeQuery('startAt', range, { activityIds })
            return selectValue<number>(database, `SELECT count(*) FROM (${sql})`, parameters)
        },
        async hasShareableNoteInRange(range, activityIds) {
            const { sql, parameters } = buildRangeQuery('startAt, note, isNotePrivate', range, {
                activityIds,
            })
            const exists = await selectValue<number>(
                database,
                `SELECT EXISTS (SELECT 1 FROM (${sql}) WHERE note IS NOT NULL AND isNotePrivate = 0)`,
                parameters,
            )
            return exists === 1
        },
    }
}
