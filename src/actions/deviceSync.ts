import type { Mutex } from 'async-mutex'
import type { DeviceStateKey } from '../db/deviceStateTable'
import type { TableName, Transaction } from '../db/tables'
import type { ClockState } from '../domain/clockState'
import type { NotificationRequest } from '../domain/notification'
import {
    FAILED_GROUP_IDS_KEY,
    HANDLED_RESPONSES_KEY,
    runWithAlertState,
    SNOOZES_KEY,
} from './alertState'
import type { ActionContext } from './context'
import { loadNotificationPlan, STATUS_NOTIFICATION_ID, type TriggerGroup } from './notificationPlan'
import { syncTriggers, type TriggerSyncResult } from './triggerSync'

export interface SyncState {
    mutex: Mutex
    /** The JSON of the plan that the last sync applied. */
    planJson: string | null
    labelsJson: string | null
    clockKind: ClockState['kind'] | null
}

/** `always` also detects what changed outside the app: the zone, a permission or a lost trigger. */
type SyncMode = 'always' | 'ifPlanChanged'

const PLAN_TABLES: readonly TableName[] = [
    'activities',
    'deviceState',
    'entries',
    'reminders',
    'settings',
]

function isSameJson(first: unknown, second: unknown): boolean {
    return JSON.stringify(first) === JSON.stringify(second)
}

async function setIfChanged<Value>(
    { deviceState }: Transaction,
    key: DeviceStateKey<Value>,
    value: Value,
): Promise<void> {
    if (!isSameJson(await deviceState.get(key), value)) await deviceState.set(key, value)
}

/** Returns whether a group failed that had not failed before. */
function storeSyncResult(
    context: ActionContext,
    { scheduledIdsByGroupId, failedGroupIds }: TriggerSyncResult,
): Promise<boolean> {
    return runWithAlertState(context, async (transaction, { reminders, snoozes }) => {
        for (const reminder of reminders) {
            const scheduledIds = scheduledIdsByGroupId.get(reminder.id) ?? []
            if (!isSameJson(scheduledIds, reminder.scheduledIds)) {
                await transaction.reminders.update({ ...reminder, scheduledIds })
            }
        }
        // Dropping the ended snoozes keeps a later change of the clock state from reviving them.
        await setIfChanged(transaction, SNOOZES_KEY, snoozes)

        const previousFailedIds = await transaction.deviceState.get(FAILED_GROUP_IDS_KEY)
        await setIfChanged(transaction, FAILED_GROUP_IDS_KEY, failedGroupIds)
        return failedGroupIds.some((id) => !previousFailedIds.includes(id))
    })
}

/** Dismisses the delivered reminders that are not in `groups`, and shows `status` or removes it. */
async function syncPresentedNotifications(
    { repository, services: { scheduler } }: ActionContext,
    groups: readonly TriggerGroup[],
    status: NotificationRequest | null,
): Promise<void> {
    const presented = await scheduler.listPresented()
    const plannedIds = groups.flatMap(({ requests }) => requests.map(({ id }) => id))
    for (const { id, signature } of presented) {
        const isReminder = signature !== null && id !== STATUS_NOTIFICATION_ID
        if (isReminder && !plannedIds.includes(id)) await scheduler.dismiss(id)
    }

    // Dismissed even if it is not listed, because the list lags behind `schedule`.
    if (status === null) return scheduler.dismiss(STATUS_NOTIFICATION_ID)

    // It is presented anew after a response, or a second press of its button would be a duplicate.
    const handledResponses = await repository.deviceState.get(HANDLED_RESPONSES_KEY)
    const signature = JSON.stringify([status, handledResponses.at(-1)])
    if (!presented.some((notification) => notification.signature === signature)) {
        await scheduler.schedule(status, signature)
    }
}

/** Resolves with whether a reminder has newly failed to be scheduled. */
function runSync(context: ActionContext, mode: SyncMode): Promise<boolean> {
    const { services } = context
    const state = context.syncState
    return state.mutex.runExclusive(async () => {
        const plan = await loadNotificationPlan(context)
        const planJson = JSON.stringify(plan)
        if (mode === 'ifPlanChanged' && planJson === state.planJson) return false
        // Set first, so that a failing device is retried on foreground and not after every commit.
        state.planJson = planJson

        const labelsJson = JSON.stringify(plan.labels)
        if (labelsJson !== state.labelsJson) await services.scheduler.configure(plan.labels)
        state.labelsJson = labelsJson

        const permissions = await services.scheduler.getPermissions()
        const isPermitted = permissions.notifications === 'granted'
        const { timeZone } = services.locale.getLocale()
        const result = await syncTriggers(services, plan.groups, { permissions, timeZone })
        // A reminder from before the user clocked is answered, and its button would act on a later shift.
        const hasClockChanged = state.clockKind !== null && state.clockKind !== plan.clockKind
        state.clockKind = plan.clockKind
        const validGroups = hasClockChanged ? [] : plan.groups
        await syncPresentedNotifications(context, validGroups, isPermitted ? plan.status : null)
        // iOS can refuse to schedule without permission, which the permission banner already explains.
        return storeSyncResult(context, isPermitted ? result : { ...result, failedGroupIds: [] })
    })
}

/** Makes the device's notifications match the database. It never prompts for a permission. */
export async function syncDevice(context: ActionContext): Promise<void> {
    await runSync(context, 'always')
}

/** Cancels every scheduled notification and dismisses every presented one. */
export function clearNotifications(context: ActionContext): Promise<void> {
    const state = context.syncState
    return state.mutex.runExclusive(() => {
        state.planJson = null
        return context.services.scheduler.clear()
    })
}

/** Syncs now, after each commit and on foreground. Returns the function that stops it. */
export function startDeviceSync(context: ActionContext, onFailure: () => void): () => void {
    function handleError(): void {
        // If the database is what failed, the visible screen says so; blaming reminders would mislead.
        context.repository.settings.exists().then(onFailure, () => undefined)
    }

    function requestSync(mode: SyncMode): void {
        runSync(context, mode).then((hasNewFailure) => {
            if (hasNewFailure) onFailure()
        }, handleError)
    }

    const unsubscribeFromCommits = context.repository.subscribe((changedTables) => {
        if (PLAN_TABLES.some((table) => changedTables.has(table))) requestSync('ifPlanChanged')
    })
    const unsubscribeFromLifecycle = context.services.lifecycle.subscribe((state) => {
        if (state === 'foreground') requestSync('always')
    })
    requestSync('always')

    return () => {
        unsubscribeFromCommits()
        unsubscribeFromLifecycle()
    }
}
