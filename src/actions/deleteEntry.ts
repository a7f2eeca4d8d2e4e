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

export function deleteEntry({ repository, services }: ActionContext, id: string): Promise<void> {
    return repository.runTransaction(async (transaction) => {
        const entry = await transaction.entries.get(id)
        await transaction.entries.delete(id)
        if (entry?.endReason === 'clockOut') {
            await endShiftBefore(transaction, entry, services.getNowMs())
        }
    })
}
