import type { AppState, AppStore } from './appStore'

// The notification tap or link that brought the app forward can arrive just after the new zone does.
const IDLE_DELAY_MS = 1500

/**
 * Hermes keeps the zone that it started in, so a new zone needs a reload. It waits until no input is
 * unsaved and no action is running. Returns the function that stops watching.
 */
export function startZoneReload(store: AppStore): () => void {
    const { lifecycle, locale } = store.getState().context.services
    let timeoutId: ReturnType<typeof setTimeout> | undefined

    function scheduleReload({ deviceLocale, reloadBlockerCount }: AppState): void {
        clearTimeout(timeoutId)
        if (deviceLocale.timeZone === locale.runtimeTimeZone || reloadBlockerCount > 0) return
        timeoutId = setTimeout(() => void lifecycle.reload(), IDLE_DELAY_MS)
    }

    // Android can recreate the screen in a running process, so the zone can already differ here.
    scheduleReload(store.getState())
    const unsubscribe = store.subscribe(scheduleReload)
    return () => {
        unsubscribe()
        clearTimeout(timeoutId)
    }
}
