import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from 'react-native-paper'
import { useLocalization } from '../context/localization'
import { useAppTheme } from '../theme/theme'
import { ActivityDot } from './ActivityDot'
import { Dialog } from './Dialog'
import { ListRow } from './ListRow'

export interface Choice<Value> {
    value: Value
    label: string
    /** An activity's color. */
    color?: string
}

interface ChoiceDialogProps<Value> {
    title: string
    message?: string
    choices: readonly Choice<Value>[]
    value: Value
    /** Called after `onDismiss`. */
    onChoose: (value: Value) => void
    onDismiss: () => void
}

export function ChoiceDialog<Value>({
    title,
    message,
    choices,
    value,
    onChoose,
    onDismiss,
}: Readonly<ChoiceDialogProps<Value>>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    return (
        <Dialog
            title={title}
            message={message}
            isPadded={false}
            onDismiss={onDismiss}
            actions={[{ label: t('common.cancel'), onPress: onDismiss }]}
        >
            <View role="radiogroup" aria-label={title}>
                {choices.map((choice) => {
                    const isChecked = choice.value === value
                    return (
                        <ListRow
                            key={choice.label}
                            title={choice.label}
                            toggle={{ role: 'radio', isChecked }}
                            leading={
                                <Icon
                                    size={24}
                                    source={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                                    color={isChecked ? colors.primary : colors.onSurfaceVariant}
                                />
                            }
                            trailing={
                                choice.color !== undefined && (
                                    <ActivityDot color={choice.color} size={12} />
                                )
                            }
                            onPress={() => {
                                onDismiss()
                                onChoose(choice.value)
                            }}
                        />
                    )
                })}
            </View>
        </Dialog>
    )
}
