import { getDefaultActivity } from '../domain/activity'
import { getPreferredActivityId } from '../domain/clockState'
import type { TimeEntry } from '../domain/types'
import { createRefusal, type ClockRefusal, type ClockResult } from './clockResult'
import { runClockTransaction, type ClockTransaction } from './clockTransaction'
import type { ActionContext } from './context'

export interface ClockInInput {
    /** Defaults to the activity of the break, else to the last one used. */
    activityId?: string
    /** The user has agreed to end, at the time of the tap, an entry that ends in the future. */
    shouldEndFutureEntry?: boolean
}

/** The id of the activity to open an entry for. A requested activity is never replaced by another. */
export async function resolveActivityId(
    { transaction, state, settings }: ClockTransaction,
    requestedId: string | undefined,
): Promise<string | ClockRefusal> {
    const defaultId = getPreferredActivityId(state, settings.lastActivityId)
    const activities = await transaction.activities.list()
    const activity = getDefaultActivity(activities, requestedId ?? defaultId)
    if (activity === null) return createRefusal('noActiveActivity')
    if (requestedId !== undefined && activity.id !== requestedId) {
        return createRefusal('activityUnavailable')
    }
    return activity.id
}

/** An unedited live entry covers `tapAt` only if the device clock was set back. It is never shortened. */
async function listFutureEntries({ transaction, tapAt }: ClockTransaction): Promise<TimeEntry[]> {
    const entries = await transaction.entries.listInRange({ startAt: tapAt, endAt: tapAt + 1 })
    return entries.filter(
        (entry) => entry.endAt !== tapAt && (entry.source === 'manual' || entry.isTimeEdited),
    )
}

async function endBreak(
    { transaction, tapAt }: ClockTransaction,
    breakEntry: TimeEntry,
): Promise<TimeEntry> {
    const changes = { endReason: 'clockOut' as const, updatedAt: tapAt }
    await transaction.entries.update(breakEntry.id, changes)
    return { ...breakEntry, ...changes }
}

async function startWork(clock: ClockTransaction, input: ClockInInput): Promise<ClockResult> {
    const { transaction, state, tapAt } = clock
    if (state.kind === 'in') return createRefusal('alreadyClockedIn')

    const activityId = await resolveActivityId(clock, input.activityId)
    if (typeof activityId !== 'string') return activityId

    for (const entry of await listFutureEntries(clock)) {
        if (!input.shouldEndFutureEntry) return { kind: 'overlapsFutureEntry', entry, activityId }
        await transaction.entries.update(entry.id, { endAt: tapAt, updatedAt: tapAt })
    }
    // After the device clock is set back, the break's entry can stay the latest and would restart the break.
    if (state.kind === 'onBreak' && tapAt < state.startAt) await endBreak(clock, state.entry)

    const entry = await clock.openEntry(activityId)
    return { kind: 'changed', change: state.kind === 'onBreak' ? 'resumed' : 'clockedIn', entry }
}

/** On a break, this resumes work. */
export function recordClockIn(
    context: ActionContext,
    input: ClockInInput = {},
): Promise<ClockResult> {
    return runClockTransaction(context, (clock) => startWork(clock, input))
}

export function resumeWork(context: ActionContext, input: ClockInInput = {}): Promise<ClockResult> {
    return runClockTransaction(context, async (clock) =>
        clock.state.kind === 'out' ? createRefusal('notOnBreak') : startWork(clock, input),
    )
}

/** On a break, this ends the shift where the break began. */
export function recordClockOut(context: ActionContext): Promise<ClockResult> {
    return runClockTransaction(context, async (clock) => {
        const { state } = clock
        if (state.kind === 'out') return createRefusal('notClockedIn')
        if (state.kind === 'onBreak') {
            const entry = await endBreak(clock, state.entry)
            return { kind: 'changed', change: 'shiftEnded', entry }
        }
        const closure = await clock.closeEntry(state.entry, 'clockOut')
        return { kind: 'changed', change: 'clockedOut', ...closure }
    })
}

export function startBreak(context: ActionContext): Promise<ClockResult> {
    return runClockTransaction(context, async ({ state, closeEntry }) => {
        if (state.kind === 'out') return createRefusal('notClockedIn')
        if (state.kind === 'onBreak') return createRefusal('alreadyOnBreak')
        const closure = await closeEntry(state.entry, 'break')
        return { kind: 'changed', change: 'breakStarted', ...closure }
    })
}

/** Closes the open entry and opens one for `activityId` at the same instant. */
export function switchActivity(context: ActionContext, activityId: string): Promise<ClockResult> {
    return runClockTransaction(context, async (clock) => {
        const { state } = clock
        if (state.kind !== 'in') return createRefusal('notClockedIn')
        if (state.entry.activityId === activityId) return createRefusal('sameActivity')

        const resolvedId = await resolveActivityId(clock, activityId)
        if (typeof resolvedId !== 'string') return resolvedId

        const closure = await clock.closeEntry(state.entry, 'clockOut')
        const entry = await clock.openEntry(resolvedId)
        return { kind: 'changed', change: 'switched', ...closure, entry }
    })
}
