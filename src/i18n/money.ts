import { getCurrencyDecimals, toMajorUnits } from '../domain/money'
import type { Formatter } from './formatter'

/** `$1,234.50`, with the currency's own number of decimals. */
export function formatMoney(
    formatter: Formatter,
    minorUnits: number,
    currencyCode: string,
): string {
    const decimals = getCurrencyDecimals(currencyCode)
    return formatter.formatNumber(toMajorUnits(minorUnits, currencyCode), {
        style: 'currency',
        currency: currencyCode,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
    })
}
