import type { ReactNode } from 'react'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'

const SOURCES = [
    { name: 'trackers', icon: 'timer-outline' },
    { name: 'simpleTimeTracker', icon: 'cellphone' },
    { name: 'sheet', icon: 'table-large' },
    { name: 'hourmark', icon: 'export-variant' },
] as const

export function ImportIntro(): ReactNode {
    const { t } = useLocalization()
    return (
        <>
            <EmptyState
                icon="file-import-outline"
                title={t('csvImport.intro.title')}
                message={t('csvImport.intro.message')}
            />
            <Section title={t('csvImport.intro.sourcesTitle')}>
                {SOURCES.map(({ name, icon }) => (
                    <ListRow
                        key={name}
                        icon={icon}
                        title={t(`csvImport.intro.${name}`)}
                        description={t(`csvImport.intro.${name}Hint`)}
                    />
                ))}
            </Section>
            <Caption>{t('csvImport.intro.timeZoneHint')}</Caption>
        </>
    )
}
