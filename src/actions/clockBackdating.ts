import { resolveActivityId } from './clocking'
import { createRefusal, type ClockResult } from './clockResult'
import { runClockTransaction } from './clockTransaction'
import type { ActionContext } from './context'
import { validateEntryTimes } from './entryValidation'

/** On a break, this resumes work at `startAt`. */
export function recordEarlierClockIn(
    context: ActionContext,
    input: { startAt: number; activityId?: string },
): Promise<ClockResult> {
    return runClockTransaction(context, async (clock) => {
        const { transaction, state, tapAt } = clock
        if (state.kind === 'in') return createRefusal('alreadyClockedIn')

        const activityId = await resolveActivityId(clock, input.activityId)
        if (typeof activityId !== 'string') return activityId

        const validation = await validateEntryTimes(
            transaction,
            { startAt: input.startAt, endAt: null, source: 'live' },
            tapAt,
        )
        if (validation.status === 'invalid') return { kind: 'invalidTime', error: validation.error }

        const entry = await clock.openEntry(activityId, validation.startAt)
        return {
            kind: 'changed',
            change: state.kind === 'onBreak' ? 'resumed' : 'clockedIn',
            entry,
        }
    })
}

export function recordEarlierClockOut(context: ActionContext, endAt: number): Promise<ClockResult> {
    return runClockTransaction(context, async ({ transaction, state, tapAt, closeEntry }) => {
        if (state.kind !== 'in') return createRefusal('notClockedIn')
        if (endAt > tapAt) return { kind: 'invalidTime', error: { kind: 'endInFuture' } }

        const validation = await validateEntryTimes(
            transaction,
            { startAt: state.startAt, endAt, source: 'live', editedEntry: state.entry },
            tapAt,
        )
        if (validation.status === 'invalid') return { kind: 'invalidTime', error: validation.error }

        const closure = await closeEntry(state.entry, 'clockOut', validation.endAt)
        return { kind: 'changed', change: 'clockedOut', ...closure }
    })
}
