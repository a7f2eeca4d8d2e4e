import { useState } from 'react'
import type { ActionContext, ProgressListener } from '../../actions/context'
import { importCsvRows, type CsvImportResult } from '../../actions/csvImport'
import { previewCsvImport, type CsvImportPreview } from '../../actions/csvImportPreview'
import { pickTextFile } from '../../actions/pickTextFile'
import { useLocalization } from '../../context/localization'
import type { CsvProblem, FileErrorCode } from '../../formats/csv/problems'
import type { DateOrder } from '../../formats/csv/parsedDate'
import { useProgressAction } from '../../store/useProgressAction'

interface CsvFile {
    fileName: string | null
    text: string
}

export type RefusalCause =
    { code: 'tooLarge' | 'notUtf8' } | CsvProblem<Exclude<FileErrorCode, 'ambiguousDateOrder'>>

type ImportStep =
    | { name: 'intro' }
    | { name: 'refused'; cause: RefusalCause }
    | { name: 'dateOrder'; file: CsvFile; example: CsvProblem<FileErrorCode> }
    | { name: 'preview'; fileName: string | null; preview: CsvImportPreview }
    | { name: 'result'; result: CsvImportResult }

export interface CsvImport extends Pick<
    ReturnType<typeof useProgressAction>,
    'progressDialogProps'
> {
    step: ImportStep
    /** Differs between two previews, so that the second starts scrolled to the top. */
    stepNumber: number
    chooseFile: () => void
    chooseDateOrder: (file: CsvFile, dateOrder: DateOrder) => void
    importRows: (preview: CsvImportPreview) => void
}

async function previewFile(
    context: ActionContext,
    file: CsvFile,
    onProgress: ProgressListener,
    dateOrder?: DateOrder,
): Promise<ImportStep> {
    const result = await previewCsvImport(context, { text: file.text, dateOrder }, onProgress)
    if (result.status === 'ready') {
        return { name: 'preview', fileName: file.fileName, preview: result.preview }
    }
    const { code, line, value } = result.error
    return code === 'ambiguousDateOrder'
        ? { name: 'dateOrder', file, example: result.error }
        : { name: 'refused', cause: { code, line, value } }
}

async function pickAndPreviewFile(
    context: ActionContext,
    onProgress: ProgressListener,
): Promise<ImportStep | null> {
    const file = await pickTextFile(context)
    if (file.status === 'canceled') return null
    if (file.status !== 'picked') return { name: 'refused', cause: { code: file.status } }
    return previewFile(context, file, onProgress)
}

/** The steps of an import. After a failure or a canceled picker the current step stays. */
export function useCsvImport(): CsvImport {
    const { t } = useLocalization()
    const { progressDialogProps, runProgressAction } = useProgressAction()
    const [step, setStep] = useState<ImportStep>({ name: 'intro' })
    const [stepNumber, setStepNumber] = useState(0)

    async function advanceStep(
        title: string,
        failureMessage: string,
        loadStep: (
            context: ActionContext,
            onProgress: ProgressListener,
        ) => Promise<ImportStep | null>,
    ): Promise<void> {
        const { result } = await runProgressAction(title, loadStep, failureMessage)
        if (!result) return
        setStep(result)
        setStepNumber((number) => number + 1)
    }

    return {
        step,
        stepNumber,
        progressDialogProps,
        chooseFile: () =>
            void advanceStep(t('csvImport.reading'), t('csvImport.readFailed'), pickAndPreviewFile),
        chooseDateOrder: (file, dateOrder) =>
            void advanceStep(
                t('csvImport.reading'),
                t('csvImport.readFailed'),
                (context, onProgress) => previewFile(context, file, onProgress, dateOrder),
            ),
        importRows: ({ rows }) =>
            void advanceStep(
                t('csvImport.importing'),
                t('csvImport.importFailed'),
                async (context, onProgress) => ({
                    name: 'result',
                    result: await importCsvRows(context, rows, onProgress),
                }),
            ),
    }
}
