import { useState, type ReactNode } from 'react'
import { updateSettings } from '../../actions/settings'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { Segments } from '../../components/Segments'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import {
    formatMinutes,
    formatSignedDuration,
    MINUTE_MS,
    parseDurationMinutes,
} from '../../domain/duration'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'

export function StartingBalanceDialog({
    onDismiss,
}: Readonly<{ onDismiss: () => void }>): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const storedMinutes = useAppStore((state) => state.settings.startingBalanceMinutes)
    const [sign, setSign] = useState(storedMinutes < 0 ? -1 : 1)
    const [text, setText] = useState(formatMinutes(Math.abs(storedMinutes)))
    const minutes = parseDurationMinutes(text)

    async function saveBalance(): Promise<void> {
        if (minutes === null) return
        const { isSuccess } = await runAction((context) =>
            updateSettings(context, { startingBalanceMinutes: sign * minutes }),
        )
        if (isSuccess) onDismiss()
    }

    return (
        <ConfirmDialog
            title={t('target.startingBalance')}
            message={t('target.startingBalanceMessage')}
            confirmLabel={t('common.save')}
            isConfirmDisabled={minutes === null}
            onConfirm={() => void saveBalance()}
            onDismiss={onDismiss}
        >
            <Segments
                label={t('target.direction')}
                options={[
                    { value: 1, label: t('target.ahead') },
                    { value: -1, label: t('target.behind') },
                ]}
                value={sign}
                onChange={setSign}
            />
            <TextField
                label={t('target.startingHours')}
                value={text}
                onChangeText={setText}
                error={minutes === null && t('target.startingHoursError')}
                hint={
                    minutes === null || minutes === 0
                        ? undefined
                        : formatSignedDuration(sign * minutes * MINUTE_MS)
                }
                keyboardType="numbers-and-punctuation"
                selectTextOnFocus
            />
        </ConfirmDialog>
    )
}
