import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SectionHeader } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { formatDuration } from '../../domain/duration'
import { sumTimeOnDate, type EntryDay } from '../../domain/entryDay'
import { addDays, getDateParts } from '../../domain/localDate'
import type { LocalDate } from '../../domain/types'
import type { Localization } from '../../i18n/localization'
import { useAppStore } from '../../store/appStore'
import { SPACING } from '../../theme/tokens'

function describeDate({ t, formatter }: Localization, date: LocalDate, today: LocalDate): string {
    if (date === today) return t('common.today')
    if (date === addDays(today, -1)) return t('common.yesterday')
    const isCurrentYear = getDateParts(date).year === getDateParts(today).year
    return formatter.formatDate(date, isCurrentYear ? 'weekdayMonthDay' : 'weekdayDate')
}

export function DayHeader({ day, nowMs }: Readonly<{ day: EntryDay; nowMs: number }>): ReactNode {
    const localization = useLocalization()
    const today = useAppStore((state) => state.today)
    const totalMs = sumTimeOnDate([...day.continuedEntries, ...day.entries], day.date, nowMs)
    return (
        <View style={styles.header}>
            <SectionHeader
                title={describeDate(localization, day.date, today)}
                detail={formatDuration(totalMs)}
            />
        </View>
    )
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.xs } })
