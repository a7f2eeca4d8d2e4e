import type { ImportRow, SkippedRow } from '../domain/importPlan'
import type { TimeRange } from '../domain/types'
import type { CsvProblem, FileErrorCode } from '../formats/csv/problems'
import {
    parseEntryCsvInSteps,
    type EntryCsvContent,
    type EntryCsvOptions,
    type EntryCsvResult,
} from '../formats/entryCsv'
import type { ActionContext, ProgressListener } from './context'
import { getOverallRange, loadImportPlan, type NewActivity } from './csvImport'
import { loadLocalization } from './localization'
import { yieldToEventLoop } from './yieldToEventLoop'

export interface CsvImportPreview extends Pick<
    EntryCsvContent,
    'errors' | 'warnings' | 'ignoredColumnTitles'
> {
    /** What `importCsvRows` is to store. */
    rows: ImportRow[]
    totalMs: number
    /** Null if `rows` is empty. */
    range: TimeRange | null
    newActivities: NewActivity[]
    /** Whether some of `rows` named no activity and got the default name. */
    hasUnnamedRows: boolean
    skippedRows: SkippedRow[]
}

type CsvPreviewResult =
    | { status: 'ready'; preview: CsvImportPreview }
    | { status: 'refused'; error: CsvProblem<FileErrorCode> }

async function parseWithProgress(
    text: string,
    options: EntryCsvOptions,
    onProgress?: ProgressListener,
): Promise<EntryCsvResult> {
    const steps = parseEntryCsvInSteps(text, options)
    let step = steps.next()
    while (!step.done) {
        onProgress?.(step.value)
        await yieldToEventLoop()
        step = steps.next()
    }
    return step.value
}

/** Says what importing `text` would do. It writes nothing. */
export async function previewCsvImport(
    context: ActionContext,
    { text, dateOrder }: EntryCsvOptions & { text: string },
    onProgress?: ProgressListener,
): Promise<CsvPreviewResult> {
    const content = await parseWithProgress(text, { dateOrder }, onProgress)
    if (content.status === 'refused') return { status: 'refused', error: content.errors[0] }

    const defaultName = (await loadLocalization(context)).t('csvImport.defaultActivityName')
    const namedRows = content.rows.map((row) =>
        row.activityName === '' ? { ...row, activityName: defaultName } : row,
    )
    const plan = await loadImportPlan(context.repository, namedRows, context.services.getNowMs())

    const rows = plan.acceptedRows
    const skippedLines = new Set(plan.skippedRows.map(({ row }) => row.line))
    const preview = {
        rows,
        totalMs: rows.reduce((sumMs, row) => sumMs + row.endAt - row.startAt, 0),
        range: rows.length === 0 ? null : getOverallRange(rows),
        newActivities: plan.newActivities,
        hasUnnamedRows: content.rows.some(
            (row) => row.activityName === '' && !skippedLines.has(row.line),
        ),
        skippedRows: plan.skippedRows,
        errors: content.errors,
        warnings: content.warnings.filter((warning) => !skippedLines.has(warning.line)),
        ignoredColumnTitles: content.ignoredColumnTitles,
    }
    return { status: 'ready', preview }
}
