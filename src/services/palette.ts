export type ColorScheme = 'light' | 'dark'

/** Material 3 color roles, each as `#RRGGBB`. */
export interface Palette {
    primary: string
    onPrimary: string
    primaryContainer: string
    onPrimaryContainer: string
    secondary: string
    onSecondary: string
    secondaryContainer: string
    onSecondaryContainer: string
    tertiary: string
    onTertiary: string
    tertiaryContainer: string
    onTertiaryContainer: string
    error: string
    onError: string
    errorContainer: string
    onErrorContainer: string
    surface: string
    onSurface: string
    surfaceVariant: string
    onSurfaceVariant: string
    surfaceContainerLow: string
    surfaceContainer: string
    surfaceContainerHigh: string
    surfaceContainerHighest: string
    outline: string
    outlineVariant: string
    inverseSurface: string
    inverseOnSurface: string
    inversePrimary: string
}

export interface PaletteProvider {
    /** The wallpaper palette on Android 12 and later, otherwise null. */
    getSystemPalette(scheme: ColorScheme): Palette | null
    /** Sets the color behind the root view, which shows during transitions. */
    setRootBackground(color: string): void
}
