import { allocateByLargestRemainder, splitAtBoundaries } from './allocation'
import { getItem } from './array'
import { HOUR_MS, MINUTE_MS } from './duration'
import { addDays, getDateRange, getDayStartMs, getFirstDayOfWeek } from './localDate'
import { getPeriodRange, type Period } from './period'
import type { ReportInput } from './report'
import type { EntrySpan, PayRate, TimeRange, WeekStart } from './types'

export interface Pay {
    amountMinorUnits: number
    overtimeMs: number
}

export interface PayReport extends Pay {
    /** Only the activities to which a rate applies in the period. */
    payByActivityId: Map<string, Pay>
}

export interface EntryPay extends Pay {
    rate: PayRate
}

/** `entries` cover `getPayRange` in ascending `startAt`; `rates` are in ascending `effectiveDate`. */
export interface PayInput extends ReportInput {
    rates: readonly PayRate[]
    weekStart: WeekStart
}

/** Rounded time inside the period. `overtimeMs` is a part of `durationMs`. */
interface PaidTime {
    durationMs: number
    overtimeMs: number
}

interface RateGroup extends PaidTime {
    rate: PayRate
    startAt: number
    entryTimes: (PaidTime & { entry: EntrySpan })[]
}

interface ActivityPayState {
    rateGroups: RateGroup[]
    workedMsByWeekIndex: number[]
}

// An amount is the exact fraction minor units × milliseconds × percent over this denominator.
const AMOUNT_DENOMINATOR = BigInt(HOUR_MS * 100)

/**
 * The entries that pay needs. The first week is included from its start, because its earlier hours count
 * toward the threshold. Hours after the period cannot turn earlier ones into overtime.
 */
export function getPayRange(period: Period, weekStart: WeekStart): TimeRange {
    return getDateRange(getFirstDayOfWeek(period.startDate, weekStart), period.endDate)
}

/** Interval 0 is the part of the first week before the period; interval `n` is week `n - 1` within it. */
function listWeekBoundaries(period: Period, weekStart: WeekStart): number[] {
    const firstDate = getFirstDayOfWeek(period.startDate, weekStart)
    const { startAt, endAt } = getPeriodRange(period)
    const boundaries = [getDayStartMs(firstDate), startAt]
    for (let date = addDays(firstDate, 7); date <= period.endDate; date = addDays(date, 7)) {
        boundaries.push(getDayStartMs(date))
    }
    return [...boundaries, endAt]
}

function createPayStates(rates: readonly PayRate[]): Map<string, ActivityPayState> {
    const stateByActivityId = new Map<string, ActivityPayState>()
    for (const rate of rates) {
        const state = stateByActivityId.get(rate.activityId) ?? {
            rateGroups: [],
            workedMsByWeekIndex: [],
        }
        const startAt = getDayStartMs(rate.effectiveDate)
        state.rateGroups.push({ rate, startAt, durationMs: 0, overtimeMs: 0, entryTimes: [] })
        stateByActivityId.set(rate.activityId, state)
    }
    return stateByActivityId
}

function addEntry(
    state: ActivityPayState,
    entry: EntrySpan,
    boundaries: number[],
    input: PayInput,
): void {
    // Instants are compared because finding each entry's local date would double the cost.
    const group = state.rateGroups.findLast(({ startAt }) => startAt <= entry.startAt)
    const thresholdMs = (group?.rate.overtimeThresholdMinutes ?? Infinity) * MINUTE_MS
    const entryTime = { entry, durationMs: 0, overtimeMs: 0 }
    let isInPeriod = false

    for (const share of splitAtBoundaries(entry, boundaries, input.roundingMin, input.nowMs)) {
        const weekIndex = Math.max(0, share.index - 1)
        const workedMs = (state.workedMsByWeekIndex[weekIndex] ?? 0) + share.durationMs
        state.workedMsByWeekIndex[weekIndex] = workedMs
        if (share.index === 0) continue

        isInPeriod = true
        entryTime.durationMs += share.durationMs
        entryTime.overtimeMs += Math.min(share.durationMs, Math.max(0, workedMs - thresholdMs))
    }

    if (isInPeriod && group !== undefined && group.rate.hourlyRateMinorUnits > 0) {
        group.durationMs += entryTime.durationMs
        group.overtimeMs += entryTime.overtimeMs
        group.entryTimes.push(entryTime)
    }
}

/** One group for each rate that applies to an entry of the period. */
function groupByRate(input: PayInput): RateGroup[] {
    if (input.rates.length === 0) return []

    const boundaries = listWeekBoundaries(input.period, input.weekStart)
    const stateByActivityId = createPayStates(input.rates)
    for (const entry of input.entries) {
        const state = stateByActivityId.get(entry.activityId)
        if (state !== undefined) addEntry(state, entry, boundaries, input)
    }
    return [...stateByActivityId.values()]
        .flatMap((state) => state.rateGroups)
        .filter((group) => group.entryTimes.length > 0)
}

/** The product exceeds 2^53 for a year at an ordinary rate, hence BigInt. */
function getAmountNumerator(rate: PayRate, { durationMs, overtimeMs }: PaidTime): bigint {
    const premiumPercent = (rate.overtimeMultiplierPercent ?? 100) - 100
    return (
        BigInt(rate.hourlyRateMinorUnits) * BigInt(durationMs * 100 + overtimeMs * premiumPercent)
    )
}

/** Rounded half up. */
function getGroupAmount(group: RateGroup): number {
    const numerator = getAmountNumerator(group.rate, group)
    return Number((numerator + AMOUNT_DENOMINATOR / 2n) / AMOUNT_DENOMINATOR)
}

function addPay(total: Pay, pay: Pay): void {
    total.amountMinorUnits += pay.amountMinorUnits
    total.overtimeMs += pay.overtimeMs
}

/** Null when no rate applies to any entry of the period. */
export function buildPayReport(input: PayInput): PayReport | null {
    const groups = groupByRate(input)
    if (groups.length === 0) return null

    const report: PayReport = { amountMinorUnits: 0, overtimeMs: 0, payByActivityId: new Map() }
    for (const group of groups) {
        const { activityId } = group.rate
        const groupPay = { amountMinorUnits: getGroupAmount(group), overtimeMs: group.overtimeMs }
        const activityPay = report.payByActivityId.get(activityId) ?? {
            amountMinorUnits: 0,
            overtimeMs: 0,
        }
        addPay(activityPay, groupPay)
        addPay(report, groupPay)
        report.payByActivityId.set(activityId, activityPay)
    }
    return report
}

/** The pay of each entry that has a rate. The amounts add up to those of `buildPayReport`. */
export function allocatePayToEntries(input: PayInput): Map<EntrySpan, EntryPay> {
    const payByEntry = new Map<EntrySpan, EntryPay>()
    for (const group of groupByRate(input)) {
        const numerators = group.entryTimes.map((time) => getAmountNumerator(group.rate, time))
        const flooredAmounts = numerators.map((numerator) => Number(numerator / AMOUNT_DENOMINATOR))
        const extraUnits = allocateByLargestRemainder(
            numerators.map(
                (numerator) => Number(numerator % AMOUNT_DENOMINATOR) / Number(AMOUNT_DENOMINATOR),
            ),
            getGroupAmount(group) - flooredAmounts.reduce((sum, amount) => sum + amount, 0),
        )
        group.entryTimes.forEach(({ entry, overtimeMs }, index) => {
            const amountMinorUnits = getItem(flooredAmounts, index) + getItem(extraUnits, index)
            payByEntry.set(entry, { rate: group.rate, amountMinorUnits, overtimeMs })
        })
    }
    return payByEntry
}
