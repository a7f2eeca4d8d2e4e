import { getItem } from '../../domain/array'
import type { Header } from './header'
import type { CsvProblem, RowErrorCode } from './problems'
import { getCell } from './rawRow'
import { countLines, readRecords } from './records'
import { parseTimestamp } from './timestamp'

function resemblesEntry(cells: readonly string[], { titles, columns }: Header): boolean {
    const startText = getCell(cells, columns.start)
    if (cells.length === titles.length && /\d:\d\d/.test(startText)) return true
    if (!/\d/.test(startText)) return false

    const start = parseTimestamp(startText, false)
    if (start.time === null) return false
    return (start.date ?? parseTimestamp(getCell(cells, columns.date), false).date) !== null
}

/** Sorting a sheet can move entries above the header, where they would be taken for titles. */
export function listEntriesAboveHeader(
    lines: readonly string[],
    header: Header,
): CsvProblem<RowErrorCode>[] {
    return [...readRecords(lines.slice(0, header.line - 1), header.delimiter)]
        .filter(({ cells }) => cells !== null && resemblesEntry(cells, header))
        .map(({ line }) => ({ line, code: 'aboveHeader', value: getItem(lines, line - 1) }))
}

/** The cells of one line, with an unpaired quote ignored. */
function splitCells(text: string, delimiter: string): string[] {
    const isQuoteUnpaired = text.split('"').length % 2 === 0
    const pairedText = isQuoteUnpaired ? text.replace(/"(?=[^"]*$)/, '') : text
    if (!pairedText.includes('"')) return pairedText.split(delimiter)
    const [record] = readRecords([pairedText], delimiter)
    return record?.cells ?? []
}

/**
 * Two stray quotes make one valid record of the lines between them. Lists the lines of the record
 * `cells`, which starts at `line`, if more of them resemble an entry than the record accounts for.
 */
export function listRowsJoinedByQuotes(
    cells: readonly string[],
    line: number,
    lines: readonly string[],
    header: Header,
): CsvProblem<RowErrorCode>[] {
    const lineCount = countLines(cells)
    if (lineCount === 1) return []

    const texts = lines.slice(line - 1, line - 1 + lineCount)
    const entryTexts = texts.filter((text) =>
        resemblesEntry(splitCells(text, header.delimiter), header),
    )
    if (entryTexts.length <= (resemblesEntry(cells, header) ? 1 : 0)) return []
    return texts.flatMap((value, index) =>
        index === 0 || entryTexts.includes(value)
            ? [{ line: line + index, code: 'joinedByQuotes', value }]
            : [],
    )
}
