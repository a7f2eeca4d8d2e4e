import { addDays, getDateParts, getLocalDate, getWeekday } from './localDate'
import type { Reminder } from './types'

export type WeeklyTime = Pick<Reminder, 'weekdays' | 'hour' | 'minute'>

/**
 * The first instant after `nowMs` at which `weeklyTime` occurs. A time that daylight saving skips
 * moves forward by the gap, and a time that it repeats occurs once.
 */
export function getNextFireAt({ weekdays, hour, minute }: WeeklyTime, nowMs: number): number {
    const today = getLocalDate(nowMs)
    const fireTimes = Array.from({ length: 8 }, (_, dayIndex) => addDays(today, dayIndex))
        .filter((date) => weekdays.includes(getWeekday(date)))
        .map(getDateParts)
        .map(({ year, month, day }) => new Date(year, month - 1, day, hour, minute).getTime())
    return Math.min(...fireTimes.filter((fireAt) => fireAt > nowMs))
}
