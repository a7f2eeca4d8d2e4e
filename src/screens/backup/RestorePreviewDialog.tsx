import type { ReactNode } from 'react'
import type { RestorePreview } from '../../actions/restorePreview'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { Notice } from '../../components/Notice'
import { useLocalization } from '../../context/localization'
import { buildCountParameters } from '../../i18n/countParameters'
import { SummaryComparison } from './SummaryComparison'

interface RestorePreviewDialogProps {
    title: string
    preview: RestorePreview
    onConfirm: () => void
    onDismiss: () => void
}

export function RestorePreviewDialog({
    preview,
    ...dialogProps
}: Readonly<RestorePreviewDialogProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const { backup, backupSummary, currentSummary, newerEntryCount } = preview

    return (
        <ConfirmDialog
            {...dialogProps}
            isDestructive
            message={t('backup.preview.message', {
                time: formatter.formatDateTime(backup.createdAt),
            })}
            confirmLabel={t('backup.preview.confirm')}
        >
            {newerEntryCount > 0 && (
                <Notice
                    tone="error"
                    message={t(
                        'backup.preview.newerEntries',
                        buildCountParameters(formatter, newerEntryCount),
                    )}
                />
            )}
            <SummaryComparison current={currentSummary} restored={backupSummary} />
            {backupSummary.hasOpenEntry && <Notice message={t('backup.preview.openEntry')} />}
        </ConfirmDialog>
    )
}
