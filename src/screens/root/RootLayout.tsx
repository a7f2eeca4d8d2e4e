import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { Portal } from 'react-native-paper'
import { useAppTheme } from '../../theme/theme'
import { ToastHost } from './ToastHost'

export function RootLayout(): ReactNode {
    const { colors, dark, animation } = useAppTheme()
    const baseTheme = dark ? DarkTheme : DefaultTheme

    return (
        <ThemeProvider
            value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } }}
        >
            {/* Dialogs render in this host, below the toast that reports their failures. */}
            <Portal.Host>
                <Stack
                    screenOptions={{
                        headerShown: false,
                        animation: animation.scale === 0 ? 'none' : 'default',
                    }}
                />
            </Portal.Host>
            <ToastHost />
        </ThemeProvider>
    )
}
