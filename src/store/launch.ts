import { loadSnapshot } from '../actions/snapshot'
import { openContext } from '../actions/startup'
import type { Services } from '../services/services'
import { createAppStore, type AppStore } from './appStore'

export type LaunchFailure = 'tooNew' | 'unreadable'

export type Launch =
    { store: AppStore; failure?: undefined } | { store?: undefined; failure: LaunchFailure }

export async function launchApp(services: Services): Promise<Launch> {
    try {
        const context = await openContext(services)
        const store = createAppStore(context, await loadSnapshot(context))
        // A share target may read a file long after the sheet closes, so shared files go at the next launch.
        services.files.clearCache().catch(() => undefined)
        return { store }
    } catch (error) {
        // Compared by name because the store may not import the error class from `db`.
        const isTooNew = error instanceof Error && error.name === 'DatabaseTooNewError'
        return { failure: isTooNew ? 'tooNew' : 'unreadable' }
    }
}
