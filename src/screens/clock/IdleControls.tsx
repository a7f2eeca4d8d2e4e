import { router } from 'expo-router'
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
    activities: readonly Activity[]
    activityId: string
    onPickActivity: (activityId: string) => void
}

/** The controls while no entry is open: clocked out, or on a break. */
export function IdleControls({
    isOnBreak,
    activities,
    activityId,
    onPickActivity,
}: Readonly<IdleControlsProps>): ReactNode {
    const { t } = useLocalization()
    const runCommand = useClockCommand()
    const setClockPrompt = useAppStore((state) => state.setClockPrompt)

    return (
        <>
            {isOnBreak && (
                <MainButtons
                    secondary={{
                        label: t('common.endShift'),
                        onPress: () => void runCommand({ kind: 'clockOut' }),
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
                        onPress={() => {
                            router.navigate('/activities/new')
                        }}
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
