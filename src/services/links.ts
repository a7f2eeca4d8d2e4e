export interface Links {
    /** Rejects when no app handles map links. */
    openMap(position: { latitude: number; longitude: number; label: string }): Promise<void>
    openSystemSettings(): Promise<void>
}
