import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useLocalization } from '../context/localization'
import { formatDuration } from '../domain/duration'
import { getDurationMs, hasLocation } from '../domain/entry'
import { getLastDate } from '../domain/entryDay'
import { addDays, getLocalDate } from '../domain/localDate'
import type { LocalDate, TimeEntry } from '../domain/types'
import type { Localization } from '../i18n/localization'
import { useActivity } from '../store/useActivity'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING, TABULAR_DIGITS } from '../theme/tokens'
import { Badge, type BadgeProps } from './Badge'
import type { IconName } from './iconName'

export interface EntryRowProps extends Pick<
    ViewProps,
    'accessibilityActions' | 'onAccessibilityAction'
> {
    entry: TimeEntry
    /** The day under which the row is listed. */
    date: LocalDate
    nowMs: number
    isOverlapping: boolean
    isNoteShown?: boolean
    onPress: () => void
}

/** Null for an entry that lies within `date`. */
function describeOtherDay(
    { t, formatter }: Localization,
    { entry, date, nowMs }: EntryRowProps,
): string | null {
    const startDate = getLocalDate(entry.startAt)
    if (startDate < date) {
        return t('entries.row.startedOn', { date: formatter.formatDate(startDate, 'monthDay') })
    }
    if (entry.endAt === null || getLastDate(entry, nowMs) === startDate) return null

    const endDate = getLocalDate(entry.endAt)
    return endDate === addDays(startDate, 1)
        ? t('entries.row.endsNextDay')
        : t('entries.row.endsOn', { date: formatter.formatDate(endDate, 'monthDay') })
}

function listBadges(props: EntryRowProps, localization: Localization): BadgeProps[] {
    const badges: BadgeProps[] = []
    const otherDay = describeOtherDay(localization, props)
    if (otherDay !== null) badges.push({ label: otherDay, isWarning: false })
    if (props.isOverlapping)
        badges.push({ label: localization.t('entries.row.overlaps'), isWarning: true })
    return badges
}

function listIcons(entry: TimeEntry, { t }: Localization): { name: IconName; label: string }[] {
    const icons: { name: IconName; label: string }[] = []
    if (hasLocation(entry))
        icons.push({ name: 'map-marker-outline', label: t('entries.row.hasLocation') })
    if (entry.note !== null) {
        icons.push(
            entry.isNotePrivate
                ? { name: 'lock-outline', label: t('entries.row.hasPrivateNote') }
                : { name: 'note-text-outline', label: t('entries.row.hasNote') },
        )
    }
    return icons
}

export function EntryRow(props: Readonly<EntryRowProps>): ReactNode {
    const { entry, nowMs, isNoteShown = false } = props
    const localization = useLocalization()
    const { t, formatter } = localization
    const { colors } = useAppTheme()
    const activity = useActivity(entry.activityId)

    const times = t('entries.row.times', {
        start: formatter.formatTime(entry.startAt),
        end: entry.endAt === null ? t('entries.row.now') : formatter.formatTime(entry.endAt),
    })
    const duration = formatDuration(getDurationMs(entry, nowMs))
    const status = entry.endAt === null ? t('common.inProgress') : null
    const badges = listBadges(props, localization)
    const icons = listIcons(entry, localization)
    const note = isNoteShown ? entry.note : null
    const labels = [
        activity?.name,
        times,
        duration,
        status,
        ...[...badges, ...icons].map(({ label }) => label),
        note,
    ]
    const secondaryColor = { color: colors.onSurfaceVariant }

    return (
        <TouchableRipple
            role="button"
            aria-label={labels.filter(Boolean).join(', ')}
            accessibilityActions={props.accessibilityActions}
            onAccessibilityAction={props.onAccessibilityAction}
            onPress={props.onPress}
        >
            <View style={styles.row}>
                <View style={[styles.accent, { backgroundColor: activity?.color }]} />
                <View style={styles.text}>
                    <Text
                        variant="titleMedium"
                        numberOfLines={2}
                        android_hyphenationFrequency="normal"
                    >
                        {activity?.name}
                    </Text>
                    <View style={styles.details}>
                        <Text variant="bodyMedium" style={[styles.detail, secondaryColor]}>
                            {times}
                            {status !== null && (
                                <Text style={{ color: colors.primary }}> · {status}</Text>
                            )}
                        </Text>
                        <View style={styles.icons}>
                            {icons.map(({ name }) => (
                                <Icon
                                    key={name}
                                    source={name}
                                    size={16}
                                    color={colors.onSurfaceVariant}
                                />
                            ))}
                        </View>
                        {badges.map((badge) => (
                            <Badge key={badge.label} isCompact {...badge} />
                        ))}
                    </View>
                    {note !== null && (
                        <Text variant="bodyMedium" numberOfLines={2} style={secondaryColor}>
                            {note}
                        </Text>
                    )}
                </View>
                <Text variant="titleMedium" style={TABULAR_DIGITS}>
                    {duration}
                </Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: 10,
    },
    accent: {
        width: 5,
        alignSelf: 'stretch',
        marginVertical: SPACING.xs,
        borderRadius: RADIUS.full,
    },
    text: { flex: 1 },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.xs,
    },
    detail: { ...TABULAR_DIGITS, flexShrink: 1 },
    icons: { flexDirection: 'row', gap: SPACING.xs },
})
