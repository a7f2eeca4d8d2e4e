import { getEffectiveEndAt, NO_CLOCK_IN_STAMP, NO_CLOCK_OUT_STAMP } from './entry'
import { getOffsetForNewStart } from './recordedTime'
import type { EntryTimes, TimeEntry, TimeRange } from './types'

export type GapError = { kind: 'outsideEntry' } | { kind: 'emptyBreak' } | { kind: 'breakInFuture' }

/** Each part must keep some time, and the second one must not start in the future. */
export function findGapError(times: EntryTimes, gap: TimeRange, nowMs: number): GapError | null {
    if (gap.startAt <= times.startAt || gap.endAt >= getEffectiveEndAt(times, nowMs)) {
        return { kind: 'outsideEntry' }
    }
    return gap.endAt > nowMs ? { kind: 'breakInFuture' } : null
}

export function findBreakError(times: EntryTimes, gap: TimeRange, nowMs: number): GapError | null {
    return gap.endAt <= gap.startAt ? { kind: 'emptyBreak' } : findGapError(times, gap, nowMs)
}

/**
 * The parts of `entry` before and after `gap`, which is a break unless its length is zero.
 * The first part keeps the id, the note and the clock-in stamp; the second gets the clock-out stamp.
 * The note is not copied: a copy would still be shared after the user made the original private.
 */
export function splitAroundGap(
    entry: TimeEntry,
    gap: TimeRange,
    secondId: string,
    nowMs: number,
): [TimeEntry, TimeEntry] {
    const sharedFields = { ...entry, isTimeEdited: entry.source === 'live', updatedAt: nowMs }
    return [
        {
            ...sharedFields,
            ...NO_CLOCK_OUT_STAMP,
            endAt: gap.startAt,
            status: 'closed',
            endReason: gap.endAt > gap.startAt ? 'break' : 'clockOut',
        },
        {
            ...sharedFields,
            ...NO_CLOCK_IN_STAMP,
            id: secondId,
            note: null,
            startAt: gap.endAt,
            tzOffsetMin: getOffsetForNewStart(entry, gap.endAt),
            createdAt: nowMs,
        },
    ]
}
