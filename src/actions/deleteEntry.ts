import type { Transaction } from '../db/tables'
import { getBreakMs, MAX_BREAK_MS } from '../domain/entry'
import type { TimeEntry } from '../domain/types'
import type { ActionContext } from './context'

/** Without its last entry, a finished shift would end in a break and look as if it were still going on. */
async function endShiftBefore(
    transaction: Transaction,
    { startAt }: TimeEntry,
    nowMs: number,
): Promise<void> {
    const earlierEntries = await transaction.entries.listInRange({
        startAt: startAt - MAX_BREAK_MS,
        endAt: startAt,
    })
    const previousEntry = earlierEntries.at(-1)
    if (previousEntry && getBreakMs(previousEntry, startAt) !== null) {
        await transaction.entries.update(previousEntry.id, {
            endReason: 'clockOut',
            updatedAt: nowMs,
        })
    }
}

/** A switch of activity and a split also end an entry with `clockOut`, but another one follows at once. */
async function isLastOfShift(
    transaction: Transaction,
    { endAt, endReason }: TimeEntry,
): Promise<boolean> {
    if (endAt === null || endReason !== 'clockOut') return false
    return (await transaction.entries.countInRange({ startAt: endAt, endAt: endAt + 1 })) === 0
}

export function deleteEntry({ repository, services }: ActionContext, id: string): Promise<void> {
    return repository.runTransaction(async (transaction) => {
        const entry = await transaction.entries.get(id)
        await transaction.entries.delete(id)
        if (entry && (await isLastOfShift(transaction, entry))) {
            await endShiftBefore(transaction, entry, services.getNowMs())
        }
    })
}
