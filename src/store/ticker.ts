import type { Services } from '../services/services'

/**
 * Calls `onTick` at each multiple of `intervalMs` after `originMs`. Unlike `setInterval` it does not
 * drift, so a timer never skips a second. Returns the function that stops it.
 */
export function startTicker(
    services: Services,
    intervalMs: number,
    originMs: number,
    onTick: (nowMs: number) => void,
): () => void {
    let timeoutId: ReturnType<typeof setTimeout>

    function scheduleTick(): void {
        const elapsedMs = Math.max(0, services.getNowMs() - originMs)
        timeoutId = setTimeout(
            () => {
                scheduleTick()
                onTick(services.getNowMs())
            },
            intervalMs - (elapsedMs % intervalMs),
        )
    }

    scheduleTick()
    return () => {
        clearTimeout(timeoutId)
    }
}
