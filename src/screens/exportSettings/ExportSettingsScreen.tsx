import { useState, type ReactNode } from 'react'
import { updateSettings } from '../../actions/settings'
import { FormScreen } from '../../components/FormScreen'
import { Caption, Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import { MAX_EXPORT_NAME_LENGTH } from '../../domain/limits'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'

export function ExportSettingsScreen(): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const settings = useAppStore((state) => state.settings)
    const [nameText, setNameText] = useState(settings.exportName)
    const [isLocationExported, setIsLocationExported] = useState(settings.isLocationExported)
    const [isAmountExported, setIsAmountExported] = useState(settings.isAmountExported)

    const exportName = nameText.trim()
    const isDirty =
        exportName !== settings.exportName ||
        isLocationExported !== settings.isLocationExported ||
        isAmountExported !== settings.isAmountExported

    async function saveSettings(): Promise<boolean> {
        const { isSuccess } = await runAction((context) =>
            updateSettings(context, { exportName, isLocationExported, isAmountExported }),
        )
        return isSuccess
    }

    return (
        <FormScreen
            title={t('exportSettings.title')}
            navigation="back"
            isDirty={isDirty}
            onSave={saveSettings}
        >
            <TextField
                label={t('exportSettings.name')}
                hint={t('exportSettings.nameHint')}
                value={nameText}
                maxLength={MAX_EXPORT_NAME_LENGTH}
                autoCapitalize="words"
                autoComplete="name"
                onChangeText={setNameText}
            />
            <Section title={t('exportSettings.contents')}>
                <SwitchRow
                    icon="map-marker-outline"
                    title={t('exportSettings.locations')}
                    description={t('exportSettings.locationsDescription')}
                    isOn={isLocationExported}
                    onChange={setIsLocationExported}
                />
                <SwitchRow
                    icon="cash"
                    title={t('exportSettings.amounts')}
                    description={t('exportSettings.amountsDescription')}
                    isOn={isAmountExported}
                    onChange={setIsAmountExported}
                />
            </Section>
            <Caption>{t('exportSettings.privateNotes')}</Caption>
        </FormScreen>
    )
}
