import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { createLocalization } from '../i18n/localization'
import { AppStoreContext, type AppStore } from '../store/appStore'
import { startStoreSync } from '../store/storeSync'
import { LocalizationContext } from './localization'
import { ThemeProvider } from './ThemeProvider'

/** Provides `store`, and the language and theme that its settings select. */
export function StoreProvider({
    store,
    children,
}: Readonly<{ store: AppStore; children: ReactNode }>): ReactNode {
    const language = useStore(store, (state) => state.settings.language)
    const use24h = useStore(store, (state) => state.settings.use24h)
    const deviceLocale = useStore(store, (state) => state.deviceLocale)
    const themeMode = useStore(store, (state) => state.settings.themeMode)
    const isSystemPaletteEnabled = useStore(store, (state) => state.settings.isSystemPaletteEnabled)

    useEffect(() => startStoreSync(store), [store])

    return (
        <AppStoreContext value={store}>
            <LocalizationContext value={createLocalization({ language, use24h }, deviceLocale)}>
                <ThemeProvider
                    themeMode={themeMode}
                    isSystemPaletteEnabled={isSystemPaletteEnabled}
                >
                    {children}
                </ThemeProvider>
            </LocalizationContext>
        </AppStoreContext>
    )
}
