import { formatMinutes, MINUTE_MS } from './duration'
import type { LocalDate, TimeEntry, TimeOfDay } from './types'
import { getUtcOffsetMin } from './wallTime'

export function isRecordedInOtherZone(entry: TimeEntry): boolean {
    return entry.tzOffsetMin !== getUtcOffsetMin(entry.startAt)
}

/** The device's zone says nothing about an entry that was recorded in another one. */
export function getOffsetForNewStart(entry: TimeEntry, startAt: number): number {
    return isRecordedInOtherZone(entry) ? entry.tzOffsetMin : getUtcOffsetMin(startAt)
}

/** The wall time of the start in the zone where `entry` was recorded. */
export function getRecordedStart(entry: TimeEntry): { date: LocalDate; time: TimeOfDay } {
    const wallTime = new Date(entry.startAt + entry.tzOffsetMin * MINUTE_MS)
    return {
        date: wallTime.toISOString().slice(0, 10),
        time: { hour: wallTime.getUTCHours(), minute: wallTime.getUTCMinutes() },
    }
}

/** `UTC+5:30` or `UTC−4:00`. */
export function formatUtcOffset(offsetMin: number): string {
    return `UTC${offsetMin < 0 ? '−' : '+'}${formatMinutes(Math.abs(offsetMin))}`
}
