import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { loadReminders, type ReminderListItem } from '../../actions/reminders'
import { EmptyState } from '../../components/EmptyState'
import { Fab } from '../../components/Fab'
import { LinkRow } from '../../components/LinkRow'
import { QueryView } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { useNow } from '../../store/useNow'
import { useQuery } from '../../store/useQuery'
import { PermissionBanner } from './PermissionBanner'
import { ReminderCard } from './ReminderCard'

function openNewReminder(): void {
    router.navigate('/reminder/new')
}

function ReminderList({ items }: Readonly<{ items: ReminderListItem[] }>): ReactNode {
    const { t } = useLocalization()
    const nowMs = useNow()
    const hasEnabledReminder = items.some(({ reminder }) => reminder.enabled)

    return (
        <>
            <PermissionBanner
                needsNotifications={hasEnabledReminder}
                needsExactAlarms={hasEnabledReminder}
            />
            {items.length === 0 && (
                <EmptyState
                    icon="bell-ring-outline"
                    title={t('reminders.empty.title')}
                    message={t('reminders.empty.message')}
                    action={{ label: t('reminders.empty.action'), onPress: openNewReminder }}
                />
            )}
            {items.map((item) => (
                <ReminderCard key={item.reminder.id} {...item} nowMs={nowMs} />
            ))}
            <Section>
                <LinkRow
                    icon="timer-alert-outline"
                    title={t('reminders.alerts.title')}
                    description={t('reminders.alerts.summary')}
                    href="/clock-alerts"
                />
            </Section>
        </>
    )
}

export function RemindersScreen(): ReactNode {
    const { t } = useLocalization()
    const query = useQuery(loadReminders)

    return (
        <Screen
            title={t('common.tabs.reminders')}
            fab={<Fab label={t('reminders.add')} onPress={openNewReminder} />}
        >
            <QueryView query={query}>{(items) => <ReminderList items={items} />}</QueryView>
        </Screen>
    )
}
