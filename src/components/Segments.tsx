import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/tokens'

interface SegmentsProps<Value> {
    /** The accessibility label of the group. */
    label: string
    options: readonly { value: Value; label: string }[]
    /** A value that no option has selects nothing. */
    value: Value | null
    onChange: (value: Value) => void
}

/** A segmented control. Each segment is a radio button. */
export function Segments<Value>({
    label,
    options,
    value,
    onChange,
}: Readonly<SegmentsProps<Value>>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.group, { borderColor: colors.outline }]}
        >
            {options.map((option, index) => {
                const isSelected = option.value === value
                return (
                    <TouchableRipple
                        key={option.label}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => {
                            onChange(option.value)
                        }}
                        style={[
                            styles.segment,
                            { borderColor: colors.outline, borderLeftWidth: index === 0 ? 0 : 1 },
                            isSelected && { backgroundColor: colors.secondaryContainer },
                        ]}
                    >
                        <Text
                            variant="labelLarge"
                            maxFontSizeMultiplier={1.3}
                            style={[
                                styles.label,
                                {
                                    color: isSelected
                                        ? colors.onSecondaryContainer
                                        : colors.onSurface,
                                },
                            ]}
                        >
                            {option.label}
                        </Text>
                    </TouchableRipple>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.full, overflow: 'hidden' },
    segment: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE - 2,
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
    },
    label: { textAlign: 'center' },
})
