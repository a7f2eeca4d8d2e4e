import { useEffect, type ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { formatDuration } from '../../domain/duration'
import type { TimeTotal } from '../../domain/report'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

const MIN_VISIBLE_HEIGHT = 2
const TOOLTIP_WIDTH = 96
const GROWTH_TIMING = { duration: 220 }

interface BarProps {
    name: string
    total: TimeTotal
    height: number
    isSelected: boolean
    onPress: () => void
}

/** One column of the chart, stacked by activity. */
export function Bar({ name, total, height, isSelected, onPress }: Readonly<BarProps>): ReactNode {
    const { colors } = useAppTheme()
    const activities = useAppStore((state) => state.activities)
    const duration = formatDuration(total.totalMs)
    const visibleHeight = total.totalMs > 0 ? Math.max(MIN_VISIBLE_HEIGHT, height) : 0

    const animatedHeight = useSharedValue(0)
    const heightStyle = useAnimatedStyle(() => ({ height: animatedHeight.get() }))
    useEffect(() => {
        animatedHeight.set(withTiming(visibleHeight, GROWTH_TIMING))
    }, [animatedHeight, visibleHeight])

    return (
        <Pressable
            role="button"
            aria-label={`${name}, ${duration}`}
            aria-expanded={isSelected}
            onPress={onPress}
            style={[styles.column, isSelected && styles.selectedColumn]}
        >
            {isSelected && (
                <View style={[styles.tooltipAnchor, { bottom: visibleHeight + SPACING.xs }]}>
                    <Text
                        variant="labelMedium"
                        maxFontSizeMultiplier={1.3}
                        style={[
                            styles.tooltip,
                            {
                                backgroundColor: colors.inverseSurface,
                                color: colors.inverseOnSurface,
                            },
                        ]}
                    >
                        {duration}
                    </Text>
                </View>
            )}
            <Animated.View style={[styles.stack, heightStyle]}>
                {activities.map(({ id, color }) => {
                    const durationMs = total.msByActivityId.get(id) ?? 0
                    return (
                        durationMs > 0 && (
                            <View
                                key={id}
                                style={{ flexGrow: durationMs, backgroundColor: color }}
                            />
                        )
                    )
                })}
            </Animated.View>
        </Pressable>
    )
}

const styles = StyleSheet.create({
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    selectedColumn: { zIndex: 1 },
    stack: {
        width: '66%',
        maxWidth: 28,
        flexDirection: 'column-reverse',
        gap: 1,
        borderTopLeftRadius: 6,
        borderTopRightRadius: 6,
        overflow: 'hidden',
    },
    tooltipAnchor: {
        position: 'absolute',
        width: TOOLTIP_WIDTH,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    tooltip: {
        ...TABULAR_DIGITS,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        borderRadius: 6,
        overflow: 'hidden',
    },
})
