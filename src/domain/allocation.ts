import { getItem } from './array'
import { roundDuration } from './duration'
import { getEffectiveEndAt } from './entry'
import type { RoundingMin, TimeEntry } from './types'

/** The part of an entry between `boundaries[index]` and `boundaries[index + 1]`. */
export interface EntryShare {
    index: number
    durationMs: number
}

/** The index of the last boundary at or before `instantMs`, or 0 if there is none. */
function findBoundaryIndex(boundaries: readonly number[], instantMs: number): number {
    let lowIndex = 0
    let highIndex = boundaries.length - 1
    while (lowIndex < highIndex) {
        const middleIndex = (lowIndex + highIndex + 1) >> 1
        if (getItem(boundaries, middleIndex) <= instantMs) lowIndex = middleIndex
        else highIndex = middleIndex - 1
    }
    return lowIndex
}

/**
 * Rounds the whole entry once, then divides it proportionally among the intervals between ascending
 * `boundaries`. The result is empty if the entry is outside them. A zero-length entry has one share of 0.
 */
export function splitAtBoundaries(
    entry: Pick<TimeEntry, 'startAt' | 'endAt'>,
    boundaries: readonly number[],
    roundingMin: RoundingMin,
    nowMs: number,
): EntryShare[] {
    const { startAt } = entry
    const endAt = getEffectiveEndAt(entry, nowMs)
    const roundedMs = roundDuration(endAt - startAt, roundingMin)
    const scale = endAt === startAt ? 0 : roundedMs / (endAt - startAt)

    const shares: EntryShare[] = []
    for (
        let index = findBoundaryIndex(boundaries, startAt);
        index < boundaries.length - 1;
        index++
    ) {
        const lowerAt = getItem(boundaries, index)
        const upperAt = getItem(boundaries, index + 1)
        if (lowerAt > startAt && lowerAt >= endAt) break

        // A difference of rounded running totals makes any partition of the entry add up exactly.
        const beforeMs = Math.round((Math.max(startAt, lowerAt) - startAt) * scale)
        const throughMs = Math.round((Math.min(endAt, upperAt) - startAt) * scale)
        shares.push({ index, durationMs: throughMs - beforeMs })
    }
    return shares
}

/** Rounds `exactValues` to integers that add up to `total`. Equal remainders favor the lower index. */
export function allocateByLargestRemainder(
    exactValues: readonly number[],
    total: number,
): number[] {
    const flooredTotal = exactValues.reduce((sum, value) => sum + Math.floor(value), 0)
    const roundedUpIndexes = new Set(
        exactValues
            .map((value, index) => ({ index, remainder: value - Math.floor(value) }))
            .sort(
                (first, second) => second.remainder - first.remainder || first.index - second.index,
            )
            .slice(0, total - flooredTotal)
            .map(({ index }) => index),
    )
    return exactValues.map(
        (value, index) => Math.floor(value) + (roundedUpIndexes.has(index) ? 1 : 0),
    )
}
