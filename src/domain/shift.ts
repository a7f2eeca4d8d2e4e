import { getBreakMs } from './entry'
import { getLocalDate } from './localDate'
import type { Activity, EntrySpan, LocalDate } from './types'

/** Entries that touch or are joined by breaks. */
export interface Shift {
    /** The day on which the shift starts. */
    date: LocalDate
    /** Unrounded time of its closed entries in activities that count toward the target. */
    includedMs: number
    /** The entry that ends last. */
    lastEntry: EntrySpan
}

export function getExcludedActivityIds(activities: readonly Activity[]): Set<string> {
    return new Set(
        activities.filter((activity) => !activity.isIncludedInTarget).map(({ id }) => id),
    )
}

/** Whether an entry that starts at `instantMs` would belong to `shift`. */
function isShiftOngoing({ lastEntry }: Shift, instantMs: number): boolean {
    return (
        lastEntry.endAt === null ||
        instantMs <= lastEntry.endAt ||
        getBreakMs(lastEntry, instantMs) !== null
    )
}

/**
 * Adds `entries`, sorted by ascending `startAt`, to `shifts`. It mutates `shifts` so that history can
 * be read one page at a time: the first entry may continue the last shift.
 */
export function appendShifts(
    shifts: Shift[],
    entries: readonly EntrySpan[],
    excludedActivityIds: ReadonlySet<string>,
): void {
    let shift = shifts.at(-1)
    let date = ''
    let dayEndAt = -Infinity

    for (const entry of entries) {
        const { startAt, endAt } = entry
        if (shift === undefined || !isShiftOngoing(shift, startAt)) {
            // Local dates are slow to compute, so the shifts of one day share theirs.
            if (startAt >= dayEndAt) {
                date = getLocalDate(startAt)
                dayEndAt = new Date(startAt).setHours(24, 0, 0, 0)
            }
            shift = { date, includedMs: 0, lastEntry: entry }
            shifts.push(shift)
        } else if ((endAt ?? Infinity) > (shift.lastEntry.endAt ?? Infinity)) {
            shift.lastEntry = entry
        }
        if (endAt !== null && !excludedActivityIds.has(entry.activityId)) {
            shift.includedMs += endAt - startAt
        }
    }
}

/** The last shift while its entry is open, its break lasts or its end is still ahead. */
export function findShiftInProgress(shifts: readonly Shift[], nowMs: number): Shift | undefined {
    const shift = shifts.at(-1)
    // A shift that ends exactly at `nowMs` has just been clocked out of.
    return shift && isShiftOngoing(shift, nowMs + 1) ? shift : undefined
}
