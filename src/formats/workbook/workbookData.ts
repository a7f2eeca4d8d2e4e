import { createActivityNameLookup } from '../../domain/activity'
import { splitAtBoundaries } from '../../domain/allocation'
import { allocatePayToEntries, type EntryPay, type PayInput } from '../../domain/pay'
import { getPeriodRange } from '../../domain/period'
import type { Activity, TimeEntry } from '../../domain/types'

export interface WorkbookInput extends PayInput {
    entries: readonly TimeEntry[]
    activities: readonly Activity[]
}

export interface WorkbookTotals {
    durationMs: number
    roundedMs: number
    overtimeMs: number
    amountMinorUnits: number
}

/** An entry clipped to the period. */
export interface WorkbookRow {
    entry: TimeEntry
    activityName: string
    startAt: number
    /** Null for the open entry. */
    endAt: number | null
    durationMs: number
    roundedMs: number
    pay: EntryPay | null
}

export interface WorkbookLabels {
    columns: Record<
        | 'date'
        | 'activity'
        | 'start'
        | 'end'
        | 'hours'
        | 'roundedHours'
        | 'source'
        | 'note'
        | 'inLocation'
        | 'outLocation'
        | 'rate'
        | 'amount'
        | 'overtimeHours',
        string
    >
    sources: Record<'live' | 'edited' | 'manual', string>
    periodSheet: string
    summarySheet: string
    total: string
    inProgress: string
}

export interface WorkbookOptions {
    labels: WorkbookLabels
    /** The lines above the table in Summary, such as the period and time zone. */
    details: readonly { label: string; value: string }[]
    is24Hour: boolean
    currencyCode: string
    hasLocations: boolean
    hasAmounts: boolean
}

/** One row for each entry that has time in the period. */
export function buildWorkbookRows(input: WorkbookInput): WorkbookRow[] {
    const { startAt, endAt } = getPeriodRange(input.period)
    const boundaries = [startAt, endAt]
    const payByEntry = allocatePayToEntries(input)
    const getActivityName = createActivityNameLookup(input.activities)

    return input.entries.flatMap((entry) => {
        const [share] = splitAtBoundaries(entry, boundaries, 0, input.nowMs)
        const [roundedShare] = splitAtBoundaries(entry, boundaries, input.roundingMin, input.nowMs)
        if (share === undefined || roundedShare === undefined) return []
        return [
            {
                entry,
                activityName: getActivityName(entry.activityId),
                startAt: Math.max(entry.startAt, startAt),
                endAt: entry.endAt === null ? null : Math.min(entry.endAt, endAt),
                durationMs: share.durationMs,
                roundedMs: roundedShare.durationMs,
                pay: payByEntry.get(entry) ?? null,
            },
        ]
    })
}

export function sumRows(rows: readonly WorkbookRow[]): WorkbookTotals {
    const totals = { durationMs: 0, roundedMs: 0, overtimeMs: 0, amountMinorUnits: 0 }
    for (const { durationMs, roundedMs, pay } of rows) {
        totals.durationMs += durationMs
        totals.roundedMs += roundedMs
        totals.overtimeMs += pay?.overtimeMs ?? 0
        totals.amountMinorUnits += pay?.amountMinorUnits ?? 0
    }
    return totals
}
