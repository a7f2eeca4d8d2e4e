import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING, TABULAR_DIGITS } from '../theme/tokens'
import { FieldFrame, type FieldProps } from './FieldFrame'
import type { IconName } from './iconName'

interface PickerFieldProps extends FieldProps {
    /** The chosen value as text. */
    value: string
    icon?: IconName
    leading?: ReactNode
    onPress: () => void
}

/** A field that opens a picker. It is a button named "label, value". */
export function PickerField({
    value,
    icon = 'menu-down',
    leading,
    onPress,
    ...fieldProps
}: Readonly<PickerFieldProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <FieldFrame {...fieldProps}>
            <TouchableRipple
                borderless
                role="button"
                aria-label={`${fieldProps.label}, ${value}`}
                style={styles.button}
                onPress={onPress}
            >
                <View style={styles.content}>
                    {leading}
                    <Text variant="bodyLarge" style={styles.value}>
                        {value}
                    </Text>
                    <Icon
                        source={icon}
                        size={24}
                        color={fieldProps.error ? colors.error : colors.onSurfaceVariant}
                    />
                </View>
            </TouchableRipple>
        </FieldFrame>
    )
}

const styles = StyleSheet.create({
    button: { flex: 1, borderRadius: RADIUS.field },
    content: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingLeft: SPACING.lg,
        paddingRight: 14,
        paddingVertical: SPACING.md,
    },
    value: { ...TABULAR_DIGITS, flex: 1, letterSpacing: 0 },
})
