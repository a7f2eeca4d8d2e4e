import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Button } from '../../components/Button'
import { useLocalization } from '../../context/localization'
import { HOUR_MS } from '../../domain/duration'
import type { Period } from '../../domain/period'
import type { Subtotal } from '../../domain/reportSubtotals'
import { useAppTheme } from '../../theme/theme'
import { SPACING } from '../../theme/tokens'
import { Bar } from './Bar'
import { getChartScale } from './chartScale'
import { formatAxisLabel, formatBarName } from './periodLabels'

const PLOT_HEIGHT = 132
const AXIS_WIDTH = 34
const LABEL_HEIGHT = 16
const LABEL_WIDTH = 48
const MAX_LABEL_COUNT = 7

interface BarChartProps {
    period: Period
    bars: readonly Subtotal[]
    activityIds: readonly string[]
}

export function BarChart({ period, bars, activityIds }: Readonly<BarChartProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const { colors } = useAppTheme()
    const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
    const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex]
    const { gridLineHours, maxMs } = getChartScale(Math.max(...bars.map((bar) => bar.totalMs)))
    const labelInterval = period.kind === 'yearly' ? 1 : Math.ceil(bars.length / MAX_LABEL_COUNT)
    const labelColor = { color: colors.onSurfaceVariant }

    return (
        <View>
            <View style={styles.plot}>
                {gridLineHours.map((hours) => (
                    <View
                        key={hours}
                        aria-hidden
                        style={[
                            styles.gridRow,
                            {
                                bottom:
                                    ((hours * HOUR_MS) / maxMs) * PLOT_HEIGHT - LABEL_HEIGHT / 2,
                            },
                        ]}
                    >
                        <Text
                            variant="bodySmall"
                            maxFontSizeMultiplier={1}
                            style={[styles.hoursLabel, labelColor]}
                        >
                            {t('reports.axisHours', {
                                hours: formatter.formatNumber(hours, { useGrouping: false }),
                            })}
                        </Text>
                        <View
                            style={[styles.gridLine, { backgroundColor: colors.outlineVariant }]}
                        />
                    </View>
                ))}
                <View
                    role="group"
                    aria-label={t('reports.chart')}
                    style={[styles.columns, styles.fill]}
                >
                    {bars.map((bar, index) => (
                        <Bar
                            key={bar.startDate}
                            name={formatBarName(formatter, period, bar.startDate)}
                            total={bar}
                            height={(bar.totalMs / maxMs) * PLOT_HEIGHT}
                            isSelected={index === selectedIndex}
                            onPress={() => {
                                setSelectedIndex(index === selectedIndex ? null : index)
                            }}
                        />
                    ))}
                </View>
            </View>
            <View aria-hidden style={[styles.columns, styles.axis]}>
                {bars.map((bar, index) => (
                    <View key={bar.startDate} style={styles.labelCell}>
                        {index % labelInterval === 0 && (
                            <Text
                                variant="bodySmall"
                                maxFontSizeMultiplier={1.1}
                                style={[styles.dateLabel, labelColor]}
                            >
                                {formatAxisLabel(formatter, period, bar.startDate)}
                            </Text>
                        )}
                    </View>
                ))}
            </View>
            {selectedBar && (
                <View style={styles.selection}>
                    <Text variant="titleSmall" style={styles.fill}>
                        {formatBarName(formatter, period, selectedBar.startDate)}
                    </Text>
                    <Button
                        variant="text"
                        label={t('common.viewEntries')}
                        isDisabled={selectedBar.msByActivityId.size === 0}
                        onPress={() => {
                            router.navigate({
                                pathname: '/entries',
                                params: {
                                    date: selectedBar.endDate,
                                    activityIds: activityIds.join(','),
                                },
                            })
                        }}
                    />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    plot: { height: PLOT_HEIGHT, marginTop: SPACING.lg },
    gridRow: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: LABEL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
    },
    hoursLabel: { minWidth: AXIS_WIDTH, fontSize: 11, letterSpacing: 0 },
    gridLine: { flex: 1, height: 1 },
    columns: { flexDirection: 'row', marginLeft: AXIS_WIDTH, marginRight: SPACING.sm },
    axis: { height: LABEL_HEIGHT, marginTop: 6 },
    labelCell: { flex: 1, alignItems: 'center' },
    dateLabel: { position: 'absolute', width: LABEL_WIDTH, textAlign: 'center', letterSpacing: 0 },
    selection: {
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: SPACING.xs,
        marginRight: -SPACING.md,
        marginBottom: -SPACING.md,
    },
})
