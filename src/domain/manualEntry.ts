import { formatDuration, MINUTE_MS, parseDurationMinutes } from './duration'
import { findBreakError, type GapError } from './entrySplit'
import {
    checkEntryTimes,
    findRangeError,
    type EntryTimeError,
    type StoredTimes,
} from './entryValidation'
import type { TimeRange } from './types'
import {
    createWallTimeInput,
    getInputInstant,
    inferDate,
    type TimeInput,
    type WallTimeInput,
} from './wallTimeInput'

export type EndMode = 'endTime' | 'duration'

interface TimePairInput {
    start: TimeInput
    end: TimeInput
}

export interface ManualEntryForm {
    activityId: string
    start: WallTimeInput
    endMode: EndMode
    end: TimeInput
    durationText: string
    breakInput: TimePairInput | null
    noteText: string
    isNotePrivate: boolean
}

export interface ManualTimes {
    /** From the start to the end, including the break. */
    range: TimeRange
    breakRange: TimeRange | null
}

export type ManualValidation =
    | ({ status: 'valid' } & ManualTimes)
    | { status: 'invalid'; error: EntryTimeError }
    | { status: 'invalidBreak'; error: GapError }

/** The instants of `start` and of the next time after it that the clock shows `end`. */
export function resolveTimePair(start: WallTimeInput, end: TimeInput): TimeRange | null {
    const startAt = getInputInstant(start)
    const endAt = getInputInstant(inferDate(end, start))
    return startAt === null || endAt === null ? null : { startAt, endAt }
}

/** Null while the start, or the field that `endMode` selects, is incomplete. */
export function resolveManualRange(form: ManualEntryForm): TimeRange | null {
    if (form.endMode === 'endTime') return resolveTimePair(form.start, form.end)

    const startAt = getInputInstant(form.start)
    const minutes = parseDurationMinutes(form.durationText)
    if (startAt === null || minutes === null) return null
    return { startAt, endAt: startAt + minutes * MINUTE_MS }
}

/** Null while any time of `form` is incomplete. */
export function resolveManualTimes(form: ManualEntryForm): ManualTimes | null {
    const range = resolveManualRange(form)
    if (range === null) return null
    if (form.breakInput === null) return { range, breakRange: null }

    const { start, end } = form.breakInput
    const breakRange = resolveTimePair(inferDate(start, form.start), end)
    return breakRange && { range, breakRange }
}

/** The field of the new mode takes over the end that the form had. */
export function switchEndMode(form: ManualEntryForm, endMode: EndMode): ManualEntryForm {
    const range = resolveManualRange(form)
    if (range === null) return { ...form, endMode }
    return endMode === 'duration'
        ? { ...form, endMode, durationText: formatDuration(range.endAt - range.startAt) }
        : { ...form, endMode, end: createWallTimeInput(range.endAt) }
}

export function getWorkedMs({ range, breakRange }: ManualTimes): number {
    const breakMs = breakRange ? breakRange.endAt - breakRange.startAt : 0
    return range.endAt - range.startAt - breakMs
}

function checkParts(
    range: TimeRange,
    breakRange: TimeRange,
    entries: readonly StoredTimes[],
    nowMs: number,
): ManualValidation {
    const rangeError = findRangeError({ ...range, source: 'manual' }, nowMs)
    if (rangeError) return { status: 'invalid', error: rangeError }
    const breakError = findBreakError(range, breakRange, nowMs)
    if (breakError) return { status: 'invalidBreak', error: breakError }

    // Each part is checked by itself because another entry may lie inside the break.
    const checkPart = (startAt: number, endAt: number): ManualValidation =>
        checkManualTimes({ range: { startAt, endAt }, breakRange: null }, entries, nowMs)
    const first = checkPart(range.startAt, breakRange.startAt)
    if (first.status !== 'valid') return first
    const second = checkPart(breakRange.endAt, range.endAt)
    if (second.status !== 'valid') return second

    return {
        status: 'valid',
        range: { startAt: first.range.startAt, endAt: second.range.endAt },
        breakRange: { startAt: first.range.endAt, endAt: second.range.startAt },
    }
}

/** A valid result has the times to store. `entries` is as for `checkEntryTimes`. */
export function checkManualTimes(
    { range, breakRange }: ManualTimes,
    entries: readonly StoredTimes[],
    nowMs: number,
): ManualValidation {
    if (breakRange) return checkParts(range, breakRange, entries, nowMs)

    const validation = checkEntryTimes({ ...range, source: 'manual' }, entries, nowMs)
    if (validation.status === 'invalid') return validation
    const { startAt, endAt } = validation
    return { status: 'valid', range: { startAt, endAt }, breakRange: null }
}
