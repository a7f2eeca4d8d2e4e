import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import type { ClockData } from '../../actions/clockData'
import { BalanceFigure } from '../../components/BalanceFigure'
import { Figure } from '../../components/Figure'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { getItem } from '../../domain/array'
import { formatDuration } from '../../domain/duration'
import { countDaysBetween } from '../../domain/localDate'
import { buildReport } from '../../domain/report'
import { getTargetProgress, type Workday } from '../../domain/target'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

function TargetLine({ workday, nowMs }: Readonly<{ workday: Workday; nowMs: number }>): ReactNode {
    const { t, formatter } = useLocalization()
    const { colors } = useAppTheme()
    const { remainingMs, reachedAt } = getTargetProgress(workday, nowMs)
    const target = formatDuration(workday.targetMs)
    const isReached = remainingMs === 0
    const color = isReached ? colors.primary : colors.onSurfaceVariant

    function describeProgress(): string {
        if (isReached) return t('clock.summary.targetReached', { target })
        return reachedAt === null
            ? t('clock.summary.targetRemaining', { target, remaining: formatDuration(remainingMs) })
            : t('clock.summary.targetReachedAt', { target, time: formatter.formatTime(reachedAt) })
    }

    return (
        <View style={[styles.targetLine, { borderTopColor: colors.outlineVariant }]}>
            <Icon
                source={isReached ? 'check-circle-outline' : 'flag-outline'}
                size={18}
                color={color}
            />
            <Text variant="bodyMedium" style={[styles.targetText, { color }]}>
                {describeProgress()}
            </Text>
        </View>
    )
}

export function SummaryCard({
    data,
    nowMs,
}: Readonly<{ data: ClockData; nowMs: number }>): ReactNode {
    const { t } = useLocalization()
    const { today, week, weekSpans, workday } = data
    const report = buildReport({ entries: weekSpans, period: week, roundingMin: 0, nowMs })
    const todayMs = getItem(report.days, countDaysBetween(week.startDate, today)).totalMs

    return (
        <Section>
            <View style={styles.figures}>
                <Figure label={t('common.today')} value={formatDuration(todayMs)} />
                <Figure
                    label={t('clock.summary.thisWeek')}
                    value={formatDuration(report.totalMs)}
                />
                {workday.isTargetSet && <BalanceFigure />}
            </View>
            {workday.isTargetSet && <TargetLine workday={workday} nowMs={nowMs} />}
        </Section>
    )
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
    targetLine: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        marginHorizontal: SPACING.lg,
        paddingVertical: SPACING.sm + 2,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
    targetText: { ...TABULAR_DIGITS, flexShrink: 1 },
})
