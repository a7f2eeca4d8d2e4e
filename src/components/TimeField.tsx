import { useState, type ReactNode } from 'react'
import { useLocalization } from '../context/localization'
import { addHours, lacksMeridiem, parseTimeOfDay, parseTwelveHourTime } from '../domain/timeOfDay'
import type { TimeOfDay } from '../domain/types'
import { useAppTheme } from '../theme/theme'
import type { FieldProps } from './FieldFrame'
import { IconButton } from './IconButton'
import { TextField } from './TextField'
import { TimePicker } from './TimePicker'
import { useTypedText } from './useTypedText'

interface TimeFieldProps extends FieldProps {
    value: TimeOfDay | null
    /** Null while the text is empty or not a time. The field shows that error itself. */
    onChange: (time: TimeOfDay | null) => void
    /** For an end: a time typed without AM or PM is the next one after this. */
    startTime?: TimeOfDay | null
}

const NOON = { hour: 12, minute: 0 }
const EXAMPLE_TIME = { hour: 17, minute: 30 }

/** A time that is typed, or picked on a dial. */
export function TimeField({
    value,
    onChange,
    startTime,
    ...fieldProps
}: Readonly<TimeFieldProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const { colors } = useAppTheme()
    const [isFocused, setIsFocused] = useState(false)
    const [timeAtFocus, setTimeAtFocus] = useState(value)
    const [isPicking, setIsPicking] = useState(false)

    // Without a start, the 12 hours around the field's previous time are the likelier ones.
    const afterTime = startTime ?? addHours(timeAtFocus ?? NOON, -6)
    const parseText = (typedText: string): TimeOfDay | null =>
        formatter.is24Hour ? parseTimeOfDay(typedText) : parseTwelveHourTime(typedText, afterTime)
    const formatValue = (time: TimeOfDay | null): string =>
        time === null ? '' : formatter.formatTimeOfDay(time)
    const [text, setTypedText] = useTypedText(formatValue(value), (typedText) =>
        formatValue(parseText(typedText)),
    )
    const isMeridiemMissing = !formatter.is24Hour && lacksMeridiem(text)
    const isUnreadable = !isFocused && value === null && text.trim() !== ''
    const error = isUnreadable
        ? t('common.invalidTime', { example: formatter.formatTimeOfDay(EXAMPLE_TIME) })
        : fieldProps.error

    return (
        <>
            <TextField
                {...fieldProps}
                error={error}
                hint={
                    isMeridiemMissing
                        ? t('common.meridiemHint', { time: formatValue(value) })
                        : fieldProps.hint
                }
                value={text}
                maxLength={12}
                selectTextOnFocus
                autoCorrect={false}
                autoCapitalize="none"
                // "930" needs only digits; AM and PM need letters.
                keyboardType={formatter.is24Hour ? 'number-pad' : 'numbers-and-punctuation'}
                onFocus={() => {
                    setIsFocused(true)
                    setTimeAtFocus(value)
                }}
                onBlur={() => {
                    setIsFocused(false)
                    if (value !== null) setTypedText(null)
                }}
                onChangeText={(nextText) => {
                    setTypedText(nextText)
                    onChange(parseText(nextText))
                }}
                trailing={
                    <IconButton
                        icon="clock-outline"
                        label={t('common.pickTime', { label: fieldProps.label })}
                        color={error ? colors.error : colors.onSurfaceVariant}
                        onPress={() => {
                            setIsPicking(true)
                        }}
                    />
                }
            />
            {isPicking && (
                <TimePicker
                    title={fieldProps.label}
                    initialTime={value ?? NOON}
                    onDismiss={() => {
                        setIsPicking(false)
                    }}
                    onPick={(time) => {
                        setIsPicking(false)
                        onChange(time)
                    }}
                />
            )}
        </>
    )
}
