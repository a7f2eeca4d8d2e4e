import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useLocalization } from '../../context/localization'
import { MessageScreen } from './MessageScreen'

export function NotFoundScreen(): ReactNode {
    const { t } = useLocalization()
    return (
        <MessageScreen
            icon="map-marker-question-outline"
            title={t('common.notFound.title')}
            message={t('common.notFound.message')}
            action={{
                label: t('common.goToClock'),
                onPress: () => {
                    router.dismissTo('/')
                },
            }}
        />
    )
}
