import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Badge } from '../../components/Badge'
import { useLocalization } from '../../context/localization'
import { formatMinutes } from '../../domain/duration'
import type { Report } from '../../domain/report'
import { buildCountParameters } from '../../i18n/countParameters'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

/** `999:59`. A longer total would not fit beside the entry count on a narrow phone. */
const MAX_LARGE_TOTAL_LENGTH = 6

export function ReportTotal({ report }: Readonly<{ report: Report }>): ReactNode {
    const { t, formatter } = useLocalization()
    const { colors } = useAppTheme()
    const duration = formatMinutes(report.totalMinutes)
    const secondaryStyle = { color: colors.onSurfaceVariant }

    return (
        <View style={styles.row}>
            <View style={styles.total}>
                <Text
                    role="heading"
                    aria-label={t('reports.total', { duration })}
                    variant={
                        duration.length > MAX_LARGE_TOTAL_LENGTH ? 'displaySmall' : 'displayMedium'
                    }
                    maxFontSizeMultiplier={1.4}
                    style={TABULAR_DIGITS}
                >
                    {duration}
                </Text>
                <Text variant="bodyMedium" style={secondaryStyle}>
                    {t('reports.decimalHours', {
                        hours: formatter.formatDecimalHours(report.totalMs),
                    })}
                </Text>
            </View>
            <View style={styles.details}>
                <Text variant="bodyMedium" style={secondaryStyle}>
                    {t('common.entryCount', buildCountParameters(formatter, report.entryCount))}
                </Text>
                {report.isInProgress && <Badge label={t('common.inProgress')} />}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
    total: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: SPACING.sm,
    },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.sm,
    },
})
