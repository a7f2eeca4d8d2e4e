import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActivityDot } from '../../components/ActivityDot'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { allocateByLargestRemainder } from '../../domain/allocation'
import { getItem } from '../../domain/array'
import { formatDuration, formatMinutes } from '../../domain/duration'
import type { Pay, PayReport } from '../../domain/pay'
import type { Report } from '../../domain/report'
import type { Activity } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'
import { RADIUS, SPACING, TABULAR_DIGITS } from '../../theme/tokens'

interface BreakdownRowProps {
    activity: Activity
    minutes: number
    /** From 0 to 1. */
    share: number
    pay: Pay | undefined
}

function BreakdownRow({ activity, minutes, share, pay }: Readonly<BreakdownRowProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const { colors } = useAppTheme()
    const currencyCode = useAppStore((state) => state.settings.currencyCode)
    const secondaryStyle = [TABULAR_DIGITS, { color: colors.onSurfaceVariant }]

    const payParts = pay ? [formatter.formatMoney(pay.amountMinorUnits, currencyCode)] : []
    if (pay && pay.overtimeMs > 0)
        payParts.push(t('reports.overtimeDuration', { duration: formatDuration(pay.overtimeMs) }))

    return (
        <View
            accessible
            role="group"
            aria-label={[activity.name, formatMinutes(minutes), ...payParts].join(', ')}
            style={styles.item}
        >
            <View style={styles.row}>
                <ActivityDot color={activity.color} />
                <Text
                    variant="titleMedium"
                    android_hyphenationFrequency="normal"
                    style={styles.name}
                >
                    {activity.name}
                </Text>
                <Text variant="bodyMedium" style={secondaryStyle}>
                    {formatter.formatNumber(share, { style: 'percent' })}
                </Text>
                <Text variant="titleMedium" style={TABULAR_DIGITS}>
                    {formatMinutes(minutes)}
                </Text>
            </View>
            <View style={[styles.bar, { backgroundColor: colors.surfaceContainerHighest }]}>
                <View
                    style={[
                        styles.bar,
                        { width: `${share * 100}%`, backgroundColor: activity.color },
                    ]}
                />
            </View>
            {pay && (
                <Text variant="bodyMedium" style={secondaryStyle}>
                    {payParts.join(' · ')}
                </Text>
            )}
        </View>
    )
}

export function ActivityBreakdown({
    report,
    pay,
}: Readonly<{ report: Report; pay: PayReport | null }>): ReactNode {
    const activities = useAppStore((state) => state.activities)
    const exactPercents = report.rows.map(
        ({ minutes }) => (100 * minutes) / Math.max(1, report.totalMinutes),
    )
    const percents = allocateByLargestRemainder(exactPercents, report.totalMinutes === 0 ? 0 : 100)
    return (
        <Section isPadded>
            {report.rows.map(({ activityId, minutes }, index) => {
                const activity = activities.find(({ id }) => id === activityId)
                return (
                    activity && (
                        <BreakdownRow
                            key={activityId}
                            activity={activity}
                            minutes={minutes}
                            share={getItem(percents, index) / 100}
                            pay={pay?.payByActivityId.get(activityId)}
                        />
                    )
                )
            })}
        </Section>
    )
}

const styles = StyleSheet.create({
    item: { gap: 6, paddingBottom: SPACING.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    name: { flex: 1 },
    bar: { height: 6, borderRadius: RADIUS.full },
})
