import type { EntryDay } from '../../domain/entryDay'
import { findEntryRelations } from '../../domain/entryRelations'
import type { LocalDate, TimeEntry } from '../../domain/types'

export interface CardItem {
    /** `continued` is the part of an earlier day's entry that falls on `date`. */
    type: 'entry' | 'continued'
    key: string
    date: LocalDate
    entry: TimeEntry
    isFirst: boolean
    isLast: boolean
    isOverlapping: boolean
    breakMs: number | undefined
}

export type ListItem = CardItem | { type: 'header'; key: string; day: EntryDay }

/**
 * Flattens `days`, newest first, into a header and the rows of a card for each. A filtered list has no
 * breaks, because the entry that resumed from one may be hidden.
 */
export function buildListItems(
    days: readonly EntryDay[],
    isFiltered: boolean,
    nowMs: number,
): ListItem[] {
    const ascendingDays = [...days].reverse()
    const { breakMsByEntryId, overlappingEntryIds } = findEntryRelations(
        [
            ...(ascendingDays[0]?.continuedEntries ?? []),
            ...ascendingDays.flatMap((day) => day.entries),
        ],
        nowMs,
    )

    return days.flatMap((day): ListItem[] => {
        const entries = [...day.continuedEntries, ...day.entries].reverse()
        const cardItems = entries.map((entry, index): CardItem => {
            const type = index < day.entries.length ? 'entry' : 'continued'
            return {
                type,
                key: `${day.date} ${entry.id}`,
                date: day.date,
                entry,
                isFirst: index === 0,
                isLast: index === entries.length - 1,
                isOverlapping: overlappingEntryIds.has(entry.id),
                breakMs:
                    isFiltered || type === 'continued' ? undefined : breakMsByEntryId.get(entry.id),
            }
        })
        return [{ type: 'header', key: day.date, day }, ...cardItems]
    })
}
