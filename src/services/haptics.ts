export interface Haptics {
    /** Confirms a clock action. It never fails. */
    playConfirmation(): void
}
