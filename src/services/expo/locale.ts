import { getCalendars, getLocales, Weekday } from 'expo-localization'
import type { LocaleProvider } from '../locale'

function getTimeZone(): string {
    return getCalendars()[0].timeZone ?? 'UTC'
}

export function createExpoLocaleProvider(): LocaleProvider {
    return {
        runtimeTimeZone: getTimeZone(),
        getLocale() {
            const locales = getLocales()
            const { languageCode, languageScriptCode, regionCode, currencyCode } = locales[0]
            const [calendar] = getCalendars()
            return {
                // The library's `languageTag` has the language's region, which can differ from the device's.
                languageTag: [languageCode ?? 'en', languageScriptCode, regionCode]
                    .filter(Boolean)
                    .join('-'),
                languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
                currencyCode,
                is24HourClock: calendar.uses24hourClock ?? true,
                isSundayFirstWeekday: calendar.firstWeekday === Weekday.SUNDAY,
                timeZone: getTimeZone(),
            }
        },
    }
}
