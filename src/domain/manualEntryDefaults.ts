import { DAY_MS, floorToMinute, formatDuration, HOUR_MS, MINUTE_MS } from './duration'
import { getDurationMs, getEffectiveEndAt } from './entry'
import { suggestBreak } from './entrySplitDefaults'
import { addDays, getDateRange, getLocalDate } from './localDate'
import { resolveManualRange, type ManualEntryForm } from './manualEntry'
import type { EntryTimes, LocalDate, TimeEntry, TimeRange } from './types'
import { getTimeOfDay, resolveWallTime } from './wallTime'
import { createWallTimeInput, type TimeInput } from './wallTimeInput'

const WORKDAY_START = { hour: 9, minute: 0 }
const WORKDAY_MS = 8 * HOUR_MS
const MIN_SUGGESTION_MS = 15 * MINUTE_MS
const EMPTY_TIME: TimeInput = { time: null, occurrence: null }

/** The parts of `range` that no entry covers and that are long enough to suggest, earliest first. */
function listFreeRanges(
    range: TimeRange,
    entries: readonly EntryTimes[],
    nowMs: number,
): TimeRange[] {
    const endAt = Math.min(range.endAt, nowMs)
    const freeRanges: TimeRange[] = []
    let startAt = range.startAt
    for (const entry of entries) {
        freeRanges.push({ startAt, endAt: Math.min(entry.startAt, endAt) })
        startAt = Math.max(startAt, getEffectiveEndAt(entry, nowMs))
    }
    freeRanges.push({ startAt, endAt })
    return freeRanges.filter((free) => free.endAt - free.startAt >= MIN_SUGGESTION_MS)
}

/** The longest unrecorded time of the workday so far, else the last unrecorded hour of `date`. */
function suggestRange(
    date: LocalDate,
    entries: readonly EntryTimes[],
    nowMs: number,
): TimeRange | null {
    const workdayStartAt = Math.min(...resolveWallTime(date, WORKDAY_START))
    const workday = { startAt: workdayStartAt, endAt: workdayStartAt + WORKDAY_MS }
    const [longestRange] = listFreeRanges(workday, entries, nowMs).sort(
        (first, second) => second.endAt - second.startAt - (first.endAt - first.startAt),
    )
    if (longestRange) return longestRange

    const lastRange = listFreeRanges(getDateRange(date, date), entries, nowMs).at(-1)
    if (!lastRange) return null
    return { ...lastRange, startAt: Math.max(lastRange.startAt, lastRange.endAt - HOUR_MS) }
}

/** `entries` are those of `date`, oldest first. The suggested times are always valid, or empty. */
export function createManualForm(
    activityId: string,
    date: LocalDate,
    entries: readonly EntryTimes[],
    nowMs: number,
): ManualEntryForm {
    const range = suggestRange(date, entries, floorToMinute(nowMs))
    return {
        activityId,
        start: range ? createWallTimeInput(range.startAt) : { ...EMPTY_TIME, date },
        endMode: 'endTime',
        end: range ? createWallTimeInput(range.endAt) : EMPTY_TIME,
        durationText: '',
        breakInput: null,
        noteText: '',
        isNotePrivate: false,
    }
}

/** Suggests a break in the middle of the form's times, if it has any. */
export function addSuggestedBreak(form: ManualEntryForm): ManualEntryForm {
    const range = resolveManualRange(form)
    const breakInput = range ? suggestBreak(range) : { start: EMPTY_TIME, end: EMPTY_TIME }
    return { ...form, breakInput }
}

/** The wall times of `entry` on the latest other day on which they have begun. */
export function createRepeatForm(entry: TimeEntry, nowMs: number): ManualEntryForm {
    const startTime = getTimeOfDay(entry.startAt)
    const today = getLocalDate(nowMs)
    const hasBegunToday = resolveWallTime(today, startTime).some((startAt) => startAt <= nowMs)
    const latestDate = hasBegunToday ? today : addDays(today, -1)
    const date = latestDate === getLocalDate(entry.startAt) ? addDays(latestDate, -1) : latestDate

    const durationMs = getDurationMs(entry, nowMs)
    return {
        activityId: entry.activityId,
        start: { date, time: startTime, occurrence: null },
        // An end time cannot express a day or more.
        endMode: durationMs < DAY_MS ? 'endTime' : 'duration',
        end: { time: getTimeOfDay(entry.startAt + durationMs), occurrence: null },
        durationText: formatDuration(durationMs),
        breakInput: null,
        noteText: entry.note ?? '',
        isNotePrivate: entry.isNotePrivate,
    }
}
