import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'
import { ToastHost } from './ToastHost'
import { useAutomaticBackup } from './useAutomaticBackup'
import { useNotifications } from './useNotifications'
import { useShortcuts } from './useShortcuts'

export function RootLayout(): ReactNode {
    const { colors, dark, animation } = useAppTheme()
    const baseTheme = dark ? DarkTheme : DefaultTheme
    // Paper's dialogs do not keep a screen reader from the screen behind them.
    const isDialogOpen = useAppStore((state) => state.openDialogCount > 0)

    useNotifications()
    useShortcuts()
    useAutomaticBackup()

    return (
        <ThemeProvider
            value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.surface } }}
        >
            {/* Dialogs render in this host, below the toast that reports their failures. */}
            <Portal.Host>
                <View
                    style={styles.fill}
                    accessibilityElementsHidden={isDialogOpen}
                    importantForAccessibility={isDialogOpen ? 'no-hide-descendants' : 'auto'}
                >
                    <Stack
                        screenOptions={{
                            headerShown: false,
                            animation: animation.scale === 0 ? 'none' : 'default',
                        }}
                    />
                </View>
            </Portal.Host>
            <ToastHost />
        </ThemeProvider>
    )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
