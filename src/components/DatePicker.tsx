import type { ReactNode } from 'react'
import { DatePickerModal } from 'react-native-paper-dates'
import { useLocalization } from '../context/localization'
import { getDayStartMs, getLocalDate } from '../domain/localDate'
import type { LocalDate } from '../domain/types'
import { useAppStore } from '../store/appStore'
import { usePickerLocale } from './usePickerLocale'

interface DatePickerProps {
    title: string
    date: LocalDate
    minDate?: LocalDate
    maxDate?: LocalDate
    onPick: (date: LocalDate) => void
    onDismiss: () => void
}

function toDate(date: LocalDate | undefined): Date | undefined {
    return date === undefined ? undefined : new Date(getDayStartMs(date))
}

/** A full-screen calendar, open while it is mounted. Tapping a day picks it. */
export function DatePicker({
    title,
    date,
    minDate,
    maxDate,
    onPick,
    onDismiss,
}: Readonly<DatePickerProps>): ReactNode {
    const { t } = useLocalization()
    const locale = usePickerLocale()
    const weekStart = useAppStore((state) => state.settings.weekStart)

    function pickDate(selection: { date?: Date }): void {
        onPick(selection.date ? getLocalDate(selection.date.getTime()) : date)
    }

    return (
        <DatePickerModal
            visible
            mode="single"
            locale={locale}
            label={title}
            saveLabel={t('common.ok')}
            date={toDate(date)}
            validRange={{ startDate: toDate(minDate), endDate: toDate(maxDate) }}
            startYear={1990}
            endYear={2100}
            startWeekOnMonday={weekStart === 'mon'}
            // Its typed input orders day and month by the app's language instead of the device's region.
            inputEnabled={false}
            onChange={pickDate}
            onConfirm={pickDate}
            onDismiss={onDismiss}
        />
    )
}
