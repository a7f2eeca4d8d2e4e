import { Mutex } from 'async-mutex'
import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import type { ActionContext } from '../actions/context'
import { useLocalization } from '../context/localization'
import { useActionContext, useAppStore } from './appStore'

export type Query<Data> =
    | { status: 'loading'; data?: undefined }
    | { status: 'error'; data?: undefined; retry: () => void }
    | { status: 'ready'; data: Data }

type Outcome<Data> = { paramsKey: string; data: Data } | 'failed' | null

/**
 * Runs the action `load` while the screen is focused, and again when `params` (compared as JSON) or the
 * store's revision changes. The previous data stays until the new data arrives, so nothing flashes.
 */
export function useQuery<Data>(load: (context: ActionContext) => Promise<Data>): Query<Data>
export function useQuery<Data, Params>(
    load: (context: ActionContext, params: Params) => Promise<Data>,
    params: Params,
): Query<Data>
export function useQuery<Data>(
    load: (context: ActionContext, params: unknown) => Promise<Data>,
    params?: unknown,
): Query<Data> {
    const { t } = useLocalization()
    const context = useActionContext()
    const showToast = useAppStore((state) => state.showToast)
    const isFocused = useIsFocused()
    const revision = useAppStore((state) => (isFocused ? state.revision : null))
    const [attemptCount, setAttemptCount] = useState(0)
    const [outcome, setOutcome] = useState<Outcome<Data>>(null)
    const [loadQueue] = useState(() => new Mutex())
    const paramsKey = JSON.stringify([params])

    const startLoad = useEffectEvent(() => load(context, params))
    const handleFailure = useEffectEvent(() => {
        // Replacing a loaded form with the error state would lose what the user typed.
        const hasData = outcome !== null && outcome !== 'failed' && outcome.paramsKey === paramsKey
        if (hasData) showToast({ message: t('common.refreshFailed') })
        else setOutcome('failed')
    })

    useEffect(() => {
        if (revision === null) return
        let isCurrent = true
        // Loads queue, and a superseded one never starts, so that rapid writes cannot pile up slow queries.
        loadQueue
            .runExclusive(async () => (isCurrent ? { paramsKey, data: await startLoad() } : null))
            .then((nextOutcome) => {
                if (isCurrent) setOutcome(nextOutcome)
            })
            .catch(() => {
                if (isCurrent) handleFailure()
            })
        return () => {
            isCurrent = false
        }
    }, [loadQueue, paramsKey, revision, attemptCount])

    if (outcome === null) return { status: 'loading' }
    if (outcome !== 'failed') return { status: 'ready', data: outcome.data }
    return {
        status: 'error',
        retry() {
            setOutcome(null)
            setAttemptCount(attemptCount + 1)
        },
    }
}
