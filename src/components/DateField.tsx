import { useState, type ReactNode } from 'react'
import { useLocalization } from '../context/localization'
import type { LocalDate } from '../domain/types'
import type { DateStyle } from '../i18n/formatter'
import { DatePicker } from './DatePicker'
import type { FieldProps } from './FieldFrame'
import { PickerField } from './PickerField'

interface DateFieldProps extends FieldProps {
    value: LocalDate
    onChange: (date: LocalDate) => void
    /** Use `date` in a half-width field. */
    dateStyle?: DateStyle
    minDate?: LocalDate
    maxDate?: LocalDate
}

export function DateField({
    value,
    onChange,
    dateStyle = 'weekdayDate',
    minDate,
    maxDate,
    ...fieldProps
}: Readonly<DateFieldProps>): ReactNode {
    const { formatter } = useLocalization()
    const [isPicking, setIsPicking] = useState(false)
    return (
        <>
            <PickerField
                {...fieldProps}
                icon="calendar"
                value={formatter.formatDate(value, dateStyle)}
                onPress={() => {
                    setIsPicking(true)
                }}
            />
            {isPicking && (
                <DatePicker
                    title={fieldProps.label}
                    date={value}
                    minDate={minDate}
                    maxDate={maxDate}
                    onDismiss={() => {
                        setIsPicking(false)
                    }}
                    onPick={(date) => {
                        setIsPicking(false)
                        onChange(date)
                    }}
                />
            )}
        </>
    )
}
