import { findBreakError, findGapError, splitAroundGap, type GapError } from '../domain/entrySplit'
import type { TimeRange } from '../domain/types'
import type { ActionContext } from './context'
import { runWithNoteDrafts } from './noteDraft'

export type SplitResult =
    { status: 'saved' } | { status: 'notFound' } | { status: 'invalid'; error: GapError }

function saveParts(
    context: ActionContext,
    id: string,
    gap: TimeRange,
    findError: typeof findGapError,
): Promise<SplitResult> {
    const { services } = context
    return runWithNoteDrafts(context, async (transaction) => {
        const nowMs = services.getNowMs()
        const entry = await transaction.entries.get(id)
        if (!entry) return { status: 'notFound' }
        const error = findError(entry, gap, nowMs)
        if (error) return { status: 'invalid', error }

        await transaction.entries.delete(id)
        await transaction.entries.insert(splitAroundGap(entry, gap, services.createId(), nowMs))
        return { status: 'saved' }
    })
}

export function splitEntry(
    context: ActionContext,
    { id, splitAt }: { id: string; splitAt: number },
): Promise<SplitResult> {
    return saveParts(context, id, { startAt: splitAt, endAt: splitAt }, findGapError)
}

export function insertBreak(
    context: ActionContext,
    { id, breakRange }: { id: string; breakRange: TimeRange },
): Promise<SplitResult> {
    return saveParts(context, id, breakRange, findBreakError)
}
