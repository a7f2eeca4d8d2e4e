import { router, useIsFocused } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocalization } from '../context/localization'
import { useAppStore } from '../store/appStore'
import { useAppTheme } from '../theme/theme'
import { FAB_CLEARANCE, SPACING } from '../theme/tokens'
import { IconButton } from './IconButton'

const TAB_BAR_HEIGHT = 80

export interface ScreenProps {
    title: string
    /** The leading button of a stacked screen. A tab has none. */
    navigation?: 'back' | 'close'
    /** Shown at the end of the header. */
    actions?: ReactNode
    /** False for a screen that brings its own list; it then gets no padding either. */
    isScrollable?: boolean
    fab?: ReactNode
    /** Stays visible below the content and above the keyboard. */
    footer?: ReactNode
    children: ReactNode
}

export function Screen({
    title,
    navigation,
    actions,
    isScrollable = true,
    fab,
    footer,
    children,
}: Readonly<ScreenProps>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const [footerHeight, setFooterHeight] = useState(0)
    // The tab bar already covers the bottom inset of a tab.
    const bottomInset = navigation ? insets.bottom : 0

    const setBottomBarHeight = useAppStore((state) => state.setBottomBarHeight)
    const isFocused = useIsFocused()
    const bottomBarHeight =
        (navigation ? 0 : TAB_BAR_HEIGHT) +
        (footer ? footerHeight : 0) +
        (fab ? FAB_CLEARANCE - SPACING.lg : 0)
    useEffect(() => {
        if (isFocused) setBottomBarHeight(bottomBarHeight)
    }, [setBottomBarHeight, isFocused, bottomBarHeight])

    return (
        <View
            style={[
                styles.fill,
                {
                    backgroundColor: colors.surface,
                    paddingTop: insets.top,
                    paddingBottom: bottomInset,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}
        >
            <View style={styles.header}>
                {navigation && (
                    <IconButton
                        icon={navigation === 'back' ? 'arrow-left' : 'close'}
                        label={t(`common.${navigation}`)}
                        onPress={() => {
                            router.back()
                        }}
                    />
                )}
                <Text
                    role="heading"
                    variant="titleLarge"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.5}
                    style={[styles.title, navigation && styles.stackedTitle]}
                >
                    {title}
                </Text>
                {actions}
            </View>
            <View style={styles.fill}>
                {isScrollable ? (
                    <KeyboardAwareScrollView
                        bottomOffset={footerHeight + SPACING.xxl}
                        keyboardShouldPersistTaps="handled"
                        tabIndex={0}
                        contentContainerStyle={[
                            styles.content,
                            fab !== undefined && styles.contentWithFab,
                        ]}
                    >
                        {children}
                    </KeyboardAwareScrollView>
                ) : (
                    children
                )}
                {fab}
            </View>
            {footer && (
                <KeyboardStickyView offset={{ opened: bottomInset }}>
                    <View
                        style={[styles.footer, { backgroundColor: colors.surface }]}
                        onLayout={(event) => {
                            setFooterHeight(event.nativeEvent.layout.height)
                        }}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACING.xs,
    },
    title: { flex: 1, paddingHorizontal: SPACING.md },
    stackedTitle: { paddingHorizontal: SPACING.sm },
    content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
    contentWithFab: { paddingBottom: FAB_CLEARANCE },
    footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
})
