import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { ActivityIndicator, Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme, type AppTheme } from '../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TABULAR_DIGITS } from '../theme/tokens'
import type { IconName } from './iconName'

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'danger' | 'dangerText'

export interface ButtonProps {
    label: string
    onPress: () => void
    variant?: ButtonVariant
    icon?: IconName
    /** The main action of a screen is large. */
    isLarge?: boolean
    isDisabled?: boolean
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean
    accessibilityLabel?: string
    style?: StyleProp<ViewStyle>
}

function getButtonColors(
    { colors }: AppTheme,
    variant: ButtonVariant,
    isDisabled: boolean,
): { background?: string; content: string } {
    const enabledColors: { background?: string; content: string } = {
        filled: { background: colors.primary, content: colors.onPrimary },
        tonal: { background: colors.secondaryContainer, content: colors.onSecondaryContainer },
        danger: { background: colors.error, content: colors.onError },
        text: { content: colors.primary },
        dangerText: { content: colors.error },
    }[variant]
    if (!isDisabled) return enabledColors
    return {
        background: enabledColors.background && colors.surfaceDisabled,
        content: colors.onSurfaceDisabled,
    }
}

/** Unlike Paper's button, its label wraps, so it survives German and large font sizes. */
export function Button({
    label,
    onPress,
    variant = 'filled',
    icon,
    isLarge = false,
    isDisabled = false,
    isBusy = false,
    accessibilityLabel,
    style,
}: Readonly<ButtonProps>): ReactNode {
    const { background, content } = getButtonColors(useAppTheme(), variant, isDisabled)
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={onPress}
            style={[styles.button, isLarge && styles.large, { backgroundColor: background }, style]}
        >
            <View style={[styles.content, background === undefined && styles.textContent]}>
                {isBusy && <ActivityIndicator aria-hidden size={18} color={content} />}
                {!isBusy && icon && <Icon source={icon} size={20} color={content} />}
                <Text
                    variant={isLarge ? 'titleMedium' : 'labelLarge'}
                    style={[styles.label, { color: content }]}
                >
                    {label}
                </Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    button: {
        minHeight: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
        borderRadius: RADIUS.full,
    },
    large: { minHeight: 56 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg + SPACING.xs,
        paddingVertical: SPACING.xs,
    },
    textContent: { paddingHorizontal: SPACING.md },
    label: { ...TABULAR_DIGITS, flexShrink: 1, textAlign: 'center' },
})
