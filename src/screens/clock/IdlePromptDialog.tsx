import type { ReactNode } from 'react'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { useLocalization } from '../../context/localization'
import { createActivityNameLookup, getDefaultActivity } from '../../domain/activity'
import { getPreferredActivityId, type ClockState } from '../../domain/clockState'
import { getEffectiveEndAt } from '../../domain/entry'
import { useAppStore } from '../../store/appStore'
import type { ClockPrompt } from '../../store/clockPrompt'
import { useClockCommand } from '../../store/useClockCommand'
import { EarlierTimeDialog } from './EarlierTimeDialog'
import { LongBreakDialog } from './LongBreakDialog'

interface IdlePromptDialogProps {
    prompt: ClockPrompt
    state: ClockState
    nowMs: number
    onDismiss: () => void
}

/** Shows `prompt` if it applies while clocked out or on a break. */
export function IdlePromptDialog({
    prompt,
    state,
    nowMs,
    onDismiss,
}: Readonly<IdlePromptDialogProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const runCommand = useClockCommand()
    const activities = useAppStore((store) => store.activities)
    const lastActivityId = useAppStore((store) => store.settings.lastActivityId)

    const getActivityName = createActivityNameLookup(activities)
    const defaultActivity = getDefaultActivity(
        activities,
        getPreferredActivityId(state, lastActivityId),
    )
    const isOnBreak = state.kind === 'onBreak'
    const confirmLabel = t(isOnBreak ? 'common.resume' : 'common.clockIn')

    return (
        <>
            {prompt.kind === 'reminder' && prompt.reminderKind === 'clockIn' && (
                <ConfirmDialog
                    title={t(
                        isOnBreak ? 'clock.reminder.resumeTitle' : 'clock.reminder.clockInTitle',
                    )}
                    message={
                        defaultActivity
                            ? t('clock.reminder.clockInMessage', { activity: defaultActivity.name })
                            : t('clock.refused.noActiveActivity')
                    }
                    confirmLabel={confirmLabel}
                    cancelLabel={t('clock.reminder.notNow')}
                    isConfirmDisabled={defaultActivity === null}
                    onConfirm={() => void runCommand({ kind: 'clockIn' })}
                    onDismiss={onDismiss}
                />
            )}
            {prompt.kind === 'futureEntry' && (
                <ConfirmDialog
                    title={t('clock.futureEntry.title')}
                    message={t('clock.futureEntry.message', {
                        activity: getActivityName(prompt.entry.activityId),
                        time: formatter.formatTime(getEffectiveEndAt(prompt.entry, nowMs)),
                    })}
                    confirmLabel={t('clock.futureEntry.confirm')}
                    onConfirm={() =>
                        void runCommand({
                            kind: 'clockIn',
                            activityId: prompt.activityId,
                            shouldEndFutureEntry: true,
                        })
                    }
                    onDismiss={onDismiss}
                />
            )}
            {prompt.kind === 'longBreak' && isOnBreak && (
                <LongBreakDialog
                    breakStartAt={state.startAt}
                    nowMs={nowMs}
                    activityId={prompt.activityId}
                    onDismiss={onDismiss}
                />
            )}
            {prompt.kind === 'clockInEarlier' && (
                <EarlierTimeDialog
                    title={t(isOnBreak ? 'clock.earlier.resume' : 'clock.earlier.clockIn')}
                    message={t('clock.earlier.clockInMessage', {
                        activity: getActivityName(prompt.activityId),
                    })}
                    timeLabel={t('entryForm.start')}
                    confirmLabel={confirmLabel}
                    createCommand={(startAt) => ({
                        kind: 'clockInEarlier',
                        startAt,
                        activityId: prompt.activityId,
                    })}
                    onDismiss={onDismiss}
                />
            )}
        </>
    )
}
