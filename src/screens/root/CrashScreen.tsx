import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactNode } from 'react'
import { useLocalization } from '../../context/localization'
import { MessageScreen } from './MessageScreen'

export function CrashScreen({ retry }: Readonly<ErrorBoundaryProps>): ReactNode {
    const { t } = useLocalization()
    return (
        <MessageScreen
            icon="alert-circle-outline"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{ label: t('common.retry'), onPress: () => void retry() }}
        />
    )
}
