import { floorToMinute, MINUTE_MS } from './duration'
import { NO_CLOCK_OUT_STAMP, normalizeNote } from './entry'
import type { TimeProposal } from './entryValidation'
import { getOffsetForNewStart } from './recordedTime'
import type { EntryTimes, TimeEntry } from './types'
import { getInputInstant, type WallTimeInput } from './wallTimeInput'

/** The fields of the edit form that the user has touched. The others follow the stored entry. */
export interface EntryDraft {
    activityId?: string
    start?: WallTimeInput
    end?: WallTimeInput
    noteText?: string
    isNotePrivate?: boolean
}

export interface TimeChanges {
    startAt?: number
    endAt?: number
}

/** Only the values that differ from the stored entry. */
export type EntryChanges = TimeChanges &
    Partial<Pick<TimeEntry, 'activityId' | 'note' | 'isNotePrivate'>>

/** A field that shows the minute of `storedMs` stands for that exact instant. */
function resolveEditedInstant(input: WallTimeInput, storedMs: number | null): number | null {
    const instantMs = getInputInstant(input)
    return storedMs !== null && instantMs === floorToMinute(storedMs) ? storedMs : instantMs
}

function getTimeChanges(entry: TimeEntry, { start, end }: EntryDraft): TimeChanges | null {
    const startAt = start && resolveEditedInstant(start, entry.startAt)
    const endAt = end && resolveEditedInstant(end, entry.endAt)
    if (startAt === null || endAt === null) return null
    return {
        ...(startAt !== undefined && startAt !== entry.startAt && { startAt }),
        ...(endAt !== undefined && endAt !== entry.endAt && { endAt }),
    }
}

/** Null while a time of `draft` does not resolve to an instant. */
export function getEntryChanges(entry: TimeEntry, draft: EntryDraft): EntryChanges | null {
    const timeChanges = getTimeChanges(entry, draft)
    if (timeChanges === null) return null

    const { activityId = entry.activityId, isNotePrivate = entry.isNotePrivate } = draft
    const note = draft.noteText === undefined ? entry.note : normalizeNote(draft.noteText)
    return {
        ...timeChanges,
        ...(activityId !== entry.activityId && { activityId }),
        ...(note !== entry.note && { note }),
        ...(isNotePrivate !== entry.isNotePrivate && { isNotePrivate }),
    }
}

/** Null if `changes` has no time, in which case there is nothing to validate. */
export function buildEditProposal(entry: TimeEntry, changes: TimeChanges): TimeProposal | null {
    if (changes.startAt === undefined && changes.endAt === undefined) return null
    return {
        startAt: changes.startAt ?? entry.startAt,
        endAt: changes.endAt ?? entry.endAt,
        source: entry.source,
        editedEntry: entry,
    }
}

const MAX_STAMP_DELAY_MS = 15 * MINUTE_MS

/** The stamp of a forgotten clock-out was taken long after the work ended, so the corrected end must not keep it. */
export function isForgottenEndCorrection(entry: TimeEntry, endAt: number | null): boolean {
    if (entry.endAt === null || endAt === null) return false
    return entry.endAt - endAt > MAX_STAMP_DELAY_MS
}

/** The columns to write when `entry` gets `times`. An end closes the open entry. */
export function buildTimeUpdate(
    entry: TimeEntry,
    { startAt, endAt }: EntryTimes,
): Partial<Omit<TimeEntry, 'id'>> {
    const isClosing = entry.endAt === null && endAt !== null
    return {
        startAt,
        endAt,
        tzOffsetMin: getOffsetForNewStart(entry, startAt),
        isTimeEdited: entry.source === 'live',
        ...(isForgottenEndCorrection(entry, endAt) && NO_CLOCK_OUT_STAMP),
        ...(isClosing && { status: 'closed', endReason: 'clockOut' }),
    }
}
