import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { loadEntryDetail } from '../../actions/entryDetail'
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen'
import { useLocalization } from '../../context/localization'
import { useQuery } from '../../store/useQuery'
import { EntryEditor } from './EntryEditor'

export function EntryDetailScreen(): ReactNode {
    const { t } = useLocalization()
    const { id } = useLocalSearchParams<{ id: string }>()
    const query = useQuery(loadEntryDetail, { id })

    if (query.data) return <EntryEditor key={query.data.entry.id} {...query.data} />
    return (
        <QueryFallbackScreen
            title={t('entryForm.detail.title')}
            navigation="back"
            query={query}
            emptyState={{
                icon: 'clock-remove-outline',
                title: t('entryForm.detail.notFoundTitle'),
                message: t('entryForm.detail.notFoundMessage'),
                action: {
                    label: t('entryForm.detail.notFoundAction'),
                    onPress: () => {
                        router.dismissTo('/entries')
                    },
                },
            }}
        />
    )
}
