import type { ReactNode } from 'react'
import { loadActivityUsage } from '../../actions/activities'
import { ActivityChips } from '../../components/ActivityChips'
import { Chip } from '../../components/Chip'
import { useLocalization } from '../../context/localization'
import { listActiveActivities } from '../../domain/activity'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'

interface ActivityFilterProps {
    selectedIds: readonly string[]
    onChange: (activityIds: string[]) => void
}

/** Offers the active activities, then the archived ones that have entries. */
export function ActivityFilter({
    selectedIds,
    onChange,
}: Readonly<ActivityFilterProps>): ReactNode {
    const { t } = useLocalization()
    const activities = useAppStore((state) => state.activities)
    const usage = useQuery(loadActivityUsage).data
    const archivedActivities = activities.filter(
        ({ id, archived }) =>
            archived && (selectedIds.includes(id) || usage?.lastUseByActivityId.has(id)),
    )

    return (
        <ActivityChips
            role="checkbox"
            activities={[...listActiveActivities(activities), ...archivedActivities]}
            selectedIds={selectedIds}
            onPress={(activityId) => {
                onChange(
                    selectedIds.includes(activityId)
                        ? selectedIds.filter((id) => id !== activityId)
                        : [...selectedIds, activityId],
                )
            }}
            leading={
                <Chip
                    role="checkbox"
                    label={t('entries.all')}
                    isSelected={selectedIds.length === 0}
                    onPress={() => {
                        onChange([])
                    }}
                />
            }
        />
    )
}
