import { foldForSearch } from '../domain/text'
import type { SqlValue } from './database'
import { buildPlaceholders } from './sql'

export interface EntryFilter {
    /** Missing or empty means every activity. */
    activityIds?: readonly string[]
    /** Keeps the entries whose note contains `text`, and all those of `matchingActivityIds`. */
    search?: { text: string; matchingActivityIds: readonly string[] }
}

export interface SqlFragment {
    sql: string
    parameters: SqlValue[]
}

export function buildFilterCondition({ activityIds = [], search }: EntryFilter): SqlFragment {
    const conditions = ['TRUE']
    const parameters: SqlValue[] = [...activityIds]
    if (activityIds.length > 0) {
        conditions.push(`activityId IN (${buildPlaceholders(activityIds.length)})`)
    }
    if (search) {
        const { text, matchingActivityIds } = search
        // Unlike LIKE, instr has no wildcards.
        conditions.push(
            `(activityId IN (${buildPlaceholders(matchingActivityIds.length)}) OR instr(foldedNote, ?) > 0)`,
        )
        parameters.push(...matchingActivityIds, foldForSearch(text))
    }
    return { sql: conditions.join(' AND '), parameters }
}
