import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { TABULAR_DIGITS } from '../theme/tokens'

interface FigureProps {
    label: string
    value: string
    color?: string
    style?: StyleProp<ViewStyle>
}

/** A labeled number in the row of a summary card. */
export function Figure({ label, value, color, style }: Readonly<FigureProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={[styles.figure, style]}
        >
            <Text variant="labelMedium" style={[styles.label, { color: colors.onSurfaceVariant }]}>
                {label}
            </Text>
            <Text
                variant="titleLarge"
                style={[TABULAR_DIGITS, { color: color ?? colors.onSurface }]}
            >
                {value}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    figure: { flexGrow: 1, minWidth: 80, alignItems: 'center', gap: 2 },
    label: { textAlign: 'center' },
})
