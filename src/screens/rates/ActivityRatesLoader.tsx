import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { loadActivityRates, type ActivityRates } from '../../actions/payRates'
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen'
import { useLocalization } from '../../context/localization'
import type { Activity } from '../../domain/types'
import { useActivity } from '../../store/useActivity'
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
    const activity = useActivity(activityId)
    const query = useQuery(loadActivityRates, { activityId })

    return activity && query.status === 'ready' ? (
        <>{children(activity, query.data)}</>
    ) : (
        <QueryFallbackScreen
            title={t('pay.title')}
            navigation="back"
            query={query}
            emptyState={{
                icon: 'help-circle-outline',
                title: t('activities.missing'),
                message: t('pay.missingActivityMessage'),
                action: {
                    label: t('activities.title'),
                    onPress: () => {
                        router.dismissTo('/activities')
                    },
                },
            }}
        />
    )
}
