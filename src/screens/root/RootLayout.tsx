import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { Portal } from 'react-native-paper'
import { useAppTheme } from '../../theme/theme'
import { ToastHost } from './ToastHost'
import { useAutomaticBackup } from './useAutomaticBackup'
import { useNotifications } from './useNotifications'
import { useShortcuts } from './useShortcuts'

export function RootLayout(): ReactNode {
    const { colors, dark, animation } = useAppTheme()
    const baseTheme = dark ? DarkTheme : DefaultTheme

    useNotifications()
    useShortcuts()
    useAutomaticBackup()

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
