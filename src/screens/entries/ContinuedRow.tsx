import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import type { EntryRowProps } from '../../components/EntryRow'
import { useLocalization } from '../../context/localization'
import { formatDuration } from '../../domain/duration'
import { sumTimeOnDate } from '../../domain/entryDay'
import { getLocalDate } from '../../domain/localDate'
import { openEntryDetail } from '../../store/openEntryDetail'
import { useActivity } from '../../store/useActivity'
import { useAppTheme } from '../../theme/theme'
import { MIN_TOUCH_SIZE, SPACING, TABULAR_DIGITS } from '../../theme/tokens'

/** Explains the part of a day's total that comes from an entry listed under an earlier day. */
export function ContinuedRow({
    entry,
    date,
    nowMs,
}: Readonly<Pick<EntryRowProps, 'entry' | 'date' | 'nowMs'>>): ReactNode {
    const { t, formatter } = useLocalization()
    const color = useAppTheme().colors.onSurfaceVariant
    const activity = useActivity(entry.activityId)
    const duration = formatDuration(sumTimeOnDate([entry], date, nowMs))
    const description = t('entries.continued', {
        activity: activity?.name ?? '',
        date: formatter.formatDate(getLocalDate(entry.startAt), 'monthDay'),
    })

    return (
        <TouchableRipple
            role="button"
            aria-label={`${description}, ${duration}`}
            onPress={() => {
                openEntryDetail(entry.id)
            }}
        >
            <View style={styles.row}>
                <Icon source="weather-night" size={16} color={activity?.color} />
                <Text variant="bodyMedium" style={[styles.description, { color }]}>
                    {description}
                </Text>
                <Text variant="bodyMedium" style={[TABULAR_DIGITS, { color }]}>
                    {duration}
                </Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingLeft: 11,
        paddingRight: SPACING.lg,
        paddingVertical: SPACING.xs,
    },
    description: { flex: 1 },
})
