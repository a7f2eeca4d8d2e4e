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

function Figure({ label, value }: Readonly<{ label: string; value: string }>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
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
    const changeMs = (report.totalMinutes - previousTotalMinutes) * MINUTE_MS

    return (
        <Section>
            <View style={styles.grid}>
                {pay && (
                    <Figure
                        label={t('reports.earnings')}
                        value={formatMoney(formatter, pay.amountMinorUnits, currencyCode)}
                    />
                )}
                {pay && (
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
    text: { ...TABULAR_DIGITS, textAlign: 'center' },
})
