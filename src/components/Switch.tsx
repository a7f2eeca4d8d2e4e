import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useAppTheme } from '../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens'

const THUMB_TRAVEL = 20
const THUMB_TIMING = { duration: 150 }

/** The Material 3 switch, without touch handling. Paper's own has the older shape. */
export function SwitchTrack({ isOn }: Readonly<{ isOn: boolean }>): ReactNode {
    const { colors } = useAppTheme()
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, THUMB_TIMING) },
            { scale: withTiming(isOn ? 1 : 2 / 3, THUMB_TIMING) },
        ],
    }))
    return (
        <View
            style={[
                styles.track,
                {
                    backgroundColor: isOn ? colors.primary : colors.surfaceContainerHighest,
                    borderColor: isOn ? colors.primary : colors.outline,
                },
            ]}
        >
            <Animated.View
                style={[
                    styles.thumb,
                    { backgroundColor: isOn ? colors.onPrimary : colors.outline },
                    thumbStyle,
                ]}
            />
        </View>
    )
}

interface SwitchProps {
    /** The accessibility label. */
    label: string
    isOn: boolean
    onChange: (isOn: boolean) => void
}

/** A switch outside a list row. In a list, use `SwitchRow`. */
export function Switch({ label, isOn, onChange }: Readonly<SwitchProps>): ReactNode {
    return (
        <Pressable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            onPress={() => {
                onChange(!isOn)
            }}
            style={styles.target}
        >
            <SwitchTrack isOn={isOn} />
        </Pressable>
    )
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    track: {
        width: 52,
        height: 32,
        justifyContent: 'center',
        paddingLeft: 2,
        borderWidth: 2,
        borderRadius: RADIUS.full,
    },
    thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
})
