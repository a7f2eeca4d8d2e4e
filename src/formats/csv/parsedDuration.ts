import { HOUR_MS, MINUTE_MS, parseDurationMinutes, SECOND_MS } from '../../domain/duration'

const WITH_SECONDS = /^(\d{1,4}):([0-5]?\d):([0-5]?\d)$/
const PLAIN_NUMBER = /^(\d{1,6}([.,]\d+)?|[.,]\d+)(e[+-]\d\d?)?$/i

/** The value of a number without a unit, such as `7.5` or `7,5`. */
export function parsePlainNumber(text: string): number | null {
    return PLAIN_NUMBER.test(text) ? Number(text.replace(',', '.')) : null
}

/** Reads `1:30:00`, whatever the duration field accepts, or a plain number of `unitMs`. */
export function parseDurationMs(text: string, unitMs: number): number | null {
    const plainNumber = parsePlainNumber(text)
    if (plainNumber !== null) {
        // Decimal hours have too few digits to carry seconds: 0.33 stands for 20 minutes.
        const precisionMs = unitMs === HOUR_MS ? MINUTE_MS : SECOND_MS
        return Math.round((plainNumber * unitMs) / precisionMs) * precisionMs
    }

    const match = WITH_SECONDS.exec(text)
    if (match) {
        return (
            Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS + Number(match[3]) * SECOND_MS
        )
    }

    const minutes = parseDurationMinutes(
        text.replace(/hours?|hrs?|stunden?|std\.?/i, 'h').replace(/minute[ns]?|mins|min\./i, 'min'),
    )
    return minutes === null ? null : minutes * MINUTE_MS
}
