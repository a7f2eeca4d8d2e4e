import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Chip } from '../../components/Chip'
import { IconButton } from '../../components/IconButton'
import { Segments } from '../../components/Segments'
import { useLocalization } from '../../context/localization'
import { CALENDAR_PERIOD_KINDS, type Period } from '../../domain/period'
import { chooseAdjacent, chooseKind, containsDate } from '../../domain/periodChoice'
import { useAppStore } from '../../store/appStore'
import { SPACING } from '../../theme/tokens'
import { formatPeriod } from './periodLabels'

export function PeriodSelector({ period }: Readonly<{ period: Period }>): ReactNode {
    const { t, formatter } = useLocalization()
    const settings = useAppStore((state) => state.settings)
    const today = useAppStore((state) => state.today)
    const choosePeriod = useAppStore((state) => state.choosePeriod)
    const calendarKind = period.kind === 'custom' ? null : period.kind

    return (
        <View>
            <Segments
                label={t('reports.periodKind')}
                options={CALENDAR_PERIOD_KINDS.map((kind) => ({
                    value: kind,
                    label: t(`reports.kinds.${kind}`),
                }))}
                value={calendarKind}
                onChange={(kind) => {
                    choosePeriod(chooseKind(kind, period, today))
                }}
            />
            <View style={styles.row}>
                <IconButton
                    icon="chevron-left"
                    label={t('reports.previousPeriod')}
                    onPress={() => {
                        choosePeriod(chooseAdjacent(period, -1, today, settings))
                    }}
                />
                {/* "Now" sits between the arrows so that they never move under the thumb. */}
                <View style={styles.center}>
                    <Text
                        role="heading"
                        aria-live="polite"
                        variant="titleMedium"
                        style={styles.label}
                    >
                        {formatPeriod(formatter, period)}
                    </Text>
                    {calendarKind !== null && !containsDate(period, today) && (
                        <Chip
                            isSelected
                            label={t('reports.now')}
                            onPress={() => {
                                choosePeriod({ kind: calendarKind, date: null })
                            }}
                        />
                    )}
                </View>
                <IconButton
                    icon="chevron-right"
                    label={t('reports.nextPeriod')}
                    onPress={() => {
                        choosePeriod(chooseAdjacent(period, 1, today, settings))
                    }}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        marginTop: SPACING.xs,
        marginBottom: -SPACING.sm,
        marginHorizontal: -SPACING.xs,
    },
    center: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
    },
    label: { flexShrink: 1, paddingVertical: SPACING.xs, lineHeight: 20, textAlign: 'center' },
})
