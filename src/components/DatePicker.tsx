import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, ThemeProvider } from 'react-native-paper'
import { Calendar } from 'react-native-paper-dates'
import { useLocalization } from '../context/localization'
import { getDateParts, getDayStartMs, getLocalDate } from '../domain/localDate'
import type { LocalDate } from '../domain/types'
import { useAppStore } from '../store/appStore'
import { useAppTheme } from '../theme/theme'
import { SPACING } from '../theme/tokens'
import { DialogSurface } from './DialogSurface'
import { IconButton } from './IconButton'
import { usePickerLocale } from './usePickerLocale'

/** The library's header and six rows of days. */
const CALENDAR_HEIGHT = 436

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

/** A calendar dialog. Tapping a day picks it. */
export function DatePicker({
    title,
    date,
    minDate,
    maxDate,
    onPick,
    onDismiss,
}: Readonly<DatePickerProps>): ReactNode {
    const { t } = useLocalization()
    const theme = useAppTheme()
    // The library fades its month label, which would leave the secondary color below AA contrast.
    const calendarTheme = {
        ...theme,
        colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
    }
    const locale = usePickerLocale()
    const weekStart = useAppStore((state) => state.settings.weekStart)

    return (
        <DialogSurface title={title} onDismiss={onDismiss}>
            <View style={styles.header}>
                <Text
                    role="heading"
                    variant="titleLarge"
                    maxFontSizeMultiplier={1.3}
                    style={styles.title}
                >
                    {title}
                </Text>
                <IconButton icon="close" label={t('common.cancel')} onPress={onDismiss} />
            </View>
            <View style={styles.calendar}>
                <ThemeProvider theme={calendarTheme}>
                    <Calendar
                        mode="single"
                        dateMode="start"
                        locale={locale}
                        date={toDate(date)}
                        validRange={{ startDate: toDate(minDate), endDate: toDate(maxDate) }}
                        startYear={Math.min(1990, getDateParts(date).year)}
                        endYear={Math.max(2100, getDateParts(date).year)}
                        startWeekOnMonday={weekStart === 'mon'}
                        onChange={(selection) => {
                            if (selection.date) onPick(getLocalDate(selection.date.getTime()))
                        }}
                    />
                </ThemeProvider>
            </View>
        </DialogSurface>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingTop: SPACING.md,
        paddingLeft: SPACING.xl,
        paddingRight: SPACING.md,
    },
    title: { flex: 1 },
    calendar: { height: CALENDAR_HEIGHT, flexShrink: 1, marginHorizontal: SPACING.sm },
})
