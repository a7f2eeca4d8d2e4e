import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING } from '../theme/tokens'
import { Button } from './Button'
import type { IconName } from './iconName'

export interface EmptyStateProps {
    icon: IconName
    title: string
    message?: string
    action?: { label: string; onPress: () => void }
}

/** Centers itself in the space that its parent has left. */
export function EmptyState({ icon, title, message, action }: Readonly<EmptyStateProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View style={styles.container}>
            <View style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}>
                <Icon source={icon} size={48} color={colors.primary} />
            </View>
            <Text role="heading" variant="titleMedium" style={styles.title}>
                {title}
            </Text>
            {message !== undefined && (
                <Text
                    variant="bodyMedium"
                    style={[styles.message, { color: colors.onSurfaceVariant }]}
                >
                    {message}
                </Text>
            )}
            {action && (
                <Button
                    variant="tonal"
                    label={action.label}
                    onPress={action.onPress}
                    style={styles.action}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        padding: SPACING.xl,
    },
    badge: {
        width: 96,
        height: 96,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: SPACING.sm,
        borderRadius: RADIUS.full,
    },
    title: { fontSize: 18, textAlign: 'center' },
    message: { maxWidth: 320, textAlign: 'center' },
    action: { marginTop: SPACING.md },
})
