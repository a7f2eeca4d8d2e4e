import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useLocalization } from '../context/localization'
import { formatDuration } from '../domain/duration'
import { useAppTheme } from '../theme/theme'
import { SPACING } from '../theme/tokens'

/** The divider between two entry rows. It renders nothing without `breakMs`. */
export function BreakLabel({ breakMs }: Readonly<{ breakMs: number | undefined }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    if (breakMs === undefined) return null

    const lineStyle = [styles.line, { backgroundColor: colors.outlineVariant }]
    return (
        <View style={styles.row}>
            <View style={lineStyle} />
            <Icon source="coffee-outline" size={16} color={colors.onSurfaceVariant} />
            <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
                {t('entries.row.break', { duration: formatDuration(breakMs) })}
            </Text>
            <View style={lineStyle} />
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 2,
    },
    line: { flex: 1, height: 1 },
})
