import { runAutomaticBackup } from './automaticBackup'
import type { ActionContext } from './context'
import { saveNoteDrafts } from './noteDraft'

/**
 * Runs automatic backup whenever the open entry ends and whenever the app leaves the foreground.
 * `onError` gets the failures that could not be stored. Returns the function that unsubscribes.
 */
export function startAutomaticBackup(
    context: ActionContext,
    onError: (error: unknown) => void,
): () => void {
    const { repository, services } = context
    let openEntryId: string | null = null

    async function backUpIfClockedOut(): Promise<void> {
        const openEntry = await repository.entries.getOpen()
        const hasEnded = openEntryId !== null && openEntryId !== openEntry?.id
        openEntryId = openEntry?.id ?? null
        if (hasEnded) await runAutomaticBackup(context)
    }

    async function backUpWithNoteDrafts(): Promise<void> {
        await saveNoteDrafts(context)
        await runAutomaticBackup(context)
    }

    backUpIfClockedOut().catch(onError)
    const unsubscribeFromRepository = repository.subscribe((changedTables) => {
        if (changedTables.has('entries')) backUpIfClockedOut().catch(onError)
    })
    const unsubscribeFromLifecycle = services.lifecycle.subscribe((state) => {
        if (state === 'background') backUpWithNoteDrafts().catch(onError)
    })
    return () => {
        unsubscribeFromRepository()
        unsubscribeFromLifecycle()
    }
}
