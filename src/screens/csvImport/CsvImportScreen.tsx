import { router } from 'expo-router'
import type { ReactNode } from 'react'
import type { CsvImportResult } from '../../actions/csvImport'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { IconButton } from '../../components/IconButton'
import { ProgressDialog } from '../../components/ProgressDialog'
import { Screen } from '../../components/Screen'
import { useLocalization } from '../../context/localization'
import { buildCountParameters } from '../../i18n/countParameters'
import { DateOrderQuestion } from './DateOrderQuestion'
import { FindingList } from './FindingList'
import { ImportIntro } from './ImportIntro'
import { PreviewSummary } from './PreviewSummary'
import { Refusal } from './Refusal'
import { useCsvImport, type CsvImport } from './useCsvImport'

function ImportResult({ result }: Readonly<{ result: CsvImportResult }>): ReactNode {
    const { t, formatter } = useLocalization()
    const { entryCount, skippedRows } = result
    const summary = (
        <EmptyState
            icon="check"
            title={t('csvImport.result.title', buildCountParameters(formatter, entryCount))}
            message={t('csvImport.result.message')}
        />
    )
    if (skippedRows.length === 0) return summary
    return <FindingList header={summary} findings={{ skippedRows, errors: [], warnings: [] }} />
}

function StepContent({ step, chooseDateOrder }: Readonly<CsvImport>): ReactNode {
    switch (step.name) {
        case 'intro':
            return <ImportIntro />
        case 'refused':
            return <Refusal cause={step.cause} />
        case 'dateOrder':
            return (
                <DateOrderQuestion
                    example={step.example}
                    onChoose={(dateOrder) => {
                        chooseDateOrder(step.file, dateOrder)
                    }}
                />
            )
        case 'preview':
            return (
                <FindingList
                    header={<PreviewSummary fileName={step.fileName} preview={step.preview} />}
                    findings={step.preview}
                />
            )
        case 'result':
            return <ImportResult result={step.result} />
    }
}

function MainButton({ step, chooseFile, importRows }: Readonly<CsvImport>): ReactNode {
    const { t, formatter } = useLocalization()
    if (step.name === 'result') {
        return (
            <Button
                isLarge
                label={t('common.viewEntries')}
                onPress={() => {
                    router.dismissTo('/entries')
                }}
            />
        )
    }
    if (step.name === 'preview' && step.preview.rows.length > 0) {
        return (
            <Button
                isLarge
                label={t(
                    'csvImport.preview.import',
                    buildCountParameters(formatter, step.preview.rows.length),
                )}
                onPress={() => {
                    importRows(step.preview)
                }}
            />
        )
    }
    return (
        <Button
            isLarge
            variant={step.name === 'dateOrder' ? 'text' : 'filled'}
            label={t(
                step.name === 'intro' ? 'csvImport.chooseFile' : 'csvImport.chooseAnotherFile',
            )}
            onPress={chooseFile}
        />
    )
}

export function CsvImportScreen(): ReactNode {
    const { t } = useLocalization()
    const csvImport = useCsvImport()
    const { step, stepNumber, progressDialogProps, chooseFile } = csvImport
    const isPreview = step.name === 'preview'
    const isResult = step.name === 'result'
    const hasList = isPreview || (isResult && step.result.skippedRows.length > 0)
    const hasOtherMainAction = isResult || (isPreview && step.preview.rows.length > 0)

    return (
        <Screen
            title={t('csvImport.title')}
            navigation="back"
            isScrollable={!hasList}
            actions={
                hasOtherMainAction && (
                    <IconButton
                        icon="folder-open-outline"
                        label={t('csvImport.chooseAnotherFile')}
                        onPress={chooseFile}
                    />
                )
            }
            footer={<MainButton {...csvImport} />}
        >
            <StepContent key={stepNumber} {...csvImport} />
            {progressDialogProps && <ProgressDialog {...progressDialogProps} />}
        </Screen>
    )
}
