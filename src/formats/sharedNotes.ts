import { getShareableNote } from '../domain/entry'
import { getLocalDate } from '../domain/localDate'
import type { LocalDate, TimeEntry } from '../domain/types'

export interface NoteLineInput {
    entry: Pick<TimeEntry, 'startAt' | 'endAt' | 'note' | 'isNotePrivate'>
    activityName: string
    formatter: {
        formatDate(date: LocalDate, style: 'date' | 'monthDay'): string
        formatTime(instantMs: number): string
    }
    /** Replaces the end of the open entry. */
    inProgressLabel: string
}

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/g

function formatEnd({ entry, formatter, inProgressLabel }: NoteLineInput): string {
    if (entry.endAt === null) return inProgressLabel
    const endDate = getLocalDate(entry.endAt)
    const endTime = formatter.formatTime(entry.endAt)
    return endDate === getLocalDate(entry.startAt)
        ? endTime
        : `${formatter.formatDate(endDate, 'monthDay')} ${endTime}`
}

/** `date · activity · start–end · note` on one line. Null if the entry has no note or a private one. */
export function formatNoteLine(input: NoteLineInput): string | null {
    const { entry, activityName, formatter } = input
    const note = getShareableNote(entry)
    if (note === null) return null

    return [
        formatter.formatDate(getLocalDate(entry.startAt), 'date'),
        activityName,
        `${formatter.formatTime(entry.startAt)}–${formatEnd(input)}`,
        note,
    ]
        .join(' · ')
        .replace(LINE_BREAKS, ' ')
}
