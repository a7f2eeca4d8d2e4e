import type { ReactNode } from 'react'
import { ChoiceDialog } from '../../components/ChoiceDialog'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { useLocalization } from '../../context/localization'
import { createActivityNameLookup, listActiveActivities } from '../../domain/activity'
import { getLocalDate } from '../../domain/localDate'
import type { TimeEntry } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import type { ClockPrompt } from '../../store/clockPrompt'
import { useClockCommand } from '../../store/useClockCommand'
import { EarlierTimeDialog } from './EarlierTimeDialog'
import { formatSince } from './formatSince'

interface WorkPromptDialogProps {
    prompt: ClockPrompt
    openEntry: TimeEntry
    onDismiss: () => void
}

/** Shows `prompt` if it applies while clocked in. */
export function WorkPromptDialog({
    prompt,
    openEntry,
    onDismiss,
}: Readonly<WorkPromptDialogProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const runCommand = useClockCommand()
    const activities = useAppStore((state) => state.activities)
    const today = useAppStore((state) => state.today)

    const { activityId, startAt } = openEntry
    const getActivityName = createActivityNameLookup(activities)
    const clockOutProps = {
        message: t('clock.clockedInSince', {
            activity: getActivityName(activityId),
            since: formatSince(localization, startAt, today),
        }),
        confirmLabel: t('common.clockOut'),
        onDismiss,
    }
    const earlierProps = {
        ...clockOutProps,
        timeLabel: t('entryForm.end'),
        entryStartAt: startAt,
        createCommand: (endAt: number) => ({ kind: 'clockOutEarlier' as const, endAt }),
    }

    return (
        <>
            {prompt.kind === 'reminder' && prompt.reminderKind === 'clockOut' && (
                <ConfirmDialog
                    {...clockOutProps}
                    title={t('clock.reminder.clockOutTitle')}
                    cancelLabel={t('clock.reminder.notNow')}
                    onConfirm={() => void runCommand({ kind: 'clockOut' })}
                />
            )}
            {prompt.kind === 'clockOutEarlier' && (
                <EarlierTimeDialog {...earlierProps} title={t('clock.earlier.clockOut')} />
            )}
            {prompt.kind === 'overlongEntry' && (
                <EarlierTimeDialog
                    {...earlierProps}
                    title={t('clock.overlong.title')}
                    cancelLabel={t('clock.overlong.stillWorking')}
                    // A suggested time could be confirmed unread and end up on a timesheet.
                    initialInput={{ date: getLocalDate(startAt), time: null, occurrence: null }}
                />
            )}
            {prompt.kind === 'switchActivity' && (
                <ChoiceDialog
                    title={t('clock.switchActivity')}
                    message={t('clock.switchMessage')}
                    choices={listActiveActivities(activities).map(({ id, name, color }) => ({
                        value: id,
                        label: name,
                        color,
                    }))}
                    value={activityId}
                    onChoose={(chosenId) =>
                        void runCommand({ kind: 'switchActivity', activityId: chosenId })
                    }
                    onDismiss={onDismiss}
                />
            )}
        </>
    )
}
