import type { Column, Role } from './columns'
import { isHeaderRow, type Header } from './header'
import { FileError } from './problems'
import { parseTimestamp, type Timestamp } from './timestamp'

type TimestampRole = 'date' | 'start' | 'endDate' | 'end' | 'breakStart' | 'breakEnd'

/** The cells of one row by role, before the file's conventions are known. */
export interface RawRow
    extends Record<TimestampRole, Timestamp>, Record<Exclude<Role, TimestampRole>, string> {
    line: number
}

const EMPTY_TIMESTAMP: Timestamp = { text: '', date: null, time: null }
const TOTALS_LABEL = /\b((sub)?totals?|sum|\w*summe|(ins)?gesamt\w*)\b/i

export function getCell(cells: readonly string[], column: Column | undefined): string {
    const cell = ((column && cells[column.index]) ?? '').trim()
    // Toggl Track writes "-" for an empty value.
    return /^[-–—]$/.test(cell) ? '' : cell
}

/** An unquoted delimiter inside a value moves the later cells into the wrong columns. */
export function hasShiftedCells(
    cells: readonly string[],
    { titles, columns, delimiter }: Header,
): boolean {
    if (cells.length <= titles.length) return false
    if (cells.some((cell, index) => !titles[index] && cell !== '')) return true

    // The surplus cells are empty, which is harmless unless a decimal comma caused them.
    const isSplitNumber = (column: Column | undefined): boolean =>
        column !== undefined &&
        /^\d+,\d+$/.test(cells.slice(column.index, column.index + 2).join(','))
    return delimiter === ',' && [columns.duration, columns.break].some(isSplitNumber)
}

/** Throws a FileError for a header with other columns, under which the later rows would be misread. */
export function classifyRow(
    cells: readonly string[],
    line: number,
    { columns, titles }: Header,
): 'entry' | 'totals' | 'ignored' {
    if (/\d/.test(getCell(cells, columns.start))) return 'entry'
    if (cells.every((cell) => /^[-–—=_\s]*$/.test(cell))) return 'ignored'

    if (isHeaderRow(cells)) {
        const value = cells.filter(Boolean).join(', ')
        if (cells.every((cell, index) => cell === (titles[index] ?? ''))) return 'ignored'
        throw new FileError({ line, code: 'secondHeader', value })
    }
    const hasDate = parseTimestamp(getCell(cells, columns.date), false).date !== null
    return !hasDate && cells.some((cell) => TOTALS_LABEL.test(cell)) ? 'totals' : 'entry'
}

export function readRawRow(cells: readonly string[], line: number, { columns }: Header): RawRow {
    const readTimestamp = (column: Column | undefined): Timestamp => {
        const text = getCell(cells, column)
        return column && text !== '' ? parseTimestamp(text, column.isUtc) : EMPTY_TIMESTAMP
    }
    return {
        line,
        activity: getCell(cells, columns.activity),
        client: getCell(cells, columns.client),
        note: getCell(cells, columns.note),
        type: getCell(cells, columns.type),
        duration: getCell(cells, columns.duration).normalize('NFKC'),
        break: getCell(cells, columns.break).normalize('NFKC'),
        date: readTimestamp(columns.date),
        start: readTimestamp(columns.start),
        endDate: readTimestamp(columns.endDate),
        end: readTimestamp(columns.end),
        breakStart: readTimestamp(columns.breakStart),
        breakEnd: readTimestamp(columns.breakEnd),
    }
}

/** Throws a FileError if one of `extraColumns`, which have no role, holds a time in `cells`. */
export function refuseExtraTimes(
    cells: readonly string[],
    extraColumns: readonly Column[],
    header: Header,
): void {
    const timeColumn = extraColumns.find(
        (column) => parseTimestamp(getCell(cells, column), false).time !== null,
    )
    if (timeColumn) {
        throw new FileError({
            line: header.line,
            code: 'unsupportedColumn',
            value: timeColumn.title,
        })
    }
}
