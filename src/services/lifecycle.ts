export type LifecycleState = 'foreground' | 'background'

export interface Lifecycle {
    /** Calls `listener` when the state changes. Returns the function that unsubscribes. */
    subscribe(listener: (state: LifecycleState) => void): () => void
    /** Restarts the JavaScript runtime. */
    reload(): Promise<void>
    hideSplashScreen(): void
}
