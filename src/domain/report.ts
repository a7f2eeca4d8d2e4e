import { allocateByLargestRemainder, splitAtBoundaries } from './allocation'
import { getItem } from './array'
import { MINUTE_MS, roundToMinutes } from './duration'
import { listDayBoundaries } from './localDate'
import { getPeriodRange, type Period } from './period'
import type { EntrySpan, LocalDate, RoundingMin } from './types'

export interface ReportRow {
    periodStart: LocalDate
    periodEnd: LocalDate
    activityId: string
    minutes: number
}

export interface TimeTotal {
    totalMs: number
    msByActivityId: Map<string, number>
}

export interface Report extends TimeTotal {
    totalMinutes: number
    entryCount: number
    isInProgress: boolean
    /** Longest first. Their minutes add up to `totalMinutes`. */
    rows: ReportRow[]
    /** One total for each day of the period, in order. */
    days: TimeTotal[]
}

export interface ReportInput {
    entries: readonly EntrySpan[]
    period: Period
    roundingMin: RoundingMin
    nowMs: number
}

function createTotal(): TimeTotal {
    return { totalMs: 0, msByActivityId: new Map() }
}

function addTime(total: TimeTotal, activityId: string, durationMs: number): void {
    total.totalMs += durationMs
    total.msByActivityId.set(activityId, (total.msByActivityId.get(activityId) ?? 0) + durationMs)
}

export function sumTotals(totals: readonly TimeTotal[]): TimeTotal {
    const sum = createTotal()
    for (const total of totals) {
        total.msByActivityId.forEach((durationMs, activityId) => {
            addTime(sum, activityId, durationMs)
        })
    }
    return sum
}

function buildRows(total: TimeTotal, period: Period): ReportRow[] {
    const activityTimes = [...total.msByActivityId].sort(
        ([, firstMs], [, secondMs]) => secondMs - firstMs,
    )
    const minutes = allocateByLargestRemainder(
        activityTimes.map(([, durationMs]) => durationMs / MINUTE_MS),
        roundToMinutes(total.totalMs),
    )
    return activityTimes.map(([activityId], index) => ({
        periodStart: period.startDate,
        periodEnd: period.endDate,
        activityId,
        minutes: getItem(minutes, index),
    }))
}

/** Entries outside `period` are ignored. All times in the result are after rounding. */
export function buildReport({ entries, period, roundingMin, nowMs }: ReportInput): Report {
    const boundaries = listDayBoundaries(period.startDate, period.endDate)
    const days = boundaries.slice(1).map(() => createTotal())
    let entryCount = 0
    let isInProgress = false

    for (const entry of entries) {
        const shares = splitAtBoundaries(entry, boundaries, roundingMin, nowMs)
        if (shares.length === 0) continue
        entryCount += 1
        isInProgress ||= entry.endAt === null
        for (const { index, durationMs } of shares) {
            addTime(getItem(days, index), entry.activityId, durationMs)
        }
    }

    const total = sumTotals(days)
    return {
        ...total,
        totalMinutes: roundToMinutes(total.totalMs),
        entryCount,
        isInProgress,
        rows: buildRows(total, period),
        days,
    }
}

/** The `totalMs` of `buildReport`, without the cost of splitting by day and activity. */
export function sumPeriodMs({ entries, period, roundingMin, nowMs }: ReportInput): number {
    const { startAt, endAt } = getPeriodRange(period)
    const boundaries = [startAt, endAt]
    let totalMs = 0
    for (const entry of entries) {
        totalMs += splitAtBoundaries(entry, boundaries, roundingMin, nowMs)[0]?.durationMs ?? 0
    }
    return totalMs
}
