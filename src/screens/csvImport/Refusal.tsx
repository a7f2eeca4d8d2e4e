import type { ReactNode } from 'react'
import { MAX_FILE_MEGABYTES } from '../../actions/pickTextFile'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { formatExcerpt } from './importText'
import type { RefusalCause } from './useCsvImport'

const SPREADSHEET_APPS = ['excel', 'libreOffice', 'googleSheets'] as const

export function Refusal({ cause }: Readonly<{ cause: RefusalCause }>): ReactNode {
    const { t } = useLocalization()
    const message =
        'line' in cause
            ? t(`csvImport.fileErrors.${cause.code}`, {
                  line: cause.line,
                  value: formatExcerpt(cause.value),
              })
            : t(`csvImport.fileErrors.${cause.code}`, { megabytes: MAX_FILE_MEGABYTES })
    return (
        <>
            <EmptyState
                icon="file-alert-outline"
                title={t('csvImport.refusedTitle')}
                message={message}
            />
            {cause.code === 'notUtf8' && (
                <Section title={t('csvImport.utf8.title')}>
                    {SPREADSHEET_APPS.map((app) => (
                        <ListRow
                            key={app}
                            title={t(`csvImport.utf8.${app}`)}
                            description={t(`csvImport.utf8.${app}Hint`)}
                        />
                    ))}
                </Section>
            )}
        </>
    )
}
