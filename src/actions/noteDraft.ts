import type { Transaction } from '../db/tables'
import { normalizeNote } from '../domain/entry'
import type { ActionContext } from './context'

export interface NoteDraft {
    entryId: string
    text: string
    isPrivate: boolean
}

/** Holds `draft` in memory until `saveNoteDrafts` or the next clock command stores it. */
export function setNoteDraft(context: ActionContext, draft: NoteDraft): void {
    context.noteDrafts.set(draft.entryId, draft)
}

/** Runs `callback` in a transaction that first stores the drafts. After a rollback they stay pending. */
export async function runWithNoteDrafts<Result>(
    context: ActionContext,
    callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const drafts = context.noteDrafts
    const savedDrafts = [...drafts.values()]

    const result = await context.repository.runTransaction(async (transaction) => {
        for (const { entryId, text, isPrivate } of savedDrafts) {
            await transaction.entries.update(entryId, {
                note: normalizeNote(text),
                isNotePrivate: isPrivate,
                updatedAt: context.services.getNowMs(),
            })
        }
        return callback(transaction)
    })

    for (const draft of savedDrafts) {
        // Text typed during the transaction has replaced the draft and is still pending.
        if (drafts.get(draft.entryId) === draft) drafts.delete(draft.entryId)
    }
    return result
}

export async function saveNoteDrafts(context: ActionContext): Promise<void> {
    if (context.noteDrafts.size > 0) await runWithNoteDrafts(context, () => Promise.resolve())
}
