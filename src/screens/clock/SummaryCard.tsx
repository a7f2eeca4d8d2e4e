import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { loadBalance } from '../../actions/balance'
import type { ClockData } from '../../actions/clockData'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { getItem } from '../../domain/array'
import { formatDuration, formatSignedDuration, roundToMinutes } from '../../domain/duration'
import { countDaysBetween } from '../../domain/localDate'
import { buildReport } from '../../domain/report'
import { getTargetProgress, type Workday } from '../../domain/target'
import { useQuery } from '../../store/useQuery'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

interface FigureProps {
    label: string
    value: string
    color?: string
}

function Figure({ label, value, color }: Readonly<FigureProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
            <Text variant="labelMedium" style={{ color: colors.onSurfaceVariant }}>
                {label}
            </Text>
            <Text
                variant="titleLarge"
                style={[TABULAR_DIGITS, { color: color ?? colors.onSurface }]}
            >
                {value}
            </Text>
        </View>
    )
}

/** The balance reads all history since the first target, so it has its own query and appears when that ends. */
function BalanceFigure(): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const { status, data: balanceMs } = useQuery(loadBalance)
    const label = t('clock.summary.balance')

    if (status !== 'ready') return <Figure label={label} value={status === 'loading' ? '…' : '–'} />
    if (balanceMs === null) return null
    const signColor = balanceMs > 0 ? colors.primary : colors.error
    const isZero = roundToMinutes(Math.abs(balanceMs)) === 0
    return (
        <Figure
            label={label}
            value={formatSignedDuration(balanceMs)}
            color={isZero ? undefined : signColor}
        />
    )
}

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
    figure: { flexGrow: 1, minWidth: 80, alignItems: 'center', gap: 2 },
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
