import { getBreakMs, getEffectiveEndAt } from './entry'
import type { TimeEntry } from './types'

/** How the entries of a list relate to their neighbors. */
export interface EntryRelations {
    /** The break before each entry that resumes from one. */
    breakMsByEntryId: Map<string, number>
    overlappingEntryIds: Set<string>
}

/** `entries` is sorted by ascending `startAt`. */
export function findEntryRelations(entries: readonly TimeEntry[], nowMs: number): EntryRelations {
    const breakMsByEntryId = new Map<string, number>()
    const overlappingEntryIds = new Set<string>()
    let lastEndingEntry: TimeEntry | undefined
    let lastEndAt = -Infinity

    for (const entry of entries) {
        const endAt = getEffectiveEndAt(entry, nowMs)
        if (lastEndingEntry && entry.startAt < Math.min(lastEndAt, endAt)) {
            overlappingEntryIds.add(lastEndingEntry.id).add(entry.id)
        }
        if (lastEndingEntry && entry.startAt > lastEndAt) {
            const breakMs = getBreakMs(lastEndingEntry, entry.startAt)
            if (breakMs !== null) breakMsByEntryId.set(entry.id, breakMs)
        }
        if (endAt >= lastEndAt) {
            lastEndingEntry = entry
            lastEndAt = endAt
        }
    }
    return { breakMsByEntryId, overlappingEntryIds }
}
