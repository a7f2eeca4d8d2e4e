import { assignRoles, findUnsupportedColumn, listUnassignedColumns, type Columns } from './columns'
import { FileError } from './problems'
import { readRecords } from './records'

export interface Header {
    line: number
    delimiter: string
    titles: string[]
    columns: Columns
}

const DELIMITERS = [',', ';', '\t', '|']

/** Titles, blank rows and a `sep=` line can precede the header. */
const MAX_HEADER_LINE = 50
/** Keeps a file that is one huge line, such as minified JSON, from being parsed once per delimiter. */
const MAX_HEADER_LENGTH = 4000

function countAssignedColumns(columns: Columns): number {
    return new Set(Object.values(columns).map((column) => column.index)).size
}

function isComplete({ start, end, duration }: Columns): boolean {
    return start !== undefined && (end ?? duration) !== undefined
}

/** A title such as "From,2026-04-01,To,2026-04-30" also names a start and an end. */
function hasDateCell({ titles }: Header): boolean {
    return titles.some((title) => /\d{4}|\d[-/.]\d\d?[-/.]\d/.test(title))
}

export function isHeaderRow(cells: readonly string[]): boolean {
    return isComplete(assignRoles(cells))
}

/** Each of the first records under each delimiter, with the rows that name most roles first. */
function listCandidates(lines: readonly string[]): Header[] {
    const firstLines = lines
        .slice(0, MAX_HEADER_LINE)
        .map((line) => line.slice(0, MAX_HEADER_LENGTH))
    return DELIMITERS.flatMap((delimiter) =>
        [...readRecords(firstLines, delimiter)].map(({ line, cells }) => {
            const titles = cells ?? []
            return { line, delimiter, titles, columns: assignRoles(titles) }
        }),
    ).sort(
        (first, second) =>
            countAssignedColumns(second.columns) - countAssignedColumns(first.columns) ||
            first.line - second.line,
    )
}

function explainMissingHeader(lines: readonly string[], bestCandidate?: Header): FileError {
    if (bestCandidate && countAssignedColumns(bestCandidate.columns) >= 2) {
        const { line, columns, titles } = bestCandidate
        const code = columns.start ? 'noEndColumn' : 'noStartColumn'
        return new FileError({ line, code, value: titles.filter(Boolean).join(', ') })
    }
    const lineIndex = lines.findIndex((line) => line.trim() !== '')
    const value = lines[lineIndex]
    return value === undefined
        ? new FileError({ line: 1, code: 'emptyFile', value: '' })
        : new FileError({ line: lineIndex + 1, code: 'noHeader', value })
}

/** Finds the header row, and with it the delimiter. Throws a FileError if there is no usable one. */
export function findHeader(lines: readonly string[]): Header {
    const candidates = listCandidates(lines)
    const [header] = candidates
        .filter((candidate) => isComplete(candidate.columns))
        .sort(
            (first, second) =>
                Number(hasDateCell(first)) - Number(hasDateCell(second)) ||
                first.line - second.line,
        )
    if (!header) throw explainMissingHeader(lines, candidates[0])

    const unsupportedColumn = findUnsupportedColumn(
        listUnassignedColumns(header.titles, header.columns),
        header.columns,
    )
    if (unsupportedColumn) {
        const value = unsupportedColumn.title
        throw new FileError({ line: header.line, code: 'unsupportedColumn', value })
    }
    return header
}
