import type { RoundingMin } from './types'

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Rounds to the nearest multiple of `roundingMin`, ties up. */
export function roundDuration(durationMs: number, roundingMin: RoundingMin): number {
    if (roundingMin === 0) return durationMs
    const incrementMs = roundingMin * MINUTE_MS
    return Math.round(durationMs / incrementMs) * incrementMs
}

export function roundToMinutes(durationMs: number): number {
    return Math.round(durationMs / MINUTE_MS)
}

export function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0')
}

/** `H:MM`. Hours do not wrap at 24. */
export function formatMinutes(minutes: number): string {
    return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`
}

/** `H:MM`, to the nearest minute. */
export function formatDuration(durationMs: number): string {
    return formatMinutes(roundToMinutes(durationMs))
}

/** `+1:20`, `−0:56` or `0:00`. */
export function formatSignedDuration(durationMs: number): string {
    const minutes = roundToMinutes(Math.abs(durationMs))
    if (minutes === 0) return formatMinutes(0)
    return `${durationMs < 0 ? '−' : '+'}${formatMinutes(minutes)}`
}

/** `H:MM:SS`, counting completed seconds. */
export function formatTimer(durationMs: number): string {
    const seconds = Math.floor(durationMs / SECOND_MS)
    return `${formatMinutes(Math.floor(seconds / 60))}:${padTwoDigits(seconds % 60)}`
}

const HOURS_AND_MINUTES = /^(\d{1,4})(?::([0-5]\d)h?|h([0-5]?\d)(?:m|min)?)$/
const DECIMAL_HOURS = /^(\d{1,4}(?:\.\d{0,6})?|\.\d{1,6})h?$/
const MINUTES = /^(\d{1,5})(?:m|min)$/

/** Reads `1:30`, `1.5`, `1,5`, `1h30` or `90m` as whole minutes. Returns null for other text. */
export function parseDurationMinutes(text: string): number | null {
    // A space between digits is kept so that "1 30" is refused instead of read as 130 hours.
    const compactText = text
        .trim()
        .toLowerCase()
        .replace(',', '.')
        .replace(/ ?(h|min|m) ?/g, '$1')

    const hoursAndMinutes = HOURS_AND_MINUTES.exec(compactText)
    if (hoursAndMinutes) {
        return Number(hoursAndMinutes[1]) * 60 + Number(hoursAndMinutes[2] ?? hoursAndMinutes[3])
    }
    const decimalHours = DECIMAL_HOURS.exec(compactText)
    if (decimalHours) return Math.round(Number(decimalHours[1]) * 60)

    const minutes = MINUTES.exec(compactText)
    return minutes ? Number(minutes[1]) : null
}

export function floorToMinute(instantMs: number): number {
    return Math.floor(instantMs / MINUTE_MS) * MINUTE_MS
}
