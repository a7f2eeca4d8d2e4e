import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { exportPeriod, MAX_EXPORT_ENTRY_COUNT } from '../../actions/exportPeriod'
import type { PeriodSelection } from '../../actions/periodSelection'
import { loadHasShareableNotes, sharePeriodNotes } from '../../actions/sharePeriodNotes'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'
import { useRunAction } from '../../store/useRunAction'
import { SPACING } from '../../theme/tokens'

const SHARE_ACTIONS = {
    notes: { share: sharePeriodNotes, failureKey: 'reports.shareFailed' },
    workbook: { share: exportPeriod, failureKey: 'reports.exportFailed' },
} as const

const MIN_WIDTH_FOR_ICONS = 360

type ShareKind = keyof typeof SHARE_ACTIONS

export function ReportActions({
    period,
    activityIds,
    entryCount,
}: Readonly<PeriodSelection & { entryCount: number }>): ReactNode {
    const { t, formatter } = useLocalization()
    const runAction = useRunAction()
    const showToast = useAppStore((state) => state.showToast)
    const notesQuery = useQuery(loadHasShareableNotes, { period, activityIds })
    const [runningKind, setRunningKind] = useState<ShareKind | null>(null)
    // A second tap can arrive before the render that disables the buttons, and Android throws on it.
    const isRunningRef = useRef(false)

    const { width, fontScale } = useWindowDimensions()
    const hasRoomForIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS
    const isOverLimit = entryCount > MAX_EXPORT_ENTRY_COUNT
    const limitMessage = t('reports.tooManyEntries', {
        limit: formatter.formatNumber(MAX_EXPORT_ENTRY_COUNT),
    })
    // After a failed query the button stays enabled, so that a tap tries again.
    const mayHaveNotes = notesQuery.status === 'error' || notesQuery.data === true

    async function sharePeriod(kind: ShareKind): Promise<void> {
        if (isRunningRef.current) return
        isRunningRef.current = true
        setRunningKind(kind)
        const { share, failureKey } = SHARE_ACTIONS[kind]
        const { result } = await runAction(
            (context) => share(context, { period, activityIds }),
            t(failureKey),
        )
        isRunningRef.current = false
        setRunningKind(null)
        if (result?.status === 'empty') showToast({ message: t('reports.nothingToShare') })
        if (result?.status === 'tooManyEntries') showToast({ message: limitMessage })
    }

    return (
        <View style={styles.container}>
            {isOverLimit && <Notice message={limitMessage} />}
            <View style={styles.buttons}>
                <Button
                    variant="tonal"
                    icon={hasRoomForIcons ? 'share-variant-outline' : undefined}
                    label={t('reports.shareNotes')}
                    isDisabled={entryCount === 0 || !mayHaveNotes || runningKind === 'workbook'}
                    isBusy={runningKind === 'notes'}
                    style={styles.button}
                    onPress={() => void sharePeriod('notes')}
                />
                <Button
                    icon={hasRoomForIcons ? 'file-table-outline' : undefined}
                    label={t('reports.export')}
                    isDisabled={entryCount === 0 || isOverLimit || runningKind === 'notes'}
                    isBusy={runningKind === 'workbook'}
                    style={styles.button}
                    onPress={() => void sharePeriod('workbook')}
                />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { gap: SPACING.md },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    button: { flexGrow: 1, minWidth: '45%' },
})
