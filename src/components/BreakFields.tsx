import type { ReactNode } from 'react'
import { useLocalization } from '../context/localization'
import type { GapError } from '../domain/entrySplit'
import type { BreakInput } from '../domain/entrySplitDefaults'
import { inferDate, type WallTimeInput } from '../domain/wallTimeInput'
import { FieldRow } from './FieldRow'
import { Notice } from './Notice'
import { ClockChangeNotice, WallTimeField } from './WallTimeField'

interface BreakFieldsProps {
    value: BreakInput
    onChange: (value: BreakInput) => void
    error: GapError | null
}

export function BreakFields({ value, onChange, error }: Readonly<BreakFieldsProps>): ReactNode {
    const { t } = useLocalization()
    const startProps = {
        label: t('entryForm.break.start'),
        value: value.start,
        onChange: (start: WallTimeInput): void => {
            onChange({ ...value, start })
        },
    }
    const endProps = {
        label: t('entryForm.break.end'),
        value: inferDate(value.end, value.start),
        onChange: (end: WallTimeInput): void => {
            onChange({ ...value, end })
        },
    }
    return (
        <>
            <FieldRow>
                <WallTimeField {...startProps} hasError={error !== null} />
                <WallTimeField
                    {...endProps}
                    startTime={startProps.value.time}
                    hasError={error !== null}
                />
            </FieldRow>
            <ClockChangeNotice {...startProps} />
            <ClockChangeNotice {...endProps} />
            {error && <Notice tone="error" message={t(`entryForm.break.errors.${error.kind}`)} />}
        </>
    )
}
