import { loadSnapshot, type Snapshot } from '../actions/snapshot'
import { MINUTE_MS } from '../domain/duration'
import { getLocalDate } from '../domain/localDate'
import type { AppStore } from './appStore'
import { startTicker } from './ticker'
import { startZoneReload } from './zoneReload'

/** Keeps the reference of an unchanged value, so that its readers do not render again. */
function keepIfEqual<Value>(currentValue: Value, nextValue: Value): Value {
    return JSON.stringify(currentValue) === JSON.stringify(nextValue) ? currentValue : nextValue
}

async function refreshStore(store: AppStore): Promise<void> {
    const { context } = store.getState()
    // If the database cannot be read, the new revision makes the visible screen's own query report it.
    const snapshot: Snapshot = await loadSnapshot(context).catch(() => store.getState())
    store.setState((state) => ({
        settings: keepIfEqual(state.settings, snapshot.settings),
        activities: keepIfEqual(state.activities, snapshot.activities),
        openEntry: keepIfEqual(state.openEntry, snapshot.openEntry),
        deviceLocale: keepIfEqual(state.deviceLocale, context.services.locale.getLocale()),
        today: getLocalDate(context.services.getNowMs()),
        revision: state.revision + 1,
    }))
}

/** Keeps `store` in step with the database, the date and the device. Returns the function that stops it. */
export function startStoreSync(store: AppStore): () => void {
    const { repository, services } = store.getState().context
    const refresh = (): void => void refreshStore(store)

    const stopFunctions = [
        repository.subscribe(refresh),
        services.lifecycle.subscribe((state) => {
            if (state === 'foreground') refresh()
        }),
        startTicker(services, MINUTE_MS, 0, (nowMs) => {
            const { today, deviceLocale } = store.getState()
            const hasZoneChanged = services.locale.getLocale().timeZone !== deviceLocale.timeZone
            if (hasZoneChanged || getLocalDate(nowMs) !== today) refresh()
        }),
        startZoneReload(store),
    ]

    return () => {
        for (const stop of stopFunctions) stop()
    }
}
