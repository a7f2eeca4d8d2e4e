import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { formatMinutes } from '../../domain/duration'
import type { WeekSubtotal } from '../../domain/reportSubtotals'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

export function WeekSubtotals({ weeks }: Readonly<{ weeks: readonly WeekSubtotal[] }>): ReactNode {
    const { t, formatter } = useLocalization()
    return (
        <Section isPadded title={t('reports.weeks')}>
            {weeks.map(({ startDate, endDate, minutes }) => {
                const dates = startDate === endDate ? [startDate] : [startDate, endDate]
                const name = dates.map((date) => formatter.formatDate(date, 'monthDay')).join(' – ')
                return (
                    <View
                        key={startDate}
                        accessible
                        role="group"
                        aria-label={`${name}, ${formatMinutes(minutes)}`}
                        style={styles.row}
                    >
                        <Text variant="bodyLarge" style={styles.name}>
                            {name}
                        </Text>
                        <Text variant="titleMedium" style={TABULAR_DIGITS}>
                            {formatMinutes(minutes)}
                        </Text>
                    </View>
                )
            })}
        </Section>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    name: { flex: 1, letterSpacing: 0 },
})
