import { read, utils, type WorkBook } from 'xlsx'
import type { FakeServices } from './fakes/services'

/** The content of the file that was last handed to the share sheet. */
export function getSharedContent(services: FakeServices): string | Uint8Array | undefined {
    return services.files.contentByUri.get(services.sharing.sharedFiles.at(-1)?.uri ?? '')
}

export function readSharedWorkbook(services: FakeServices): WorkBook {
    return read(getSharedContent(services), { type: 'array', cellNF: true })
}

/** The text that a viewer shows in each cell of the sheet at `sheetIndex`. An empty cell is ''. */
export function listDisplayedRows(workbook: WorkBook, sheetIndex: number): string[][] {
    const sheet = workbook.Sheets[workbook.SheetNames[sheetIndex] ?? ''] ?? {}
    return utils.sheet_to_json(sheet, { header: 1, raw: false, defval: '' })
}
