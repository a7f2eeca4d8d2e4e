import { parseDurationMinutes } from './duration'
import {
    MAX_OVERTIME_MULTIPLIER_PERCENT,
    MAX_OVERTIME_THRESHOLD_MINUTES,
    MIN_OVERTIME_MULTIPLIER_PERCENT,
} from './limits'
import { formatFixedPoint, getCurrencyDecimals, parseFixedPoint, parseMoney } from './money'
import type { LocalDate, PayRate } from './types'

/** The rate form's fields, as typed. */
export interface RateDraft {
    rateText: string
    effectiveDate: LocalDate
    hasOvertime: boolean
    thresholdText: string
    multiplierText: string
}

export type RateField = 'rate' | 'threshold' | 'multiplier'
type RateTerms = Omit<PayRate, 'activityId'>

export type ParsedRateDraft =
    { status: 'valid'; terms: RateTerms } | { status: 'invalid'; invalidFields: RateField[] }

const DEFAULT_THRESHOLD_MINUTES = 40 * 60
const DEFAULT_MULTIPLIER_PERCENT = 150

/** The form for the terms of `rate`, or for a first rate. */
export function createRateDraft(
    rate: RateTerms | undefined,
    effectiveDate: LocalDate,
    currencyCode: string,
    decimalSeparator: string,
): RateDraft {
    const thresholdMinutes = rate?.overtimeThresholdMinutes ?? DEFAULT_THRESHOLD_MINUTES
    const multiplierPercent = rate?.overtimeMultiplierPercent ?? DEFAULT_MULTIPLIER_PERCENT
    const decimals = getCurrencyDecimals(currencyCode)
    return {
        rateText: rate
            ? formatFixedPoint(rate.hourlyRateMinorUnits, decimals, decimalSeparator)
            : '',
        effectiveDate,
        hasOvertime: rate !== undefined && rate.overtimeThresholdMinutes !== null,
        // The decimal keypad has no colon. Two decimals of an hour identify every whole minute.
        thresholdText: String(Number((thresholdMinutes / 60).toFixed(2))).replace(
            '.',
            decimalSeparator,
        ),
        multiplierText: String(multiplierPercent / 100).replace('.', decimalSeparator),
    }
}

function keepInRange(value: number | null, minimum: number, maximum: number): number | null {
    return value !== null && value >= minimum && value <= maximum ? value : null
}

export function parseRateDraft(draft: RateDraft, currencyCode: string): ParsedRateDraft {
    const { effectiveDate, hasOvertime } = draft
    const hourlyRateMinorUnits = parseMoney(draft.rateText, currencyCode)
    const thresholdMinutes = keepInRange(
        parseDurationMinutes(draft.thresholdText),
        1,
        MAX_OVERTIME_THRESHOLD_MINUTES,
    )
    const multiplierPercent = keepInRange(
        parseFixedPoint(draft.multiplierText, 2),
        MIN_OVERTIME_MULTIPLIER_PERCENT,
        MAX_OVERTIME_MULTIPLIER_PERCENT,
    )

    const invalidFields: RateField[] = []
    if (hourlyRateMinorUnits === null) invalidFields.push('rate')
    if (hasOvertime && thresholdMinutes === null) invalidFields.push('threshold')
    if (hasOvertime && multiplierPercent === null) invalidFields.push('multiplier')
    if (hourlyRateMinorUnits === null || invalidFields.length > 0) {
        return { status: 'invalid', invalidFields }
    }

    return {
        status: 'valid',
        terms: {
            effectiveDate,
            hourlyRateMinorUnits,
            overtimeThresholdMinutes: hasOvertime ? thresholdMinutes : null,
            overtimeMultiplierPercent: hasOvertime ? multiplierPercent : null,
        },
    }
}
