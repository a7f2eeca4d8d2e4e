import type { ReactNode } from 'react'
import { Icon } from 'react-native-paper'
import { ActivityDot } from '../../components/ActivityDot'
import { useLocalization } from '../../context/localization'
import type { ClockState } from '../../domain/clockState'
import { formatDuration } from '../../domain/duration'
import { getTargetProgress, type Workday } from '../../domain/target'
import type { Activity } from '../../domain/types'
import { useClockCommand } from '../../store/useClockCommand'
import { useAppTheme } from '../../theme/theme'
import { ClockInButton } from './ClockInButton'
import { ProgressRing } from './ProgressRing'
import { TimerFace } from './TimerFace'

interface ClockDialProps {
    state: ClockState
    /** The activity that is running, or that clocking in would start. */
    activity: Activity
    workday: Workday
    nowMs: number
}

export function ClockDial({
    state,
    activity,
    workday,
    nowMs,
}: Readonly<ClockDialProps>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const runCommand = useClockCommand()
    const { fraction, workedMs } = getTargetProgress(workday, nowMs)

    return (
        <ProgressRing
            fraction={fraction}
            color={{ out: colors.primary, in: activity.color, onBreak: colors.outline }[state.kind]}
            accessibilityLabel={t('clock.summary.progress', {
                worked: formatDuration(workedMs),
                target: formatDuration(workday.targetMs),
            })}
            contentKey={state.kind}
        >
            {state.kind === 'out' && (
                <ClockInButton
                    onPress={() => void runCommand({ kind: 'clockIn', activityId: activity.id })}
                />
            )}
            {state.kind === 'in' && (
                <TimerFace
                    title={activity.name}
                    symbol={<ActivityDot color={activity.color} />}
                    startAt={state.startAt}
                    hasLocation={state.entry.locationStatus === 'captured'}
                />
            )}
            {state.kind === 'onBreak' && (
                <TimerFace
                    title={t('clock.onBreak')}
                    symbol={<Icon source="coffee-outline" size={20} color={colors.primary} />}
                    startAt={state.startAt}
                    hasLocation={state.entry.outLocationStatus === 'captured'}
                />
            )}
        </ProgressRing>
    )
}
