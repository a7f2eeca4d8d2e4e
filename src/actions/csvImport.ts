import type { Queries } from '../db/tables'
import {
    ACTIVITY_COLORS,
    createActivity,
    createActivityNameLookup,
    pickLeastUsedColor,
} from '../domain/activity'
import { createEntry, getEffectiveEndAt } from '../domain/entry'
import { planImport, type ImportPlan, type ImportRow, type SkippedRow } from '../domain/importPlan'
import { foldCase } from '../domain/text'
import type { Activity, TimeRange } from '../domain/types'
import type { ActionContext, ProgressListener } from './context'

export type NewActivity = Pick<Activity, 'name' | 'color'>

interface StoredImportPlan extends ImportPlan {
    storedActivities: Activity[]
    newActivities: NewActivity[]
}

export interface CsvImportResult {
    entryCount: number
    /** Rows that conflict with an entry stored since the preview. */
    skippedRows: SkippedRow[]
}

const ENTRIES_PER_BATCH = 1000

/** `rows` is not empty. */
export function getOverallRange(rows: readonly TimeRange[]): TimeRange {
    return {
        startAt: rows.reduce((earliestMs, row) => Math.min(earliestMs, row.startAt), Infinity),
        endAt: rows.reduce((latestMs, row) => Math.max(latestMs, row.endAt), -Infinity),
    }
}

function listNewActivities(
    rows: readonly ImportRow[],
    storedActivities: readonly Activity[],
): NewActivity[] {
    const knownKeys = new Set(storedActivities.map((activity) => foldCase(activity.name)))
    const newActivities: NewActivity[] = []
    for (const name of new Set(rows.map((row) => row.activityName))) {
        if (knownKeys.has(foldCase(name))) continue
        knownKeys.add(foldCase(name))
        // Repeating the first round of colors keeps a file with thousands of names linear.
        const color =
            newActivities.at(-ACTIVITY_COLORS.length)?.color ??
            pickLeastUsedColor([...storedActivities, ...newActivities])
        newActivities.push({ name, color })
    }
    return newActivities
}

/** Checks `rows` against what `queries` holds now. */
export async function loadImportPlan(
    queries: Queries,
    rows: readonly ImportRow[],
    nowMs: number,
): Promise<StoredImportPlan> {
    const storedActivities = await queries.activities.list()
    const getActivityKey = createActivityNameLookup(
        storedActivities.map((activity) => ({ ...activity, name: foldCase(activity.name) })),
    )
    const spans =
        rows.length === 0 ? [] : await queries.entries.listSpansInRange(getOverallRange(rows))
    const storedRanges = spans.map((span) => ({
        startAt: span.startAt,
        endAt: getEffectiveEndAt(span, nowMs),
        activityKey: getActivityKey(span.activityId),
        line: null,
    }))

    const plan = planImport(rows, storedRanges, nowMs)
    const newActivities = listNewActivities(plan.acceptedRows, storedActivities)
    return { ...plan, storedActivities, newActivities }
}

/** Stores the rows of a preview as manual entries, in one transaction that checks them again. */
export function importCsvRows(
    { repository, services }: ActionContext,
    rows: readonly ImportRow[],
    onProgress?: ProgressListener,
): Promise<CsvImportResult> {
    return repository.runTransaction(async (transaction) => {
        const nowMs = services.getNowMs()
        const plan = await loadImportPlan(transaction, rows, nowMs)
        const newActivities = plan.newActivities.map((fields) =>
            createActivity({ ...fields, id: services.createId() }, nowMs),
        )
        await transaction.activities.insert(newActivities)

        const idByKey = new Map(
            [...plan.storedActivities, ...newActivities].map(({ id, name }) => [
                foldCase(name),
                id,
            ]),
        )
        const { acceptedRows, skippedRows } = plan
        for (let offset = 0; offset < acceptedRows.length; offset += ENTRIES_PER_BATCH) {
            const batch = acceptedRows.slice(offset, offset + ENTRIES_PER_BATCH)
            const entries = batch.map(({ line, activityName, startAt, endAt, note }, index) => {
                const activityId = idByKey.get(foldCase(activityName))
                if (activityId === undefined) throw new Error(`No activity for line ${line}`)
                const endReason =
                    acceptedRows[offset + index + 1]?.line === line ? 'break' : 'clockOut'
                const id = services.createId()
                return createEntry(
                    { id, activityId, startAt, endAt, endReason, note, source: 'manual' },
                    nowMs,
                )
            })
            await transaction.entries.insert(entries)
            onProgress?.((offset + batch.length) / acceptedRows.length)
        }
        return { entryCount: acceptedRows.length, skippedRows }
    })
}
