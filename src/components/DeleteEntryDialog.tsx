import type { ReactNode } from 'react'
import { deleteEntry } from '../actions/deleteEntry'
import { useLocalization } from '../context/localization'
import type { TimeEntry } from '../domain/types'
import { describeEntryTimes } from '../i18n/entryTimes'
import { useAppStore } from '../store/appStore'
import { useActivity } from '../store/useActivity'
import { useRunAction } from '../store/useRunAction'
import { ConfirmDialog } from './ConfirmDialog'

interface DeleteEntryDialogProps {
    entry: TimeEntry
    /** Called when the user cancels or confirms. */
    onDismiss: () => void
    onDeleted?: () => void
}

export function DeleteEntryDialog({
    entry,
    onDismiss,
    onDeleted,
}: Readonly<DeleteEntryDialogProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const runAction = useRunAction()
    const showToast = useAppStore((state) => state.showToast)
    const activity = useActivity(entry.activityId)

    async function confirmDeletion(): Promise<void> {
        onDismiss()
        const { isSuccess } = await runAction(
            (context) => deleteEntry(context, entry.id),
            t('entryForm.delete.failed'),
        )
        if (!isSuccess) return
        showToast({ message: t('entryForm.delete.done') })
        onDeleted?.()
    }

    return (
        <ConfirmDialog
            isDestructive
            title={t('entryForm.delete.title')}
            message={t('entryForm.delete.message', {
                activity: activity?.name ?? '',
                times: describeEntryTimes(localization, entry),
            })}
            confirmLabel={t('common.delete')}
            onConfirm={() => void confirmDeletion()}
            onDismiss={onDismiss}
        />
    )
}
