import { getLocalDate } from '../../domain/localDate'
import type { LocalDate } from '../../domain/types'
import type { Localization } from '../../i18n/localization'

/** `since 12:45`, with the date if `startAt` is not on `today`. */
export function formatSince(
    { t, formatter }: Localization,
    startAt: number,
    today: LocalDate,
): string {
    const date = getLocalDate(startAt)
    // A no-break space keeps AM or PM on the line of its time.
    const time = formatter.formatTime(startAt).replace(' ', '\u00a0')
    return date === today
        ? t('clock.since', { time })
        : t('clock.sinceDate', { date: formatter.formatDate(date, 'monthDay'), time })
}
