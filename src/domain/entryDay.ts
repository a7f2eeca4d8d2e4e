import { splitAtBoundaries } from './allocation'
import { getEffectiveEndAt } from './entry'
import { addDays, getLocalDate, listDayBoundaries } from './localDate'
import type { LocalDate, TimeEntry } from './types'

/** Both lists are sorted by ascending `startAt`. */
export interface EntryDay {
    date: LocalDate
    /** The entries that start on `date`. */
    entries: TimeEntry[]
    /** The entries of earlier days that run into `date`. */
    continuedEntries: TimeEntry[]
}

/** The last day on which `entry` has time. An end at midnight belongs to the day before. */
export function getLastDate(entry: TimeEntry, nowMs: number): LocalDate {
    return getLocalDate(Math.max(entry.startAt, getEffectiveEndAt(entry, nowMs) - 1))
}

/** Every day on which one of `entries` has time, newest first. `entries` is sorted by ascending `startAt`. */
export function groupEntriesByDay(entries: readonly TimeEntry[], nowMs: number): EntryDay[] {
    const daysByDate = new Map<LocalDate, EntryDay>()
    function getDay(date: LocalDate): EntryDay {
        const day = daysByDate.get(date) ?? { date, entries: [], continuedEntries: [] }
        daysByDate.set(date, day)
        return day
    }

    for (const entry of entries) {
        let date = getLocalDate(entry.startAt)
        getDay(date).entries.push(entry)
        const lastDate = getLastDate(entry, nowMs)
        while (date < lastDate) {
            date = addDays(date, 1)
            getDay(date).continuedEntries.push(entry)
        }
    }
    return [...daysByDate.values()].reverse()
}

/** The unrounded time that `entries` have on `date`. */
export function sumTimeOnDate(
    entries: readonly TimeEntry[],
    date: LocalDate,
    nowMs: number,
): number {
    const boundaries = listDayBoundaries(date, date)
    return entries
        .flatMap((entry) => splitAtBoundaries(entry, boundaries, 0, nowMs))
        .reduce((sum, share) => sum + share.durationMs, 0)
}
