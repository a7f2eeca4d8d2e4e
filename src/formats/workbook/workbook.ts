import type * as Xlsx from 'xlsx'
import type { WorkbookOptions, WorkbookRow } from './workbookData'
import { getColumnWidths, getRowHeights } from './workbookLayout'
import { buildPeriodSheet } from './workbookPeriodSheet'
import { buildSummarySheet } from './workbookSummarySheet'

/** The bytes of an .xlsx file with the period's sheet and Summary. `rows` is not empty. */
export function writeWorkbook(rows: readonly WorkbookRow[], options: WorkbookOptions): Uint8Array {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would be evaluated at launch.
    const xlsx = require('xlsx/dist/xlsx.mini.min.js') as typeof Xlsx

    const workbook = xlsx.utils.book_new()
    for (const content of [buildPeriodSheet(rows, options), buildSummarySheet(rows, options)]) {
        const sheet = xlsx.utils.aoa_to_sheet(content.rows)
        sheet['!cols'] = getColumnWidths(content.rows)
        sheet['!rows'] = getRowHeights(content.rows)
        xlsx.utils.book_append_sheet(workbook, sheet, content.name)
    }
    // Without bookSST, text is written as a formula's result, which some viewers do not show.
    return xlsx.write(workbook, { bookType: 'xlsx', type: 'buffer', bookSST: true }) as Uint8Array
}
