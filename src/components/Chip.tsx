import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens'
import { ActivityDot } from './ActivityDot'
import type { IconName } from './iconName'

interface ChipProps {
    label: string
    role?: 'button' | 'radio' | 'checkbox'
    isSelected?: boolean
    dotColor?: string
    icon?: IconName
    accessibilityLabel?: string
    onPress: () => void
    onLayout?: (event: LayoutChangeEvent) => void
}

export function Chip({
    label,
    role = 'button',
    isSelected = false,
    dotColor,
    icon,
    accessibilityLabel,
    onPress,
    onLayout,
}: Readonly<ChipProps>): ReactNode {
    const { colors } = useAppTheme()
    const color = isSelected ? colors.onSecondaryContainer : colors.onSurface
    return (
        <Pressable
            role={role}
            aria-label={accessibilityLabel ?? label}
            aria-checked={role === 'button' ? undefined : isSelected}
            onPress={onPress}
            onLayout={onLayout}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
            <View
                style={[
                    styles.chip,
                    { borderColor: isSelected ? colors.secondaryContainer : colors.outlineVariant },
                    isSelected && { backgroundColor: colors.secondaryContainer },
                ]}
            >
                {dotColor !== undefined && <ActivityDot color={dotColor} />}
                {icon && <Icon source={icon} size={18} color={color} />}
                <Text variant="labelLarge" numberOfLines={1} style={[styles.label, { color }]}>
                    {label}
                </Text>
            </View>
        </Pressable>
    )
}

const styles = StyleSheet.create({
    target: {
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: 260,
        justifyContent: 'center',
    },
    pressed: { opacity: 0.6 },
    chip: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: 14,
        borderWidth: 1,
        borderRadius: RADIUS.chip,
    },
    label: { flexShrink: 1 },
})
