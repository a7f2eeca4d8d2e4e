import type { Queries } from '../db/tables'
import {
    createActivity,
    normalizeActivityName,
    validateActivityName,
    type ActivityNameError,
} from '../domain/activity'
import type { Activity } from '../domain/types'
import { queryClockState } from './clockState'
import type { ActionContext } from './context'

export interface ActivityInput extends Pick<Activity, 'name' | 'color' | 'isIncludedInTarget'> {
    /** Null adds an activity. */
    id: string | null
}

export type SaveActivityResult =
    { status: 'saved' } | { status: 'invalid'; error: ActivityNameError }

export interface ActivityUsage {
    /** Has a key for each activity with entries. */
    lastUseByActivityId: Map<string, number>
    /** The activity of the open entry, or the one that the current break will resume. */
    runningActivityId: string | null
}

async function findRunningActivityId(queries: Queries, nowMs: number): Promise<string | null> {
    const state = await queryClockState(queries, nowMs)
    return state.kind === 'out' ? null : state.entry.activityId
}

export async function loadActivityUsage({
    repository,
    services,
}: ActionContext): Promise<ActivityUsage> {
    return {
        lastUseByActivityId: await repository.entries.getLastUseByActivityId(),
        runningActivityId: await findRunningActivityId(repository, services.getNowMs()),
    }
}

export function saveActivity(
    { repository, services }: ActionContext,
    { id, name, color, isIncludedInTarget }: ActivityInput,
): Promise<SaveActivityResult> {
    return repository.runTransaction(async (transaction) => {
        const error = validateActivityName(name, id, await transaction.activities.list())
        if (error) return { status: 'invalid', error }

        const fields = { name: normalizeActivityName(name), color, isIncludedInTarget }
        if (id === null) {
            const activity = createActivity(
                { ...fields, id: services.createId() },
                services.getNowMs(),
            )
            await transaction.activities.insert([activity])
        } else {
            await transaction.activities.update(id, fields)
        }
        return { status: 'saved' }
    })
}

export function archiveActivity(
    { repository, services }: ActionContext,
    id: string,
): Promise<{ status: 'archived' | 'running' }> {
    return repository.runTransaction(async (transaction) => {
        if (id === (await findRunningActivityId(transaction, services.getNowMs()))) {
            return { status: 'running' }
        }
        await transaction.activities.update(id, { archived: true })
        return { status: 'archived' }
    })
}

export function restoreActivity({ repository }: ActionContext, id: string): Promise<void> {
    return repository.runTransaction((transaction) =>
        transaction.activities.update(id, { archived: false }),
    )
}

export function setActivityIncludedInTarget(
    { repository }: ActionContext,
    { id, isIncludedInTarget }: Pick<Activity, 'id' | 'isIncludedInTarget'>,
): Promise<void> {
    return repository.runTransaction((transaction) =>
        transaction.activities.update(id, { isIncludedInTarget }),
    )
}

/** Its rates are deleted with it. */
export function deleteActivity(
    { repository }: ActionContext,
    id: string,
): Promise<{ status: 'deleted' | 'inUse' }> {
    return repository.runTransaction(async (transaction) => {
        if ((await transaction.entries.getLastUseByActivityId()).has(id)) return { status: 'inUse' }
        await transaction.activities.delete(id)
        return { status: 'deleted' }
    })
}
