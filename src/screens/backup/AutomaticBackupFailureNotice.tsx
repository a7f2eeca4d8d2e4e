import type { ReactNode } from 'react'
import { enableAutomaticBackup, runAutomaticBackup } from '../../actions/automaticBackup'
import type { AutomaticBackupFailure } from '../../actions/backupState'
import { Notice } from '../../components/Notice'
import { useLocalization } from '../../context/localization'
import type { RunProgressAction } from '../../store/useProgressAction'

const RECOVERY_ACTIONS = {
    storageFull: { labelKey: 'common.retry', action: runAutomaticBackup },
    writeFailed: { labelKey: 'backup.automatic.pickDirectory', action: enableAutomaticBackup },
} as const

interface AutomaticBackupFailureNoticeProps {
    failure: AutomaticBackupFailure
    runProgressAction: RunProgressAction
}

export function AutomaticBackupFailureNotice({
    failure,
    runProgressAction,
}: Readonly<AutomaticBackupFailureNoticeProps>): ReactNode {
    const { t } = useLocalization()
    const { labelKey, action } = RECOVERY_ACTIONS[failure]
    return (
        <Notice
            tone="error"
            message={t(`backup.automatic.failure.${failure}`)}
            action={{
                label: t(labelKey),
                onPress: () => void runProgressAction(t('backup.creating'), action),
            }}
        />
    )
}
