import type { CellObject } from 'xlsx'
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/duration'
import { getCurrencyDecimals, toMajorUnits } from '../../domain/money'
import { getUtcOffsetMin } from '../../domain/wallTime'

/** Null is an empty cell. */
export type Cell = CellObject | null

export interface SheetContent {
    name: string
    rows: Cell[][]
}

const UNIX_EPOCH_SERIAL_DAYS = 25569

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

/** A label above or among numbers. The writer has no cell styles, but this format fills the left with spaces. */
export function createRightAlignedCell(label: string): Cell {
    return { t: 's', v: label, z: '* @' }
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
