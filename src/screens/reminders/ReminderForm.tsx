import { useState, type ReactNode } from 'react'
import type { LimitExceeded } from '../../actions/alertState'
import { requestNotificationPermission } from '../../actions/notificationPermission'
import { deleteReminder, saveReminder } from '../../actions/reminders'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { Dialog } from '../../components/Dialog'
import { FormScreen } from '../../components/FormScreen'
import { IconButton } from '../../components/IconButton'
import { useLocalization } from '../../context/localization'
import {
    findReminderFieldError,
    normalizeReminderFields,
    type ReminderFields,
} from '../../domain/reminder'
import type { Reminder } from '../../domain/types'
import { useRunAction } from '../../store/useRunAction'
import { ReminderInputs, type ReminderDraft } from './ReminderInputs'
import { usePermissionRequest } from './usePermissionRequest'

const DEFAULT_FIELDS: ReminderFields = {
    label: '',
    kind: 'clockIn',
    hour: 9,
    minute: 0,
    weekdays: [1, 2, 3, 4, 5],
    delivery: 'notification',
}

function toDraft({ label, kind, hour, minute, weekdays, delivery }: ReminderFields): ReminderDraft {
    return { label, kind, weekdays, delivery, time: { hour, minute } }
}

function toFields({ time, ...fields }: ReminderDraft): ReminderFields | null {
    return time && normalizeReminderFields({ ...fields, hour: time.hour, minute: time.minute })
}

/** A null `reminder` adds one. */
export function ReminderForm({ reminder }: Readonly<{ reminder: Reminder | null }>): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const requestPermission = usePermissionRequest()
    const initialDraft = toDraft(reminder ?? DEFAULT_FIELDS)
    const [draft, setDraft] = useState(initialDraft)
    const [limitRefusal, setLimitRefusal] = useState<LimitExceeded | null>(null)
    const [deletionStep, setDeletionStep] = useState<'confirming' | 'deleted' | null>(null)
    const fields = toFields(draft)
    const isEnabled = reminder?.enabled ?? true

    async function saveDraft(): Promise<boolean> {
        if (fields === null) return false
        const { result } = await runAction((context) =>
            saveReminder(context, { id: reminder?.id ?? null, fields }),
        )
        if (result?.status === 'limitExceeded') setLimitRefusal(result)
        if (result?.status !== 'saved') return false
        if (isEnabled) await requestPermission(requestNotificationPermission)
        return true
    }

    async function confirmDeletion(id: string): Promise<void> {
        const { isSuccess } = await runAction((context) => deleteReminder(context, id))
        setDeletionStep(isSuccess ? 'deleted' : null)
    }

    function dismissLimitRefusal(): void {
        setLimitRefusal(null)
    }

    return (
        <FormScreen
            title={t(reminder ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')}
            actions={
                reminder && (
                    <IconButton
                        icon="trash-can-outline"
                        label={t('reminders.editor.delete')}
                        onPress={() => {
                            setDeletionStep('confirming')
                        }}
                    />
                )
            }
            isDirty={JSON.stringify(fields) !== JSON.stringify(toFields(initialDraft))}
            isSaveDisabled={fields === null || findReminderFieldError(fields) !== null}
            isFinished={deletionStep === 'deleted'}
            onSave={saveDraft}
        >
            <ReminderInputs
                draft={draft}
                isEnabled={isEnabled}
                onChange={(changes) => {
                    setDraft({ ...draft, ...changes })
                }}
            />
            {limitRefusal && (
                <Dialog
                    title={t('reminders.editor.limitTitle')}
                    message={t('reminders.limitExceeded', { ...limitRefusal })}
                    actions={[{ label: t('common.ok'), onPress: dismissLimitRefusal }]}
                    onDismiss={dismissLimitRefusal}
                />
            )}
            {reminder && deletionStep === 'confirming' && (
                <ConfirmDialog
                    isDestructive
                    title={t('reminders.editor.deleteTitle')}
                    message={t('reminders.editor.deleteMessage')}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => void confirmDeletion(reminder.id)}
                    onDismiss={() => {
                        setDeletionStep(null)
                    }}
                />
            )}
        </FormScreen>
    )
}
