import { getItem } from './array'
import { floorToMinute, MINUTE_MS } from './duration'
import { findOverlappingEntry, findRangeError } from './entryValidation'
import { MAX_MANUAL_DURATION_MS } from './limits'
import { getDayStartMs, getLocalDate } from './localDate'
import { foldCase } from './text'
import type { TimeRange } from './types'

export interface ImportRow extends TimeRange {
    /** The parts of a row with a break share their line, and are imported or skipped together. */
    line: number
    activityName: string
    note: string | null
}

/** Time that a stored entry or an accepted row takes. */
interface OccupiedRange extends TimeRange {
    /** The case-folded name. */
    activityKey: string
    /** Null for a stored entry. */
    line: number | null
}

export type SkipReason =
    | { code: 'alreadyStored' | 'tooLong' | 'startInFuture' }
    | { code: 'overlapsEntry'; otherStartAt: number }
    | { code: 'repeatsRow' | 'overlapsRow'; otherLine: number }

export type SkippedRow = SkipReason & { row: ImportRow }

export interface ImportPlan {
    /** Sorted by the start of each line. */
    acceptedRows: ImportRow[]
    /** Sorted by line. */
    skippedRows: SkippedRow[]
}

function groupByLine(rows: readonly ImportRow[]): ImportRow[][] {
    const groups: ImportRow[][] = []
    for (const row of rows) {
        const lastGroup = groups.at(-1)
        if (lastGroup?.[0]?.line === row.line) lastGroup.push(row)
        else groups.push([row])
    }
    return groups
}

function isDayStart(instantMs: number): boolean {
    return instantMs === getDayStartMs(getLocalDate(instantMs))
}

/** An exported sheet drops the seconds, and cuts an entry at the midnights that bound its period. */
function isSameEntry(row: ImportRow, other: OccupiedRange): boolean {
    const matchesBoundary = (rowMs: number, otherMs: number): boolean =>
        Math.abs(rowMs - otherMs) < MINUTE_MS ||
        (rowMs > other.startAt && rowMs < other.endAt && isDayStart(rowMs))
    return (
        other.startAt < row.endAt &&
        other.endAt > row.startAt &&
        matchesBoundary(row.startAt, other.startAt) &&
        matchesBoundary(row.endAt, other.endAt) &&
        foldCase(row.activityName) === other.activityKey
    )
}

/** A row that starts at 11:00 touches an entry that ended at 11:00:29. */
function snapStart(row: ImportRow, neighbors: readonly OccupiedRange[]): ImportRow {
    const startAt = neighbors
        .map((neighbor) => neighbor.endAt)
        .filter((endAt) => floorToMinute(endAt) === floorToMinute(row.startAt))
        .reduce((latestMs, endAt) => Math.max(latestMs, endAt), row.startAt)
    return startAt > row.startAt && startAt < row.endAt ? { ...row, startAt } : row
}

/** A row is a duplicate only if each of its `parts` is. */
function findDuplicateReason(
    parts: readonly ImportRow[],
    neighbors: readonly OccupiedRange[],
): SkipReason | null {
    const matches = parts.map((part) => neighbors.find((neighbor) => isSameEntry(part, neighbor)))
    if (!matches.every((match) => match !== undefined)) return null
    const otherLine = getItem(matches, 0).line
    return otherLine === null ? { code: 'alreadyStored' } : { code: 'repeatsRow', otherLine }
}

function findConflictReason(
    row: ImportRow,
    neighbors: readonly OccupiedRange[],
    nowMs: number,
): SkipReason | null {
    const rangeError = findRangeError(
        { startAt: row.startAt, endAt: row.endAt, source: 'manual' },
        nowMs,
    )
    if (rangeError) return { code: rangeError.kind === 'tooLong' ? 'tooLong' : 'startInFuture' }

    const other = findOverlappingEntry(snapStart(row, neighbors), neighbors, nowMs)
    if (!other) return null
    return other.line === null
        ? { code: 'overlapsEntry', otherStartAt: other.startAt }
        : { code: 'overlapsRow', otherLine: other.line }
}

/**
 * Decides which rows to import, in one sweep over time. Of two rows that overlap, the one that starts
 * first is kept. `storedRanges` is sorted by `startAt`, and each row ends after its start.
 */
export function planImport(
    rows: readonly ImportRow[],
    storedRanges: readonly OccupiedRange[],
    nowMs: number,
): ImportPlan {
    const plan: ImportPlan = { acceptedRows: [], skippedRows: [] }
    const groups = groupByLine(rows).sort(
        (first, second) => getItem(first, 0).startAt - getItem(second, 0).startAt,
    )
    let neighbors: OccupiedRange[] = []
    let storedIndex = 0

    for (const parts of groups) {
        const row = { ...getItem(parts, 0), endAt: getItem(parts, parts.length - 1).endAt }
        // A mistyped year must not make every stored entry a neighbor of the rows that follow.
        const isTooLong = parts.some((part) => part.endAt - part.startAt > MAX_MANUAL_DURATION_MS)
        const scanEndAt = isTooLong ? row.startAt + MINUTE_MS : row.endAt
        while ((storedRanges[storedIndex]?.startAt ?? Infinity) < scanEndAt) {
            neighbors.push(getItem(storedRanges, storedIndex))
            storedIndex += 1
        }
        neighbors = neighbors.filter((neighbor) => neighbor.endAt > row.startAt)

        const reason =
            findDuplicateReason(parts, neighbors) ??
            parts.map((part) => findConflictReason(part, neighbors, nowMs)).find(Boolean)
        if (reason) {
            plan.skippedRows.push({ ...reason, row })
            continue
        }
        for (const part of parts) {
            const acceptedRow = snapStart(part, neighbors)
            const { startAt, endAt, line, activityName } = acceptedRow
            plan.acceptedRows.push(acceptedRow)
            neighbors.push({ startAt, endAt, line, activityKey: foldCase(activityName) })
        }
    }
    plan.skippedRows.sort((first, second) => first.row.line - second.row.line)
    return plan
}
