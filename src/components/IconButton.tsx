import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens'
import type { IconName } from './iconName'

export interface IconButtonProps {
    icon: IconName
    /** The accessibility label. */
    label: string
    onPress: () => void
    color?: string
    /** Draws a tonal background, for a filter or mode that is on. */
    isActive?: boolean
    isDisabled?: boolean
}

export function IconButton({
    icon,
    label,
    onPress,
    color,
    isActive = false,
    isDisabled = false,
}: Readonly<IconButtonProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.button, isActive && { backgroundColor: colors.secondaryContainer }]}
        >
            <Icon
                source={icon}
                size={24}
                color={isDisabled ? colors.onSurfaceDisabled : (color ?? colors.onSurface)}
            />
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.full,
    },
})
