import { useState, type ReactNode } from 'react'
import licenses from '../../../assets/licenses.json'
import { Dialog } from '../../components/Dialog'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'

type LicensedPackage = (typeof licenses.packages)[number]

function getLicenseText({ paragraphIndexes }: LicensedPackage): string {
    return paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')
}

/** The router evaluates this module, and so the license data, when the route first opens. */
export function LicensesScreen(): ReactNode {
    const { t } = useLocalization()
    const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null)

    function closeLicense(): void {
        setOpenPackage(null)
    }

    return (
        <Screen title={t('about.licenses')} navigation="back">
            <Caption>{t('about.licensesIntro')}</Caption>
            <Section>
                {licenses.packages.map((licensedPackage) => (
                    <ListRow
                        key={licensedPackage.name}
                        title={licensedPackage.name}
                        description={licensedPackage.license}
                        onPress={() => {
                            setOpenPackage(licensedPackage)
                        }}
                    />
                ))}
            </Section>
            {openPackage && (
                <Dialog
                    title={openPackage.name}
                    message={getLicenseText(openPackage)}
                    actions={[{ label: t('common.close'), onPress: closeLicense }]}
                    onDismiss={closeLicense}
                />
            )}
        </Screen>
    )
}
