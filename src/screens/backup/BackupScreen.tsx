import type { ReactNode } from 'react'
import { loadBackupStatus } from '../../actions/backupState'
import { ProgressDialog } from '../../components/ProgressDialog'
import { QueryView } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { useLocalization } from '../../context/localization'
import { useProgressAction } from '../../store/useProgressAction'
import { useQuery } from '../../store/useQuery'
import { AutomaticBackupFailureNotice } from './AutomaticBackupFailureNotice'
import { AutomaticBackupSection } from './AutomaticBackupSection'
import { BackupFileCard } from './BackupFileCard'
import { RestoreSection } from './RestoreSection'

export function BackupScreen(): ReactNode {
    const { t } = useLocalization()
    const statusQuery = useQuery(loadBackupStatus)
    const { progressDialogProps, runProgressAction } = useProgressAction()

    return (
        <Screen title={t('backup.title')} navigation="back">
            <QueryView query={statusQuery}>
                {(status) => (
                    <>
                        {status.automaticBackup?.failure && (
                            <AutomaticBackupFailureNotice
                                failure={status.automaticBackup.failure}
                                runProgressAction={runProgressAction}
                            />
                        )}
                        <BackupFileCard
                            lastBackupAt={status.lastBackupAt}
                            runProgressAction={runProgressAction}
                        />
                        {status.isAutomaticBackupSupported && (
                            <AutomaticBackupSection
                                automaticBackup={status.automaticBackup}
                                runProgressAction={runProgressAction}
                            />
                        )}
                        <RestoreSection
                            lastRestore={status.lastRestore}
                            runProgressAction={runProgressAction}
                        />
                    </>
                )}
            </QueryView>
            {progressDialogProps && <ProgressDialog {...progressDialogProps} />}
        </Screen>
    )
}
