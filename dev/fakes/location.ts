import { HOUR_MS, SECOND_MS } from '../../src/domain/duration'
import type { LocationFix, LocationProvider } from '../../src/services/location'
import { waitForDelay } from './delay'
import { getNowMs, useDeviceStore, type LocationResult } from './deviceStore'

function createFix(): LocationFix {
    return { latitude: 40.74171, longitude: -73.98931, accuracyM: 12, measuredAt: getNowMs() }
}

const FIX_PRODUCERS: Record<LocationResult, () => Promise<LocationFix>> = {
    fix: () => Promise.resolve(createFix()),
    fixWithoutAccuracy: () => Promise.resolve({ ...createFix(), accuracyM: null }),
    slowFix: () => waitForDelay(8 * SECOND_MS).then(createFix),
    lateFix: () => waitForDelay(12 * SECOND_MS).then(createFix),
    staleFix: () => Promise.resolve({ ...createFix(), measuredAt: getNowMs() - HOUR_MS }),
    noFix: () => new Promise(() => undefined),
    servicesOff: () => Promise.reject(new Error('Location services are off')),
}

export function createBrowserLocationProvider(): LocationProvider {
    return {
        getPermission: () => Promise.resolve(useDeviceStore.getState().locationPermission),
        requestPermission() {
            if (useDeviceStore.getState().locationPermission === 'undetermined') {
                useDeviceStore.setState({
                    locationPermission: useDeviceStore.getState().locationPromptResult,
                })
            }
            return Promise.resolve(useDeviceStore.getState().locationPermission)
        },
        getFix: () => FIX_PRODUCERS[useDeviceStore.getState().locationResult](),
    }
}
