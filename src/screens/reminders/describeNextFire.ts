import { countDaysBetween, getLocalDate } from '../../domain/localDate'
import { getNextFireAt, type WeeklyTime } from '../../domain/weeklyTime'
import type { Localization } from '../../i18n/localization'

/** `Next: tomorrow at 08:30` */
export function describeNextFire(
    { t, formatter }: Localization,
    weeklyTime: WeeklyTime,
    nowMs: number,
): string {
    const fireAt = getNextFireAt(weeklyTime, nowMs)
    const fireDate = getLocalDate(fireAt)
    const time = formatter.formatTime(fireAt)
    const dayCount = countDaysBetween(getLocalDate(nowMs), fireDate)
    if (dayCount === 0) return t('reminders.next.today', { time })
    if (dayCount === 1) return t('reminders.next.tomorrow', { time })
    return t('reminders.next.later', {
        date: formatter.formatDate(fireDate, 'weekdayMonthDay'),
        time,
    })
}
