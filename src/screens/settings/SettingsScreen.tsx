import type { ReactNode } from 'react'
import { LinkRow } from '../../components/LinkRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { AppearanceSection } from './AppearanceSection'
import { BackupRow } from './BackupRow'
import { ReportsSection } from './ReportsSection'
import { TrackingSection } from './TrackingSection'

export function SettingsScreen(): ReactNode {
    const { t } = useLocalization()
    return (
        <Screen title={t('common.tabs.settings')}>
            <TrackingSection />
            <ReportsSection />
            <Section title={t('settings.sections.shortcuts')}>
                <LinkRow
                    href="/clock-alerts"
                    icon="timer-alert-outline"
                    title={t('reminders.alerts.title')}
                    description={t('reminders.alerts.summary')}
                />
                <LinkRow
                    href="/automation"
                    icon="nfc"
                    title={t('automation.title')}
                    description={t('automation.summary')}
                />
            </Section>
            <AppearanceSection />
            <Section title={t('settings.sections.data')}>
                <BackupRow />
                <LinkRow
                    href="/import"
                    icon="file-import-outline"
                    title={t('csvImport.title')}
                    description={t('settings.csvImport')}
                />
                <LinkRow
                    isDestructive
                    href="/delete-data"
                    icon="delete-forever-outline"
                    title={t('deletion.title')}
                />
            </Section>
            <Section>
                <LinkRow href="/about" icon="information-outline" title={t('about.title')} />
            </Section>
        </Screen>
    )
}
