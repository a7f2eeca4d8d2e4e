import { useState, type ReactNode } from 'react'
import { BreakFields } from '../../components/BreakFields'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { Notice } from '../../components/Notice'
import { useLocalization } from '../../context/localization'
import { formatDuration } from '../../domain/duration'
import { findBreakError } from '../../domain/entrySplit'
import { inferDateInRange, suggestBreak } from '../../domain/entrySplitDefaults'
import { getWorkedMs, resolveTimePair } from '../../domain/manualEntry'
import type { TimeRange } from '../../domain/types'
import { describeEntryTimes } from '../../i18n/entryTimes'
import { InnerDateField } from './InnerDateField'

interface InsertBreakDialogProps {
    range: TimeRange
    nowMs: number
    onConfirm: (breakRange: TimeRange) => void
    onDismiss: () => void
}

export function InsertBreakDialog({
    range,
    nowMs,
    onConfirm,
    onDismiss,
}: Readonly<InsertBreakDialogProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const [input, setInput] = useState(() => suggestBreak(range))
    const startInput = inferDateInRange(input.start, range)
    const breakRange = resolveTimePair(startInput, input.end)
    const error = breakRange && findBreakError(range, breakRange, nowMs)

    return (
        <ConfirmDialog
            title={t('entryForm.break.insert')}
            message={describeEntryTimes(localization, range)}
            confirmLabel={t('entryForm.break.insertConfirm')}
            isConfirmDisabled={breakRange === null || error !== null}
            onConfirm={() => {
                if (breakRange) onConfirm(breakRange)
            }}
            onDismiss={onDismiss}
        >
            <InnerDateField
                range={range}
                value={startInput}
                onChange={(start) => {
                    setInput({ ...input, start })
                }}
            />
            <BreakFields
                value={{ ...input, start: startInput }}
                error={error}
                onChange={setInput}
            />
            {breakRange && !error && (
                <Notice
                    icon="coffee-outline"
                    message={t('entryForm.break.remaining', {
                        duration: formatDuration(getWorkedMs({ range, breakRange })),
                        breakDuration: formatDuration(breakRange.endAt - breakRange.startAt),
                    })}
                />
            )}
        </ConfirmDialog>
    )
}
