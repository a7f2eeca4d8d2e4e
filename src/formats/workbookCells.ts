import type { CellObject, WorkSheet } from 'xlsx'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../domain/duration'
import { getCurrencyDecimals, toMajorUnits } from '../domain/money'
import { getUtcOffsetMin } from '../domain/wallTime'

/** Null is an empty cell. */
export type Cell = CellObject | null

export interface SheetContent {
    name: string
    rows: Cell[][]
}

const UNIX_EPOCH_SERIAL_DAYS = 25569
const COLUMN_PADDING = 3
const MAX_COLUMN_WIDTH = 60

/**
 * A string cell, which is never evaluated as a formula. Readers decode `_x0041_` to "A", so an underscore
 * that could start such a sequence is encoded itself, as are the two characters that XML forbids.
 */
export function createTextCell(text: string | null): Cell {
    if (text === null) return null
    const encodedText = text.replace(
        /_(?=x[\da-f])|[\ufffe\uffff]/gi,
        (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    return { t: 's', v: encodedText }
}

/** The device's wall time in days since the spreadsheet epoch, to the second. */
export function getSerialTime(instantMs: number): number {
    const wallMs = instantMs + getUtcOffsetMin(instantMs) * MINUTE_MS
    return (wallMs - (wallMs % SECOND_MS)) / DAY_MS + UNIX_EPOCH_SERIAL_DAYS
}

export function createNumberCell(value: number, numberFormat: string): CellObject {
    return { t: 'n', v: value, z: numberFormat }
}

export function createHoursCell(durationMs: number): CellObject {
    return createNumberCell(durationMs / HOUR_MS, '0.00')
}

export function createMoneyCell(minorUnits: number, currencyCode: string): CellObject {
    const decimals = getCurrencyDecimals(currencyCode)
    const fractionFormat = decimals === 0 ? '' : `.${'0'.repeat(decimals)}`
    return createNumberCell(toMajorUnits(minorUnits, currencyCode), `#,##0${fractionFormat}`)
}

/** The value of `cell` stays as the cached result, for viewers that do not calculate. */
export function addFormula(cell: CellObject, formula: string): CellObject {
    return { ...cell, f: formula }
}

/** For the first 26 columns. */
export function getColumnLetter(columnIndex: number): string {
    return String.fromCharCode('A'.charCodeAt(0) + columnIndex)
}

/** An upper bound in characters. A number too wide for its column would read "###". */
function estimateWidth(cell: Cell): number {
    if (typeof cell?.v === 'string') return cell.v.length
    if (typeof cell?.v !== 'number') return 0
    const numberFormat = String(cell.z)
    const isDateOrTime = numberFormat.includes('mm')
    return numberFormat.length + (isDateOrTime ? 0 : String(Math.round(cell.v)).length)
}

export function getColumnWidths(rows: readonly Cell[][]): NonNullable<WorkSheet['!cols']> {
    const widths: number[] = []
    for (const row of rows) {
        row.forEach((cell, columnIndex) => {
            widths[columnIndex] = Math.max(widths[columnIndex] ?? 0, estimateWidth(cell))
        })
    }
    return widths.map((width) => ({ wch: Math.min(width + COLUMN_PADDING, MAX_COLUMN_WIDTH) }))
}
