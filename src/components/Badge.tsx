import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING } from '../theme/tokens'

export interface BadgeProps {
    label: string
    isWarning?: boolean
    /** Fits the line height of a list row. */
    isCompact?: boolean
}

export function Badge({
    label,
    isWarning = false,
    isCompact = false,
}: Readonly<BadgeProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View
            style={[
                isCompact ? styles.compact : styles.regular,
                { backgroundColor: isWarning ? colors.errorContainer : colors.secondaryContainer },
            ]}
        >
            <Text
                variant={isCompact ? 'labelSmall' : 'labelMedium'}
                style={{ color: isWarning ? colors.onErrorContainer : colors.onSecondaryContainer }}
            >
                {label}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    regular: {
        paddingHorizontal: SPACING.sm,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.chip,
    },
    compact: {
        marginVertical: 1,
        paddingHorizontal: 6,
        paddingVertical: 1,
        borderRadius: RADIUS.full,
    },
})
