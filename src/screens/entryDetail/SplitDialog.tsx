import { useState, type ReactNode } from 'react'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { Notice } from '../../components/Notice'
import { ClockChangeNotice, WallTimeField } from '../../components/WallTimeField'
import { useLocalization } from '../../context/localization'
import { formatDuration } from '../../domain/duration'
import { findGapError } from '../../domain/entrySplit'
import { inferDateInRange, suggestSplitTime } from '../../domain/entrySplitDefaults'
import type { TimeRange } from '../../domain/types'
import { createWallTimeInput, getInputInstant } from '../../domain/wallTimeInput'
import { describeEntryTimes } from '../../i18n/entryTimes'
import { InnerDateField } from './InnerDateField'

interface SplitDialogProps {
    range: TimeRange
    nowMs: number
    onConfirm: (splitAt: number) => void
    onDismiss: () => void
}

export function SplitDialog({
    range,
    nowMs,
    onConfirm,
    onDismiss,
}: Readonly<SplitDialogProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const [input, setInput] = useState(() => createWallTimeInput(suggestSplitTime(range)))
    const fieldProps = {
        label: t('entryForm.split.time'),
        value: inferDateInRange(input, range),
        onChange: setInput,
    }
    const splitAt = getInputInstant(fieldProps.value)
    const error =
        splitAt === null ? null : findGapError(range, { startAt: splitAt, endAt: splitAt }, nowMs)

    return (
        <ConfirmDialog
            title={t('entryForm.split.title')}
            message={describeEntryTimes(localization, range)}
            confirmLabel={t('entryForm.split.confirm')}
            isConfirmDisabled={splitAt === null || error !== null}
            onConfirm={() => {
                if (splitAt !== null) onConfirm(splitAt)
            }}
            onDismiss={onDismiss}
        >
            <InnerDateField range={range} value={fieldProps.value} onChange={setInput} />
            <WallTimeField {...fieldProps} hasError={error !== null} />
            <ClockChangeNotice {...fieldProps} />
            {error && (
                <Notice
                    tone="error"
                    message={t(
                        error.kind === 'outsideEntry'
                            ? 'entryForm.split.outsideEntry'
                            : 'entryForm.split.inFuture',
                    )}
                />
            )}
            {splitAt !== null && !error && (
                <Notice
                    icon="call-split"
                    message={t('entryForm.split.parts', {
                        first: formatDuration(splitAt - range.startAt),
                        second: formatDuration(range.endAt - splitAt),
                    })}
                />
            )}
        </ConfirmDialog>
    )
}
