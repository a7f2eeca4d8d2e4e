import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useLocalization } from '../../context/localization'
import { listWeekdays } from '../../domain/reminder'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens'

function useWeekdayOrder(): number[] {
    return listWeekdays(useAppStore((state) => state.settings.weekStart))
}

/** Shows the selected weekdays of a reminder in the list. */
export function WeekdayBadges({
    weekdays,
    isEnabled,
}: Readonly<{ weekdays: number[]; isEnabled: boolean }>): ReactNode {
    const { formatter } = useLocalization()
    const { colors } = useAppTheme()
    const selectedStyle = isEnabled
        ? { backgroundColor: colors.secondaryContainer, borderColor: colors.secondaryContainer }
        : { borderColor: colors.outline }

    return (
        <View style={styles.badges}>
            {useWeekdayOrder().map((weekday) => {
                const isSelected = weekdays.includes(weekday)
                const color =
                    isSelected && isEnabled ? colors.onSecondaryContainer : colors.onSurfaceVariant
                return (
                    <View key={weekday} style={[styles.badge, isSelected && selectedStyle]}>
                        <Text
                            variant={isSelected ? 'labelMedium' : 'bodySmall'}
                            maxFontSizeMultiplier={1.4}
                            style={{ color }}
                        >
                            {formatter.formatWeekday(weekday, 'narrow')}
                        </Text>
                    </View>
                )
            })}
        </View>
    )
}

interface WeekdayPickerProps {
    label: string
    weekdays: number[]
    onChange: (weekdays: number[]) => void
}

export function WeekdayPicker({
    label,
    weekdays,
    onChange,
}: Readonly<WeekdayPickerProps>): ReactNode {
    const { formatter } = useLocalization()
    const { colors } = useAppTheme()
    const selectedStyle = { backgroundColor: colors.primary, borderColor: colors.primary }

    return (
        <View role="group" aria-label={label} style={styles.picker}>
            {useWeekdayOrder().map((weekday) => {
                const isSelected = weekdays.includes(weekday)
                return (
                    <Pressable
                        key={weekday}
                        role="checkbox"
                        aria-label={formatter.formatWeekday(weekday, 'long')}
                        aria-checked={isSelected}
                        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
                        onPress={() => {
                            onChange(
                                isSelected
                                    ? weekdays.filter((other) => other !== weekday)
                                    : [...weekdays, weekday],
                            )
                        }}
                    >
                        <View
                            style={[
                                styles.badge,
                                styles.largeBadge,
                                isSelected ? selectedStyle : { borderColor: colors.outline },
                            ]}
                        >
                            <Text
                                variant="labelLarge"
                                maxFontSizeMultiplier={1.6}
                                style={{ color: isSelected ? colors.onPrimary : colors.onSurface }}
                            >
                                {formatter.formatWeekday(weekday, 'narrow')}
                            </Text>
                        </View>
                    </Pressable>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    badges: { flexDirection: 'row', gap: 6, paddingVertical: SPACING.xs },
    badge: {
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: RADIUS.full,
    },
    largeBadge: { width: 36, height: 36 },
    // Seven targets need part of the screen's margins on a narrow phone.
    picker: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
    target: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
    pressed: { opacity: 0.6 },
})
