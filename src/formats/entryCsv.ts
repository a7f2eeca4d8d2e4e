import { getItem } from '../domain/array'
import type { ImportRow } from '../domain/importPlan'
import { listUnassignedColumns, namesStartOrEnd } from './csv/columns'
import { inferConventions } from './csv/conventions'
import { readDottedRowTimes } from './csv/dottedDurations'
import { findHeader, type Header } from './csv/header'
import { listEntriesAboveHeader, listRowsJoinedByQuotes } from './csv/misplacedRows'
import {
    FileError,
    RowError,
    type CsvProblem,
    type FileErrorCode,
    type RowErrorCode,
    type WarningCode,
} from './csv/problems'
import { readRecords, splitLines } from './csv/records'
import { findMultiClientKeys, readRowText } from './csv/rowText'
import { readRowTimes } from './csv/rowTimes'
import type { DateOrder } from './csv/parsedDate'
import {
    classifyRow,
    hasShiftedCells,
    readRawRow,
    refuseExtraTimes,
    type RawRow,
} from './csv/rawRow'

export interface EntryCsvOptions {
    /** The order of day and month in dates such as 03/04/2026. By default the file has to show it. */
    dateOrder?: DateOrder
}

export interface EntryCsvContent {
    status: 'read'
    /** In file order. `activityName` is empty if the row names no activity. */
    rows: ImportRow[]
    errors: CsvProblem<RowErrorCode>[]
    warnings: CsvProblem<WarningCode>[]
    ignoredColumnTitles: string[]
}

export type EntryCsvResult =
    EntryCsvContent | { status: 'refused'; rows: []; errors: [CsvProblem<FileErrorCode>] }

const ROWS_PER_STEP = 500
/** The fraction of the time that splitting the text into cells takes. */
const FIRST_PASS_FRACTION = 0.8

function collectRowError(content: EntryCsvContent, line: number, readRow: () => void): void {
    try {
        readRow()
    } catch (error) {
        if (!(error instanceof RowError)) throw error
        content.errors.push({ line, code: error.code, value: error.value })
    }
}

/** The client column is imported only where it is part of an activity's name. */
function listIgnoredTitles({ titles, columns }: Header, isClientImported: boolean): string[] {
    const importedColumns = { ...columns }
    if (!isClientImported) delete importedColumns.client
    return listUnassignedColumns(titles, importedColumns).map((column) => column.title)
}

function* readContent(text: string, options: EntryCsvOptions): Generator<number, EntryCsvContent> {
    const lines = splitLines(text)
    const header = findHeader(lines)
    const extraColumns = listUnassignedColumns(header.titles, header.columns).filter(
        namesStartOrEnd,
    )
    const content: EntryCsvContent = {
        status: 'read',
        rows: [],
        errors: listEntriesAboveHeader(lines, header),
        warnings: [],
        ignoredColumnTitles: [],
    }

    const rawRows: RawRow[] = []
    let recordCount = 0
    for (const { line, cells } of readRecords(lines, header.delimiter, header.line - 1)) {
        recordCount += 1
        if (recordCount % ROWS_PER_STEP === 0) yield (FIRST_PASS_FRACTION * line) / lines.length
        collectRowError(content, line, () => {
            if (cells === null) throw new RowError('unclosedQuote', getItem(lines, line - 1))
            const joinedRows = listRowsJoinedByQuotes(cells, line, lines, header)
            content.errors.push(...joinedRows)
            if (joinedRows.length > 0) return

            const kind = classifyRow(cells, line, header)
            if (kind === 'totals') content.warnings.push({ line, code: 'totalsRow', value: '' })
            if (kind !== 'entry') return
            if (hasShiftedCells(cells, header))
                throw new RowError('tooManyCells', getItem(lines, line - 1))
            refuseExtraTimes(cells, extraColumns, header)
            rawRows.push(readRawRow(cells, line, header))
        })
    }
    if (rawRows.length === 0 && content.errors.length === 0) {
        throw new FileError({ line: header.line, code: 'noRows', value: '' })
    }

    const conventions = inferConventions(rawRows, header.columns, options.dateOrder)
    const readTimes = conventions.hasDottedTimes ? readDottedRowTimes : readRowTimes
    const multiClientKeys = findMultiClientKeys(rawRows)
    content.ignoredColumnTitles = listIgnoredTitles(header, multiClientKeys.size > 0)
    for (const [index, row] of rawRows.entries()) {
        if ((index + 1) % ROWS_PER_STEP === 0) {
            yield FIRST_PASS_FRACTION + ((1 - FIRST_PASS_FRACTION) * index) / rawRows.length
        }
        collectRowError(content, row.line, () => {
            const { ranges, warnings: timeWarnings } = readTimes(row, conventions)
            const { activityName, note, warnings: textWarnings } = readRowText(row, multiClientKeys)
            content.warnings.push(...timeWarnings, ...textWarnings)
            content.rows.push(
                ...ranges.map(({ startAt, endAt }, rangeIndex) => ({
                    line: row.line,
                    activityName,
                    startAt,
                    endAt,
                    note: rangeIndex === 0 ? note : null,
                })),
            )
        })
    }
    content.errors.sort((first, second) => first.line - second.line)
    content.warnings.sort((first, second) => first.line - second.line)
    return content
}

/** `parseEntryCsv` in short steps. Each yields the fraction that is done. */
export function* parseEntryCsvInSteps(
    text: string,
    options: EntryCsvOptions,
): Generator<number, EntryCsvResult> {
    try {
        return yield* readContent(text, options)
    } catch (error) {
        if (!(error instanceof FileError)) throw error
        return { status: 'refused', rows: [], errors: [error.problem] }
    }
}

/** Reads a tracker's export or a timesheet. Times without a UTC offset are in the device's zone. */
export function parseEntryCsv(text: string, options: EntryCsvOptions = {}): EntryCsvResult {
    const steps = parseEntryCsvInSteps(text, options)
    let step = steps.next()
    while (!step.done) step = steps.next()
    return step.value
}
