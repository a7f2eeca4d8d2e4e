import { getItem } from '../../domain/array'
import { HOUR_MS } from '../../domain/duration'
import type { Conventions } from './conventions'
import { RowError } from './problems'
import type { RawRow } from './rawRow'
import { readRowTimes, type RowTimes } from './rowTimes'

/** A number that has different values as decimal hours and as h.mm. */
const AMBIGUOUS_HOURS = /^\d\d?[.,](?!00)[0-5]\d$/

/** `text`, followed by its h:mm form if that is a different duration. */
function listSpellings(text: string, unitMs: number | null): string[] {
    const isAmbiguous = unitMs === HOUR_MS && AMBIGUOUS_HOURS.test(text)
    return isAmbiguous ? [text, text.replace(/[.,]/, ':')] : [text]
}

function tryReadRowTimes(row: RawRow, conventions: Conventions): RowTimes | RowError {
    try {
        return readRowTimes(row, conventions)
    } catch (error) {
        if (error instanceof RowError) return error
        throw error
    }
}

function matchesDuration(result: RowTimes | RowError): result is RowTimes {
    return 'ranges' in result && result.warnings.every(({ code }) => code !== 'durationRounded')
}

/**
 * `readRowTimes` for a file with times such as 16.30, where a break of 0.30 can be 18 or 30 minutes.
 * Throws a RowError unless all spellings that agree with the row's other columns give the same ranges.
 */
export function readDottedRowTimes(row: RawRow, conventions: Conventions): RowTimes {
    const durations = listSpellings(row.duration, conventions.durationUnitMs)
    const breaks = listSpellings(row.break, conventions.breakUnitMs)
    if (durations.length === 1 && breaks.length === 1) return readRowTimes(row, conventions)

    const results = durations.flatMap((duration) =>
        breaks.map((text) => tryReadRowTimes({ ...row, duration, break: text }, conventions)),
    )
    if (results.every((result) => result instanceof RowError)) throw getItem(results, 0)

    const matches = results.filter(matchesDuration)
    if (new Set(matches.map(({ ranges }) => JSON.stringify(ranges))).size !== 1) {
        throw new RowError('decimalTime', breaks.length > 1 ? row.break : row.duration)
    }
    return getItem(matches, 0)
}
