import type { ReactNode } from 'react'
import { DateField } from '../../components/DateField'
import { useLocalization } from '../../context/localization'
import { needsDateInput } from '../../domain/entrySplitDefaults'
import { getLocalDate } from '../../domain/localDate'
import type { TimeRange } from '../../domain/types'
import type { WallTimeInput } from '../../domain/wallTimeInput'

interface InnerDateFieldProps {
    range: TimeRange
    value: WallTimeInput
    onChange: (value: WallTimeInput) => void
}

/** The date of a time inside `range`. It renders nothing where the time alone determines the date. */
export function InnerDateField({
    range,
    value,
    onChange,
}: Readonly<InnerDateFieldProps>): ReactNode {
    const { t } = useLocalization()
    if (!needsDateInput(range)) return null
    return (
        <DateField
            label={t('entryForm.date')}
            value={value.date}
            minDate={getLocalDate(range.startAt)}
            maxDate={getLocalDate(range.endAt)}
            onChange={(date) => {
                onChange({ ...value, date })
            }}
        />
    )
}
