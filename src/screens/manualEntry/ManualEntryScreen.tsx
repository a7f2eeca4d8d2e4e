import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { loadManualEntry } from '../../actions/manualEntry'
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen'
import { useLocalization } from '../../context/localization'
import { useQuery } from '../../store/useQuery'
import { ManualEntryEditor } from './ManualEntryEditor'

export function ManualEntryScreen(): ReactNode {
    const { t } = useLocalization()
    const { date, repeat } = useLocalSearchParams<{ date?: string; repeat?: string }>()
    const query = useQuery(loadManualEntry, { date, repeat })
    const title = t(repeat ? 'entryForm.manual.repeatTitle' : 'entryForm.manual.title')

    if (query.data) return <ManualEntryEditor title={title} suggestedForm={query.data} />
    return (
        <QueryFallbackScreen
            title={title}
            navigation="close"
            query={query}
            emptyState={{
                icon: 'archive-outline',
                title: t('entryForm.manual.noActivityTitle'),
                message: t('entryForm.manual.noActivityMessage'),
                action: {
                    label: t('entryForm.manual.noActivityAction'),
                    onPress: () => {
                        router.navigate('/activities')
                    },
                },
            }}
        />
    )
}
