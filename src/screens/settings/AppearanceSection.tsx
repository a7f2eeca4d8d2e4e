import type { ReactNode } from 'react'
import { updateSettings } from '../../actions/settings'
import { Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { useLocalization } from '../../context/localization'
import { useServices } from '../../context/services'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'
import { SettingChoiceRow } from './SettingChoiceRow'

/** Each language is named in itself, so that someone who cannot read the current one finds theirs. */
const LANGUAGE_CHOICES = [
    { value: 'en', label: 'English' },
    { value: 'de', label: 'Deutsch' },
] as const

export function AppearanceSection(): ReactNode {
    const { t } = useLocalization()
    const hasSystemPalette = useServices().palette.getSystemPalette('light') !== null
    const isSystemPaletteEnabled = useAppStore((state) => state.settings.isSystemPaletteEnabled)
    const runAction = useRunAction()

    return (
        <Section title={t('settings.sections.appearance')}>
            <SettingChoiceRow
                name="use24h"
                icon="clock-outline"
                title={t('settings.timeFormat.title')}
                choices={[
                    { value: null, label: t('settings.sameAsPhone') },
                    { value: false, label: t('settings.timeFormat.hours12') },
                    { value: true, label: t('settings.timeFormat.hours24') },
                ]}
            />
            <SettingChoiceRow
                name="themeMode"
                icon="theme-light-dark"
                title={t('settings.theme.title')}
                choices={[
                    { value: 'system', label: t('settings.sameAsPhone') },
                    { value: 'light', label: t('settings.theme.light') },
                    { value: 'dark', label: t('settings.theme.dark') },
                ]}
            />
            {hasSystemPalette && (
                <SwitchRow
                    icon="palette-outline"
                    title={t('settings.systemPalette.title')}
                    description={t('settings.systemPalette.description')}
                    isOn={isSystemPaletteEnabled}
                    onChange={(isOn) =>
                        void runAction((context) =>
                            updateSettings(context, { isSystemPaletteEnabled: isOn }),
                        )
                    }
                />
            )}
            <SettingChoiceRow
                name="language"
                icon="translate"
                title={t('settings.language')}
                choices={[{ value: null, label: t('settings.sameAsPhone') }, ...LANGUAGE_CHOICES]}
            />
        </Section>
    )
}
