import { foldForSearch } from '../domain/text'
import type { SqlValue } from './database'
import { buildPlaceholders } from './sql'

export interface EntryFilter {
    /** Missing or empty means every activity. */
    activityIds?: readonly string[]
    /** An entry must match each term: by containing `text` in its note, or by its activity. */
    searchTerms?: readonly { text: string; matchingActivityIds: readonly string[] }[]
}

export interface SqlFragment {
    sql: string
    parameters: SqlValue[]
}

export function buildFilterCondition({
    activityIds = [],
    searchTerms = [],
}: EntryFilter): SqlFragment {
    const conditions = ['TRUE']
    const parameters: SqlValue[] = [...activityIds]
    if (activityIds.length > 0) {
        conditions.push(`activityId IN (${buildPlaceholders(activityIds.length)})`)
    }
    for (const { text, matchingActivityIds } of searchTerms) {
        // Unlike LIKE, instr has no wildcards.
        conditions.push(
            `(activityId IN (${buildPlaceholders(matchingActivityIds.length)}) OR instr(foldedNote, ?) > 0)`,
        )
        parameters.push(...matchingActivityIds, foldForSearch(text))
    }
    return { sql: conditions.join(' AND '), parameters }
}
