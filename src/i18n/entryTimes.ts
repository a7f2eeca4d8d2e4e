import { getLocalDate } from '../domain/localDate'
import type { EntryTimes } from '../domain/types'
import type { Localization } from './localization'

/** `Wed, Jun 10 · 08:30 – 12:00`. An end on another day has its own date. */
export function describeEntryTimes(
    { t, formatter }: Localization,
    { startAt, endAt }: EntryTimes,
): string {
    const formatDateAndTime = (instantMs: number): string =>
        `${formatter.formatDate(getLocalDate(instantMs), 'weekdayMonthDay')} · ${formatter.formatTime(instantMs)}`

    const start = formatDateAndTime(startAt)
    if (endAt === null) return `${start} – ${t('common.inProgress')}`
    const isSameDay = getLocalDate(endAt) === getLocalDate(startAt)
    return `${start} – ${isSameDay ? formatter.formatTime(endAt) : formatDateAndTime(endAt)}`
}
