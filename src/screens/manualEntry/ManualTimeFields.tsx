import type { ReactNode } from 'react'
import { DateField } from '../../components/DateField'
import { FieldRow } from '../../components/FieldRow'
import { Notice } from '../../components/Notice'
import { Segments } from '../../components/Segments'
import { ClockChangeNotice, WallTimeField } from '../../components/WallTimeField'
import { useLocalization } from '../../context/localization'
import { isEndError, isStartError, type EntryTimeError } from '../../domain/entryValidation'
import { getLocalDate } from '../../domain/localDate'
import {
    resolveManualRange,
    switchEndMode,
    type EndMode,
    type ManualEntryForm,
} from '../../domain/manualEntry'
import { inferDate, type WallTimeInput } from '../../domain/wallTimeInput'
import { describeEntryTimeError } from '../../i18n/entryTimeError'
import { DurationField } from './DurationField'

const END_MODES: readonly EndMode[] = ['endTime', 'duration']

interface ManualTimeFieldsProps {
    form: ManualEntryForm
    error: EntryTimeError | null
    nowMs: number
    onChange: (form: ManualEntryForm) => void
}

/** What the user may not expect of a valid end. */
function EndNotices({
    form,
    nowMs,
}: Readonly<{ form: ManualEntryForm; nowMs: number }>): ReactNode {
    const { t, formatter } = useLocalization()
    const range = resolveManualRange(form)
    if (range === null) return null

    const endDate = getLocalDate(range.endAt)
    const nextDayMessage = t('entryForm.manual.endsNextDay', {
        date: formatter.formatDate(endDate, 'weekdayMonthDay'),
        time: formatter.formatTime(range.endAt),
    })
    return (
        <>
            {endDate !== form.start.date && (
                <Notice icon="weather-night" message={nextDayMessage} />
            )}
            {range.endAt > nowMs && <Notice message={t('entryForm.futureEnd')} />}
        </>
    )
}

export function ManualTimeFields({
    form,
    error,
    nowMs,
    onChange,
}: Readonly<ManualTimeFieldsProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const startProps = {
        label: t('entryForm.start'),
        value: form.start,
        onChange: (start: WallTimeInput): void => {
            onChange({ ...form, start })
        },
    }
    const endProps = {
        label: t('entryForm.end'),
        value: inferDate(form.end, form.start),
        onChange: (end: WallTimeInput): void => {
            onChange({ ...form, end })
        },
    }

    return (
        <>
            <DateField
                label={t('entryForm.date')}
                value={form.start.date}
                maxDate={getLocalDate(nowMs)}
                onChange={(date) => {
                    onChange({ ...form, start: { ...form.start, date } })
                }}
            />
            <Segments
                label={t('entryForm.manual.endMode')}
                options={END_MODES.map((value) => ({
                    value,
                    label: t(`entryForm.manual.${value}`),
                }))}
                value={form.endMode}
                onChange={(endMode) => {
                    onChange(switchEndMode(form, endMode))
                }}
            />
            <FieldRow>
                <WallTimeField {...startProps} hasError={isStartError(error)} />
                {form.endMode === 'endTime' ? (
                    <WallTimeField
                        {...endProps}
                        startTime={startProps.value.time}
                        hasError={isEndError(error)}
                    />
                ) : (
                    <DurationField form={form} hasError={isEndError(error)} onChange={onChange} />
                )}
            </FieldRow>
            <ClockChangeNotice {...startProps} />
            {form.endMode === 'endTime' && <ClockChangeNotice {...endProps} />}
            {error ? (
                <Notice tone="error" message={describeEntryTimeError(localization, error)} />
            ) : (
                <EndNotices form={form} nowMs={nowMs} />
            )}
        </>
    )
}
