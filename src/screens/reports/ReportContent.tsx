import type { ReactNode } from 'react'
import type { ReportData } from '../../actions/report'
import { EmptyState } from '../../components/EmptyState'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { ActivityBreakdown } from './ActivityBreakdown'
import { BarChart } from './BarChart'
import { ReportFigures } from './ReportFigures'
import { ReportTotal } from './ReportTotal'
import { WeekSubtotals } from './WeekSubtotals'

export function ReportContent({
    data,
    activityIds,
}: Readonly<{ data: ReportData; activityIds: readonly string[] }>): ReactNode {
    const { t } = useLocalization()
    const roundingMin = useAppStore((state) => state.settings.roundingMin)
    const { period, report } = data

    return (
        <>
            {report.entryCount === 0 ? (
                <EmptyState
                    icon="chart-box-outline"
                    title={t('reports.empty')}
                    message={t(
                        activityIds.length > 0 ? 'reports.emptyFilteredHint' : 'reports.emptyHint',
                    )}
                />
            ) : (
                <>
                    <Section isPadded>
                        <ReportTotal report={report} />
                        {/* A new period starts with no bar selected. */}
                        <BarChart
                            key={period.startDate + period.endDate}
                            period={period}
                            bars={data.bars}
                            activityIds={activityIds}
                        />
                    </Section>
                    <ActivityBreakdown report={report} pay={data.pay} />
                    <ReportFigures data={data} />
                    {data.weeks.length > 0 && <WeekSubtotals weeks={data.weeks} />}
                    {roundingMin > 0 && (
                        <Caption>{t('reports.rounding', { minutes: roundingMin })}</Caption>
                    )}
                </>
            )}
        </>
    )
}
