import { HOUR_MS } from './duration'
import type { EntrySpan, EntryTimes, TimeEntry } from './types'
import { getUtcOffsetMin } from './wallTime'

export const MAX_BREAK_MS = 8 * HOUR_MS

/** An open entry runs to `nowMs`, but not to before its start: the device clock can be set back. */
export function getEffectiveEndAt(entry: EntryTimes, nowMs: number): number {
    return entry.endAt ?? Math.max(nowMs, entry.startAt)
}

export function getDurationMs(entry: EntryTimes, nowMs: number): number {
    return getEffectiveEndAt(entry, nowMs) - entry.startAt
}

/** The length of the break between `previousEntry` and `untilMs`, or null if that gap is not a break. */
export function getBreakMs(previousEntry: EntrySpan, untilMs: number): number | null {
    if (previousEntry.endAt === null || previousEntry.endReason !== 'break') return null
    const gapMs = Math.max(0, untilMs - previousEntry.endAt)
    return gapMs <= MAX_BREAK_MS ? gapMs : null
}

export function hasLocation(entry: TimeEntry): boolean {
    return entry.locationStatus === 'captured' || entry.outLocationStatus === 'captured'
}

/** The note, unless it is private. Everything that leaves the app as text or a workbook reads this. */
export function getShareableNote(entry: Pick<TimeEntry, 'note' | 'isNotePrivate'>): string | null {
    return entry.isNotePrivate ? null : entry.note
}

/** Blank text is stored as null. */
export function normalizeNote(text: string): string | null {
    return text.trim() === '' ? null : text.trim()
}

export const NO_CLOCK_IN_STAMP = {
    locationStatus: 'off',
    inLat: null,
    inLng: null,
    inAccuracyM: null,
} as const

export const NO_CLOCK_OUT_STAMP = {
    outLocationStatus: 'off',
    outLat: null,
    outLng: null,
    outAccuracyM: null,
} as const

type RequiredEntryFields = Pick<TimeEntry, 'id' | 'activityId' | 'startAt' | 'endAt' | 'source'>

/** A new entry that has no note or location unless `fields` has them. */
export function createEntry(
    fields: RequiredEntryFields & Partial<TimeEntry>,
    nowMs: number,
): TimeEntry {
    const isOpen = fields.endAt === null
    return {
        status: isOpen ? 'open' : 'closed',
        endReason: isOpen ? null : 'clockOut',
        note: null,
        isNotePrivate: false,
        ...NO_CLOCK_IN_STAMP,
        ...NO_CLOCK_OUT_STAMP,
        tzOffsetMin: getUtcOffsetMin(fields.startAt),
        isTimeEdited: false,
        createdAt: nowMs,
        updatedAt: nowMs,
        ...fields,
    }
}
