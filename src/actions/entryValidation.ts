import type { Queries } from '../db/tables'
import {
    checkEntryTimes,
    getNeighborRange,
    type TimeProposal,
    type TimeValidation,
} from '../domain/entryValidation'

/** `queries` is the transaction before a write, or the repository while a form is being filled. */
export async function validateEntryTimes(
    queries: Queries,
    proposal: TimeProposal,
    nowMs: number,
): Promise<TimeValidation> {
    const entries = await queries.entries.listInRange(getNeighborRange(proposal, nowMs))
    return checkEntryTimes(proposal, entries, nowMs)
}
