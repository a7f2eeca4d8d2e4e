import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { ReportData } from '../../actions/report'
import { Figure } from '../../components/Figure'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { formatDuration, formatSignedDuration, MINUTE_MS } from '../../domain/duration'
import { containsDate } from '../../domain/periodChoice'
import { useAppStore } from '../../store/appStore'
import { SPACING } from '../../theme/tokens'

export function ReportFigures({
    data: { period, report, pay, averagePerWorkedDayMs, previousTotalMinutes },
}: Readonly<{ data: ReportData }>): ReactNode {
    const { t, formatter } = useLocalization()
    const currencyCode = useAppStore((state) => state.settings.currencyCode)
    const today = useAppStore((state) => state.today)
    const hasOvertime = pay !== null && pay.overtimeMs > 0
    const changeMs = (report.totalMinutes - previousTotalMinutes) * MINUTE_MS

    return (
        <Section>
            <View style={styles.grid}>
                {pay && (
                    <Figure
                        style={hasOvertime ? styles.half : styles.whole}
                        label={t('reports.earnings')}
                        value={formatter.formatMoney(pay.amountMinorUnits, currencyCode)}
                    />
                )}
                {pay && hasOvertime && (
                    <Figure
                        style={styles.half}
                        label={t('reports.overtime')}
                        value={formatDuration(pay.overtimeMs)}
                    />
                )}
                <Figure
                    style={styles.half}
                    label={t('reports.average')}
                    value={formatDuration(averagePerWorkedDayMs)}
                />
                <Figure
                    style={styles.half}
                    label={t(
                        containsDate(period, today) ? 'reports.changeSoFar' : 'reports.change',
                    )}
                    value={formatSignedDuration(changeMs)}
                />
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
    half: { width: '50%', justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
    whole: { minWidth: '100%' },
})
