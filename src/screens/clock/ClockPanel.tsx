import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { EmptyState } from '../../components/EmptyState'
import { useLocalization } from '../../context/localization'
import { getDefaultActivity, listActiveActivities } from '../../domain/activity'
import { getPreferredActivityId, isOnLongBreak, type ClockState } from '../../domain/clockState'
import type { Workday } from '../../domain/target'
import { useAppStore } from '../../store/appStore'
import { SPACING } from '../../theme/tokens'
import { TextButtons } from './ButtonRows'
import { ClockDial } from './ClockDial'
import { IdleControls } from './IdleControls'
import { WorkControls } from './WorkControls'

function NoActivityState(): ReactNode {
    const { t } = useLocalization()
    return (
        <View style={styles.noActivity}>
            <EmptyState
                icon="archive-outline"
                title={t('clock.noActivity.title')}
                message={t('clock.noActivity.message')}
                action={{
                    label: t('clock.addActivity'),
                    onPress: () => {
                        router.navigate('/activities/new')
                    },
                }}
            />
            <TextButtons
                buttons={[
                    {
                        label: t('clock.noActivity.restore'),
                        onPress: () => {
                            router.navigate('/activities')
                        },
                    },
                ]}
            />
        </View>
    )
}

interface ClockPanelProps {
    state: ClockState
    workday: Workday
    nowMs: number
}

/** The ring and the controls for `state`. */
export function ClockPanel({ state, workday, nowMs }: Readonly<ClockPanelProps>): ReactNode {
    const activities = useAppStore((store) => store.activities)
    const lastActivityId = useAppStore((store) => store.settings.lastActivityId)
    const [pickedId, setPickedId] = useState<string | null>(null)
    // A pick applies to the next clock-in only.
    if (state.kind === 'in' && pickedId !== null) setPickedId(null)

    // An activity that is added from here is picked, or the next tap would clock in to the old one.
    const [idsBeforeAdding, setIdsBeforeAdding] = useState<readonly string[] | null>(null)
    const addedActivity =
        idsBeforeAdding && activities.find(({ id }) => !idsBeforeAdding.includes(id))
    if (addedActivity) {
        setIdsBeforeAdding(null)
        setPickedId(addedActivity.id)
    }

    const activeActivities = listActiveActivities(activities)
    const activity =
        state.kind === 'in'
            ? activities.find(({ id }) => id === state.entry.activityId)
            : getDefaultActivity(
                  activities,
                  pickedId ?? getPreferredActivityId(state, lastActivityId),
              )
    if (activeActivities.length === 0 && state.kind !== 'in') return <NoActivityState />
    // After a restore, `state` names a removed activity until the screen's query has run again.
    if (!activity) return null

    return (
        <>
            <ClockDial state={state} activity={activity} workday={workday} nowMs={nowMs} />
            {state.kind === 'in' ? (
                <WorkControls
                    canSwitchActivity={activeActivities.some(({ id }) => id !== activity.id)}
                />
            ) : (
                <IdleControls
                    isOnBreak={state.kind === 'onBreak'}
                    activities={activeActivities}
                    activityId={activity.id}
                    isLongBreak={isOnLongBreak(state, nowMs)}
                    onPickActivity={setPickedId}
                    onAddActivity={() => {
                        setIdsBeforeAdding(activities.map(({ id }) => id))
                        router.navigate('/activities/new')
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({ noActivity: { paddingBottom: SPACING.xl } })
