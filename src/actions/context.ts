import type { Mutex } from 'async-mutex'
import type { Repository } from '../db/repository'
import type { Services } from '../services/services'
import type { SyncState } from './deviceSync'
import type { Capture } from './locationCapture'
import type { NoteDraft } from './noteDraft'

/** The first parameter of every action. One instance lives as long as the app's process. */
export interface ActionContext {
    repository: Repository
    services: Services
    /** Unsaved notes by entry id. They are held here so that a clock command from any path stores them. */
    noteDrafts: Map<string, NoteDraft>
    pendingCaptures: Set<Capture>
    syncState: SyncState
    /** Overlapping automatic backups would delete each other's incomplete files. */
    backupMutex: Mutex
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void
