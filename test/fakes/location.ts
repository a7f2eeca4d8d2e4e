import type { LocationFix, LocationPermission, LocationProvider } from '../../src/services/location'

export interface FakeLocationProvider extends LocationProvider {
    permission: LocationPermission
    /** What the user answers when prompted. */
    promptResult: LocationPermission
    /** The name of each method called, in order. */
    calls: string[]
    /** Replace it to delay, fail or never deliver the fix. */
    produceFix: () => Promise<LocationFix>
}

export const NEW_YORK_POSITION = { latitude: 40.74171, longitude: -73.98931, accuracyM: 12 }

export function createFakeLocationProvider(getNowMs: () => number): FakeLocationProvider {
    const provider: FakeLocationProvider = {
        permission: 'undetermined',
        promptResult: 'granted',
        calls: [],
        produceFix: () => Promise.resolve({ ...NEW_YORK_POSITION, measuredAt: getNowMs() }),
        getPermission() {
            provider.calls.push('getPermission')
            return Promise.resolve(provider.permission)
        },
        requestPermission() {
            provider.calls.push('requestPermission')
            if (provider.permission === 'undetermined') provider.permission = provider.promptResult
            return Promise.resolve(provider.permission)
        },
        getFix() {
            provider.calls.push('getFix')
            return provider.produceFix()
        },
    }
    return provider
}
