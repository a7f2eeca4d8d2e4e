// Decimals follow ISO 4217. They give stored minor units their meaning, so they are not read from
// Intl, whose data differs between devices and system versions.
const ZERO_DECIMAL_CODES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
    ' ',
)
const THREE_DECIMAL_CODES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ')
const TWO_DECIMAL_CODES = `
    AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD
    CAD CDF CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD
    GTQ GYD HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD
    MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP
    PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS
    TMT TOP TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`
    .trim()
    .split(/\s+/)

export function isCurrencyCode(text: string): boolean {
    return [...ZERO_DECIMAL_CODES, ...TWO_DECIMAL_CODES, ...THREE_DECIMAL_CODES].includes(text)
}

export function getCurrencyDecimals(currencyCode: string): number {
    if (ZERO_DECIMAL_CODES.includes(currencyCode)) return 0
    return THREE_DECIMAL_CODES.includes(currencyCode) ? 3 : 2
}

/** For display and spreadsheet cells. Arithmetic stays in minor units. */
export function toMajorUnits(minorUnits: number, currencyCode: string): number {
    return minorUnits / 10 ** getCurrencyDecimals(currencyCode)
}

/**
 * Reads a number with a decimal comma or point as an integer count of 10^-`decimals`. Returns null for
 * other text and for excess decimals: "1,200" may mean 1200, so it is refused instead of read as 1.20.
 */
export function parseFixedPoint(text: string, decimals: number): number | null {
    const match = /^(\d{0,8})(?:[.,](\d*))?$/.exec(text.trim())
    const [, wholeDigits = '', fractionDigits = ''] = match ?? []
    if (wholeDigits + fractionDigits === '' || fractionDigits.length > decimals) return null
    return Number(wholeDigits + fractionDigits.padEnd(decimals, '0'))
}

/** The inverse of `parseFixedPoint`. It has no grouping and only ASCII digits, unlike Intl's output. */
export function formatFixedPoint(value: number, decimals: number, separator: string): string {
    return (value / 10 ** decimals).toFixed(decimals).replace('.', separator)
}

export function parseMoney(text: string, currencyCode: string): number | null {
    return parseFixedPoint(text, getCurrencyDecimals(currencyCode))
}

/**
 * The same figure in another currency's minor units, with no exchange rate: 12.50 USD gives 13 JPY.
 * A positive figure stays positive, because a rate of 0 means that the activity is no longer paid.
 */
export function rescaleMinorUnits(minorUnits: number, fromCode: string, toCode: string): number {
    const rescaledUnits = Math.round(
        (minorUnits * 10 ** getCurrencyDecimals(toCode)) / 10 ** getCurrencyDecimals(fromCode),
    )
    return minorUnits > 0 ? Math.max(1, rescaledUnits) : 0
}

/** Whether `rescaleMinorUnits` loses digits of `minorUnits`. */
export function isRoundedByRescale(minorUnits: number, fromCode: string, toCode: string): boolean {
    const droppedDecimals = Math.max(0, getCurrencyDecimals(fromCode) - getCurrencyDecimals(toCode))
    return minorUnits % 10 ** droppedDecimals !== 0
}
