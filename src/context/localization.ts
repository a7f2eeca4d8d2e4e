import { createContext, use } from 'react'
import type { Localization } from '../i18n/localization'

export const LocalizationContext = createContext<Localization | null>(null)

export function useLocalization(): Localization {
    const localization = use(LocalizationContext)
    if (localization === null) throw new Error('LocalizationContext has no provider')
    return localization
}
