import MaterialDesignIcons, {
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import type { ThemeMode } from '../domain/types'
import { BRAND_PALETTES } from '../theme/palettes'
import { createTheme } from '../theme/theme'
import { useServices } from './services'

interface ThemeProviderProps {
    themeMode: ThemeMode
    isSystemPaletteEnabled: boolean
    children: ReactNode
}

// An icon is always decorative: the control around it carries the label.
function renderIcon({
    name,
    color,
    size,
}: {
    name: string
    color?: string
    size: number
}): ReactNode {
    return (
        <MaterialDesignIcons
            aria-hidden
            name={name as MaterialDesignIconsIconName}
            color={color}
            size={size}
            style={{ lineHeight: size }}
        />
    )
}

const PAPER_SETTINGS = { icon: renderIcon }

export function ThemeProvider({
    themeMode,
    isSystemPaletteEnabled,
    children,
}: Readonly<ThemeProviderProps>): ReactNode {
    const services = useServices()
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
    const isMotionReduced = useReducedMotion()
    const scheme = themeMode === 'system' ? systemScheme : themeMode
    const systemPalette = isSystemPaletteEnabled ? services.palette.getSystemPalette(scheme) : null
    const palette = systemPalette ?? BRAND_PALETTES[scheme]
    const theme = createTheme(scheme, palette, isMotionReduced)

    useEffect(() => {
        services.palette.setRootBackground(palette.surface)
    }, [services, palette.surface])

    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {/* PaperProvider overwrites the theme's animation scale, which reduced motion sets. */}
            <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>
        </PaperProvider>
    )
}
