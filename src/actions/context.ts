import type { Repository } from '../db/repository'
import type { Services } from '../services/services'

/** The first parameter of every action. One instance lives as long as the app's process. */
export interface ActionContext {
    repository: Repository
    services: Services
}

/** `fraction` runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void
