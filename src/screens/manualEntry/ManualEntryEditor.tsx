import { useState, type ReactNode } from 'react'
import { previewManualEntry, saveManualEntry } from '../../actions/manualEntry'
import { ActivityChips } from '../../components/ActivityChips'
import { FormScreen } from '../../components/FormScreen'
import { NoteFields } from '../../components/NoteFields'
import { useLocalization } from '../../context/localization'
import { listSelectableActivities } from '../../domain/activity'
import { floorToMinute, formatDuration } from '../../domain/duration'
import {
    getWorkedMs,
    resolveManualTimes,
    type ManualEntryForm,
    type ManualValidation,
} from '../../domain/manualEntry'
import { describeEntryTimeError } from '../../i18n/entryTimeError'
import { useAppStore } from '../../store/appStore'
import { useNow } from '../../store/useNow'
import { useQuery } from '../../store/useQuery'
import { useRunAction } from '../../store/useRunAction'
import { ManualBreakFields } from './ManualBreakFields'
import { ManualTimeFields } from './ManualTimeFields'

interface ManualEntryEditorProps {
    title: string
    /** Only the first value counts: later suggestions must not replace what the user sees. */
    suggestedForm: ManualEntryForm
}

export function ManualEntryEditor({
    title,
    suggestedForm,
}: Readonly<ManualEntryEditorProps>): ReactNode {
    const localization = useLocalization()
    const { t, formatter } = localization
    const runAction = useRunAction()
    const showToast = useAppStore((state) => state.showToast)
    const activities = useAppStore((state) => state.activities)
    const nowMs = useNow()
    const [initialForm] = useState(suggestedForm)
    const [form, setForm] = useState(initialForm)

    const times = resolveManualTimes(form)
    // A start in the future becomes valid as time passes, so the minute is part of the query's key.
    const previewParams = { times, minuteMs: floorToMinute(nowMs) }
    const validation = useQuery(previewManualEntry, previewParams).data
    const isRefused = validation?.status === 'invalid' || validation?.status === 'invalidBreak'
    const shownTimes = times && validation?.status === 'valid' ? validation : times
    const workedMs = shownTimes ? getWorkedMs(shownTimes) : 0

    function describeResult(result: ManualValidation): string {
        if (result.status === 'invalid') return describeEntryTimeError(localization, result.error)
        if (result.status === 'invalidBreak')
            return t(`entryForm.break.errors.${result.error.kind}`)
        return t('entryForm.manual.saved', {
            duration: formatDuration(getWorkedMs(result)),
            date: formatter.formatDate(form.start.date, 'weekdayMonthDay'),
        })
    }

    async function saveForm(): Promise<boolean> {
        if (times === null) return false
        const { result } = await runAction((context) =>
            saveManualEntry(context, { ...form, ...times }),
        )
        if (result) showToast({ message: describeResult(result) })
        return result?.status === 'valid'
    }

    return (
        <FormScreen
            title={title}
            isDirty={JSON.stringify(form) !== JSON.stringify(initialForm)}
            isSaveDisabled={times === null || isRefused}
            saveLabel={
                workedMs > 0
                    ? t('entryForm.manual.save', { duration: formatDuration(workedMs) })
                    : undefined
            }
            onSave={saveForm}
        >
            <ActivityChips
                activities={listSelectableActivities(activities, initialForm.activityId)}
                selectedIds={[form.activityId]}
                onPress={(activityId) => {
                    setForm({ ...form, activityId })
                }}
            />
            <ManualTimeFields
                form={form}
                error={validation?.status === 'invalid' ? validation.error : null}
                nowMs={nowMs}
                onChange={setForm}
            />
            <ManualBreakFields
                form={form}
                error={validation?.status === 'invalidBreak' ? validation.error : null}
                onChange={setForm}
            />
            <NoteFields
                text={form.noteText}
                isPrivate={form.isNotePrivate}
                onTextChange={(noteText) => {
                    setForm({ ...form, noteText })
                }}
                onPrivateChange={(isNotePrivate) => {
                    setForm({ ...form, isNotePrivate })
                }}
            />
        </FormScreen>
    )
}
