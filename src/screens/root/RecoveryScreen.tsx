import type { ReactNode } from 'react'
import { useServices } from '../../context/services'
import { ThemeProvider } from '../../context/ThemeProvider'
import { createLocalization } from '../../i18n/localization'
import type { LaunchFailure } from '../../store/launch'
import { MessageScreen } from './MessageScreen'

/** Follows the device's language and theme, because the settings cannot be read. */
export function RecoveryScreen({
    failure,
    onRetry,
}: Readonly<{ failure: LaunchFailure; onRetry: () => void }>): ReactNode {
    const { t } = createLocalization(
        { language: null, use24h: null },
        useServices().locale.getLocale(),
    )
    return (
        <ThemeProvider themeMode="system" isSystemPaletteEnabled>
            <MessageScreen
                icon={failure === 'tooNew' ? 'update' : 'database-alert-outline'}
                title={t(`common.recovery.${failure}Title`)}
                message={t(`common.recovery.${failure}Message`)}
                action={{ label: t('common.retry'), onPress: onRetry }}
            />
        </ThemeProvider>
    )
}
