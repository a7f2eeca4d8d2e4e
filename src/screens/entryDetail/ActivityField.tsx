import { useState, type ReactNode } from 'react'
import { ActivityDot } from '../../components/ActivityDot'
import { ChoiceDialog } from '../../components/ChoiceDialog'
import { PickerField } from '../../components/PickerField'
import { useLocalization } from '../../context/localization'
import { listSelectableActivities } from '../../domain/activity'
import { useAppStore } from '../../store/appStore'
import { useActivity } from '../../store/useActivity'

interface ActivityFieldProps {
    activityId: string
    storedActivityId: string
    onChange: (activityId: string) => void
}

export function ActivityField({
    activityId,
    storedActivityId,
    onChange,
}: Readonly<ActivityFieldProps>): ReactNode {
    const { t } = useLocalization()
    const activities = useAppStore((state) => state.activities)
    const [isChoosing, setIsChoosing] = useState(false)
    const activity = useActivity(activityId)

    return (
        <>
            <PickerField
                label={t('common.activity')}
                value={activity?.name ?? ''}
                leading={activity && <ActivityDot color={activity.color} />}
                onPress={() => {
                    setIsChoosing(true)
                }}
            />
            {isChoosing && (
                <ChoiceDialog
                    title={t('common.activity')}
                    choices={listSelectableActivities(activities, storedActivityId).map(
                        ({ id, name, color }) => ({ value: id, label: name, color }),
                    )}
                    value={activityId}
                    onChoose={onChange}
                    onDismiss={() => {
                        setIsChoosing(false)
                    }}
                />
            )}
        </>
    )
}
