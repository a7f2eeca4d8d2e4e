import { openSettings, openURL } from 'expo-linking'
import { Platform } from 'react-native'
import type { Links } from '../links'

/** About 10 cm. A fixed count also keeps a value near 0 out of exponent notation. */
const COORDINATE_DECIMALS = 6

export function createExpoLinks(): Links {
    return {
        async openMap({ latitude, longitude, label }) {
            const coordinates = [latitude, longitude]
                .map((degrees) => degrees.toFixed(COORDINATE_DECIMALS))
                .join(',')
            await openURL(
                Platform.OS === 'ios'
                    ? `maps://?ll=${coordinates}&q=${encodeURIComponent(label)}`
                    : `geo:${coordinates}?q=${coordinates}`,
            )
        },
        openSystemSettings: () => openSettings(),
    }
}
