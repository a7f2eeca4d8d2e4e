import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { Button, Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAnnouncement } from '../../components/useAnnouncement'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens'

const SHORT_DURATION_MS = 4000
const LONG_DURATION_MS = 9000
const LONG_MESSAGE_LENGTH = 50

export function ToastHost(): ReactNode {
    const { colors } = useAppTheme()
    const insets = useSafeAreaInsets()
    const toast = useAppStore((state) => state.toast)
    const bottomBarHeight = useAppStore((state) => state.bottomBarHeight)
    const hideToast = useAppStore((state) => state.hideToast)

    useAnnouncement(toast?.message)
    useEffect(() => {
        if (toast === null) return
        const needsMoreTime =
            toast.action !== undefined || toast.message.length > LONG_MESSAGE_LENGTH
        const timeoutId = setTimeout(
            hideToast,
            needsMoreTime ? LONG_DURATION_MS : SHORT_DURATION_MS,
        )
        return () => {
            clearTimeout(timeoutId)
        }
    }, [toast, hideToast])

    if (toast === null) return null
    const { message, action } = toast
    return (
        <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[styles.position, { bottom: insets.bottom + bottomBarHeight + SPACING.sm }]}
        >
            <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
                <Text
                    role="alert"
                    variant="bodyMedium"
                    style={[styles.message, { color: colors.inverseOnSurface }]}
                >
                    {message}
                </Text>
                {action && (
                    <Button
                        textColor={colors.inversePrimary}
                        contentStyle={styles.action}
                        onPress={() => {
                            hideToast()
                            action.onPress()
                        }}
                    >
                        {action.label}
                    </Button>
                )}
            </View>
        </KeyboardStickyView>
    )
}

const styles = StyleSheet.create({
    position: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
    toast: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'center',
        paddingHorizontal: SPACING.xs,
        borderRadius: RADIUS.field,
    },
    message: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 190,
        paddingHorizontal: SPACING.md,
        paddingVertical: 14,
    },
    action: { minHeight: MIN_TOUCH_SIZE },
})
