import { useState, type ReactNode } from 'react'
import { previewEntryTimes, updateEntry, type EntryDetail } from '../../actions/entryDetail'
import { DeleteEntryDialog } from '../../components/DeleteEntryDialog'
import { FormScreen } from '../../components/FormScreen'
import { IconButton } from '../../components/IconButton'
import { NoteFields } from '../../components/NoteFields'
import { useLocalization } from '../../context/localization'
import { floorToMinute } from '../../domain/duration'
import { getEntryChanges, type EntryDraft } from '../../domain/entryEdit'
import { describeEntryTimeError } from '../../i18n/entryTimeError'
import { useAppStore } from '../../store/appStore'
import { useNow } from '../../store/useNow'
import { useQuery } from '../../store/useQuery'
import { useRunAction } from '../../store/useRunAction'
import { ActivityField } from './ActivityField'
import { CorrectionsSection } from './CorrectionsSection'
import { EntrySummary } from './EntrySummary'
import { EntryTimeFields } from './EntryTimeFields'
import { LocationSection } from './LocationSection'
import { ShareNoteButton } from './ShareNoteButton'

export function EntryEditor({ entry, overlappingStartAt }: Readonly<EntryDetail>): ReactNode {
    const localization = useLocalization()
    const { t } = localization
    const runAction = useRunAction()
    const showToast = useAppStore((state) => state.showToast)
    const nowMs = useNow()
    const [draft, setDraft] = useState<EntryDraft>({})
    const [isDeleting, setIsDeleting] = useState(false)
    const [isFinished, setIsFinished] = useState(false)

    const changes = getEntryChanges(entry, draft)
    const isDirty = changes === null || Object.keys(changes).length > 0
    const previewParams = {
        entry,
        changes: { startAt: changes?.startAt, endAt: changes?.endAt },
        // A start in the future becomes valid as time passes, so the minute is part of the query's key.
        minuteMs: floorToMinute(nowMs),
    }
    const validation = useQuery(previewEntryTimes, previewParams).data
    const error = validation?.status === 'invalid' ? validation.error : null
    const editedEntry = {
        ...entry,
        ...changes,
        ...(validation?.status === 'valid' && {
            startAt: validation.startAt,
            endAt: validation.endAt,
        }),
    }

    function updateDraft(fields: EntryDraft): void {
        setDraft({ ...draft, ...fields })
    }

    function finishEditing(): void {
        setIsFinished(true)
    }

    async function saveChanges(): Promise<boolean> {
        if (changes === null) return false
        if (!isDirty) return true
        const { result } = await runAction((context) =>
            updateEntry(context, { id: entry.id, changes }),
        )
        if (result?.status === 'invalid')
            showToast({ message: describeEntryTimeError(localization, result.error) })
        if (result?.status === 'saved') showToast({ message: t('entryForm.detail.saved') })
        return result?.status === 'saved'
    }

    return (
        <FormScreen
            title={t('entryForm.detail.title')}
            navigation="back"
            actions={
                <IconButton
                    icon="trash-can-outline"
                    label={t('entryForm.delete.action')}
                    onPress={() => {
                        setIsDeleting(true)
                    }}
                />
            }
            isDirty={isDirty}
            isFinished={isFinished}
            isSaveDisabled={changes === null || error !== null}
            onSave={saveChanges}
        >
            <EntrySummary entry={editedEntry} />
            <ActivityField
                activityId={editedEntry.activityId}
                storedActivityId={entry.activityId}
                onChange={(activityId) => {
                    updateDraft({ activityId })
                }}
            />
            <EntryTimeFields
                entry={entry}
                draft={draft}
                error={error}
                overlappingStartAt={validation ? null : overlappingStartAt}
                nowMs={nowMs}
                onChange={updateDraft}
            />
            <NoteFields
                text={draft.noteText ?? entry.note ?? ''}
                isPrivate={editedEntry.isNotePrivate}
                trailing={<ShareNoteButton entry={editedEntry} />}
                onTextChange={(noteText) => {
                    updateDraft({ noteText })
                }}
                onPrivateChange={(isNotePrivate) => {
                    updateDraft({ isNotePrivate })
                }}
            />
            <LocationSection entry={entry} />
            <CorrectionsSection
                entry={entry}
                nowMs={nowMs}
                isDisabled={isDirty}
                onSplit={finishEditing}
            />
            {isDeleting && (
                <DeleteEntryDialog
                    entry={entry}
                    onDismiss={() => {
                        setIsDeleting(false)
                    }}
                    onDeleted={finishEditing}
                />
            )}
        </FormScreen>
    )
}
