import {
    Accuracy,
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    hasServicesEnabledAsync,
    requestForegroundPermissionsAsync,
} from 'expo-location'
import type { LocationProvider } from '../location'

export function createExpoLocationProvider(): LocationProvider {
    return {
        getPermission: async () => (await getForegroundPermissionsAsync()).status,
        requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
        async getFix() {
            if (!(await hasServicesEnabledAsync())) throw new Error('Location services are off')

            const { coords, timestamp } = await getCurrentPositionAsync({
                accuracy: Accuracy.Balanced,
                mayShowUserSettingsDialog: false,
            })
            return {
                latitude: coords.latitude,
                longitude: coords.longitude,
                accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
                measuredAt: timestamp,
            }
        },
    }
}
