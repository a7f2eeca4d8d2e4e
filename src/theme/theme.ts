import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper'
import type { ColorScheme, Palette } from '../services/palette'

export type AppTheme = MD3Theme & { colors: Palette }

const BLACK = '#000000'

/** `color` is `#RRGGBB`. */
export function appendAlpha(color: string, opacity: number): string {
    return (
        color +
        Math.round(opacity * 255)
            .toString(16)
            .padStart(2, '0')
    )
}

/** Sets every color of Paper's theme, so that none of its purple defaults remains. */
export function createTheme(
    scheme: ColorScheme,
    palette: Palette,
    isMotionReduced: boolean,
): AppTheme {
    return {
        ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
        animation: { scale: isMotionReduced ? 0 : 1 },
        colors: {
            ...palette,
            background: palette.surface,
            onBackground: palette.onSurface,
            surfaceDisabled: appendAlpha(palette.onSurface, 0.12),
            onSurfaceDisabled: appendAlpha(palette.onSurface, 0.38),
            shadow: BLACK,
            scrim: BLACK,
            backdrop: appendAlpha(BLACK, 0.45),
            elevation: {
                level0: 'transparent',
                level1: palette.surfaceContainerLow,
                level2: palette.surfaceContainer,
                level3: palette.surfaceContainerHigh,
                level4: palette.surfaceContainerHighest,
                level5: palette.surfaceContainerHighest,
            },
        },
    }
}

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>()
}
