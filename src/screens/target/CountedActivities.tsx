import type { ReactNode } from 'react'
import { setActivityIncludedInTarget } from '../../actions/activities'
import { ActivityDot } from '../../components/ActivityDot'
import { Caption, Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'

/** Archived activities are listed too, because their past hours are in the balance. */
export function CountedActivities(): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const activities = useAppStore((state) => state.activities)
    if (activities.length === 0) return null

    return (
        <>
            <Section title={t('target.activities')}>
                {activities.map((activity) => (
                    <SwitchRow
                        key={activity.id}
                        title={activity.name}
                        description={activity.archived ? t('target.archivedActivity') : undefined}
                        leading={<ActivityDot color={activity.color} size={20} />}
                        isOn={activity.isIncludedInTarget}
                        onChange={(isIncludedInTarget) =>
                            void runAction((context) =>
                                setActivityIncludedInTarget(context, {
                                    id: activity.id,
                                    isIncludedInTarget,
                                }),
                            )
                        }
                    />
                ))}
            </Section>
            <Caption>{t('target.activitiesHint')}</Caption>
        </>
    )
}
