import type { ReactNode } from 'react'
import type { ButtonProps } from '../../components/Button'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useClockCommand } from '../../store/useClockCommand'
import { MainButtons, TextButtons } from './ButtonRows'
import { NoteField } from './NoteField'

/** The controls while clocked in. */
export function WorkControls({
    canSwitchActivity,
}: Readonly<{ canSwitchActivity: boolean }>): ReactNode {
    const { t } = useLocalization()
    const runCommand = useClockCommand()
    const setClockPrompt = useAppStore((state) => state.setClockPrompt)
    // Unlike the screen's query, the store stays current while another screen edits the note.
    const openEntry = useAppStore((state) => state.openEntry)

    const switchButton: ButtonProps = {
        label: t('clock.switchActivity'),
        icon: 'swap-horizontal',
        onPress: () => {
            setClockPrompt({ kind: 'switchActivity' })
        },
    }
    const earlierButton: ButtonProps = {
        label: t('clock.earlier.clockOut'),
        icon: 'history',
        onPress: () => {
            setClockPrompt({ kind: 'clockOutEarlier' })
        },
    }

    return (
        <>
            <MainButtons
                secondary={{
                    label: t('common.startBreak'),
                    icon: 'coffee-outline',
                    onPress: () => void runCommand({ kind: 'startBreak' }),
                }}
                primary={{
                    label: t('common.clockOut'),
                    icon: 'stop',
                    onPress: () => void runCommand({ kind: 'clockOut' }),
                }}
            />
            {openEntry && <NoteField key={openEntry.id} entry={openEntry} />}
            <TextButtons
                buttons={canSwitchActivity ? [switchButton, earlierButton] : [earlierButton]}
            />
        </>
    )
}
