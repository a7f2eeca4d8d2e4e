import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { ClockCommand } from '../../actions/clockCommand'
import { Chip } from '../../components/Chip'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { DateTimeFields } from '../../components/DateTimeFields'
import { useLocalization } from '../../context/localization'
import { useServices } from '../../context/services'
import { formatDuration, MINUTE_MS } from '../../domain/duration'
import {
    createWallTimeInput,
    getInputInstant,
    inferRecentDate,
    type WallTimeInput,
} from '../../domain/wallTimeInput'
import { describeEntryTimeError } from '../../i18n/entryTimeError'
import { useClockCommand } from '../../store/useClockCommand'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

interface EarlierTimeDialogProps {
    title: string
    message: string
    timeLabel: string
    confirmLabel: string
    cancelLabel?: string
    /** Without it, the fields start at the current time and shortcuts to recent times are offered. */
    initialInput?: WallTimeInput
    /** The start of the entry that the time will end. The dialog shows the resulting duration. */
    entryStartAt?: number
    createCommand: (instantMs: number) => ClockCommand
    onDismiss: () => void
}

const SHORTCUT_MINUTES = [5, 15, 30]

/** Asks for a past time and runs a command with it. An invalid time is reported beside the field. */
export function EarlierTimeDialog({
    timeLabel,
    initialInput,
    entryStartAt,
    createCommand,
    ...dialogProps
}: Readonly<EarlierTimeDialogProps>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const services = useServices()
    const runCommand = useClockCommand()
    const [input, setInput] = useState(
        () => initialInput ?? createWallTimeInput(services.getNowMs()),
    )
    const [isDateInferred, setIsDateInferred] = useState(initialInput === undefined)
    const [error, setError] = useState<string>()
    const instantMs = getInputInstant(input)
    const durationMs =
        instantMs === null || entryStartAt === undefined ? 0 : instantMs - entryStartAt

    function changeInput(nextInput: WallTimeInput): void {
        setInput(nextInput)
        setError(undefined)
    }

    function editFields(nextInput: WallTimeInput): void {
        const shouldInferDate = isDateInferred && nextInput.date === input.date
        setIsDateInferred(shouldInferDate)
        changeInput(shouldInferDate ? inferRecentDate(nextInput, services.getNowMs()) : nextInput)
    }

    async function submitTime(): Promise<void> {
        if (instantMs === null) return
        const result = await runCommand(createCommand(instantMs))
        if (result?.kind !== 'invalidTime') return
        setError(
            result.error.kind === 'endInFuture'
                ? t('clock.earlier.endInFuture')
                : describeEntryTimeError(localization, result.error),
        )
    }

    return (
        <ConfirmDialog
            {...dialogProps}
            isConfirmDisabled={instantMs === null}
            onConfirm={() => void submitTime()}
        >
            {initialInput === undefined && (
                <View style={styles.shortcuts}>
                    {SHORTCUT_MINUTES.map((minutes) => (
                        <Chip
                            key={minutes}
                            label={t('clock.earlier.minutesBack', { minutes })}
                            accessibilityLabel={t('clock.earlier.minutesAgo', { minutes })}
                            onPress={() => {
                                changeInput(
                                    createWallTimeInput(services.getNowMs() - minutes * MINUTE_MS),
                                )
                            }}
                        />
                    ))}
                </View>
            )}
            <DateTimeFields
                dateLabel={t('entryForm.date')}
                timeLabel={timeLabel}
                value={input}
                onChange={editFields}
                error={error}
            />
            {durationMs > 0 && error === undefined && (
                <Text variant="titleSmall" style={TABULAR_DIGITS}>
                    {t('clock.earlier.duration', { duration: formatDuration(durationMs) })}
                </Text>
            )}
        </ConfirmDialog>
    )
}

const styles = StyleSheet.create({
    shortcuts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
})
