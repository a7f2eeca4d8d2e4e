import type * as CsvParse from 'csv-parse/browser/esm/sync'
import { getItem } from '../../domain/array'
import { MAX_NOTE_LENGTH } from '../../domain/limits'

interface CsvRecord {
    /** The 1-based line on which the record starts. */
    line: number
    /** Null if the line opens a quote that is not closed. */
    cells: string[] | null
}

interface Batch {
    records: string[][]
    /** The error at which parsing stopped, in the record that follows `records`. */
    errorCode: CsvParse.CsvErrorCode | null
}

const MAX_BATCH_LINE_COUNT = 128
const MAX_RECORD_LINE_COUNT = MAX_NOTE_LENGTH

// eslint-disable-next-line no-control-regex -- The pattern exists to remove control characters.
const INVISIBLE_CHARACTERS = /[\x00-\x08\x0e-\x1f\x7f-\x9f\ufeff]/g

/** The lines of `text` without byte order marks and control characters. */
export function splitLines(text: string): string[] {
    return text.replace(INVISIBLE_CHARACTERS, '').split(/\r\n?|\n/)
}

function parseLines(lines: readonly string[], options: CsvParse.Options): Batch {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Keeps the parser from being evaluated at launch.
    const { parse, CsvError } = require('csv-parse/browser/esm/sync') as typeof CsvParse
    const records: string[][] = []
    try {
        parse(`${lines.join('\n')}\n`, {
            ...options,
            record_delimiter: '\n',
            relax_column_count: true,
            on_record(record) {
                records.push(record)
                return null
            },
        })
        return { records, errorCode: null }
    } catch (error) {
        if (!(error instanceof CsvError)) throw error
        return { records, errorCode: error.code }
    }
}

export function countLines(cells: readonly string[]): number {
    return cells.join('').split('\n').length
}

/**
 * Parses in batches, so that the caller can report progress and parsing resumes after a malformed line.
 * Only a correctly quoted record may span lines: otherwise a stray quote would join the following rows into one cell.
 * The batch size restarts at 1 after a malformed line, which keeps the time linear when all are malformed.
 */
export function* readRecords(
    lines: readonly string[],
    delimiter: string,
    firstLineIndex = 0,
): Generator<CsvRecord> {
    let lineIndex = firstLineIndex
    let batchLineCount = 1
    while (lineIndex < lines.length) {
        const endIndex = lineIndex + batchLineCount
        const batch = parseLines(lines.slice(lineIndex, endIndex), { delimiter, trim: true })
        for (const cells of batch.records) {
            yield { line: lineIndex + 1, cells }
            lineIndex += countLines(cells)
        }

        const canCloseLater =
            batch.errorCode === 'CSV_QUOTE_NOT_CLOSED' &&
            endIndex < lines.length &&
            batchLineCount < MAX_RECORD_LINE_COUNT
        if (batch.errorCode === null) {
            batchLineCount = Math.min(batchLineCount * 2, MAX_BATCH_LINE_COUNT)
        } else if (canCloseLater) {
            if (batch.records.length === 0) batchLineCount *= 2
        } else {
            const lenientOptions = { delimiter, ltrim: true, relax_quotes: true }
            const [cells] = parseLines([getItem(lines, lineIndex)], lenientOptions).records
            yield { line: lineIndex + 1, cells: cells?.map((cell) => cell.trim()) ?? null }
            lineIndex += 1
            batchLineCount = 1
        }
    }
}
