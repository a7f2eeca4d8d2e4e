import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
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

const LABEL_FONT_SIZE = 12
/** The average width of a character, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.52

/** One size for all labels, at which the longest fits its tab: German's are too long for a narrow phone. */
function getLabelFontSize(titles: readonly string[], windowWidth: number): number {
    const longestLength = Math.max(...titles.map((title) => title.length))
    return Math.min(
        LABEL_FONT_SIZE,
        windowWidth / titles.length / (longestLength * CHARACTER_WIDTH),
    )
}

function TabBar({ state, insets, navigateToTab }: Readonly<BottomTabBarProps>): ReactNode {
    const { t } = useLocalization()
    const routes = state.routes.flatMap(({ key, name }) =>
        TABS.filter((tab) => tab.name === name).map((tab) => ({
            ...tab,
            key,
            title: t(`common.tabs.${tab.labelKey}`),
        })),
    )
    const fontSize = getLabelFontSize(
        routes.map((route) => route.title),
        useWindowDimensions().width,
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
                    style={[styles.label, { color, fontSize }]}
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
