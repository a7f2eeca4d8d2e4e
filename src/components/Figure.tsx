import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { TABULAR_DIGITS } from '../theme/tokens'

interface FigureProps {
    label: string
    value: string
    color?: string
}

/** A labelled number in the row of a summary card. */
export function Figure({ label, value, color }: Readonly<FigureProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
            <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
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
})
