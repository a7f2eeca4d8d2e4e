import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState'
import { useAppTheme } from '../../theme/theme'
import { SPACING } from '../../theme/tokens'

/** A whole screen that shows one message in place of the app. */
export function MessageScreen(props: Readonly<EmptyStateProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <ScrollView
            style={{ backgroundColor: colors.surface }}
            contentContainerStyle={styles.content}
        >
            <EmptyState {...props} />
        </ScrollView>
    )
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingVertical: SPACING.xxl } })
