import type { AlertState, ClockAlertSettings } from '../domain/alert'
import {
    findReminderFieldError,
    normalizeReminderFields,
    type ReminderFieldError,
    type ReminderFields,
} from '../domain/reminder'
import type { Reminder } from '../domain/types'
import type { Services } from '../services/services'
import {
    checkTriggerLimit,
    FAILED_GROUP_IDS_KEY,
    runWithAlertState,
    type LimitExceeded,
} from './alertState'
import type { ActionContext } from './context'

// These actions only write. The subscriber in deviceSync.ts schedules and cancels after each commit.

export interface ReminderListItem {
    reminder: Reminder
    hasSchedulingFailed: boolean
}

export type AlertWriteResult = { status: 'saved' } | LimitExceeded

export type ReminderWriteResult = AlertWriteResult | { status: 'notFound' }

type SaveReminderResult = ReminderWriteResult | { status: 'invalid'; error: ReminderFieldError }

export async function loadReminders({ repository }: ActionContext): Promise<ReminderListItem[]> {
    const failedIds = await repository.deviceState.get(FAILED_GROUP_IDS_KEY)
    return (await repository.reminders.list()).map((reminder) => ({
        reminder,
        hasSchedulingFailed: reminder.enabled && failedIds.includes(reminder.id),
    }))
}

export async function loadReminder(
    { repository }: ActionContext,
    { id }: { id: string },
): Promise<Reminder | null> {
    return (await repository.reminders.list()).find((reminder) => reminder.id === id) ?? null
}

function checkReminderLimit(
    services: Services,
    state: AlertState,
    reminder: Reminder,
): LimitExceeded | null {
    const otherReminders = state.reminders.filter(({ id }) => id !== reminder.id)
    return checkTriggerLimit(services, state, { reminders: [...otherReminders, reminder] })
}

function insertReminder(context: ActionContext, fields: ReminderFields): Promise<AlertWriteResult> {
    const reminder = { ...fields, id: context.services.createId(), enabled: true, scheduledIds: [] }
    return runWithAlertState<AlertWriteResult>(context, async (transaction, state) => {
        const refusal = checkReminderLimit(context.services, state, reminder)
        if (refusal) return refusal
        await transaction.reminders.insert([reminder])
        return { status: 'saved' }
    })
}

function updateReminder(
    context: ActionContext,
    id: string,
    changes: Partial<Reminder>,
): Promise<ReminderWriteResult> {
    return runWithAlertState<ReminderWriteResult>(context, async (transaction, state) => {
        const storedReminder = state.reminders.find((reminder) => reminder.id === id)
        if (storedReminder === undefined) return { status: 'notFound' }
        const reminder = { ...storedReminder, ...changes }
        const refusal = checkReminderLimit(context.services, state, reminder)
        if (refusal) return refusal
        await transaction.reminders.update(reminder)
        return { status: 'saved' }
    })
}

/** A null `id` adds an enabled reminder. An edit leaves the reminder on or off as it was. */
export async function saveReminder(
    context: ActionContext,
    input: { id: string | null; fields: ReminderFields },
): Promise<SaveReminderResult> {
    const error = findReminderFieldError(input.fields)
    if (error !== null) return { status: 'invalid', error }
    const fields = normalizeReminderFields(input.fields)
    return input.id === null
        ? insertReminder(context, fields)
        : updateReminder(context, input.id, fields)
}

export function setReminderEnabled(
    context: ActionContext,
    { id, enabled }: Pick<Reminder, 'id' | 'enabled'>,
): Promise<ReminderWriteResult> {
    return updateReminder(context, id, { enabled })
}

export function deleteReminder({ repository }: ActionContext, id: string): Promise<void> {
    return repository.runTransaction((transaction) => transaction.reminders.delete(id))
}

export function updateClockAlerts(
    context: ActionContext,
    changes: Partial<ClockAlertSettings>,
): Promise<AlertWriteResult> {
    return runWithAlertState<AlertWriteResult>(context, async (transaction, state) => {
        const settings = { ...state.settings, ...changes }
        const refusal = checkTriggerLimit(context.services, state, { settings })
        if (refusal) return refusal
        await transaction.settings.update(changes)
        return { status: 'saved' }
    })
}
