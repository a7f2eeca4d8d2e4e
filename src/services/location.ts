/** `undetermined` means that the system would show a prompt that the user has not refused. */
export type LocationPermission = 'granted' | 'denied' | 'undetermined'

export interface LocationFix {
    latitude: number
    longitude: number
    /** Positive, or null when the device reports none. */
    accuracyM: number | null
    /** When the device measured the position. */
    measuredAt: number
}

export interface LocationProvider {
    getPermission(): Promise<LocationPermission>
    requestPermission(): Promise<LocationPermission>
    /** Rejects when location services are off. It has no timeout and may never settle. */
    getFix(): Promise<LocationFix>
}
