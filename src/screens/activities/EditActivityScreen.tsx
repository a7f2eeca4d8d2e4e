import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { useActivity } from '../../store/useActivity'
import { ActivityForm } from './ActivityForm'
import { ArchiveAndDelete } from './ArchiveAndDelete'
import { RateSummaryRow } from './RateSummaryRow'

export function EditActivityScreen(): ReactNode {
    const { t } = useLocalization()
    const { id } = useLocalSearchParams<{ id: string }>()
    const storedActivity = useActivity(id)
    // Keeps the form on screen while it closes after the activity is deleted.
    const [initialActivity] = useState(storedActivity)

    if (!initialActivity) {
        return (
            <Screen title={t('common.activity')} navigation="back">
                <EmptyState icon="shape-outline" title={t('activities.missing')} />
            </Screen>
        )
    }

    return (
        <ActivityForm initialInput={initialActivity} isFinished={storedActivity === undefined}>
            <Section>
                <RateSummaryRow activityId={id} />
            </Section>
            <ArchiveAndDelete activity={storedActivity ?? initialActivity} />
        </ActivityForm>
    )
}
