import type { ReactNode } from 'react'
import { loadActivityRates, type ActivityRates } from '../../actions/payRates'
import { EmptyState } from '../../components/EmptyState'
import { ErrorState, LoadingState } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { useLocalization } from '../../context/localization'
import type { Activity } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'

interface ActivityRatesLoaderProps {
    activityId: string
    children: (activity: Activity, activityRates: ActivityRates) => ReactNode
}

/** Renders `children` with their data, or a screen for the loading, error or not-found state. */
export function ActivityRatesLoader({
    activityId,
    children,
}: Readonly<ActivityRatesLoaderProps>): ReactNode {
    const { t } = useLocalization()
    const activity = useAppStore((state) => state.activities.find(({ id }) => id === activityId))
    const query = useQuery(loadActivityRates, { activityId })

    return activity && query.status === 'ready' ? (
        <>{children(activity, query.data)}</>
    ) : (
        <Screen title={t('pay.title')} navigation="back">
            {query.status === 'loading' && <LoadingState />}
            {query.status === 'error' && <ErrorState onRetry={query.retry} />}
            {query.status === 'ready' && (
                <EmptyState
                    icon="help-circle-outline"
                    title={t('pay.missingActivityTitle')}
                    message={t('pay.missingActivityMessage')}
                />
            )}
        </Screen>
    )
}
