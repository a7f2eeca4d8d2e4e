import type { Lifecycle, LifecycleState } from '../../src/services/lifecycle'

export interface FakeLifecycle extends Lifecycle {
    reloadCount: number
    isSplashScreenVisible: boolean
    emit(state: LifecycleState): void
}

export function createFakeLifecycle(): FakeLifecycle {
    const listeners = new Set<(state: LifecycleState) => void>()
    const lifecycle: FakeLifecycle = {
        reloadCount: 0,
        isSplashScreenVisible: true,
        subscribe(listener) {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
        reload() {
            lifecycle.reloadCount += 1
            return Promise.resolve()
        },
        hideSplashScreen() {
            lifecycle.isSplashScreenVisible = false
        },
        emit(state) {
            for (const listener of listeners) listener(state)
        },
    }
    return lifecycle
}
