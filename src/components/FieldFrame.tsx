import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING } from '../theme/tokens'
import { useContainerColor } from './containerColor'
import { useAnnouncement } from './useAnnouncement'

export interface FieldProps {
    label: string
    /** A message turns the field red and is shown below it; `true` only turns it red. */
    error?: string | boolean | null
    /** Shown below the field while there is no error message. */
    hint?: string
    style?: StyleProp<ViewStyle>
}

/** The outline, label and supporting text that every field shares. */
export function FieldFrame({
    label,
    error,
    hint,
    style,
    isFocused = false,
    children,
}: Readonly<FieldProps & { isFocused?: boolean; children: ReactNode }>): ReactNode {
    const { colors } = useAppTheme()
    const containerColor = useContainerColor()
    const focusColor = isFocused ? colors.primary : undefined
    const accentColor = error ? colors.error : focusColor
    const errorMessage = typeof error === 'string' && error !== '' ? error : undefined
    useAnnouncement(errorMessage)

    return (
        <View style={[styles.field, style]}>
            <View style={styles.content}>
                <View
                    style={[
                        styles.outline,
                        {
                            borderColor: accentColor ?? colors.outline,
                            borderWidth: accentColor ? 2 : 1,
                        },
                    ]}
                />
                {children}
            </View>
            {/* The control inside carries the label for screen readers. */}
            <Text
                aria-hidden
                variant="bodySmall"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={[
                    styles.label,
                    {
                        backgroundColor: containerColor,
                        color: accentColor ?? colors.onSurfaceVariant,
                    },
                ]}
            >
                {label}
            </Text>
            {(errorMessage ?? hint) !== undefined && (
                <Text
                    role={errorMessage === undefined ? undefined : 'alert'}
                    variant="bodySmall"
                    style={[
                        styles.supportingText,
                        {
                            color:
                                errorMessage === undefined ? colors.onSurfaceVariant : colors.error,
                        },
                    ]}
                >
                    {errorMessage ?? hint}
                </Text>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { paddingTop: SPACING.sm },
    content: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
    outline: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.field, pointerEvents: 'none' },
    label: {
        position: 'absolute',
        top: 0,
        left: SPACING.md,
        maxWidth: '85%',
        paddingHorizontal: SPACING.xs,
        pointerEvents: 'none',
    },
    supportingText: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
})
