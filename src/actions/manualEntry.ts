import type { Queries } from '../db/tables'
import { getDefaultActivity } from '../domain/activity'
import { createEntry, normalizeNote } from '../domain/entry'
import { splitAroundGap } from '../domain/entrySplit'
import { getNeighborRange } from '../domain/entryValidation'
import { getDateRange, getLocalDate, isLocalDate } from '../domain/localDate'
import {
    checkManualTimes,
    type ManualEntryForm,
    type ManualTimes,
    type ManualValidation,
} from '../domain/manualEntry'
import { createManualForm, createRepeatForm } from '../domain/manualEntryDefaults'
import type { TimeEntry } from '../domain/types'
import type { Services } from '../services/services'
import type { ActionContext } from './context'

/** Route parameters. They can come from a link, so an unusable value is ignored. */
interface ManualEntryParams {
    date?: string
    /** The id of the entry to repeat. */
    repeat?: string
}

export type ManualEntryInput = ManualTimes &
    Pick<ManualEntryForm, 'activityId' | 'noteText' | 'isNotePrivate'>

/** The form's initial values. Null when every activity is archived. */
export async function loadManualEntry(
    { repository, services }: ActionContext,
    params: ManualEntryParams,
): Promise<ManualEntryForm | null> {
    const nowMs = services.getNowMs()
    const repeatedEntry = params.repeat ? await repository.entries.get(params.repeat) : null
    if (repeatedEntry) return createRepeatForm(repeatedEntry, nowMs)

    const { lastActivityId } = await repository.settings.get()
    const activity = getDefaultActivity(await repository.activities.list(), lastActivityId)
    if (!activity) return null

    const today = getLocalDate(nowMs)
    const date =
        params.date && isLocalDate(params.date) && params.date < today ? params.date : today
    const entries = await repository.entries.listSpansInRange(getDateRange(date, date))
    return createManualForm(activity.id, date, entries, nowMs)
}

async function validateManualTimes(
    queries: Queries,
    times: ManualTimes,
    nowMs: number,
): Promise<ManualValidation> {
    const entries = await queries.entries.listInRange(getNeighborRange(times.range, nowMs))
    return checkManualTimes(times, entries, nowMs)
}

/** What saving `times` would result in. Null while the form has no complete times. */
export async function previewManualEntry(
    { repository, services }: ActionContext,
    { times }: { times: ManualTimes | null },
): Promise<ManualValidation | null> {
    return times && validateManualTimes(repository, times, services.getNowMs())
}

/** One entry, or two around a break. */
function buildEntries(services: Services, input: ManualEntryInput, nowMs: number): TimeEntry[] {
    const entry = createEntry(
        {
            ...input.range,
            id: services.createId(),
            activityId: input.activityId,
            source: 'manual',
            note: normalizeNote(input.noteText),
            isNotePrivate: input.isNotePrivate,
        },
        nowMs,
    )
    return input.breakRange
        ? splitAroundGap(entry, input.breakRange, services.createId(), nowMs)
        : [entry]
}

/** Writes only if the result is valid. */
export function saveManualEntry(
    { repository, services }: ActionContext,
    input: ManualEntryInput,
): Promise<ManualValidation> {
    return repository.runTransaction(async (transaction) => {
        const nowMs = services.getNowMs()
        const validation = await validateManualTimes(transaction, input, nowMs)
        if (validation.status === 'valid') {
            await transaction.entries.insert(
                buildEntries(services, { ...input, ...validation }, nowMs),
            )
            // While an entry is open, its activity stays the last one used.
            if ((await transaction.entries.getOpen()) === null) {
                await transaction.settings.update({ lastActivityId: input.activityId })
            }
        }
        return validation
    })
}
