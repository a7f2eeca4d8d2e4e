import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { startDeviceSync } from '../../actions/deviceSync'
import { claimResponse, finishResponse, snoozeReminder } from '../../actions/notificationResponse'
import { useLocalization } from '../../context/localization'
import { REMINDER_KIND_BY_CATEGORY, type NotificationResponse } from '../../domain/notification'
import { useActionContext, useAppStore } from '../../store/appStore'
import { useClockCommand } from '../../store/useClockCommand'
import { useReminderPrompt } from '../../store/useReminderPrompt'
import { useRunAction } from '../../store/useRunAction'

function useResponseHandler(): (response: NotificationResponse) => Promise<void> {
    const { t, formatter } = useLocalization()
    const showToast = useAppStore((state) => state.showToast)
    const runAction = useRunAction()
    const runClockCommand = useClockCommand()
    const promptForReminder = useReminderPrompt()

    async function handleSnooze(sourceId: string): Promise<void> {
        const { result } = await runAction((context) => snoozeReminder(context, sourceId))
        if (result === undefined) return
        showToast({
            message:
                result.status === 'snoozed'
                    ? t('reminders.snooze.snoozed', { time: formatter.formatTime(result.fireAt) })
                    : t(`reminders.snooze.${result.status}`),
        })
    }

    async function runResponse({
        sourceId,
        category,
        button,
    }: NotificationResponse): Promise<void> {
        if (button === 'snooze') return handleSnooze(sourceId)
        router.dismissTo('/')
        const reminderKind = REMINDER_KIND_BY_CATEGORY[category]
        if (button !== null) await runClockCommand({ kind: button })
        else if (reminderKind !== null) await promptForReminder(reminderKind)
    }

    return async (response) => {
        const { result: isNew } = await runAction((context) => claimResponse(context, response))
        // A plain tap writes nothing, so it goes ahead even if the claim could not be stored.
        const shouldRun = isNew ?? response.button === null
        if (!shouldRun) return
        await runResponse(response)
        await runAction((context) => finishResponse(context, response), t('reminders.syncFailed'))
    }
}

/** Keeps the device's notifications in step with the data, and handles taps on them. Mount it once. */
export function useNotifications(): void {
    const { t } = useLocalization()
    const context = useActionContext()
    const showToast = useAppStore((state) => state.showToast)
    const handleResponse = useResponseHandler()

    const onResponse = useEffectEvent(
        (response: NotificationResponse) => void handleResponse(response),
    )
    const onSyncFailure = useEffectEvent(() => {
        showToast({ message: t('reminders.syncFailed') })
    })

    useEffect(() => context.services.scheduler.subscribe(onResponse), [context])
    useEffect(() => startDeviceSync(context, onSyncFailure), [context])
}
