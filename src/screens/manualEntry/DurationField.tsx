import { useState, type ReactNode } from 'react'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import { parseDurationMinutes } from '../../domain/duration'
import { resolveManualRange, type ManualEntryForm } from '../../domain/manualEntry'

interface DurationFieldProps {
    form: ManualEntryForm
    hasError: boolean
    onChange: (form: ManualEntryForm) => void
}

export function DurationField({
    form,
    hasError,
    onChange,
}: Readonly<DurationFieldProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const [isFocused, setIsFocused] = useState(false)
    const range = resolveManualRange(form)
    // "1:" and "1:3" are prefixes of "1:30", so unparsable text is an error only after blur.
    const isUnreadable = !isFocused && parseDurationMinutes(form.durationText) === null

    return (
        <TextField
            label={t('entryForm.manual.duration')}
            value={form.durationText}
            error={isUnreadable ? t('entryForm.manual.durationError') : hasError}
            hint={
                range
                    ? t('entryForm.manual.endsAt', { time: formatter.formatTime(range.endAt) })
                    : t('entryForm.manual.durationHint')
            }
            maxLength={12}
            selectTextOnFocus
            autoCorrect={false}
            autoCapitalize="none"
            keyboardType="numbers-and-punctuation"
            onFocus={() => {
                setIsFocused(true)
            }}
            onBlur={() => {
                setIsFocused(false)
            }}
            onChangeText={(durationText) => {
                onChange({ ...form, durationText })
            }}
        />
    )
}
