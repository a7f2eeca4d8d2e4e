import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { BottomNavigation, Text } from 'react-native-paper'
import { useLocalization } from '../../context/localization'

const TABS = [
    { name: 'index', labelKey: 'clock', focusedIcon: 'clock', unfocusedIcon: 'clock-outline' },
    {
        name: 'entries',
        labelKey: 'entries',
        focusedIcon: 'view-list',
        unfocusedIcon: 'view-list-outline',
    },
    {
        name: 'reports',
        labelKey: 'reports',
        focusedIcon: 'chart-box',
        unfocusedIcon: 'chart-box-outline',
    },
    {
        name: 'reminders',
        labelKey: 'reminders',
        focusedIcon: 'bell',
        unfocusedIcon: 'bell-outline',
    },
    { name: 'settings', labelKey: 'settings', focusedIcon: 'cog', unfocusedIcon: 'cog-outline' },
] as const

function TabBar({ state, insets, navigateToTab }: Readonly<BottomTabBarProps>): ReactNode {
    const { t } = useLocalization()
    const routes = state.routes.flatMap(({ key, name }) =>
        TABS.filter((tab) => tab.name === name).map((tab) => ({
            ...tab,
            key,
            title: t(`common.tabs.${tab.labelKey}`),
        })),
    )

    return (
        <BottomNavigation.Bar
            navigationState={{ index: state.index, routes }}
            safeAreaInsets={insets}
            compact={false}
            keyboardHidesNavigationBar={false}
            getAccessibilityLabel={({ route }) => route.title}
            onTabPress={({ route }) => {
                navigateToTab(route.key)
            }}
            renderLabel={({ route, color }) => (
                <Text
                    variant="labelMedium"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1.2}
                    style={[styles.label, { color }]}
                >
                    {route.title}
                </Text>
            )}
        />
    )
}

export function TabsLayout(): ReactNode {
    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
            {TABS.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    )
}

const styles = StyleSheet.create({ label: { textAlign: 'center', letterSpacing: 0 } })
