import type { CellObject } from 'xlsx'
import {
    addFormula,
    createHoursCell,
    createMoneyCell,
    createRightAlignedCell,
    createTextCell,
    getColumnLetter,
    type Cell,
    type SheetContent,
} from './workbookCells'
import {
    sumRows,
    type WorkbookOptions,
    type WorkbookRow,
    type WorkbookTotals,
} from './workbookData'
import { getColumnRange } from './workbookPeriodSheet'

type ValueColumn = 'hours' | 'roundedHours' | 'overtimeHours' | 'amount'

function listValueColumns(rows: readonly WorkbookRow[], options: WorkbookOptions): ValueColumn[] {
    const columns: ValueColumn[] = ['hours', 'roundedHours']
    if (rows.some(({ pay }) => pay !== null && pay.rate.overtimeThresholdMinutes !== null)) {
        columns.push('overtimeHours')
    }
    if (options.hasAmounts) columns.push('amount')
    return columns
}

function createValueCell(
    column: ValueColumn,
    totals: WorkbookTotals,
    currencyCode: string,
): CellObject {
    switch (column) {
        case 'hours':
            return createHoursCell(totals.durationMs)
        case 'roundedHours':
            return createHoursCell(totals.roundedMs)
        case 'overtimeHours':
            return createHoursCell(totals.overtimeMs)
        case 'amount':
            return createMoneyCell(totals.amountMinorUnits, currencyCode)
    }
}

/** Longest first, as in Reports. */
function sumByActivity(rows: readonly WorkbookRow[]): { name: string; totals: WorkbookTotals }[] {
    const rowsByName = new Map<string, WorkbookRow[]>()
    for (const row of rows) {
        const activityRows = rowsByName.get(row.activityName) ?? []
        activityRows.push(row)
        rowsByName.set(row.activityName, activityRows)
    }
    return [...rowsByName]
        .map(([name, activityRows]) => ({ name, totals: sumRows(activityRows) }))
        .sort((first, second) => second.totals.roundedMs - first.totals.roundedMs)
}

export function buildSummarySheet(
    rows: readonly WorkbookRow[],
    options: WorkbookOptions,
): SheetContent {
    const { labels, currencyCode } = options
    const columns = listValueColumns(rows, options)
    const headerRows: Cell[][] = [
        ...options.details.map(({ label, value }) => [label, value].map(createTextCell)),
        [],
        [
            createTextCell(labels.columns.activity),
            ...columns.map((column) => createRightAlignedCell(labels.columns[column])),
        ],
    ]
    const firstRowNumber = headerRows.length + 1
    const sheetPrefix = `'${labels.periodSheet}'!`

    const activityRows = sumByActivity(rows).map(({ name, totals }, index) => [
        createTextCell(name),
        ...columns.map((column) => {
            const cell = createValueCell(column, totals, currencyCode)
            if (column === 'overtimeHours') return cell
            // SUMIF would read *, ? and a leading > in an activity's name as a pattern.
            const names = sheetPrefix + getColumnRange('activity', rows.length)
            const values = sheetPrefix + getColumnRange(column, rows.length)
            return addFormula(
                cell,
                `SUMPRODUCT(--EXACT(${names},A${firstRowNumber + index}),${values})`,
            )
        }),
    ])

    const lastRowNumber = headerRows.length + activityRows.length
    const totals = sumRows(rows)
    const totalRow = [
        createTextCell(labels.total),
        ...columns.map((column, index) => {
            const letter = getColumnLetter(index + 1)
            return addFormula(
                createValueCell(column, totals, currencyCode),
                `SUM(${letter}${firstRowNumber}:${letter}${lastRowNumber})`,
            )
        }),
    ]
    return { name: labels.summarySheet, rows: [...headerRows, ...activityRows, totalRow] }
}
