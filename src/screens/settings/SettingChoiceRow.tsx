import { useState, type ReactNode } from 'react'
import { updateSettings } from '../../actions/settings'
import { ChoiceDialog, type Choice } from '../../components/ChoiceDialog'
import type { IconName } from '../../components/iconName'
import { ListRow } from '../../components/ListRow'
import type { Settings } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'

interface SettingChoiceRowProps<Name extends keyof Settings> {
    name: Name
    icon: IconName
    title: string
    message?: string
    choices: readonly Choice<Settings[Name]>[]
}

/** A row that shows the setting `name` and changes it in a dialog. */
export function SettingChoiceRow<Name extends keyof Settings>({
    name,
    icon,
    title,
    message,
    choices,
}: Readonly<SettingChoiceRowProps<Name>>): ReactNode {
    const value = useAppStore((state) => state.settings[name])
    const runAction = useRunAction()
    const [isChoosing, setIsChoosing] = useState(false)

    return (
        <>
            <ListRow
                icon={icon}
                title={title}
                description={choices.find((choice) => choice.value === value)?.label}
                onPress={() => {
                    setIsChoosing(true)
                }}
            />
            {isChoosing && (
                <ChoiceDialog
                    title={title}
                    message={message}
                    choices={choices}
                    value={value}
                    onChoose={(nextValue) =>
                        void runAction((context) => updateSettings(context, { [name]: nextValue }))
                    }
                    onDismiss={() => {
                        setIsChoosing(false)
                    }}
                />
            )}
        </>
    )
}
