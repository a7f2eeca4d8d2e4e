import { useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { TimePicker as Dial } from 'react-native-paper-dates'
import { useLocalization } from '../context/localization'
import type { TimeOfDay } from '../domain/types'
import { ConfirmDialog } from './ConfirmDialog'
import { usePickerLocale } from './usePickerLocale'

// The library scales its digits by up to 1.5 inside a box of fixed size.
const DIGIT_FONT_SIZE = 57
const MAX_DIGIT_SCALE = 1.5

interface TimePickerProps {
    title: string
    initialTime: TimeOfDay
    onPick: (time: TimeOfDay) => void
    onDismiss: () => void
}

export function TimePicker({
    title,
    initialTime,
    onPick,
    onDismiss,
}: Readonly<TimePickerProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const locale = usePickerLocale()
    const { fontScale } = useWindowDimensions()
    const [time, setTime] = useState(initialTime)
    const [focusedPart, setFocusedPart] = useState<'hours' | 'minutes'>('hours')

    return (
        <ConfirmDialog
            title={title}
            confirmLabel={t('common.ok')}
            onConfirm={() => {
                onPick(time)
            }}
            onDismiss={onDismiss}
        >
            <Dial
                inputType="picker"
                inputFontSize={DIGIT_FONT_SIZE / Math.min(fontScale, MAX_DIGIT_SCALE)}
                locale={locale}
                use24HourClock={formatter.is24Hour}
                hours={time.hour}
                minutes={time.minute}
                focused={focusedPart}
                onFocusInput={setFocusedPart}
                onChange={({ hours, minutes, focused }) => {
                    // The dial reports midnight as hour 24.
                    setTime({ hour: hours % 24, minute: minutes })
                    if (focused) setFocusedPart(focused)
                }}
            />
        </ConfirmDialog>
    )
}
