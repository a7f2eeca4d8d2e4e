import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Notice } from '../../components/Notice'
import { Caption, SectionHeader } from '../../components/Section'
import { Segments } from '../../components/Segments'
import { TextField } from '../../components/TextField'
import { TimeField } from '../../components/TimeField'
import { useLocalization } from '../../context/localization'
import { MAX_REMINDER_LABEL_LENGTH } from '../../domain/limits'
import { findReminderFieldError, type ReminderFields } from '../../domain/reminder'
import { REMINDER_DELIVERIES, REMINDER_KINDS, type TimeOfDay } from '../../domain/types'
import { useNow } from '../../store/useNow'
import { describeNextFire } from './describeNextFire'
import { WeekdayPicker } from './Weekdays'

export interface ReminderDraft extends Omit<ReminderFields, 'hour' | 'minute'> {
    /** Null while the typed text is not a time. */
    time: TimeOfDay | null
}

interface ReminderInputsProps {
    draft: ReminderDraft
    isEnabled: boolean
    onChange: (changes: Partial<ReminderDraft>) => void
}

export function ReminderInputs({
    draft,
    isEnabled,
    onChange,
}: Readonly<ReminderInputsProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const nowMs = useNow()
    const error = findReminderFieldError(draft)

    function getTimeHint(): string | undefined {
        if (!isEnabled) return t('reminders.editor.isOff')
        if (draft.time === null) return t('reminders.editor.timeRequired')
        if (error === 'noWeekday') return t('reminders.next.never')
        return describeNextFire(localization, { ...draft.time, weekdays: draft.weekdays }, nowMs)
    }

    return (
        <>
            <TimeField
                label={t('reminders.editor.time')}
                hint={getTimeHint()}
                value={draft.time}
                onChange={(time) => {
                    onChange({ time })
                }}
            />
            <View>
                <SectionHeader title={t('reminders.editor.weekdays')} />
                <WeekdayPicker
                    label={t('reminders.editor.weekdays')}
                    weekdays={draft.weekdays}
                    onChange={(weekdays) => {
                        onChange({ weekdays })
                    }}
                />
            </View>
            {error === 'noWeekday' && (
                <Notice tone="error" message={t('reminders.editor.errors.noWeekday')} />
            )}
            <TextField
                label={t('reminders.editor.label')}
                value={draft.label}
                maxLength={MAX_REMINDER_LABEL_LENGTH}
                error={
                    error === 'labelTooLong' &&
                    t('reminders.editor.errors.labelTooLong', {
                        maxLength: MAX_REMINDER_LABEL_LENGTH,
                    })
                }
                enterKeyHint="done"
                onChangeText={(label) => {
                    onChange({ label })
                }}
            />
            <View>
                <SectionHeader title={t('reminders.editor.kind')} />
                <Segments
                    label={t('reminders.editor.kind')}
                    options={REMINDER_KINDS.map((value) => ({
                        value,
                        label: t(`common.${value}`),
                    }))}
                    value={draft.kind}
                    onChange={(kind) => {
                        onChange({ kind })
                    }}
                />
            </View>
            <View>
                <SectionHeader title={t('reminders.editor.delivery')} />
                <Segments
                    label={t('reminders.editor.delivery')}
                    options={REMINDER_DELIVERIES.map((value) => ({
                        value,
                        label: t(`reminders.delivery.${value}`),
                    }))}
                    value={draft.delivery}
                    onChange={(delivery) => {
                        onChange({ delivery })
                    }}
                />
            </View>
            <Caption>{t(`reminders.editor.deliveryHint.${draft.delivery}`)}</Caption>
        </>
    )
}
