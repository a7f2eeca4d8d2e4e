import type { TimeOfDay } from './types'

const DAY_MINUTES = 24 * 60

const TIME_PATTERN = /^(\d{1,2})(?:[:.h ]?(\d{2}))? ?(?:([ap])\.? ?(?:m\.?)?)?$/

/** Reads `9`, `930`, `09:30`, `9.30`, `9h30` or `9:30 pm`. Returns null for other text. */
export function parseTimeOfDay(text: string): TimeOfDay | null {
    const match = TIME_PATTERN.exec(text.trim().toLowerCase().replace(/\s+/g, ' '))
    if (match === null) return null

    const hour = Number(match[1])
    const minute = Number(match[2] ?? 0)
    const meridiem = match[3]
    if (minute > 59) return null
    if (meridiem === undefined) return hour <= 23 ? { hour, minute } : null
    if (hour < 1 || hour > 12) return null
    return { hour: (hour % 12) + (meridiem === 'p' ? 12 : 0), minute }
}

/** True for a time such as `5:30`, which on a 12-hour clock is either AM or PM. `05:30` is not. */
export function lacksMeridiem(text: string): boolean {
    const time = parseTimeOfDay(text)
    return time !== null && time.hour <= 12 && !text.trim().startsWith('0') && !/[ap]/i.test(text)
}

/** Like `parseTimeOfDay`, but a time without AM or PM is its first occurrence after `afterTime`. */
export function parseTwelveHourTime(text: string, afterTime: TimeOfDay): TimeOfDay | null {
    const time = parseTimeOfDay(text)
    if (time === null || !lacksMeridiem(text)) return time

    const minutesAfter =
        (getMinuteOfDay(time) - getMinuteOfDay(afterTime) + DAY_MINUTES) % DAY_MINUTES
    const isFirstOccurrence = minutesAfter > 0 && minutesAfter <= DAY_MINUTES / 2
    return isFirstOccurrence ? time : addHours(time, 12)
}

/** Wraps around midnight. */
export function addHours(time: TimeOfDay, hourCount: number): TimeOfDay {
    return { ...time, hour: (time.hour + hourCount + 24) % 24 }
}

export function getMinuteOfDay({ hour, minute }: TimeOfDay): number {
    return hour * 60 + minute
}
