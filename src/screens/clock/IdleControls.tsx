import type { ReactNode } from 'react'
import { ActivityChips } from '../../components/ActivityChips'
import { Chip } from '../../components/Chip'
import { useLocalization } from '../../context/localization'
import type { Activity } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useClockCommand } from '../../store/useClockCommand'
import { MainButtons, TextButtons } from './ButtonRows'

interface IdleControlsProps {
    isOnBreak: boolean
    isLongBreak: boolean
    activities: readonly Activity[]
    activityId: string
    onPickActivity: (activityId: string) => void
    onAddActivity: () => void
}

/** The controls while no entry is open: clocked out, or on a break. */
export function IdleControls({
    isOnBreak,
    isLongBreak,
    activities,
    activityId,
    onPickActivity,
    onAddActivity,
}: Readonly<IdleControlsProps>): ReactNode {
    const { t } = useLocalization()
    const runCommand = useClockCommand()
    const setClockPrompt = useAppStore((state) => state.setClockPrompt)

    function endShift(): void {
        if (isLongBreak) setClockPrompt({ kind: 'longBreak', activityId })
        else void runCommand({ kind: 'clockOut' })
    }

    return (
        <>
            {isOnBreak && (
                <MainButtons
                    secondary={{
                        label: t('common.endShift'),
                        onPress: endShift,
                    }}
                    primary={{
                        label: t('common.resume'),
                        icon: 'play',
                        onPress: () => void runCommand({ kind: 'resume', activityId }),
                    }}
                />
            )}
            <ActivityChips
                activities={activities}
                selectedIds={[activityId]}
                onPress={onPickActivity}
                trailing={
                    <Chip
                        icon="plus"
                        label={t('clock.newActivity')}
                        accessibilityLabel={t('clock.addActivity')}
                        onPress={onAddActivity}
                    />
                }
            />
            <TextButtons
                buttons={[
                    {
                        label: t(isOnBreak ? 'clock.earlier.resume' : 'clock.earlier.clockIn'),
                        icon: 'history',
                        onPress: () => {
                            setClockPrompt({ kind: 'clockInEarlier', activityId })
                        },
                    },
                ]}
            />
        </>
    )
}
