import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { BreakFields } from '../../components/BreakFields'
import { Button } from '../../components/Button'
import { useLocalization } from '../../context/localization'
import type { GapError } from '../../domain/entrySplit'
import type { ManualEntryForm } from '../../domain/manualEntry'
import { addSuggestedBreak } from '../../domain/manualEntryDefaults'
import { inferDate } from '../../domain/wallTimeInput'

interface ManualBreakFieldsProps {
    form: ManualEntryForm
    error: GapError | null
    onChange: (form: ManualEntryForm) => void
}

export function ManualBreakFields({
    form,
    error,
    onChange,
}: Readonly<ManualBreakFieldsProps>): ReactNode {
    const { t } = useLocalization()
    if (form.breakInput === null) {
        return (
            <Button
                variant="text"
                icon="coffee-outline"
                label={t('entryForm.break.add')}
                style={styles.button}
                onPress={() => {
                    onChange(addSuggestedBreak(form))
                }}
            />
        )
    }
    return (
        <>
            <BreakFields
                value={{ ...form.breakInput, start: inferDate(form.breakInput.start, form.start) }}
                error={error}
                onChange={(breakInput) => {
                    onChange({ ...form, breakInput })
                }}
            />
            <Button
                variant="text"
                icon="close"
                label={t('entryForm.break.remove')}
                style={styles.button}
                onPress={() => {
                    onChange({ ...form, breakInput: null })
                }}
            />
        </>
    )
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-start' },
})
