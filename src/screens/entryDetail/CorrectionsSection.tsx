import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import type { ActionContext } from '../../actions/context'
import { insertBreak, splitEntry, type SplitResult } from '../../actions/splitEntry'
import { ListRow } from '../../components/ListRow'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { getEffectiveEndAt } from '../../domain/entry'
import type { TimeEntry } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'
import { InsertBreakDialog } from './InsertBreakDialog'
import { SplitDialog } from './SplitDialog'

interface CorrectionsSectionProps {
    entry: TimeEntry
    nowMs: number
    /** Corrections apply to the stored entry, so they wait for unsaved changes. */
    isDisabled: boolean
    /** Called once the entry has become two. */
    onSplit: () => void
}

export function CorrectionsSection({
    entry,
    nowMs,
    isDisabled,
    onSplit,
}: Readonly<CorrectionsSectionProps>): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const showToast = useAppStore((state) => state.showToast)
    const [dialog, setDialog] = useState<'split' | 'break' | null>(null)
    const { id } = entry
    const dialogProps = {
        range: { startAt: entry.startAt, endAt: getEffectiveEndAt(entry, nowMs) },
        nowMs,
        onDismiss: (): void => {
            setDialog(null)
        },
    }

    // After a refusal the dialog stays open, and its own check of the same rule shows the reason.
    async function saveParts(
        action: (context: ActionContext) => Promise<SplitResult>,
        message: string,
    ): Promise<void> {
        const { result } = await runAction(action)
        if (result?.status !== 'saved') return
        setDialog(null)
        showToast({ message })
        onSplit()
    }

    return (
        <>
            <Section>
                <ListRow
                    icon="coffee-outline"
                    title={t('entryForm.break.insert')}
                    description={t('entryForm.break.insertDescription')}
                    isDisabled={isDisabled}
                    onPress={() => {
                        setDialog('break')
                    }}
                />
                <ListRow
                    icon="call-split"
                    title={t('entryForm.split.title')}
                    description={t('entryForm.split.description')}
                    isDisabled={isDisabled}
                    onPress={() => {
                        setDialog('split')
                    }}
                />
                {entry.endAt !== null && (
                    <ListRow
                        hasChevron
                        icon="repeat"
                        title={t('entryForm.detail.repeat')}
                        description={t('entryForm.detail.repeatDescription')}
                        isDisabled={isDisabled}
                        onPress={() => {
                            router.replace({ pathname: '/entry/new', params: { repeat: id } })
                        }}
                    />
                )}
            </Section>
            {isDisabled && <Caption>{t('entryForm.detail.saveFirst')}</Caption>}
            {dialog === 'split' && (
                <SplitDialog
                    {...dialogProps}
                    onConfirm={(splitAt) =>
                        void saveParts(
                            (context) => splitEntry(context, { id, splitAt }),
                            t('entryForm.split.done'),
                        )
                    }
                />
            )}
            {dialog === 'break' && (
                <InsertBreakDialog
                    {...dialogProps}
                    onConfirm={(breakRange) =>
                        void saveParts(
                            (context) => insertBreak(context, { id, breakRange }),
                            t('entryForm.break.inserted'),
                        )
                    }
                />
            )}
        </>
    )
}
