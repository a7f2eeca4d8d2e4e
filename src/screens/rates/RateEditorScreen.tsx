import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import type { LocalDate } from '../../domain/types'
import { ActivityRatesLoader } from './ActivityRatesLoader'
import { RateForm } from './RateForm'

/** Edits the activity's rate from `effectiveDate`, or adds one if there is no such rate. */
export function RateEditorScreen(): ReactNode {
    const { activityId = '', effectiveDate } = useLocalSearchParams<{
        activityId?: string
        effectiveDate?: LocalDate
    }>()
    return (
        <ActivityRatesLoader activityId={activityId}>
            {(activity, activityRates) => (
                <RateForm activity={activity} effectiveDate={effectiveDate} {...activityRates} />
            )}
        </ActivityRatesLoader>
    )
}
