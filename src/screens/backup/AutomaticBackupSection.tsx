import type { ReactNode } from 'react'
import {
    disableAutomaticBackup,
    enableAutomaticBackup,
    runAutomaticBackup,
} from '../../actions/automaticBackup'
import type { BackupStatus } from '../../actions/backupState'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useLocalization } from '../../context/localization'
import type { RunProgressAction } from '../../store/useProgressAction'
import { useRunAction } from '../../store/useRunAction'

interface AutomaticBackupSectionProps {
    automaticBackup: BackupStatus['automaticBackup']
    runProgressAction: RunProgressAction
}

export function AutomaticBackupSection({
    automaticBackup,
    runProgressAction,
}: Readonly<AutomaticBackupSectionProps>): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()

    function pickDirectory(): void {
        void runProgressAction(t('backup.creating'), enableAutomaticBackup)
    }

    function retryBackup(): void {
        void runProgressAction(t('backup.creating'), runAutomaticBackup)
    }

    const actionByFailure = {
        storageFull: { label: t('common.retry'), onPress: retryBackup },
        writeFailed: { label: t('backup.automatic.pickDirectory'), onPress: pickDirectory },
    }

    return (
        <>
            <Section title={t('backup.automatic.section')}>
                <SwitchRow
                    icon="autorenew"
                    title={t('backup.automatic.toggle')}
                    description={t('backup.automatic.description')}
                    isOn={automaticBackup !== null}
                    onChange={(isOn) => {
                        if (isOn) pickDirectory()
                        else void runAction(disableAutomaticBackup)
                    }}
                />
                {automaticBackup && (
                    <ListRow
                        icon="folder-outline"
                        title={t('backup.automatic.directory')}
                        description={
                            automaticBackup.directory.name ?? t('backup.automatic.unnamedDirectory')
                        }
                        onPress={pickDirectory}
                    />
                )}
            </Section>
            {automaticBackup?.failure && (
                <Notice
                    tone="error"
                    message={t(`backup.automatic.failure.${automaticBackup.failure}`)}
                    action={actionByFailure[automaticBackup.failure]}
                />
            )}
        </>
    )
}
