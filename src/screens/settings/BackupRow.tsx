import type { ReactNode } from 'react'
import { loadBackupStatus } from '../../actions/backupState'
import { LinkRow } from '../../components/LinkRow'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'
import { describeLastBackup } from '../backup/backupText'

export function BackupRow(): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const today = useAppStore((state) => state.today)
    const status = useQuery(loadBackupStatus).data
    const hasFailed = Boolean(status?.automaticBackup?.failure)
    const lastBackupText = status && describeLastBackup(localization, status.lastBackupAt, today)

    return (
        <LinkRow
            icon="content-save-outline"
            title={t('backup.title')}
            description={hasFailed ? t('backup.automatic.failed') : lastBackupText}
            hasError={hasFailed}
            href="/backup"
        />
    )
}
