import { Mutex } from 'async-mutex'
import type { DeviceStateKey } from '../db/deviceStateTable'
import { listActiveActivities } from '../domain/activity'
import type { QuickAction, QuickActionEvent } from '../services/quickActions'
import type { ClockCommand } from './clockCommand'
import { loadClockState } from './clockState'
import type { ActionContext } from './context'
import { loadLocalization } from './localization'

/** Works once. That stops a launch event that is delivered again, and an intent forged by another app. */
const NONCE_KEY: DeviceStateKey<string | null> = { name: 'quickActionNonce', defaultValue: null }

const CLOCK_OUT_ID = 'clockOut'
const RESUME_ID = 'resume'
const CLOCK_IN_ID_PREFIX = 'clockIn:'
const MAX_ACTIVITY_COUNT = 3

async function listMenuItems(context: ActionContext): Promise<Omit<QuickAction, 'nonce'>[]> {
    const { t } = await loadLocalization(context)
    const state = await loadClockState(context)
    if (state.kind === 'in')
        return [{ id: CLOCK_OUT_ID, title: t('common.clockOut'), icon: 'clockOut' }]
    if (state.kind === 'onBreak') {
        return [
            { id: RESUME_ID, title: t('common.resume'), icon: 'clockIn' },
            { id: CLOCK_OUT_ID, title: t('common.endShift'), icon: 'clockOut' },
        ]
    }

    const lastUseByActivityId = await context.repository.entries.getLastUseByActivityId()
    const activities = await context.repository.activities.list()
    return listActiveActivities(activities)
        .sort(
            (first, second) =>
                (lastUseByActivityId.get(second.id) ?? 0) -
                (lastUseByActivityId.get(first.id) ?? 0),
        )
        .slice(0, MAX_ACTIVITY_COUNT)
        .map(({ id, name }) => ({
            id: CLOCK_IN_ID_PREFIX + id,
            title: t('automation.quickActions.clockIn', { name }),
            icon: 'clockIn',
        }))
}

async function getOrCreateNonce({ repository, services }: ActionContext): Promise<string> {
    const storedNonce = await repository.deviceState.get(NONCE_KEY)
    if (storedNonce !== null) return storedNonce

    const nonce = services.createId()
    await repository.runTransaction(({ deviceState }) => deviceState.set(NONCE_KEY, nonce))
    return nonce
}

/** Keeps the launcher's menu in step with the clock. Returns the function that stops it. */
export function startQuickActionSync(context: ActionContext): () => void {
    const mutex = new Mutex()
    let publishedJson: string | null = null

    async function publishMenu(): Promise<void> {
        const nonce = await getOrCreateNonce(context)
        const quickActions = (await listMenuItems(context)).map((item) => ({ ...item, nonce }))
        if (JSON.stringify(quickActions) === publishedJson) return
        await context.services.quickActions.publish(quickActions)
        publishedJson = JSON.stringify(quickActions)
    }

    function requestSync(): void {
        // A stale menu is harmless, since a command that no longer applies says so. The next change retries.
        mutex.runExclusive(publishMenu).catch(() => undefined)
    }

    const unsubscribeFromCommits = context.repository.subscribe(requestSync)
    const unsubscribeFromLifecycle = context.services.lifecycle.subscribe(requestSync)
    requestSync()
    return () => {
        unsubscribeFromCommits()
        unsubscribeFromLifecycle()
    }
}

function getCommand(quickActionId: string): ClockCommand {
    if (quickActionId === CLOCK_OUT_ID) return { kind: 'clockOut' }
    if (quickActionId === RESUME_ID) return { kind: 'resume' }
    return { kind: 'clockIn', activityId: quickActionId.slice(CLOCK_IN_ID_PREFIX.length) }
}

/** The command of `event`, or null if its nonce is not the current one. */
export function claimQuickAction(
    { repository }: ActionContext,
    event: QuickActionEvent,
): Promise<ClockCommand | null> {
    return repository.runTransaction(async ({ deviceState }) => {
        if (event.nonce !== (await deviceState.get(NONCE_KEY))) return null
        await deviceState.set(NONCE_KEY, null)
        return getCommand(event.id)
    })
}
