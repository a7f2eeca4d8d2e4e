import { useEffect, useState } from 'react'
import { MINUTE_MS } from '../domain/duration'
import { useAppStoreApi } from './appStore'
import { startTicker } from './ticker'

/** The current time. It updates at each multiple of `intervalMs` after `originMs`, and with each revision. */
export function useNow(intervalMs = MINUTE_MS, originMs = 0): number {
    const store = useAppStoreApi()
    const { services } = store.getState().context
    const [nowMs, setNowMs] = useState(() => services.getNowMs())

    useEffect(
        () => startTicker(services, intervalMs, originMs, setNowMs),
        [services, intervalMs, originMs],
    )
    useEffect(
        () =>
            store.subscribe((state, previousState) => {
                if (state.revision !== previousState.revision) setNowMs(services.getNowMs())
            }),
        [store, services],
    )
    return nowMs
}
