import { useState, type ReactNode } from 'react'
import { ChoiceDialog, type Choice } from './ChoiceDialog'
import type { IconName } from './iconName'
import { ListRow } from './ListRow'

export interface ChoiceRowProps<Value> {
    icon: IconName
    title: string
    message?: string
    choices: readonly Choice<Value>[]
    value: Value
    /** Shown when `value` is not among `choices`, as after a restore. */
    fallbackLabel?: string
    onChoose: (value: Value) => void
}

/** A row that shows `value` and changes it in a dialog. */
export function ChoiceRow<Value>({
    icon,
    fallbackLabel,
    ...dialogProps
}: Readonly<ChoiceRowProps<Value>>): ReactNode {
    const { title, choices, value } = dialogProps
    const [isChoosing, setIsChoosing] = useState(false)

    return (
        <>
            <ListRow
                icon={icon}
                title={title}
                description={
                    choices.find((choice) => choice.value === value)?.label ?? fallbackLabel
                }
                onPress={() => {
                    setIsChoosing(true)
                }}
            />
            {isChoosing && (
                <ChoiceDialog
                    {...dialogProps}
                    onDismiss={() => {
                        setIsChoosing(false)
                    }}
                />
            )}
        </>
    )
}
