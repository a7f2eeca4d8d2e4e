import { DAY_MS, MINUTE_MS } from './duration'
import type { LocalDate, TimeOfDay } from './types'

/** The UTC offset of the device's zone at `instantMs`, east positive. */
export function getUtcOffsetMin(instantMs: number): number {
    // Subtraction avoids the -0 that negation gives in UTC.
    return 0 - Math.round(new Date(instantMs).getTimezoneOffset())
}

export function getTimeOfDay(instantMs: number): TimeOfDay {
    const date = new Date(instantMs)
    return { hour: date.getHours(), minute: date.getMinutes() }
}

/**
 * The instants at which the device's clock shows `time` on `date`, earliest first:
 * none when daylight saving skips that time, two when it repeats it.
 */
export function resolveWallTime(date: LocalDate, time: TimeOfDay): number[] {
    const wallMs = Date.parse(date) + (time.hour * 60 + time.minute) * MINUTE_MS
    const offsetBeforeMin = getUtcOffsetMin(wallMs - DAY_MS)
    const offsetAfterMin = getUtcOffsetMin(wallMs + DAY_MS)
    if (offsetBeforeMin === offsetAfterMin) return [wallMs - offsetBeforeMin * MINUTE_MS]

    return [offsetBeforeMin, offsetAfterMin]
        .filter((offsetMin) => getUtcOffsetMin(wallMs - offsetMin * MINUTE_MS) === offsetMin)
        .map((offsetMin) => wallMs - offsetMin * MINUTE_MS)
}
