import { createLocalization } from './localization'
import { de } from './locales/de'
import { en } from './locales/en'

const US_DEVICE = { languageTag: 'en-US', languageCodes: ['en'], is24HourClock: false }
const GERMAN_DEVICE = { languageTag: 'de-DE', languageCodes: ['de'], is24HourClock: true }
const AUTOMATIC = { language: null, use24h: null }

describe('language', () => {
    it.each([
        [['de', 'en'], 'de'],
        [['fr', 'de'], 'de'],
        [['fr'], 'en'],
    ])('for device languages %j is %s', (languageCodes, expectedLanguage) => {
        expect(createLocalization(AUTOMATIC, { ...US_DEVICE, languageCodes }).language).toBe(
            expectedLanguage,
        )
    })

    it('follows the setting over the device', () => {
        expect(
            createLocalization({ ...AUTOMATIC, language: 'de' }, US_DEVICE).t('common.entryCount', {
                count: 2,
                formattedCount: '2',
            }),
        ).toBe('2 Einträge')
    })
})

describe('English on a German phone', () => {
    const { formatter } = createLocalization({ ...AUTOMATIC, language: 'en' }, GERMAN_DEVICE)

    it('orders a date by the region and names it in English', () => {
        expect(formatter.formatDate('2026-03-10', 'longWeekdayMonthDay')).toBe('Tuesday, 10. March')
    })

    it('writes decimals with a comma', () => {
        expect(formatter.formatDecimalHours(5_400_000)).toBe('1,50')
    })
})

describe('German on a US phone', () => {
    it('orders a date by the region and names it in German', () => {
        const { formatter } = createLocalization({ ...AUTOMATIC, language: 'de' }, US_DEVICE)

        expect(formatter.formatDate('2026-10-06', 'weekdayDate')).toBe('Di., Okt. 6, 2026')
    })
})

describe('formatTimeOfDay', () => {
    it.each([
        [true, '00:00'],
        [false, '12:00 AM'],
    ])('with use24h %s shows midnight as %s', (use24h, expectedText) => {
        const { formatter } = createLocalization({ ...AUTOMATIC, use24h }, US_DEVICE)

        expect(formatter.formatTimeOfDay({ hour: 0, minute: 0 })).toBe(expectedText)
    })
})

describe('formatDateRange', () => {
    it.each([
        ['2027-01-04', '2027-01-10', 'Jan 4 – Jan 10, 2027'],
        ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
        ['2027-01-04', '2027-01-04', 'Jan 4, 2027'],
    ])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
        expect(
            createLocalization(AUTOMATIC, US_DEVICE).formatter.formatDateRange(startDate, endDate),
        ).toBe(expectedText)
    })
})

describe('German resources', () => {
    function listPlaceholders(resource, path = '') {
        if (typeof resource !== 'string') {
            return Object.entries(resource).flatMap(([key, value]) =>
                listPlaceholders(value, `${path}.${key}`),
            )
        }
        return [...resource.matchAll(/{{(\w+)/g)].map(([, name]) => `${path}:${name}`)
    }

    it('have the same placeholders as the English ones', () => {
        expect(new Set(listPlaceholders(de))).toEqual(new Set(listPlaceholders(en)))
    })
})
