import { useEffect, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, {
    FadeIn,
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { useAppTheme } from '../../theme/theme'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

const STROKE_WIDTH = 10
const MIN_SIZE = 184
const MAX_SIZE = 256
/** Leaves room for the main button on a 568 dp screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.34

export function useRingSize(): number {
    const { height } = useWindowDimensions()
    return Math.round(Math.max(MIN_SIZE, Math.min(MAX_SIZE, height * MAX_WINDOW_HEIGHT_FRACTION)))
}

interface ProgressRingProps {
    /** From 0 to 1. */
    fraction: number
    color: string
    /** The text equivalent of `fraction`. */
    accessibilityLabel: string
    /** A new value fades `children` in. */
    contentKey: string
    children: ReactNode
}

/** Reanimated skips both animations when the system asks for reduced motion. */
export function ProgressRing({
    fraction,
    color,
    accessibilityLabel,
    contentKey,
    children,
}: Readonly<ProgressRingProps>): ReactNode {
    const { colors } = useAppTheme()
    const size = useRingSize()
    const radius = (size - STROKE_WIDTH) / 2
    const circumference = 2 * Math.PI * radius
    const circleProps = {
        cx: size / 2,
        cy: size / 2,
        r: radius,
        strokeWidth: STROKE_WIDTH,
        fill: 'none',
    }

    const shownFraction = useSharedValue(fraction)
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - shownFraction.get()),
    }))
    useEffect(() => {
        shownFraction.set(withTiming(fraction))
    }, [shownFraction, fraction])

    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <View accessible role="img" aria-label={accessibilityLabel} style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Circle {...circleProps} stroke={colors.surfaceContainerHighest} />
                    {fraction > 0 && (
                        <AnimatedCircle
                            {...circleProps}
                            stroke={color}
                            strokeLinecap="round"
                            strokeDasharray={[circumference, circumference]}
                            animatedProps={arcProps}
                        />
                    )}
                </Svg>
            </View>
            <Animated.View key={contentKey} entering={FadeIn} style={styles.content}>
                {children}
            </Animated.View>
        </View>
    )
}

const styles = StyleSheet.create({
    ring: { alignSelf: 'center' },
    // A circle's stroke starts at three o'clock.
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
    content: { flex: 1, margin: STROKE_WIDTH + 13 },
})
