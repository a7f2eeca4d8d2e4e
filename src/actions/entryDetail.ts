import {
    buildEditProposal,
    buildTimeUpdate,
    type EntryChanges,
    type TimeChanges,
} from '../domain/entryEdit'
import {
    findOverlappingEntry,
    getNeighborRange,
    type EntryTimeError,
    type TimeValidation,
} from '../domain/entryValidation'
import type { TimeEntry } from '../domain/types'
import type { ActionContext } from './context'
import { validateEntryTimes } from './entryValidation'
import { runWithNoteDrafts } from './noteDraft'

export interface EntryDetail {
    entry: TimeEntry
    /** The start of a stored entry that overlaps this one, as after the device clock was set back. */
    overlappingStartAt: number | null
}

type UpdateEntryResult =
    { status: 'saved' } | { status: 'notFound' } | { status: 'invalid'; error: EntryTimeError }

/** Null if no entry has `id`. */
export async function loadEntryDetail(
    { repository, services }: ActionContext,
    { id }: { id: string },
): Promise<EntryDetail | null> {
    const entry = await repository.entries.get(id)
    if (!entry) return null

    const nowMs = services.getNowMs()
    const entries = await repository.entries.listInRange(getNeighborRange(entry, nowMs))
    const neighbors = entries.filter((neighbor) => neighbor.id !== id)
    const overlappingEntry = findOverlappingEntry(entry, neighbors, nowMs)
    return { entry, overlappingStartAt: overlappingEntry?.startAt ?? null }
}

/** What saving the times in `changes` would result in. Null if it has none. */
export async function previewEntryTimes(
    { repository, services }: ActionContext,
    { entry, changes }: { entry: TimeEntry; changes: TimeChanges },
): Promise<TimeValidation | null> {
    const proposal = buildEditProposal(entry, changes)
    return proposal && validateEntryTimes(repository, proposal, services.getNowMs())
}

/** Writes only the columns that `changes` affects, so a location fix that was stored meanwhile survives. */
export function updateEntry(
    context: ActionContext,
    { id, changes }: { id: string; changes: EntryChanges },
): Promise<UpdateEntryResult> {
    return runWithNoteDrafts(context, async (transaction) => {
        const nowMs = context.services.getNowMs()
        const entry = await transaction.entries.get(id)
        if (!entry) return { status: 'notFound' }

        const proposal = buildEditProposal(entry, changes)
        const validation = proposal && (await validateEntryTimes(transaction, proposal, nowMs))
        if (validation?.status === 'invalid') return validation

        await transaction.entries.update(id, {
            ...changes,
            ...(validation && buildTimeUpdate(entry, validation)),
            updatedAt: nowMs,
        })
        return { status: 'saved' }
    })
}
