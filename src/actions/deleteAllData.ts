import type { ActionContext } from './context'
import { clearNotifications } from './deviceSync'
import { dropPendingFixes } from './locationCapture'
import { runWithNoteDrafts } from './noteDraft'
import { insertInitialData } from './startup'

/**
 * Returns the app to the state of a fresh install. If it rejects, nothing has changed. `isCleanedUp`
 * is false if the data is deleted but a notification, a cached file or deleted text may remain.
 */
export async function deleteAllData(context: ActionContext): Promise<{ isCleanedUp: boolean }> {
    const { repository, services } = context
    // Storing the pending note drafts first also clears them from the context.
    await runWithNoteDrafts(context, async (transaction) => {
        await transaction.deleteAllRows()
        await insertInitialData(transaction, services)
    })

    dropPendingFixes(context)
    const results = await Promise.allSettled([
        clearNotifications(context),
        services.files.clearCache(),
        repository.purgeDeletedData(),
    ])
    return { isCleanedUp: results.every((result) => result.status === 'fulfilled') }
}
