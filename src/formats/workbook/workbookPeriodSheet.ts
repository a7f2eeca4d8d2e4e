import { getShareableNote } from '../../domain/entry'
import type { TimeEntry } from '../../domain/types'
import { formatCoordinates } from '../coordinates'
import {
    addFormula,
    createHoursCell,
    createMoneyCell,
    createNumberCell,
    createRightAlignedCell,
    createTextCell,
    getColumnLetter,
    getSerialTime,
    type Cell,
    type SheetContent,
} from './workbookCells'
import { sumRows, type WorkbookOptions, type WorkbookRow } from './workbookData'

const COLUMNS = [
    'date',
    'activity',
    'start',
    'end',
    'hours',
    'roundedHours',
    'source',
    'note',
    'inLocation',
    'outLocation',
] as const
const PAY_COLUMNS = ['rate', 'amount'] as const
const ALL_COLUMNS = [...COLUMNS, ...PAY_COLUMNS]

type PeriodColumn = (typeof ALL_COLUMNS)[number]
type CellsByColumn = Partial<Record<PeriodColumn, Cell>>

const NUMBER_COLUMNS: readonly PeriodColumn[] = [
    'start',
    'end',
    'hours',
    'roundedHours',
    ...PAY_COLUMNS,
]

// ISO order reads the same in every region, also after the sheet is saved as CSV.
const DATE_FORMAT = 'yyyy-mm-dd'

/** The cells of `column` between the header and the totals row, such as `E2:E4`. */
export function getColumnRange(column: PeriodColumn, rowCount: number): string {
    const letter = getColumnLetter(ALL_COLUMNS.indexOf(column))
    return `${letter}2:${letter}${rowCount + 1}`
}

function createHeaderCell(column: PeriodColumn, { labels }: WorkbookOptions): Cell {
    const label = labels.columns[column]
    return NUMBER_COLUMNS.includes(column) ? createRightAlignedCell(label) : createTextCell(label)
}

function formatLocation(
    latitude: number | null,
    longitude: number | null,
    accuracyM: number | null,
): string | null {
    if (latitude === null || longitude === null) return null
    const coordinates = formatCoordinates(latitude, longitude)
    return accuracyM === null ? coordinates : `${coordinates} (±${Math.ceil(accuracyM)} m)`
}

function getSourceLabel(entry: TimeEntry, { labels }: WorkbookOptions): string {
    if (entry.source === 'manual') return labels.sources.manual
    return entry.isTimeEdited ? labels.sources.edited : labels.sources.live
}

function buildTimeCells(row: WorkbookRow, options: WorkbookOptions): CellsByColumn {
    const timeFormat = options.is24Hour ? 'hh:mm' : 'h:mm AM/PM'
    const serialStart = getSerialTime(row.startAt)
    const date = createNumberCell(Math.floor(serialStart), DATE_FORMAT)
    const start = createNumberCell(serialStart, timeFormat)
    if (row.endAt === null)
        return { date, start, end: createRightAlignedCell(options.labels.inProgress) }

    const serialEnd = getSerialTime(row.endAt)
    const isSameDay = Math.floor(serialEnd) === Math.floor(serialStart)
    const end = createNumberCell(serialEnd, isSameDay ? timeFormat : `${DATE_FORMAT} ${timeFormat}`)
    return { date, start, end }
}

function buildEntryCells(row: WorkbookRow, options: WorkbookOptions): CellsByColumn {
    const { entry, pay } = row
    const cells = buildTimeCells(row, options)
    cells.activity = createTextCell(row.activityName)
    cells.hours = createHoursCell(row.durationMs)
    cells.roundedHours = createHoursCell(row.roundedMs)
    cells.source = createTextCell(getSourceLabel(entry, options))
    cells.note = createTextCell(getShareableNote(entry))

    // A stamp belongs to its instant, so an end that the period cut off has none.
    if (options.hasLocations && row.startAt === entry.startAt) {
        cells.inLocation = createTextCell(
            formatLocation(entry.inLat, entry.inLng, entry.inAccuracyM),
        )
    }
    if (options.hasLocations && row.endAt === entry.endAt) {
        cells.outLocation = createTextCell(
            formatLocation(entry.outLat, entry.outLng, entry.outAccuracyM),
        )
    }
    if (pay !== null) {
        cells.rate = createMoneyCell(pay.rate.hourlyRateMinorUnits, options.currencyCode)
        cells.amount = createMoneyCell(pay.amountMinorUnits, options.currencyCode)
    }
    return cells
}

function buildTotalCells(rows: readonly WorkbookRow[], options: WorkbookOptions): CellsByColumn {
    const totals = sumRows(rows)
    const buildSum = (column: PeriodColumn): string => `SUM(${getColumnRange(column, rows.length)})`
    return {
        date: createTextCell(options.labels.total),
        hours: addFormula(createHoursCell(totals.durationMs), buildSum('hours')),
        roundedHours: addFormula(createHoursCell(totals.roundedMs), buildSum('roundedHours')),
        amount: addFormula(
            createMoneyCell(totals.amountMinorUnits, options.currencyCode),
            buildSum('amount'),
        ),
    }
}

export function buildPeriodSheet(
    rows: readonly WorkbookRow[],
    options: WorkbookOptions,
): SheetContent {
    const columns = options.hasAmounts ? ALL_COLUMNS : COLUMNS
    const orderCells = (cells: CellsByColumn): Cell[] =>
        columns.map((column) => cells[column] ?? null)
    return {
        name: options.labels.periodSheet,
        rows: [
            columns.map((column) => createHeaderCell(column, options)),
            ...rows.map((row) => orderCells(buildEntryCells(row, options))),
            orderCells(buildTotalCells(rows, options)),
        ],
    }
}
