import type { EntryTimes } from '../domain/entryValidation'
import { getLocalDate } from '../domain/localDate'
import type { Localization } from './localization'

/** `Wed, Jun 10 · 08:30 – 12:00`. An end on another day has its own date. */
export function describeEntryTimes(
    { startAt, endAt }: EntryTimes,
    { t, formatter }: Localization,
): string {
    const formatDateAndTime = (instantMs: number): string =>
        `${formatter.formatDate(getLocalDate(instantMs), 'weekdayMonthDay')} · ${formatter.formatTime(instantMs)}`

    const start = formatDateAndTime(startAt)
    if (endAt === null) return `${start} – ${t('common.inProgress')}`
    const isSameDay = getLocalDate(endAt) === getLocalDate(startAt)
    return `${start} – ${isSameDay ? formatter.formatTime(endAt) : formatDateAndTime(endAt)}`
}
