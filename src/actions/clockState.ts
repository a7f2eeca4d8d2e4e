import type { Queries } from '../db/tables'
import { getClockState, type ClockState } from '../domain/clockState'
import type { TimeEntry } from '../domain/types'
import type { ActionContext } from './context'

/** The entry that decides the clock state. The open entry is not the latest after the device clock is set back. */
export async function findCurrentEntry({ entries }: Queries): Promise<TimeEntry | null> {
    return (await entries.getOpen()) ?? (await entries.getLatest())
}

export async function queryClockState(queries: Queries, nowMs: number): Promise<ClockState> {
    return getClockState(await findCurrentEntry(queries), nowMs)
}

export function loadClockState({ repository, services }: ActionContext): Promise<ClockState> {
    return queryClockState(repository, services.getNowMs())
}
