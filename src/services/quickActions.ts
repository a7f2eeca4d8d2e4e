/** An item in the menu of the app's launcher icon. */
export interface QuickAction {
    id: string
    title: string
    icon: 'clockIn' | 'clockOut'
    /** Returned with the event when the user picks the item. */
    nonce: string
}

export type QuickActionEvent = Pick<QuickAction, 'id' | 'nonce'>

export interface QuickActions {
    /** Replaces the menu. */
    publish(quickActions: readonly QuickAction[]): Promise<void>
    /**
     * Calls `listener` with each picked item. The item that launched the app is delivered on every
     * subscription. Returns the function that unsubscribes.
     */
    subscribe(listener: (event: QuickActionEvent) => void): () => void
}
