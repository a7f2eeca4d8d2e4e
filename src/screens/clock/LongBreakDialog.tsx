import type { ReactNode } from 'react'
import { Dialog } from '../../components/Dialog'
import { useLocalization } from '../../context/localization'
import { formatDuration } from '../../domain/duration'
import { useAppStore } from '../../store/appStore'
import { useClockCommand } from '../../store/useClockCommand'

interface LongBreakDialogProps {
    breakStartAt: number
    nowMs: number
    /** The activity to resume. */
    activityId: string
    onDismiss: () => void
}

/** Ending the shift would drop the hours of someone who went back to work without resuming. */
export function LongBreakDialog({
    breakStartAt,
    nowMs,
    activityId,
    onDismiss,
}: Readonly<LongBreakDialogProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const setClockPrompt = useAppStore((state) => state.setClockPrompt)
    const runCommand = useClockCommand()

    return (
        <Dialog
            title={t('clock.longBreak.title')}
            message={t('clock.longBreak.message', {
                duration: formatDuration(nowMs - breakStartAt),
                time: formatter.formatTime(breakStartAt),
            })}
            onDismiss={onDismiss}
            actions={[
                {
                    label: t('clock.longBreak.endShift'),
                    onPress: () => void runCommand({ kind: 'clockOut' }),
                },
                {
                    label: t('clock.longBreak.resume'),
                    onPress: () => {
                        setClockPrompt({ kind: 'clockInEarlier', activityId })
                    },
                },
            ]}
        />
    )
}
