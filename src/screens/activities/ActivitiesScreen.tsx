import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { loadActivityUsage, type ActivityUsage } from '../../actions/activities'
import { ActivityDot } from '../../components/ActivityDot'
import { EmptyState } from '../../components/EmptyState'
import { Fab } from '../../components/Fab'
import { ListRow } from '../../components/ListRow'
import { QueryView } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { listActiveActivities } from '../../domain/activity'
import { getLocalDate } from '../../domain/localDate'
import type { Activity } from '../../domain/types'
import type { Localization } from '../../i18n/localization'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'

function describeUsage(
    { t, formatter }: Localization,
    activityId: string,
    usage: ActivityUsage,
): string {
    if (activityId === usage.runningActivityId) return t('activities.running')
    const lastUseAt = usage.lastUseByActivityId.get(activityId)
    if (lastUseAt === undefined) return t('activities.unused')
    return t('activities.lastUsed', { date: formatter.formatDate(getLocalDate(lastUseAt), 'date') })
}

function ActivityRows({
    activities,
    usage,
}: Readonly<{ activities: readonly Activity[]; usage: ActivityUsage }>): ReactNode {
    const localization = useLocalization()
    return activities.map(({ id, name, color }) => (
        <ListRow
            key={id}
            hasChevron
            title={name}
            description={describeUsage(localization, id, usage)}
            leading={<ActivityDot color={color} size={20} />}
            onPress={() => {
                router.navigate({ pathname: '/activities/[id]', params: { id } })
            }}
        />
    ))
}

export function ActivitiesScreen(): ReactNode {
    const { t } = useLocalization()
    const activities = useAppStore((state) => state.activities)
    const query = useQuery(loadActivityUsage)
    const activeActivities = listActiveActivities(activities)
    const archivedActivities = activities.filter((activity) => activity.archived)

    return (
        <Screen
            title={t('activities.title')}
            navigation="back"
            fab={
                <Fab
                    label={t('activities.add')}
                    onPress={() => {
                        router.navigate('/activities/new')
                    }}
                />
            }
        >
            <QueryView query={query}>
                {(usage) => (
                    <>
                        {activeActivities.length > 0 ? (
                            <Section>
                                <ActivityRows activities={activeActivities} usage={usage} />
                            </Section>
                        ) : (
                            <EmptyState
                                icon="shape-outline"
                                title={t('activities.empty.title')}
                                message={t('activities.empty.message')}
                            />
                        )}
                        {archivedActivities.length > 0 && (
                            <>
                                <Section title={t('activities.archivedHeading')}>
                                    <ActivityRows activities={archivedActivities} usage={usage} />
                                </Section>
                                <Caption>{t('activities.archivedHint')}</Caption>
                            </>
                        )}
                    </>
                )}
            </QueryView>
        </Screen>
    )
}
