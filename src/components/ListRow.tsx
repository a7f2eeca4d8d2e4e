import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { DISABLED_OPACITY, SPACING } from '../theme/tokens'
import type { IconName } from './iconName'

export interface ListRowProps {
    title: string
    description?: string
    icon?: IconName
    /** Replaces the icon. */
    leading?: ReactNode
    /** Not a control, when the row itself has `onPress`. */
    trailing?: ReactNode
    /** Marks a row that opens another screen. */
    hasChevron?: boolean
    isDestructive?: boolean
    /** Shows the description as an error. */
    hasError?: boolean
    isDisabled?: boolean
    /** Makes the row a switch, checkbox or radio button instead of a button. */
    toggle?: { role: 'switch' | 'checkbox' | 'radio'; isChecked: boolean }
    onPress?: () => void
}

/** A row of a `Section`. A button's accessible name is "title, description"; a toggle's is its title. */
export function ListRow({
    title,
    description,
    icon,
    leading,
    trailing,
    hasChevron,
    isDestructive,
    hasError,
    isDisabled,
    toggle,
    onPress,
}: Readonly<ListRowProps>): ReactNode {
    const { colors } = useAppTheme()
    const content = (
        <View style={[styles.row, isDisabled && styles.disabled]}>
            {leading}
            {icon && (
                <Icon
                    source={icon}
                    size={24}
                    color={isDestructive ? colors.error : colors.onSurfaceVariant}
                />
            )}
            <View style={styles.text}>
                <Text
                    variant="bodyLarge"
                    style={[styles.title, isDestructive && { color: colors.error }]}
                >
                    {title}
                </Text>
                {description !== undefined && (
                    <Text
                        variant="bodyMedium"
                        style={{ color: hasError ? colors.error : colors.onSurfaceVariant }}
                    >
                        {description}
                    </Text>
                )}
            </View>
            {trailing}
            {hasChevron && (
                <Icon source="chevron-right" size={24} color={colors.onSurfaceVariant} />
            )}
        </View>
    )
    if (!onPress) return content

    return (
        <TouchableRipple
            role={toggle?.role ?? 'button'}
            aria-checked={toggle?.isChecked}
            aria-label={toggle || description === undefined ? title : `${title}, ${description}`}
            accessibilityHint={toggle && description}
            disabled={isDisabled}
            onPress={onPress}
        >
            {content}
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.lg,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 10,
    },
    disabled: { opacity: DISABLED_OPACITY },
    text: { flex: 1 },
    title: { letterSpacing: 0.15 },
})
