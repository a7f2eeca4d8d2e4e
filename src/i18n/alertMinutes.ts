import type { Localization } from './localization'

/** `45 min`, `8 h` or `7 h 30 min`. */
export function formatAlertMinutes({ t }: Pick<Localization, 't'>, totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60)
    const minutes = totalMinutes % 60
    if (hours === 0) return t('reminders.duration.minutes', { minutes })
    if (minutes === 0) return t('reminders.duration.hours', { hours })
    return t('reminders.duration.hoursAndMinutes', { hours, minutes })
}
