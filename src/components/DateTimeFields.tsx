import type { ReactNode } from 'react'
import { useLocalization } from '../context/localization'
import type { LocalDate } from '../domain/types'
import type { WallTimeInput } from '../domain/wallTimeInput'
import { DateField } from './DateField'
import { FieldRow } from './FieldRow'
import { Notice } from './Notice'
import { ClockChangeNotice, WallTimeField } from './WallTimeField'

const DATE_FIELD_WIDTH = 164
/** Fits a time without AM or PM. */
const SHORT_TIME_FIELD_WIDTH = 110

interface DateTimeFieldsProps {
    dateLabel: string
    timeLabel: string
    value: WallTimeInput
    onChange: (value: WallTimeInput) => void
    /** A message turns both fields red and is shown below them; `true` only turns them red. */
    error?: string | boolean | null
    maxDate?: LocalDate
}

/** One instant as a date and a time. While `getInputInstant(value)` is null, the fields show why. */
export function DateTimeFields({
    dateLabel,
    timeLabel,
    value,
    onChange,
    error,
    maxDate,
}: Readonly<DateTimeFieldsProps>): ReactNode {
    const { formatter } = useLocalization()
    const hasError = Boolean(error)
    return (
        <>
            <FieldRow
                minWidths={
                    formatter.is24Hour
                        ? [DATE_FIELD_WIDTH, SHORT_TIME_FIELD_WIDTH]
                        : [DATE_FIELD_WIDTH]
                }
            >
                <DateField
                    label={dateLabel}
                    dateStyle="date"
                    value={value.date}
                    error={hasError}
                    maxDate={maxDate}
                    onChange={(date) => {
                        onChange({ ...value, date })
                    }}
                />
                <WallTimeField
                    label={timeLabel}
                    value={value}
                    hasError={hasError}
                    onChange={onChange}
                />
            </FieldRow>
            <ClockChangeNotice label={timeLabel} value={value} onChange={onChange} />
            {typeof error === 'string' && <Notice tone="error" message={error} />}
        </>
    )
}
