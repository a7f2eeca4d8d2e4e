import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { ACTIVITY_COLORS } from '../../domain/activity'
import { useAppTheme } from '../../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens'

const COLOR_NAMES = {
    '#219183': 'teal',
    '#5B7BE0': 'blue',
    '#C46F14': 'orange',
    '#C2569B': 'magenta',
    '#5A922E': 'green',
    '#8E68D8': 'purple',
    '#D9534A': 'red',
    '#1A8DC0': 'skyBlue',
    '#9A8200': 'olive',
    '#A0705A': 'brown',
    '#6B8290': 'slate',
    '#E0457B': 'pink',
} as const

export function ColorPicker({
    value,
    onChange,
}: Readonly<{ value: string; onChange: (color: string) => void }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const isNarrow = useWindowDimensions().width < 360
    const options = ACTIVITY_COLORS.map((color) => ({
        color,
        name: t(`activities.colors.${COLOR_NAMES[color]}`),
    }))

    return (
        <Section
            title={t('activities.color')}
            detail={options.find(({ color }) => color === value)?.name}
        >
            <View role="radiogroup" aria-label={t('activities.color')} style={styles.grid}>
                {options.map(({ color, name }) => (
                    <View key={color} style={[styles.cell, isNarrow && styles.narrowScreenCell]}>
                        <TouchableRipple
                            borderless
                            role="radio"
                            aria-label={name}
                            aria-checked={color === value}
                            onPress={() => {
                                onChange(color)
                            }}
                            style={[
                                styles.target,
                                { borderColor: color === value ? color : colors.surfaceContainer },
                            ]}
                        >
                            <View style={[styles.swatch, { backgroundColor: color }]}>
                                {color === value && (
                                    <Icon source="check" size={22} color={colors.surface} />
                                )}
                            </View>
                        </TouchableRipple>
                    </View>
                ))}
            </View>
        </Section>
    )
}

const styles = StyleSheet.create({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: SPACING.xs,
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.md,
    },
    cell: { width: '16.6%', alignItems: 'center' },
    // Six touch targets do not fit in a row of a narrow phone.
    narrowScreenCell: { width: '25%' },
    target: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        padding: 3,
        borderWidth: 2,
        borderRadius: RADIUS.full,
    },
    swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
})
