import type * as JetpackCompose from '@expo/ui/jetpack-compose'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { Platform } from 'react-native'
import type { ColorScheme, Palette, PaletteProvider } from '../palette'

function getSystemPalette(scheme: ColorScheme): Palette | null {
    if (Platform.OS !== 'android') return null

    // eslint-disable-next-line @typescript-eslint/no-require-imports -- The import throws on other platforms.
    const compose = require('@expo/ui/jetpack-compose') as typeof JetpackCompose
    if (!compose.isDynamicColorAvailable) return null

    // The library returns opaque colors as `#RRGGBBAA`.
    const roles = Object.entries(compose.getMaterialColors({ scheme })).map(([role, color]) => [
        role,
        color.slice(0, '#RRGGBB'.length),
    ])
    return Object.fromEntries(roles) as JetpackCompose.MaterialColors
}

export function createExpoPaletteProvider(): PaletteProvider {
    return {
        getSystemPalette,
        setRootBackground(color) {
            void setBackgroundColorAsync(color)
        },
    }
}
