import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Badge } from '../../components/Badge'
import { useLocalization } from '../../context/localization'
import { formatDuration, formatTimer, SECOND_MS } from '../../domain/duration'
import { getDurationMs } from '../../domain/entry'
import { getLocalDate } from '../../domain/localDate'
import type { TimeEntry } from '../../domain/types'
import { useNow } from '../../store/useNow'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

function DurationText({ text }: Readonly<{ text: string }>): ReactNode {
    const { t } = useLocalization()
    return (
        <Text
            role="heading"
            aria-label={t('entryForm.detail.duration', { duration: text })}
            variant="displayMedium"
            maxFontSizeMultiplier={1.3}
            style={TABULAR_DIGITS}
        >
            {text}
        </Text>
    )
}

function RunningDuration({ entry }: Readonly<{ entry: TimeEntry }>): ReactNode {
    const nowMs = useNow(SECOND_MS, entry.startAt)
    return <DurationText text={formatTimer(getDurationMs(entry, nowMs))} />
}

/** `entry` includes unsaved changes, so its end can lie before its start. */
export function EntrySummary({ entry }: Readonly<{ entry: TimeEntry }>): ReactNode {
    const { t, formatter } = useLocalization()
    const { colors } = useAppTheme()
    return (
        <View style={styles.summary}>
            {entry.endAt === null ? (
                <RunningDuration entry={entry} />
            ) : (
                <DurationText text={formatDuration(Math.max(0, entry.endAt - entry.startAt))} />
            )}
            <View style={styles.details}>
                <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                    {formatter.formatDate(getLocalDate(entry.startAt), 'longWeekdayMonthDay')}
                </Text>
                <View style={styles.details}>
                    <Badge label={t(`entryForm.detail.source.${entry.source}`)} />
                    {entry.isTimeEdited && <Badge label={t('entryForm.detail.edited')} />}
                    {entry.endAt === null && <Badge label={t('entryForm.detail.running')} />}
                </View>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: SPACING.xs },
    details: {
        maxWidth: '100%',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
    },
})
