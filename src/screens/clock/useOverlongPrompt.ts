import { useEffect } from 'react'
import { isOverlong } from '../../domain/clockState'
import { HOUR_MS } from '../../domain/duration'
import { useAppStoreApi } from '../../store/appStore'

/** Someone who is still working is not asked again each time that they switch to the app. */
const MIN_PROMPT_INTERVAL_MS = 4 * HOUR_MS

/** Asks when the user finished if the app opens, or returns to the foreground, on an overlong entry. */
export function useOverlongPrompt(): void {
    const store = useAppStoreApi()

    useEffect(() => {
        const { services } = store.getState().context
        let promptedAt = -Infinity

        function promptIfOverlong(): void {
            const { openEntry, setClockPrompt } = store.getState()
            const nowMs = services.getNowMs()
            if (openEntry === null || !isOverlong(openEntry, nowMs)) return
            if (nowMs - promptedAt < MIN_PROMPT_INTERVAL_MS) return
            promptedAt = nowMs
            setClockPrompt({ kind: 'overlongEntry' })
        }

        promptIfOverlong()
        return services.lifecycle.subscribe((state) => {
            if (state === 'foreground') promptIfOverlong()
        })
    }, [store])
}
