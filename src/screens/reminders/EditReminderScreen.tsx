import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { loadReminder } from '../../actions/reminders'
import { QueryFallbackScreen } from '../../components/QueryFallbackScreen'
import { useLocalization } from '../../context/localization'
import type { Reminder } from '../../domain/types'
import { useQuery } from '../../store/useQuery'
import { ReminderForm } from './ReminderForm'

export function EditReminderScreen(): ReactNode {
    const { t } = useLocalization()
    const { id } = useLocalSearchParams<{ id: string }>()
    const query = useQuery(loadReminder, { id })
    // The form keeps its reminder after a deletion, so that it can close itself.
    const [reminder, setReminder] = useState<Reminder | null>(null)
    if (query.data && query.data.id !== reminder?.id) setReminder(query.data)

    if (reminder?.id === id) return <ReminderForm key={id} reminder={reminder} />
    return (
        <QueryFallbackScreen
            title={t('reminders.editor.editTitle')}
            navigation="close"
            query={query}
            emptyState={{
                icon: 'bell-off-outline',
                title: t('reminders.editor.notFoundTitle'),
                message: t('reminders.editor.notFoundMessage'),
            }}
        />
    )
}
