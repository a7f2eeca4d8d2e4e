import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens'
import type { IconName } from './iconName'
import { useAnnouncement } from './useAnnouncement'

interface NoticeProps {
    message: string
    tone?: 'info' | 'error'
    icon?: IconName
    /** The button goes below the message, or beside it if `isInline`. */
    action?: { label: string; isInline?: boolean; onPress: () => void }
}

/** A banner inside a screen or form. */
export function Notice({ message, tone = 'info', icon, action }: Readonly<NoticeProps>): ReactNode {
    const { colors } = useAppTheme()
    const isError = tone === 'error'
    const color = isError ? colors.onErrorContainer : colors.onTertiaryContainer
    const isStacked = action !== undefined && action.isInline !== true
    useAnnouncement(isError ? message : undefined)

    return (
        <View
            style={[
                isStacked ? styles.banner : styles.line,
                { backgroundColor: isError ? colors.errorContainer : colors.tertiaryContainer },
            ]}
        >
            <View style={[styles.row, isStacked ? styles.rowAboveAction : styles.message]}>
                <Icon
                    source={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
                    size={20}
                    color={color}
                />
                <Text
                    role={isError ? 'alert' : undefined}
                    aria-live={isError ? 'off' : 'polite'}
                    variant="bodyMedium"
                    style={[styles.message, { color }]}
                >
                    {message}
                </Text>
            </View>
            {action && (
                <TouchableRipple
                    borderless
                    role="button"
                    onPress={action.onPress}
                    style={[styles.action, isStacked && styles.stackedAction]}
                >
                    <Text variant="labelLarge" style={{ color }}>
                        {action.label}
                    </Text>
                </TouchableRipple>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.field },
    banner: { borderRadius: RADIUS.card },
    row: {
        flexDirection: 'row',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
    },
    rowAboveAction: { paddingTop: SPACING.lg, paddingBottom: 0 },
    message: { flex: 1 },
    action: {
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: SPACING.lg,
        borderRadius: RADIUS.card,
    },
    stackedAction: { alignSelf: 'flex-end' },
})
