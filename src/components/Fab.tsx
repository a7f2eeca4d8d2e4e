import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { FAB } from 'react-native-paper'
import { useAppStore } from '../store/appStore'
import { SPACING } from '../theme/tokens'

const TOAST_CLEARANCE = 64

/** The "+" button of a list. Pass it to `Screen` as `fab`. */
export function Fab({
    label,
    onPress,
}: Readonly<{ label: string; onPress: () => void }>): ReactNode {
    const isToastVisible = useAppStore((state) => state.toast !== null)
    return (
        <FAB
            icon="plus"
            accessibilityLabel={label}
            onPress={onPress}
            style={[styles.fab, isToastVisible && styles.aboveToast]}
        />
    )
}

const styles = StyleSheet.create({
    fab: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
    aboveToast: { bottom: SPACING.lg + TOAST_CLEARANCE },
})
