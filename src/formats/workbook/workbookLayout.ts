import type { ColInfo, RowInfo } from 'xlsx'
import type { Cell } from './workbookCells'

const COLUMN_PADDING = 3
const MAX_COLUMN_WIDTH = 60
const LINE_HEIGHT_PT = 15
// Excel's limit for a row is 409 pt.
const MAX_LINE_COUNT = 27

/** An upper bound in characters. A number too wide for its column would read "###". */
function estimateWidth(cell: Cell): number {
    if (typeof cell?.v === 'string') return cell.v.length
    if (typeof cell?.v !== 'number') return 0
    const numberFormat = String(cell.z)
    const isDateOrTime = numberFormat.includes('mm')
    return numberFormat.length + (isDateOrTime ? 0 : String(Math.round(cell.v)).length)
}

export function getColumnWidths(rows: readonly Cell[][]): ColInfo[] {
    const widths: number[] = []
    for (const row of rows) {
        row.forEach((cell, columnIndex) => {
            // The value of a label-and-value line can overflow into the empty cells after it.
            const width = row.length === 2 && columnIndex === 1 ? 0 : estimateWidth(cell)
            widths[columnIndex] = Math.max(widths[columnIndex] ?? 0, width)
        })
    }
    return widths.map((width) => ({ wch: Math.min(width + COLUMN_PADDING, MAX_COLUMN_WIDTH) }))
}

function countLines(cell: Cell): number {
    return typeof cell?.v === 'string' ? cell.v.split('\n').length : 1
}

/** At the default height, LibreOffice shows only the last line of a note with line breaks. */
export function getRowHeights(rows: readonly Cell[][]): RowInfo[] {
    return rows.map((row) => {
        const lineCount = Math.max(...row.map(countLines))
        return lineCount > 1 ? { hpt: Math.min(lineCount, MAX_LINE_COUNT) * LINE_HEIGHT_PT } : {}
    })
}
