import { useState, type ReactNode } from 'react'
import type { LastRestore } from '../../actions/backupState'
import { restoreBackup } from '../../actions/restoreBackup'
import {
    previewBackupFile,
    previewReplacedData,
    type RestorePreviewResult,
} from '../../actions/restorePreview'
import { Dialog } from '../../components/Dialog'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import type { Backup } from '../../formats/backup'
import { buildCountParameters } from '../../i18n/countParameters'
import { useAppStore } from '../../store/appStore'
import type { RunProgressAction } from '../../store/useProgressAction'
import { describeRefusal } from './backupText'
import { RestorePreviewDialog } from './RestorePreviewDialog'

type RestoreSource = 'file' | 'replacedData'

const PREVIEW_ACTIONS = { file: previewBackupFile, replacedData: previewReplacedData }

interface RestoreSectionProps {
    lastRestore: LastRestore | null
    runProgressAction: RunProgressAction
}

export function RestoreSection({
    lastRestore,
    runProgressAction,
}: Readonly<RestoreSectionProps>): ReactNode {
    const localization = useLocalization()
    const { t, formatter } = localization
    const showToast = useAppStore((state) => state.showToast)
    const [dialog, setDialog] = useState<(RestorePreviewResult & { source: RestoreSource }) | null>(
        null,
    )

    function closeDialog(): void {
        setDialog(null)
    }

    async function showPreview(source: RestoreSource): Promise<void> {
        const { result } = await runProgressAction(
            t('backup.restore.checking'),
            PREVIEW_ACTIONS[source],
            t('backup.restore.readFailed'),
        )
        if (result && result.status !== 'canceled') setDialog({ ...result, source })
    }

    async function replaceData(backup: Backup, source: RestoreSource): Promise<void> {
        closeDialog()
        const { result } = await runProgressAction(
            t('backup.restore.restoring'),
            (context, onProgress) => restoreBackup(context, backup, onProgress),
        )
        if (!result) return
        showToast({
            message: t(
                `backup.restore.done.${result.isDeviceSynced ? source : 'withoutReminders'}`,
            ),
        })
    }

    return (
        <Section title={t('backup.restore.section')}>
            <ListRow
                icon="file-restore-outline"
                title={t('backup.restore.fromFile')}
                description={t('backup.restore.fromFileDescription')}
                onPress={() => void showPreview('file')}
            />
            {lastRestore && (
                <ListRow
                    icon="undo-variant"
                    title={t('backup.restore.undo')}
                    description={t('backup.restore.undoDescription', {
                        ...buildCountParameters(formatter, lastRestore.replacedEntryCount),
                        time: formatter.formatDateTime(lastRestore.restoredAt),
                    })}
                    onPress={() => void showPreview('replacedData')}
                />
            )}
            {dialog?.status === 'ready' && (
                <RestorePreviewDialog
                    title={t(`backup.preview.title.${dialog.source}`)}
                    preview={dialog.preview}
                    onConfirm={() => void replaceData(dialog.preview.backup, dialog.source)}
                    onDismiss={closeDialog}
                />
            )}
            {dialog?.status === 'refused' && (
                <Dialog
                    title={t('backup.refusal.title')}
                    message={`${describeRefusal(localization, dialog.refusal)}\n\n${t('backup.refusal.unchanged')}`}
                    actions={[{ label: t('common.ok'), onPress: closeDialog }]}
                    onDismiss={closeDialog}
                />
            )}
        </Section>
    )
}
