import type { EntryFilter } from '../db/entryFilter'
import type { Queries } from '../db/tables'
import { groupEntriesByDay, type EntryDay } from '../domain/entryDay'
import { addDays, getDayStartMs, getLocalDate } from '../domain/localDate'
import { foldForSearch } from '../domain/text'
import type { LocalDate } from '../domain/types'
import type { ActionContext } from './context'

const ENTRIES_PER_PAGE = 20

// Keeps pasted text below SQLite's limit on the depth of an expression.
const MAX_SEARCH_TERM_COUNT = 50

export interface EntryPageParams {
    /** Missing or empty means every activity. */
    activityIds?: readonly string[]
    /** Each of its words is looked for in notes and activity names. */
    searchText?: string
    /** The newest day of the page. Missing or null starts at the newest entry. */
    endDate?: LocalDate | null
    /** Makes the page reach back at least to this day, to reload what a list already shows. */
    throughDate?: LocalDate | null
}

/** Whole days, so that each day's total is complete. */
export interface EntryPage {
    /** Newest first. */
    days: EntryDay[]
    /** The `endDate` of the next older page. Null on the last page. */
    nextEndDate: LocalDate | null
}

async function buildFilter(
    queries: Queries,
    { activityIds, searchText = '' }: EntryPageParams,
): Promise<EntryFilter> {
    const text = searchText.trim()
    if (text === '') return { activityIds }

    const activities = await queries.activities.list()
    const searchTerms = text.split(/\s+/, MAX_SEARCH_TERM_COUNT).map((word) => ({
        text: word,
        matchingActivityIds: activities
            .filter(({ name }) => foldForSearch(name).includes(foldForSearch(word)))
            .map(({ id }) => id),
    }))
    return { activityIds, searchTerms }
}

export async function loadEntryPage(
    { repository, services }: ActionContext,
    params: EntryPageParams,
): Promise<EntryPage> {
    const { endDate, throughDate } = params
    const filter = await buildFilter(repository, params)
    const endAt = endDate ? getDayStartMs(addDays(endDate, 1)) : Number.MAX_SAFE_INTEGER
    const starts = await repository.entries.listStarts(
        { startAt: Number.MIN_SAFE_INTEGER, endAt },
        filter,
        'DESC',
        ENTRIES_PER_PAGE,
    )
    const oldestStartAt = starts.at(-1)
    if (oldestStartAt === undefined) return { days: [], nextEndDate: null }

    const oldestDate = getLocalDate(oldestStartAt)
    const startDate = throughDate && throughDate < oldestDate ? throughDate : oldestDate
    const range = { startAt: getDayStartMs(startDate), endAt }
    const entries = await repository.entries.listMatchesInRange(range, filter)
    return {
        days: groupEntriesByDay(entries, services.getNowMs()).filter(
            ({ date }) => date >= startDate && date <= (endDate ?? date),
        ),
        nextEndDate: starts.length < ENTRIES_PER_PAGE ? null : addDays(startDate, -1),
    }
}

/** The `endDate` that adds a page of entries after `params.endDate`. Null if that reaches the newest. */
export async function loadNewerEndDate(
    { repository }: ActionContext,
    params: EntryPageParams & { endDate: LocalDate },
): Promise<LocalDate | null> {
    const starts = await repository.entries.listStarts(
        { startAt: getDayStartMs(addDays(params.endDate, 1)), endAt: Number.MAX_SAFE_INTEGER },
        await buildFilter(repository, params),
        'ASC',
        ENTRIES_PER_PAGE,
    )
    const newestStartAt = starts[ENTRIES_PER_PAGE - 1]
    return newestStartAt === undefined ? null : getLocalDate(newestStartAt)
}
