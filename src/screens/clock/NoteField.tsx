import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import { MAX_NOTE_LENGTH } from '../../domain/limits'
import type { TimeEntry } from '../../domain/types'
import { useAppTheme } from '../../theme/theme'
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens'
import { useNoteDraft } from './useNoteDraft'

export function NoteField({ entry }: Readonly<{ entry: TimeEntry }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const [{ text, isPrivate }, changeNote] = useNoteDraft(entry)

    return (
        <TextField
            multiline
            label={t('clock.note.label')}
            hint={isPrivate ? t('clock.note.privateHint') : undefined}
            value={text}
            maxLength={MAX_NOTE_LENGTH}
            onChangeText={(nextText) => {
                changeNote({ text: nextText })
            }}
            trailing={
                <TouchableRipple
                    borderless
                    role="switch"
                    aria-label={t('clock.note.private')}
                    aria-checked={isPrivate}
                    onPress={() => {
                        changeNote({ isPrivate: !isPrivate })
                    }}
                    style={styles.privateSwitch}
                >
                    <Icon
                        source={isPrivate ? 'lock' : 'lock-open-variant-outline'}
                        size={24}
                        color={isPrivate ? colors.primary : colors.onSurfaceVariant}
                    />
                </TouchableRipple>
            }
        />
    )
}

const styles = StyleSheet.create({
    privateSwitch: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.full,
    },
})
