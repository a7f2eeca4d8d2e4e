import type { Lifecycle, LifecycleState } from '../../src/services/lifecycle'

const listeners = new Set<(state: LifecycleState) => void>()

function emitState(state: LifecycleState): void {
    for (const listener of listeners) listener(state)
}

/** Simulates a visit to another app, such as the system settings. */
export function simulateAppSwitch(): void {
    emitState('background')
    emitState('foreground')
}

export function createBrowserLifecycle(): Lifecycle {
    document.addEventListener('visibilitychange', () => {
        emitState(document.hidden ? 'background' : 'foreground')
    })

    return {
        subscribe(listener) {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
        reload() {
            location.reload()
            return Promise.resolve()
        },
        hideSplashScreen() {
            // End-to-end tests wait for this attribute.
            document.body.dataset.ready = 'true'
        },
    }
}
