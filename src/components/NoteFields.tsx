import type { ReactNode } from 'react'
import { useLocalization } from '../context/localization'
import { MAX_NOTE_LENGTH } from '../domain/limits'
import { Section } from './Section'
import { SwitchRow } from './SwitchRow'
import { TextField } from './TextField'

const COUNTER_THRESHOLD_LENGTH = MAX_NOTE_LENGTH - 200

interface NoteFieldsProps {
    text: string
    isPrivate: boolean
    onTextChange: (text: string) => void
    onPrivateChange: (isPrivate: boolean) => void
    /** Shown at the end of the text field. */
    trailing?: ReactNode
}

export function NoteFields({
    text,
    isPrivate,
    onTextChange,
    onPrivateChange,
    trailing,
}: Readonly<NoteFieldsProps>): ReactNode {
    const { t } = useLocalization()
    const counter = t('entryForm.note.length', { length: text.length, maxLength: MAX_NOTE_LENGTH })
    return (
        <>
            <TextField
                multiline
                label={t('entryForm.note.label')}
                value={text}
                maxLength={MAX_NOTE_LENGTH}
                hint={text.length >= COUNTER_THRESHOLD_LENGTH ? counter : undefined}
                trailing={trailing}
                onChangeText={onTextChange}
            />
            <Section>
                <SwitchRow
                    icon="lock-outline"
                    title={t('entryForm.note.private')}
                    description={t('entryForm.note.privateDescription')}
                    isOn={isPrivate}
                    onChange={onPrivateChange}
                />
            </Section>
        </>
    )
}
