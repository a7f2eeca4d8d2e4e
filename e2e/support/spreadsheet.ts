import { execFile } from 'node:child_process'
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'
import { promisify } from 'node:util'
import type { Page, TestInfo } from '@playwright/test'
import { parse } from 'csv-parse/sync'
import { CFB } from 'xlsx'
import { downloadFrom } from './downloadFrom'

// Comma, double quote, UTF-8, en-US, cells as displayed, one file for each sheet.
const CSV_FILTER = 'csv:Text - txt - csv (StarCalc):44,34,76,1,,1033,false,true,true,false,false,-1'

/** LibreOffice shows a cached result as it is. Without one, it has to evaluate the formula. */
function removeCachedResults(workbookBytes: Buffer): Buffer {
    const archive = CFB.read(workbookBytes, { type: 'buffer' })
    for (const partPath of ['/xl/worksheets/sheet1.xml', '/xl/worksheets/sheet2.xml']) {
        const xml = Buffer.from(CFB.find(archive, partPath).content).toString()
        const uncachedXml = xml.replaceAll(/<\/f><v>[^<]*<\/v>/g, '</f>')
        if (uncachedXml === xml) throw new Error(`${partPath} has no formula with a cached result`)
        CFB.utils.cfb_add(archive, partPath, Buffer.from(uncachedXml))
    }
    return CFB.write(archive, { fileType: 'zip', type: 'buffer' })
}

/** Taps Export and returns the cells of both sheets as LibreOffice calculates and displays them. */
export async function exportAndRecalculate(page: Page, testInfo: TestInfo) {
    const download = await downloadFrom(page, 'Export')
    const exportedPath = testInfo.outputPath('exported.xlsx')
    const uncachedPath = testInfo.outputPath('uncached.xlsx')
    const csvDirectory = testInfo.outputPath('csv')
    await download.saveAs(exportedPath)
    await writeFile(uncachedPath, removeCachedResults(await readFile(exportedPath)))
    await mkdir(csvDirectory)

    await promisify(execFile)('soffice', [
        // Two instances cannot share a profile.
        `-env:UserInstallation=${pathToFileURL(testInfo.outputPath('profile'))}`,
        ...['--headless', '--convert-to', CSV_FILTER, '--outdir', csvDirectory, uncachedPath],
    ])

    // The period's sheet is named after a date, so it sorts before Summary.
    const fileNames = (await readdir(csvDirectory)).sort((first, second) =>
        first.localeCompare(second),
    )
    const [rows, summaryRows] = await Promise.all(
        fileNames.map(async (name) => parse(await readFile(path.join(csvDirectory, name)))),
    )
    return { rows, summaryRows }
}
