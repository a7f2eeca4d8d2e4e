import { HOUR_MS, MINUTE_MS, parseDurationMinutes } from './duration'
import { findInEffect } from './effectiveDate'
import { MAX_TARGET_MINUTES } from './limits'
import { getLocalDate } from './localDate'
import { appendShifts, findShiftInProgress, getExcludedActivityIds, type Shift } from './shift'
import type { Activity, DailyTarget, EntrySpan, LocalDate } from './types'

export const DEFAULT_TARGET_MINUTES = 8 * 60

const RECENT_SHIFT_MS = 4 * HOUR_MS

/** Null unless `text` is a duration from one minute to 24 hours. */
export function parseTargetMinutes(text: string): number | null {
    const minutes = parseDurationMinutes(text)
    return minutes !== null && minutes > 0 && minutes <= MAX_TARGET_MINUTES ? minutes : null
}

/** The target in effect on `date`, or null if there is none or it is turned off. */
export function getTargetMinutes(targets: readonly DailyTarget[], date: LocalDate): number | null {
    const targetMinutes = findInEffect(targets, date)?.targetMinutes ?? 0
    return targetMinutes === 0 ? null : targetMinutes
}

/** The day that work counts toward now: today, or the day on which the current or just finished shift started. */
export interface Workday {
    date: LocalDate
    isTargetSet: boolean
    /** `DEFAULT_TARGET_MINUTES` when no target is set. */
    targetMs: number
    closedMs: number
    /** The start of the open entry, if it counts toward the target. */
    runningSinceAt: number | null
}

interface WorkdayInput {
    /** Sorted by ascending `startAt`. */
    entries: readonly EntrySpan[]
    activities: readonly Activity[]
    targets: readonly DailyTarget[]
    nowMs: number
}

/** The shift in progress or just finished: after a night shift, its progress must not vanish at clock-out. */
function findRecentShift(shifts: readonly Shift[], nowMs: number): Shift | undefined {
    return (
        findShiftInProgress(shifts, nowMs) ?? findShiftInProgress(shifts, nowMs - RECENT_SHIFT_MS)
    )
}

export function buildWorkday({ entries, activities, targets, nowMs }: WorkdayInput): Workday {
    const today = getLocalDate(nowMs)
    // The switch that excludes an activity is hidden while there is no target.
    const hasTargetToday = getTargetMinutes(targets, today) !== null
    const excludedActivityIds = getExcludedActivityIds(hasTargetToday ? activities : [])

    const shifts: Shift[] = []
    appendShifts(shifts, entries, excludedActivityIds)
    const date = findRecentShift(shifts, nowMs)?.date ?? today
    const targetMinutes = getTargetMinutes(targets, date)
    const runningEntry = entries.find(
        (entry) => entry.endAt === null && !excludedActivityIds.has(entry.activityId),
    )

    return {
        date,
        isTargetSet: targetMinutes !== null,
        targetMs: (targetMinutes ?? DEFAULT_TARGET_MINUTES) * MINUTE_MS,
        closedMs: shifts.reduce(
            (sum, shift) => sum + (shift.date === date ? shift.includedMs : 0),
            0,
        ),
        runningSinceAt: runningEntry?.startAt ?? null,
    }
}

export interface TargetProgress {
    workedMs: number
    /** 0 once the target is reached. */
    remainingMs: number
    /** From 0 to 1. */
    fraction: number
    /** When the open entry will reach the target. Null if it is reached or no counted time is running. */
    reachedAt: number | null
}

export function getTargetProgress(workday: Workday, nowMs: number): TargetProgress {
    const { targetMs, closedMs, runningSinceAt } = workday
    const workedMs = closedMs + (runningSinceAt === null ? 0 : Math.max(0, nowMs - runningSinceAt))
    const remainingMs = Math.max(0, targetMs - workedMs)
    const isApproaching = runningSinceAt !== null && remainingMs > 0
    return {
        workedMs,
        remainingMs,
        fraction: Math.min(1, workedMs / targetMs),
        reachedAt: isApproaching ? runningSinceAt + targetMs - closedMs : null,
    }
}

/**
 * Counted time minus the target, summed over the days before today that have both.
 * The shift in progress is left out.
 */
export function sumBalanceMs(
    shifts: readonly Shift[],
    targets: readonly DailyTarget[],
    nowMs: number,
): number {
    const today = getLocalDate(nowMs)
    const shiftInProgress = findShiftInProgress(shifts, nowMs)
    let balanceMs = 0
    let date = ''
    let targetMinutes: number | null = null

    for (const shift of shifts) {
        if (shift.includedMs === 0 || shift.date >= today || shift === shiftInProgress) continue
        if (shift.date !== date) {
            date = shift.date
            targetMinutes = getTargetMinutes(targets, date)
            balanceMs -= (targetMinutes ?? 0) * MINUTE_MS
        }
        if (targetMinutes !== null) balanceMs += shift.includedMs
    }
    return balanceMs
}
