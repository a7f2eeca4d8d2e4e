import { formatMinutes } from '../domain/duration'
import type { PayRate } from '../domain/types'
import type { Localization } from './localization'

/** `1.5× after 40:00 h a week`, or null if `rate` has no overtime. */
export function formatOvertimeRule({ t, formatter }: Localization, rate: PayRate): string | null {
    const { overtimeThresholdMinutes, overtimeMultiplierPercent } = rate
    if (overtimeThresholdMinutes === null || overtimeMultiplierPercent === null) return null
    return t('pay.overtimeRule', {
        multiplier: formatter.formatNumber(overtimeMultiplierPercent / 100),
        threshold: formatMinutes(overtimeThresholdMinutes),
    })
}

/** `$25.00 per hour`, or "Unpaid" for the rate of 0 that ends an earlier one. */
export function formatHourlyRate(
    { t, formatter }: Localization,
    { hourlyRateMinorUnits }: PayRate,
    currencyCode: string,
): string {
    if (hourlyRateMinorUnits === 0) return t('pay.unpaid')
    return t('pay.perHour', { amount: formatter.formatMoney(hourlyRateMinorUnits, currencyCode) })
}
