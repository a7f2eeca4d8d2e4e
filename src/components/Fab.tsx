import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FAB } from 'react-native-paper'
import { SPACING } from '../theme/tokens'

/** The "+" button of a list. Pass it to `Screen` as `fab`. */
export function Fab({
    label,
    onPress,
}: Readonly<{ label: string; onPress: () => void }>): ReactNode {
    return <FAB icon="plus" accessibilityLabel={label} onPress={onPress} style={styles.fab} />
}

const styles = StyleSheet.create({
    fab: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
})
