import type { TFunction } from 'i18next'
import { LANGUAGES, type Language, type Settings } from '../domain/types'
import type { DeviceLocale } from '../services/locale'
import { createFormatter, type Formatter } from './formatter'
import { i18n } from './i18n'

export interface Localization {
    language: Language
    t: TFunction
    formatter: Formatter
}

function isLanguage(code: string): code is Language {
    return LANGUAGES.some((language) => language === code)
}

export function createLocalization(
    settings: Pick<Settings, 'language' | 'use24h'>,
    locale: DeviceLocale,
): Localization {
    const language = settings.language ?? locale.languageCodes.find(isLanguage) ?? 'en'
    return {
        language,
        t: i18n.getFixedT(language),
        formatter: createFormatter({
            regionTag: locale.languageTag,
            language,
            is24Hour: settings.use24h ?? locale.is24HourClock,
        }),
    }
}
