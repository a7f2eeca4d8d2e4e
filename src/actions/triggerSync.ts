import { SECOND_MS } from '../domain/duration'
import type { NotificationRequest } from '../domain/notification'
import type { Scheduler } from '../services/scheduler'
import type { Services } from '../services/services'
import type { TriggerGroup } from './notificationPlan'

export interface TriggerSyncResult {
    scheduledIdsByGroupId: Map<string, string[]>
    failedGroupIds: string[]
}

// iOS truncates a date trigger to seconds, and rejects one that is then not in the future.
const MIN_LEAD_TIME_MS = 2 * SECOND_MS

function isSchedulable({ trigger }: NotificationRequest, nowMs: number): boolean {
    return trigger.type !== 'date' || trigger.fireAt >= nowMs + MIN_LEAD_TIME_MS
}

/** Cancels each trigger that differs from `signatureById`, and returns the ids of the others. */
async function cancelStaleTriggers(
    scheduler: Scheduler,
    signatureById: ReadonlyMap<string, string>,
): Promise<Set<string>> {
    const scheduledIds = new Set<string>()
    for (const { id, signature } of await scheduler.listScheduled()) {
        if (signature !== null && signature === signatureById.get(id)) scheduledIds.add(id)
        else await scheduler.cancel(id)
    }
    return scheduledIds
}

/** Returns the new ids, or null if a request fails or exceeds `availableCount`. */
async function scheduleRequests(
    scheduler: Scheduler,
    requests: readonly NotificationRequest[],
    signature: string,
    availableCount: number,
): Promise<string[] | null> {
    // Beyond its limit iOS reports success and discards a notification.
    if (requests.length > availableCount) return null
    const ids: string[] = []
    try {
        for (const request of requests) ids.push(await scheduler.schedule(request, signature))
        return ids
    } catch {
        return null
    }
}

/**
 * Makes the device's triggers equal `groups`. A matching trigger is left alone, because Android skips
 * a due one that is rescheduled. A new value of `environment` reschedules all of them.
 */
export async function syncTriggers(
    services: Services,
    groups: readonly TriggerGroup[],
    environment: object,
): Promise<TriggerSyncResult> {
    const { scheduler } = services
    const signedGroups = groups.map((group) => ({
        ...group,
        signature: JSON.stringify([environment, group.requests]),
    }))
    const scheduledIds = await cancelStaleTriggers(
        scheduler,
        new Map(
            signedGroups.flatMap(({ requests, signature }) =>
                requests.map(({ id }) => [id, signature] as const),
            ),
        ),
    )

    const result: TriggerSyncResult = { scheduledIdsByGroupId: new Map(), failedGroupIds: [] }
    for (const { id: groupId, requests, signature } of signedGroups) {
        const requestIds = requests.map(({ id }) => id)
        const missingRequests = requests.filter(
            (request) =>
                !scheduledIds.has(request.id) && isSchedulable(request, services.getNowMs()),
        )
        const availableCount = scheduler.maxScheduledCount - scheduledIds.size
        const newIds = await scheduleRequests(scheduler, missingRequests, signature, availableCount)
        if (newIds === null) {
            for (const id of requestIds) {
                await scheduler.cancel(id)
                scheduledIds.delete(id)
            }
            result.failedGroupIds.push(groupId)
        } else {
            for (const id of newIds) scheduledIds.add(id)
            result.scheduledIdsByGroupId.set(
                groupId,
                requestIds.filter((id) => scheduledIds.has(id)),
            )
        }
    }
    return result
}
