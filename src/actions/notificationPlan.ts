import type { TFunction } from 'i18next'
import {
    SHIFT_REMINDER_ID,
    SNOOZE_MINUTES,
    type AlertState,
    type OneOffReminder,
} from '../domain/alert'
import { getItem } from '../domain/array'
import type { ClockState } from '../domain/clockState'
import { getLocalDate } from '../domain/localDate'
import type { NotificationRequest } from '../domain/notification'
import type { Activity, Reminder } from '../domain/types'
import { formatAlertMinutes } from '../i18n/alertMinutes'
import type { Localization } from '../i18n/localization'
import type { SchedulerLabels } from '../services/scheduler'
import { runWithAlertState } from './alertState'
import type { ActionContext } from './context'
import { loadLocalization } from './localization'

export const STATUS_NOTIFICATION_ID = 'status'

/** Requests that are scheduled all or none. The group of a weekly reminder has the reminder's id. */
export interface TriggerGroup {
    id: string
    requests: NotificationRequest[]
}

/** Everything that the device should hold, as derived from the database. */
interface NotificationPlan {
    labels: SchedulerLabels
    groups: TriggerGroup[]
    status: NotificationRequest | null
    clockKind: ClockState['kind']
}

type Content = Omit<NotificationRequest, 'id' | 'trigger'>

function buildLabels(t: TFunction): SchedulerLabels {
    return {
        channels: {
            alarm: t('reminders.channels.alarm'),
            notification: t('reminders.channels.notification'),
            status: t('reminders.channels.status'),
        },
        buttons: {
            clockIn: t('common.clockIn'),
            clockOut: t('common.clockOut'),
            startBreak: t('common.startBreak'),
            resume: t('common.resume'),
            snooze: t('reminders.buttons.snooze', { minutes: SNOOZE_MINUTES }),
        },
    }
}

function buildReminderContent({ id, label, kind, delivery }: Reminder, t: TFunction): Content {
    return {
        sourceId: id,
        title: label || t(`common.${kind}`),
        body: t(`reminders.notification.${kind}`),
        category: `${kind}Reminder`,
        channel: delivery,
    }
}

function buildOneOffContent({ id, minutes }: OneOffReminder, t: TFunction): Content {
    const isShiftReminder = id === SHIFT_REMINDER_ID
    return {
        sourceId: id,
        title: t(`reminders.notification.${id}Title`),
        body: t(`reminders.notification.${id}Body`, {
            duration: formatAlertMinutes({ t }, minutes),
        }),
        category: isShiftReminder ? 'clockOutReminder' : 'breakReminder',
        channel: 'notification',
    }
}

function buildDateGroup(id: string, content: Content, fireAt: number): TriggerGroup {
    return { id, requests: [{ ...content, id, trigger: { type: 'date', fireAt } }] }
}

function buildSnoozeGroups(content: Content, { snoozes }: AlertState): TriggerGroup[] {
    return snoozes
        .filter(({ sourceId }) => sourceId === content.sourceId)
        .map(({ sourceId, fireAt }) => buildDateGroup(`${sourceId}.snooze`, content, fireAt))
}

function buildReminderGroups(reminder: Reminder, state: AlertState, t: TFunction): TriggerGroup[] {
    const { id, weekdays, hour, minute } = reminder
    const content = buildReminderContent(reminder, t)
    const requests = weekdays.map((weekday): NotificationRequest => ({
        ...content,
        id: `${id}.${weekday}`,
        trigger: { type: 'weekly', weekday, hour, minute },
    }))
    return [{ id, requests }, ...buildSnoozeGroups(content, state)]
}

function buildOneOffGroups(state: AlertState, t: TFunction): TriggerGroup[] {
    if (state.oneOffReminder === null) return []
    const { id, fireAt } = state.oneOffReminder
    const content = buildOneOffContent(state.oneOffReminder, t)
    return [buildDateGroup(id, content, fireAt), ...buildSnoozeGroups(content, state)]
}

/** It is visible on the lock screen, so it holds no note or location. */
function buildStatusRequest(
    { clock, settings }: AlertState,
    activities: readonly Activity[],
    { t, formatter }: Localization,
    nowMs: number,
): NotificationRequest | null {
    if (clock.kind === 'out' || !settings.isStatusNotificationEnabled) return null
    const activityIndex = activities.findIndex(({ id }) => id === clock.entry.activityId)
    const startDate = getLocalDate(clock.startAt)
    const time = formatter.formatTime(clock.startAt)
    return {
        id: STATUS_NOTIFICATION_ID,
        sourceId: STATUS_NOTIFICATION_ID,
        title: t(`reminders.status.${clock.kind}`),
        body: t('reminders.status.body', {
            activity: getItem(activities, activityIndex).name,
            start:
                startDate === getLocalDate(nowMs)
                    ? time
                    : `${formatter.formatDate(startDate, 'monthDay')}, ${time}`,
        }),
        category: clock.kind === 'in' ? 'clockedInStatus' : 'onBreakStatus',
        channel: 'status',
        trigger: { type: 'immediate' },
    }
}

export async function loadNotificationPlan(context: ActionContext): Promise<NotificationPlan> {
    const nowMs = context.services.getNowMs()
    const localization = await loadLocalization(context)
    const { t } = localization
    return runWithAlertState(context, async (transaction, state) => ({
        labels: buildLabels(t),
        groups: [
            ...buildOneOffGroups(state, t),
            ...state.reminders
                .filter((reminder) => reminder.enabled)
                .flatMap((reminder) => buildReminderGroups(reminder, state, t)),
        ],
        status: buildStatusRequest(state, await transaction.activities.list(), localization, nowMs),
        clockKind: state.clock.kind,
    }))
}
