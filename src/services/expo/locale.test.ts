import { getCalendars, getLocales } from 'expo-localization'
import { createExpoLocaleProvider } from './locale'

jest.mock('expo-localization', () => ({
    ...jest.requireActual('expo-localization'),
    getCalendars: jest.fn(),
    getLocales: jest.fn(),
}))

const GERMAN = {
    languageTag: 'de-DE',
    languageCode: 'de',
    languageScriptCode: null,
    regionCode: 'DE',
    currencyCode: 'EUR',
}
const BERLIN = { uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Berlin' }

function readLocale(locales, calendar = BERLIN) {
    getLocales.mockReturnValue(locales)
    getCalendars.mockReturnValue([calendar])
    return createExpoLocaleProvider().getLocale()
}

it('reads the first locale and lists every preferred language', () => {
    expect(readLocale([GERMAN, { ...GERMAN, languageCode: 'en' }])).toEqual({
        languageTag: 'de-DE',
        languageCodes: ['de', 'en'],
        currencyCode: 'EUR',
        is24HourClock: true,
        isSundayFirstWeekday: false,
        timeZone: 'Europe/Berlin',
    })
})

it("follows the device's region when the language has another", () => {
    const locale = readLocale([{ ...GERMAN, languageTag: 'en-US', languageCode: 'en' }])

    expect(locale.languageTag).toBe('en-DE')
})

it('keeps the script of a language', () => {
    const locale = readLocale([
        { ...GERMAN, languageCode: 'zh', languageScriptCode: 'Hant', regionCode: 'TW' },
    ])

    expect(locale.languageTag).toBe('zh-Hant-TW')
})

it('reads firstWeekday 1 as Sunday', () => {
    expect(readLocale([GERMAN], { ...BERLIN, firstWeekday: 1 }).isSundayFirstWeekday).toBe(true)
})

it('reads a 12-hour clock', () => {
    expect(readLocale([GERMAN], { ...BERLIN, uses24hourClock: false }).is24HourClock).toBe(false)
})

it('has a default for each value that the library can report as null', () => {
    const locale = readLocale(
        [{ languageCode: null, languageScriptCode: null, regionCode: null, currencyCode: null }],
        { uses24hourClock: null, firstWeekday: null, timeZone: null },
    )

    expect(locale).toEqual({
        languageTag: 'en',
        languageCodes: [],
        currencyCode: null,
        is24HourClock: true,
        isSundayFirstWeekday: false,
        timeZone: 'UTC',
    })
})
