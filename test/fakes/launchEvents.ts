export interface LaunchEvents<Event> {
    subscribe(listener: (event: Event) => void): () => void
    /** While nothing is subscribed, the event waits, as the one that launches the app does. */
    emit(event: Event): void
}

export function createLaunchEvents<Event>(): LaunchEvents<Event> {
    const pendingEvents: Event[] = []
    let currentListener: ((event: Event) => void) | null = null
    return {
        subscribe(listener) {
            currentListener = listener
            for (const event of pendingEvents.splice(0)) listener(event)
            return () => {
                currentListener = null
            }
        },
        emit(event) {
            if (currentListener) currentListener(event)
            else pendingEvents.push(event)
        },
    }
}
