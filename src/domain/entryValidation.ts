import { MINUTE_MS } from './duration'
import { getEffectiveEndAt } from './entry'
import { MAX_MANUAL_DURATION_MS } from './limits'
import type { EntryTimes, TimeEntry, TimeRange } from './types'

export type StoredTimes = Pick<TimeEntry, 'id' | 'startAt' | 'endAt'>

export interface TimeProposal<EndAt extends number | null = number | null> {
    startAt: number
    endAt: EndAt
    source: TimeEntry['source']
    /** The stored entry that these times replace. It is no neighbor, and a time equal to its own is not snapped. */
    editedEntry?: StoredTimes
}

export type EntryTimeError =
    | { kind: 'endNotAfterStart' }
    | { kind: 'tooLong' }
    | { kind: 'startInFuture' }
    | { kind: 'overlap'; otherStartAt: number }

/** A valid result has the instants to store, which differ from the proposed ones after snapping. */
export type TimeValidation<EndAt = number | null> =
    | { status: 'valid'; startAt: number; endAt: EndAt | number }
    | { status: 'invalid'; error: EntryTimeError }

/** The error that needs no other entry to detect, if any. */
export function findRangeError(proposal: TimeProposal, nowMs: number): EntryTimeError | null {
    const { startAt, endAt, source } = proposal
    if (startAt > nowMs) return { kind: 'startInFuture' }
    if (endAt === null) return null
    if (endAt <= startAt) return { kind: 'endNotAfterStart' }
    if (source === 'manual' && endAt - startAt > MAX_MANUAL_DURATION_MS) return { kind: 'tooLong' }
    return null
}

/** The range that contains every entry that can overlap `times` or that they can snap to. */
export function getNeighborRange(times: EntryTimes, nowMs: number): TimeRange {
    return { startAt: times.startAt, endAt: getEffectiveEndAt(times, nowMs) + MINUTE_MS }
}

/** The first of `entries` that shares time with `times`. An open entry runs to `nowMs`. */
export function findOverlappingEntry<Entry extends EntryTimes>(
    times: EntryTimes,
    entries: readonly Entry[],
    nowMs: number,
): Entry | undefined {
    if (times.endAt === times.startAt) return undefined
    const endAt = getEffectiveEndAt(times, nowMs)
    return entries.find(
        (entry) =>
            entry.endAt !== entry.startAt &&
            entry.startAt < endAt &&
            times.startAt < getEffectiveEndAt(entry, nowMs),
    )
}

function isInMinute(instantMs: number, minuteStartMs: number): boolean {
    return instantMs >= minuteStartMs && instantMs < minuteStartMs + MINUTE_MS
}

/** A typed time has no seconds, so 11:00 next to an entry that ended at 11:00:29 means 11:00:29. */
function snapToNeighbors<EndAt extends number | null>(
    proposal: TimeProposal<EndAt>,
    neighbors: readonly EntryTimes[],
): TimeProposal<EndAt | number> {
    const { startAt, endAt, editedEntry } = proposal
    const touchingEnds = neighbors
        .flatMap((neighbor) => neighbor.endAt ?? [])
        .filter((neighborEndAt) => isInMinute(neighborEndAt, startAt))
    const touchingStarts = neighbors
        .map((neighbor) => neighbor.startAt)
        .filter((neighborStartAt) => endAt !== null && isInMinute(neighborStartAt, endAt))

    const shouldSnapStart = startAt !== editedEntry?.startAt && touchingEnds.length > 0
    const shouldSnapEnd = endAt !== editedEntry?.endAt && touchingStarts.length > 0
    return {
        ...proposal,
        startAt: shouldSnapStart ? Math.max(...touchingEnds) : startAt,
        endAt: shouldSnapEnd ? Math.min(...touchingStarts) : endAt,
    }
}

/** Checks `proposal` against `entries`, which must include those in `getNeighborRange`, oldest first. */
export function checkEntryTimes<EndAt extends number | null>(
    proposal: TimeProposal<EndAt>,
    entries: readonly StoredTimes[],
    nowMs: number,
): TimeValidation<EndAt> {
    const rangeError = findRangeError(proposal, nowMs)
    if (rangeError) return { status: 'invalid', error: rangeError }

    const neighbors = entries.filter((entry) => entry.id !== proposal.editedEntry?.id)
    const snappedTimes = snapToNeighbors(proposal, neighbors)
    // An entry that ends seconds after its start can have both ends in the minute of the snap.
    const isOrdered = (snappedTimes.endAt ?? Infinity) > snappedTimes.startAt
    const { startAt, endAt } = isOrdered ? snappedTimes : proposal

    const overlappingEntry = findOverlappingEntry({ startAt, endAt }, neighbors, nowMs)
    return overlappingEntry
        ? { status: 'invalid', error: { kind: 'overlap', otherStartAt: overlappingEntry.startAt } }
        : { status: 'valid', startAt, endAt }
}

/** Whether the start is among the fields to correct for `error`. */
export function isStartError(error: EntryTimeError | null): boolean {
    return error?.kind === 'startInFuture' || error?.kind === 'overlap'
}

/** Whether the end is among the fields to correct for `error`. */
export function isEndError(error: EntryTimeError | null): boolean {
    return error !== null && error.kind !== 'startInFuture'
}
