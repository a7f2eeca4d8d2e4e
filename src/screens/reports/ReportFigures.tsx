import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { ReportData } from '../../actions/report'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { formatDuration, formatSignedDuration, MINUTE_MS } from '../../domain/duration'
import { getAveragePerWorkedDayMs } from '../../domain/reportSubtotals'
import { formatMoney } from '../../i18n/money'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

function Figure({
    label,
    value,
    isWide = false,
}: Readonly<{ label: string; value: string; isWide?: boolean }>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={[styles.figure, isWide && styles.wideFigure]}
        >
            <Text variant="labelMedium" style={[styles.text, { color: colors.onSurfaceVariant }]}>
                {label}
            </Text>
            <Text variant="titleLarge" style={styles.text}>
                {value}
            </Text>
        </View>
    )
}

export function ReportFigures({
    data: { report, pay, previousTotalMinutes },
}: Readonly<{ data: ReportData }>): ReactNode {
    const { t, formatter } = useLocalization()
    const currencyCode = useAppStore((state) => state.settings.currencyCode)
    const hasOvertime = pay !== null && pay.overtimeMs > 0
    const changeMs = (report.totalMinutes - previousTotalMinutes) * MINUTE_MS

    return (
        <Section>
            <View style={styles.grid}>
                {pay && (
                    <Figure
                        isWide={!hasOvertime}
                        label={t('reports.earnings')}
                        value={formatMoney(formatter, pay.amountMinorUnits, currencyCode)}
                    />
                )}
                {pay && hasOvertime && (
                    <Figure label={t('reports.overtime')} value={formatDuration(pay.overtimeMs)} />
                )}
                <Figure
                    label={t('reports.average')}
                    value={formatDuration(getAveragePerWorkedDayMs(report))}
                />
                <Figure label={t('reports.change')} value={formatSignedDuration(changeMs)} />
            </View>
        </Section>
    )
}

const styles = StyleSheet.create({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: SPACING.md,
        paddingVertical: SPACING.md,
    },
    figure: { flexGrow: 1, minWidth: '50%', paddingHorizontal: SPACING.sm },
    wideFigure: { minWidth: '100%' },
    text: { ...TABULAR_DIGITS, textAlign: 'center' },
})
