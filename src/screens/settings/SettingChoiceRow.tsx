import type { ReactNode } from 'react'
import { updateSettings } from '../../actions/settings'
import { ChoiceRow, type ChoiceRowProps } from '../../components/ChoiceRow'
import type { Settings } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'

interface SettingChoiceRowProps<Name extends keyof Settings> extends Omit<
    ChoiceRowProps<Settings[Name]>,
    'value' | 'onChoose'
> {
    name: Name
}

/** A row that shows the setting `name` and changes it in a dialog. */
export function SettingChoiceRow<Name extends keyof Settings>({
    name,
    ...rowProps
}: Readonly<SettingChoiceRowProps<Name>>): ReactNode {
    const value = useAppStore((state) => state.settings[name])
    const runAction = useRunAction()

    return (
        <ChoiceRow
            {...rowProps}
            value={value}
            onChoose={(nextValue) =>
                void runAction((context) => updateSettings(context, { [name]: nextValue }))
            }
        />
    )
}
