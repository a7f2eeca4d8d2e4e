import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { NewActivity } from '../../actions/csvImport'
import type { CsvImportPreview } from '../../actions/csvImportPreview'
import { ActivityDot } from '../../components/ActivityDot'
import { Notice } from '../../components/Notice'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { formatDuration } from '../../domain/duration'
import { getLocalDate } from '../../domain/localDate'
import { buildCountParameters } from '../../i18n/countParameters'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

const MAX_LISTED_ACTIVITY_COUNT = 50

interface PreviewSummaryProps {
    fileName: string | null
    preview: CsvImportPreview
}

function Totals({ fileName, preview }: Readonly<PreviewSummaryProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const mutedStyle = [styles.centered, { color: useAppTheme().colors.onSurfaceVariant }]
    const { rows, range, totalMs } = preview
    return (
        <Section isPadded>
            {fileName !== null && (
                <Text
                    variant="labelLarge"
                    numberOfLines={1}
                    ellipsizeMode="middle"
                    style={mutedStyle}
                >
                    {fileName}
                </Text>
            )}
            {range === null ? (
                <Text role="heading" variant="titleLarge" style={styles.centered}>
                    {t('csvImport.preview.nothingNew')}
                </Text>
            ) : (
                <View accessible style={styles.totals}>
                    <Text
                        variant="displayMedium"
                        maxFontSizeMultiplier={1.2}
                        style={[styles.centered, TABULAR_DIGITS]}
                    >
                        {formatDuration(totalMs)}
                    </Text>
                    <Text variant="titleMedium" style={styles.centered}>
                        {t(
                            'csvImport.preview.hoursIn',
                            buildCountParameters(formatter, rows.length),
                        )}
                    </Text>
                    <Text variant="bodyMedium" style={mutedStyle}>
                        {formatter.formatDateRange(
                            getLocalDate(range.startAt),
                            getLocalDate(range.endAt - 1),
                        )}
                    </Text>
                </View>
            )}
        </Section>
    )
}

function FindingsNotice({ preview }: Readonly<{ preview: CsvImportPreview }>): ReactNode {
    const { t, formatter } = useLocalization()
    const adjustments = preview.warnings.filter((warning) => warning.code !== 'totalsRow')
    const counts = [
        { key: 'skipped', count: preview.errors.length + preview.skippedRows.length },
        { key: 'adjusted', count: new Set(adjustments.map((warning) => warning.line)).size },
    ] as const
    const sentences = counts
        .filter(({ count }) => count > 0)
        .map(({ key, count }) =>
            t(`csvImport.preview.${key}`, buildCountParameters(formatter, count)),
        )
    if (sentences.length === 0) return null
    return <Notice message={[...sentences, t('csvImport.preview.seeBelow')].join(' ')} />
}

function NewActivities({
    activities,
}: Readonly<{ activities: readonly NewActivity[] }>): ReactNode {
    const { t, formatter } = useLocalization()
    const unlistedCount = activities.length - MAX_LISTED_ACTIVITY_COUNT
    return (
        <Section
            isPadded
            title={t('csvImport.preview.newActivities')}
            detail={formatter.formatNumber(activities.length)}
        >
            <View style={styles.activities}>
                {activities.slice(0, MAX_LISTED_ACTIVITY_COUNT).map(({ name, color }) => (
                    <View key={name} style={styles.activity}>
                        <ActivityDot color={color} />
                        <Text variant="bodyLarge" style={styles.activityName}>
                            {name}
                        </Text>
                    </View>
                ))}
                {unlistedCount > 0 && (
                    <Text variant="bodyLarge">
                        {t('csvImport.preview.moreActivities', {
                            formattedCount: formatter.formatNumber(unlistedCount),
                        })}
                    </Text>
                )}
            </View>
        </Section>
    )
}

export function PreviewSummary({ fileName, preview }: Readonly<PreviewSummaryProps>): ReactNode {
    const { t } = useLocalization()
    const { newActivities, hasUnnamedRows, ignoredColumnTitles } = preview
    return (
        <View style={styles.summary}>
            <Totals fileName={fileName} preview={preview} />
            <FindingsNotice preview={preview} />
            {newActivities.length > 0 && <NewActivities activities={newActivities} />}
            {hasUnnamedRows && (
                <Caption>
                    {t('csvImport.preview.unnamedRows', {
                        name: t('csvImport.defaultActivityName'),
                    })}
                </Caption>
            )}
            {ignoredColumnTitles.length > 0 && (
                <Caption>
                    {t('csvImport.preview.ignoredColumns', {
                        titles: ignoredColumnTitles.join(', '),
                    })}
                </Caption>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    summary: { gap: SPACING.md },
    totals: { gap: SPACING.xs },
    centered: { textAlign: 'center' },
    activities: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACING.lg,
        rowGap: SPACING.sm,
    },
    activity: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    activityName: { flexShrink: 1 },
})
