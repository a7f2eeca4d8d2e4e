import { useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { loadReport } from '../../actions/report'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { QueryView } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { useLocalization } from '../../context/localization'
import { resolvePeriod } from '../../domain/periodChoice'
import { useAppStore } from '../../store/appStore'
import { useNow } from '../../store/useNow'
import { useQuery } from '../../store/useQuery'
import { ActivityFilterDialog } from './ActivityFilterDialog'
import { CustomRangeDialog } from './CustomRangeDialog'
import { PeriodSelector } from './PeriodSelector'
import { ReportActions } from './ReportActions'
import { ReportContent } from './ReportContent'

/** On a shorter screen, fixed buttons would leave too little room for the chart. */
const MIN_HEIGHT_FOR_FOOTER = 640

export function ReportsScreen(): ReactNode {
    const { t } = useLocalization()
    const settings = useAppStore((state) => state.settings)
    const activities = useAppStore((state) => state.activities)
    const today = useAppStore((state) => state.today)
    const periodChoice = useAppStore((state) => state.periodChoice)
    const nowMs = useNow()
    const [filterIds, setFilterIds] = useState<readonly string[]>([])
    const [openDialog, setOpenDialog] = useState<'filter' | 'range' | null>(null)

    const period = resolvePeriod(periodChoice, today, settings)
    // An activity can be deleted while it is in the filter.
    const filterActivities = activities.filter((activity) => filterIds.includes(activity.id))
    const activityIds = filterActivities.map((activity) => activity.id)
    const query = useQuery(loadReport, { period, activityIds, nowMs })

    const { height, fontScale } = useWindowDimensions()
    const hasRoomForFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER
    const reportActions = (
        <ReportActions
            period={period}
            activityIds={activityIds}
            entryCount={query.data?.report.entryCount ?? 0}
        />
    )

    function closeDialog(): void {
        setOpenDialog(null)
    }

    return (
        <Screen
            title={t('common.tabs.reports')}
            footer={hasRoomForFooter && reportActions}
            actions={
                <>
                    <IconButton
                        icon="calendar-range"
                        label={t('reports.range.open')}
                        isActive={period.kind === 'custom'}
                        onPress={() => {
                            setOpenDialog('range')
                        }}
                    />
                    {activities.length > 1 && (
                        <IconButton
                            icon="filter-variant"
                            label={t('reports.filter.open')}
                            isActive={activityIds.length > 0}
                            onPress={() => {
                                setOpenDialog('filter')
                            }}
                        />
                    )}
                </>
            }
        >
            <PeriodSelector period={period} />
            {activityIds.length > 0 && (
                <Notice
                    icon="filter-variant"
                    message={t('reports.filter.active', {
                        names: filterActivities.map((activity) => activity.name).join(', '),
                    })}
                    action={{
                        label: t('reports.filter.clear'),
                        isInline: true,
                        onPress: () => {
                            setFilterIds([])
                        },
                    }}
                />
            )}
            <QueryView query={query}>
                {(data) => <ReportContent data={data} activityIds={activityIds} />}
            </QueryView>
            {!hasRoomForFooter && reportActions}
            {openDialog === 'filter' && (
                <ActivityFilterDialog
                    selectedIds={activityIds}
                    onApply={setFilterIds}
                    onDismiss={closeDialog}
                />
            )}
            {openDialog === 'range' && (
                <CustomRangeDialog period={period} onDismiss={closeDialog} />
            )}
        </Screen>
    )
}
