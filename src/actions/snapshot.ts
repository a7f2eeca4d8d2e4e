import type { Activity, Settings, TimeEntry } from '../domain/types'
import type { ActionContext } from './context'

/** The small part of the database that every screen needs. */
export interface Snapshot {
    settings: Settings
    /** Oldest first, archived ones included. */
    activities: Activity[]
    openEntry: TimeEntry | null
}

export async function loadSnapshot({ repository }: ActionContext): Promise<Snapshot> {
    const [settings, activities, openEntry] = await Promise.all([
        repository.settings.get(),
        repository.activities.list(),
        repository.entries.getOpen(),
    ])
    return { settings, activities, openEntry }
}
