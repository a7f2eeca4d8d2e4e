import { useState, type ReactNode } from 'react'
import { loadDailyTargets } from '../../actions/dailyTarget'
import { EmptyState } from '../../components/EmptyState'
import { QueryView } from '../../components/QueryView'
import { Screen } from '../../components/Screen'
import { useLocalization } from '../../context/localization'
import { getTargetMinutes } from '../../domain/target'
import type { DailyTarget } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'
import { CountedActivities } from './CountedActivities'
import { CurrentTarget } from './CurrentTarget'
import { TargetDialog } from './TargetDialog'
import { TargetHistory } from './TargetHistory'

function TargetContent({ targets }: Readonly<{ targets: readonly DailyTarget[] }>): ReactNode {
    const { t } = useLocalization()
    const today = useAppStore((state) => state.today)
    const [isAdding, setIsAdding] = useState(false)
    const targetMinutes = getTargetMinutes(targets, today)

    function openDialog(): void {
        setIsAdding(true)
    }

    return (
        <>
            {targetMinutes === null ? (
                <EmptyState
                    icon="flag-outline"
                    title={t('target.empty.title')}
                    message={t('target.empty.message')}
                    action={{ label: t('target.set'), onPress: openDialog }}
                />
            ) : (
                <>
                    <CurrentTarget targetMinutes={targetMinutes} onChange={openDialog} />
                    <CountedActivities />
                </>
            )}
            {targets.length > 0 && <TargetHistory targets={targets} />}
            {isAdding && (
                <TargetDialog
                    title={t(targetMinutes === null ? 'target.set' : 'target.change')}
                    targets={targets}
                    onDismiss={() => {
                        setIsAdding(false)
                    }}
                />
            )}
        </>
    )
}

export function TargetScreen(): ReactNode {
    const { t } = useLocalization()
    const query = useQuery(loadDailyTargets)
    return (
        <Screen title={t('target.title')} navigation="back">
            <QueryView query={query}>{(targets) => <TargetContent targets={targets} />}</QueryView>
        </Screen>
    )
}
