import type { DeviceStateKey } from '../db/deviceStateTable'
import type { Queries, Transaction } from '../db/tables'
import {
    countRequiredTriggers,
    getOneOffReminder,
    isSnoozeActive,
    type AlertState,
    type Snooze,
} from '../domain/alert'
import { DAY_MS } from '../domain/duration'
import type { Services } from '../services/services'
import { queryClockState } from './clockState'
import type { ActionContext } from './context'

export const SNOOZES_KEY: DeviceStateKey<Snooze[]> = { name: 'snoozes', defaultValue: [] }

/** The ids of the trigger groups that the last sync could not schedule. */
export const FAILED_GROUP_IDS_KEY: DeviceStateKey<string[]> = {
    name: 'failedTriggerGroupIds',
    defaultValue: [],
}

/** The most recent notification responses, oldest first. */
export const HANDLED_RESPONSES_KEY: DeviceStateKey<string[]> = {
    name: 'handledNotificationResponses',
    defaultValue: [],
}

const SHIFT_LOOKBACK_MS = 3 * DAY_MS

export interface LimitExceeded {
    status: 'limitExceeded'
    requiredCount: number
    maxCount: number
}

async function queryAlertState(queries: Queries, nowMs: number): Promise<AlertState> {
    const settings = await queries.settings.get()
    const clock = await queryClockState(queries, nowMs)
    const recentEntries =
        clock.kind === 'in' && settings.shiftReminderMinutes !== null
            ? await queries.entries.listSpansInRange({
                  startAt: clock.startAt - SHIFT_LOOKBACK_MS,
                  endAt: clock.startAt + 1,
              })
            : []
    const state = {
        clock,
        settings,
        reminders: await queries.reminders.list(),
        oneOffReminder: getOneOffReminder(clock, settings, recentEntries),
    }
    const snoozes = await queries.deviceState.get(SNOOZES_KEY)
    return { ...state, snoozes: snoozes.filter((snooze) => isSnoozeActive(snooze, state)) }
}

/** Runs `callback` in a transaction, with the state read at its start. */
export function runWithAlertState<Result>(
    { repository, services }: ActionContext,
    callback: (transaction: Transaction, state: AlertState) => Promise<Result>,
): Promise<Result> {
    return repository.runTransaction(async (transaction) =>
        callback(transaction, await queryAlertState(transaction, services.getNowMs())),
    )
}

/** A change that needs no additional trigger passes even over the limit, which a restore can exceed. */
export function checkTriggerLimit(
    services: Services,
    state: AlertState,
    changes: Partial<AlertState>,
): LimitExceeded | null {
    const nowMs = services.getNowMs()
    const maxCount = services.scheduler.maxScheduledCount
    const requiredCount = countRequiredTriggers({ ...state, ...changes }, nowMs)
    return requiredCount > Math.max(maxCount, countRequiredTriggers(state, nowMs))
        ? { status: 'limitExceeded', requiredCount, maxCount }
        : null
}
