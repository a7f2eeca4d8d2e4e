import { isCurrencyCode, parseMoney, rescaleMinorUnits } from './money'

describe('parseMoney', () => {
    it.each([
        ['12', 'USD', 1200],
        ['12.5', 'USD', 1250],
        [' 12,50 ', 'EUR', 1250],
        ['19.99', 'USD', 1999],
        ['.5', 'USD', 50],
        ['12.', 'USD', 1200],
        ['0', 'USD', 0],
        ['1200', 'JPY', 1200],
        ['4,125', 'KWD', 4125],
    ])('reads %j in %s as %d minor units', (text, currencyCode, minorUnits) => {
        expect(parseMoney(text, currencyCode)).toBe(minorUnits)
    })

    it.each([
        ['', 'USD'],
        ['.', 'USD'],
        ['-5', 'USD'],
        ['1e3', 'USD'],
        ['1 200', 'USD'],
        ['1,200', 'USD'],
        ['1,200.50', 'USD'],
        ['1,200', 'JPY'],
        ['123456789', 'USD'],
    ])('refuses %j in %s', (text, currencyCode) => {
        expect(parseMoney(text, currencyCode)).toBeNull()
    })
})

describe('rescaleMinorUnits', () => {
    it.each([
        [1250, 'USD', 'EUR', 1250],
        [1250, 'USD', 'JPY', 13],
        [1249, 'USD', 'JPY', 12],
        [1250, 'USD', 'KWD', 12500],
        [1200, 'JPY', 'USD', 120000],
        [40, 'USD', 'JPY', 1],
        [0, 'USD', 'JPY', 0],
    ])(
        'turns %d minor units of %s into %s as %d',
        (minorUnits, fromCode, toCode, expectedUnits) => {
            expect(rescaleMinorUnits(minorUnits, fromCode, toCode)).toBe(expectedUnits)
        },
    )
})

describe('isCurrencyCode', () => {
    it.each(['AED', 'EUR', 'JPY', 'KWD', 'ZWG'])('accepts %s', (text) => {
        expect(isCurrencyCode(text)).toBe(true)
    })

    it.each(['', 'EU', 'eur', 'ABC'])('refuses %j', (text) => {
        expect(isCurrencyCode(text)).toBe(false)
    })
})
