export interface IncomingLinks {
    /**
     * Calls `listener` with each link that opens the app, including the one that launched it.
     * Returns the function that unsubscribes.
     */
    subscribe(listener: (url: string) => void): () => void
}
