import { createFormatter } from './formatter'

it.each([
    ['en-US', 123450, 'USD', '$1,234.50'],
    ['de-DE', 123450, 'EUR', '1.234,50\u00a0€'],
    ['en-US', 1200, 'JPY', '¥1,200'],
    ['en-US', 4125, 'KWD', 'KWD\u00a04.125'],
    ['en-US', 4125, 'IQD', 'IQD\u00a04.125'],
])('in %s formats %d minor units of %s as %s', (regionTag, minorUnits, currencyCode, text) => {
    const formatter = createFormatter({ regionTag, language: 'en', is24Hour: true })

    expect(formatter.formatMoney(minorUnits, currencyCode)).toBe(text)
})
