import { useState, type ReactNode } from 'react'
import { saveDailyTarget } from '../../actions/dailyTarget'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { DateField } from '../../components/DateField'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import { formatMinutes } from '../../domain/duration'
import { DEFAULT_TARGET_MINUTES, getTargetMinutes, parseTargetMinutes } from '../../domain/target'
import type { DailyTarget } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'

interface TargetDialogProps {
    title: string
    targets: readonly DailyTarget[]
    /** Without it the dialog adds a target, from today by default. */
    editedTarget?: DailyTarget
    onDismiss: () => void
}

export function TargetDialog({
    title,
    targets,
    editedTarget,
    onDismiss,
}: Readonly<TargetDialogProps>): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const today = useAppStore((state) => state.today)
    const replacedDate = editedTarget?.effectiveDate ?? null
    const [effectiveDate, setEffectiveDate] = useState(replacedDate ?? today)
    const [text, setText] = useState(
        formatMinutes(getTargetMinutes(targets, effectiveDate) ?? DEFAULT_TARGET_MINUTES),
    )
    const targetMinutes = parseTargetMinutes(text)
    const isDateTaken =
        effectiveDate !== replacedDate &&
        targets.some((target) => target.effectiveDate === effectiveDate)
    const defaultHintKey = editedTarget ? 'target.editHint' : 'target.effectiveDateHint'

    async function saveTarget(): Promise<void> {
        if (targetMinutes === null) return
        const target = { effectiveDate, targetMinutes }
        const { isSuccess } = await runAction((context) =>
            saveDailyTarget(context, { target, replacedDate }),
        )
        if (isSuccess) onDismiss()
    }

    return (
        <ConfirmDialog
            title={title}
            confirmLabel={t('common.save')}
            isConfirmDisabled={targetMinutes === null}
            onConfirm={() => void saveTarget()}
            onDismiss={onDismiss}
        >
            <TextField
                label={t('target.hours')}
                value={text}
                onChangeText={setText}
                error={targetMinutes === null && t('target.hoursError')}
                hint={
                    targetMinutes === null
                        ? undefined
                        : t('target.perDay', { duration: formatMinutes(targetMinutes) })
                }
                keyboardType="numbers-and-punctuation"
                selectTextOnFocus
            />
            <DateField
                label={t('target.effectiveDate')}
                value={effectiveDate}
                onChange={setEffectiveDate}
                hint={t(isDateTaken ? 'target.replacesHint' : defaultHintKey)}
            />
        </ConfirmDialog>
    )
}
