import { isSnoozeActive, SNOOZE_MINUTES } from '../domain/alert'
import { MINUTE_MS } from '../domain/duration'
import type { NotificationResponse } from '../domain/notification'
import {
    checkTriggerLimit,
    HANDLED_RESPONSES_KEY,
    runWithAlertState,
    SNOOZES_KEY,
    type LimitExceeded,
} from './alertState'
import type { ActionContext } from './context'
import { syncDevice } from './deviceSync'
import { STATUS_NOTIFICATION_ID } from './notificationPlan'

const MAX_HANDLED_RESPONSE_COUNT = 20

type SnoozeResult = { status: 'snoozed'; fireAt: number } | { status: 'obsolete' } | LimitExceeded

/** Records `response` as handled. Returns false if it already was, in this launch or an earlier one. */
export function claimResponse(
    { repository }: ActionContext,
    { notificationId, deliveredAt, button }: NotificationResponse,
): Promise<boolean> {
    const responseKey = `${notificationId} ${deliveredAt} ${button ?? 'tap'}`
    return repository.runTransaction(async ({ deviceState }) => {
        const handledKeys = await deviceState.get(HANDLED_RESPONSES_KEY)
        if (handledKeys.includes(responseKey)) return false
        await deviceState.set(
            HANDLED_RESPONSES_KEY,
            [...handledKeys, responseKey].slice(-MAX_HANDLED_RESPONSE_COUNT),
        )
        return true
    })
}

/** Android keeps a reminder after a button press, and iOS removes the status notification after a tap. */
export async function finishResponse(
    context: ActionContext,
    { notificationId }: NotificationResponse,
): Promise<void> {
    if (notificationId === STATUS_NOTIFICATION_ID) await syncDevice(context)
    else await context.services.scheduler.dismiss(notificationId)
}

/** Repeats the weekly or one-off reminder `sourceId` once, replacing its earlier snooze. */
export function snoozeReminder(context: ActionContext, sourceId: string): Promise<SnoozeResult> {
    const fireAt = context.services.getNowMs() + SNOOZE_MINUTES * MINUTE_MS
    return runWithAlertState<SnoozeResult>(context, async ({ deviceState }, state) => {
        const snooze = { sourceId, fireAt, clockKind: state.clock.kind }
        if (!isSnoozeActive(snooze, state)) return { status: 'obsolete' }

        const snoozes = [...state.snoozes.filter((other) => other.sourceId !== sourceId), snooze]
        const refusal = checkTriggerLimit(context.services, state, { snoozes })
        if (refusal) return refusal
        await deviceState.set(SNOOZES_KEY, snoozes)
        return { status: 'snoozed', fireAt }
    })
}
