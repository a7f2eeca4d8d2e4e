import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { DataSummary } from '../../actions/restorePreview'
import { useLocalization } from '../../context/localization'
import { getLocalDate } from '../../domain/localDate'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

const FIELDS = [
    'entryCount',
    'firstStartAt',
    'lastStartAt',
    'activityCount',
    'reminderCount',
    'payRateCount',
    'dailyTargetCount',
] as const

type SummaryField = (typeof FIELDS)[number]

/** A table of the data before and after a restore. */
export function SummaryComparison({
    current,
    restored,
}: Readonly<{ current: DataSummary; restored: DataSummary }>): ReactNode {
    const { t, formatter } = useLocalization()
    const { colors } = useAppTheme()
    const mutedText = { color: colors.onSurfaceVariant }

    function formatField(summary: DataSummary, field: SummaryField): string {
        const value = summary[field]
        if (value === null) return '–'
        const isInstant = field === 'firstStartAt' || field === 'lastStartAt'
        return isInstant
            ? formatter.formatDate(getLocalDate(value), 'numericDate')
            : formatter.formatNumber(value)
    }

    const rows = FIELDS.map((field) => ({
        label: t(`backup.preview.${field}`),
        current: formatField(current, field),
        restored: formatField(restored, field),
    }))

    return (
        <View role="list">
            <View aria-hidden style={styles.row}>
                <View style={styles.label} />
                <Text
                    maxFontSizeMultiplier={1.3}
                    variant="labelMedium"
                    style={[styles.value, mutedText]}
                >
                    {t('backup.preview.current')}
                </Text>
                <Text maxFontSizeMultiplier={1.3} variant="labelMedium" style={styles.value}>
                    {t('backup.preview.restored')}
                </Text>
            </View>
            {rows.map((row) => (
                <View
                    key={row.label}
                    accessible
                    role="listitem"
                    aria-label={t('backup.preview.rowLabel', row)}
                    style={[styles.row, styles.dataRow, { borderColor: colors.outlineVariant }]}
                >
                    <Text
                        maxFontSizeMultiplier={1.3}
                        variant="bodySmall"
                        style={[styles.label, mutedText]}
                    >
                        {row.label}
                    </Text>
                    <Text
                        maxFontSizeMultiplier={1.3}
                        variant="bodySmall"
                        style={[styles.value, mutedText]}
                    >
                        {row.current}
                    </Text>
                    <Text maxFontSizeMultiplier={1.3} variant="labelMedium" style={styles.value}>
                        {row.restored}
                    </Text>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingVertical: 6 },
    dataRow: { borderTopWidth: StyleSheet.hairlineWidth },
    label: { flex: 1.1 },
    value: { ...TABULAR_DIGITS, flex: 1, textAlign: 'right', letterSpacing: 0 },
})
