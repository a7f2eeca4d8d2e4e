import type { ReactNode } from 'react'
import { disableAutomaticBackup, enableAutomaticBackup } from '../../actions/automaticBackup'
import type { BackupStatus } from '../../actions/backupState'
import { ListRow } from '../../components/ListRow'
import { Caption, Section } from '../../components/Section'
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

    return (
        <>
            <Section title={t('backup.automatic.section')}>
                <SwitchRow
                    icon="autorenew"
                    title={t('backup.automatic.toggle')}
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
            <Caption>{t('backup.automatic.description')}</Caption>
        </>
    )
}
