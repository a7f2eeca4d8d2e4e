import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens'
import type { IconName } from './iconName'

interface NoticeProps {
    message: string
    tone?: 'info' | 'error'
    icon?: IconName
    action?: { label: string; onPress: () => void }
}

/** A banner inside a screen or form. */
export function Notice({ message, tone = 'info', icon, action }: Readonly<NoticeProps>): ReactNode {
    const { colors } = useAppTheme()
    const isError = tone === 'error'
    const color = isError ? colors.onErrorContainer : colors.onTertiaryContainer

    return (
        <View
            style={[
                action ? styles.banner : styles.line,
                { backgroundColor: isError ? colors.errorContainer : colors.tertiaryContainer },
            ]}
        >
            <View style={[styles.row, action && styles.rowAboveAction]}>
                <Icon
                    source={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
                    size={20}
                    color={color}
                />
                <Text
                    role={isError ? 'alert' : undefined}
                    aria-live="polite"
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
                    style={styles.action}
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
    line: { borderRadius: RADIUS.field },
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
        alignSelf: 'flex-end',
        justifyContent: 'center',
        paddingHorizontal: SPACING.lg,
        borderRadius: RADIUS.card,
    },
})
