import type { LocaleProvider } from '../../src/services/locale'

/** A browser exposes no currency or first weekday, so the preview knows a few regions. */
const REGIONS: Partial<Record<string, { currencyCode: string; isSundayFirstWeekday: boolean }>> = {
    US: { currencyCode: 'USD', isSundayFirstWeekday: true },
    GB: { currencyCode: 'GBP', isSundayFirstWeekday: false },
    DE: { currencyCode: 'EUR', isSundayFirstWeekday: false },
    JP: { currencyCode: 'JPY', isSundayFirstWeekday: true },
}

export function createBrowserLocaleProvider(): LocaleProvider {
    return {
        runtimeTimeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        getLocale() {
            const { language, region = 'US' } = new Intl.Locale(navigator.language).maximize()
            const languageTag = `${language}-${region}`
            const { hour12, timeZone } = new Intl.DateTimeFormat(languageTag, {
                hour: 'numeric',
            }).resolvedOptions()
            return {
                languageTag,
                languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
                is24HourClock: hour12 === false,
                timeZone,
                ...(REGIONS[region] ?? { currencyCode: null, isSundayFirstWeekday: false }),
            }
        },
    }
}
