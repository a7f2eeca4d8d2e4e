import type { Queries } from '../db/tables'
import {
    checkEntryTimes,
    getNeighborRange,
    type TimeProposal,
    type TimeValidation,
} from '../domain/entryValidation'

/** `queries` is the transaction before a write, or the repository while a form is being filled. */
export async function validateEntryTimes<EndAt extends number | null>(
    queries: Queries,
    proposal: TimeProposal<EndAt>,
    nowMs: number,
): Promise<TimeValidation<EndAt>> {
    const entries = await queries.entries.listInRange(getNeighborRange(proposal, nowMs))
    return checkEntryTimes(proposal, entries, nowMs)
}
