import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { saveNoteDrafts, setNoteDraft, type NoteDraft } from '../../actions/noteDraft'
import { normalizeNote } from '../../domain/entry'
import type { TimeEntry } from '../../domain/types'
import { useActionContext } from '../../store/appStore'
import { usePostponeReload } from '../../store/usePostponeReload'
import { useRunAction } from '../../store/useRunAction'

const SAVE_DELAY_MS = 500

/** The note of `entry` as typed. It is saved after a pause, on leaving the screen and on backgrounding. */
export function useNoteDraft(entry: TimeEntry): [NoteDraft, (changes: Partial<NoteDraft>) => void] {
    const context = useActionContext()
    const runAction = useRunAction()
    const isFocused = useIsFocused()
    const [draft, setDraft] = useState<NoteDraft | null>(null)

    const isUnsaved =
        draft !== null &&
        (normalizeNote(draft.text) !== entry.note || draft.isPrivate !== entry.isNotePrivate)
    usePostponeReload(isUnsaved)
    // Another screen can edit the stored note, which the field must then show.
    if (!isFocused && draft !== null && !isUnsaved) setDraft(null)

    const saveDraft = useEffectEvent(() => void runAction(saveNoteDrafts))
    useEffect(() => {
        if (draft === null) return
        const timeoutId = setTimeout(() => {
            saveDraft()
        }, SAVE_DELAY_MS)
        return () => {
            clearTimeout(timeoutId)
        }
    }, [draft])
    useEffect(() => {
        if (!isFocused) saveDraft()
    }, [isFocused])
    useEffect(
        () =>
            context.services.lifecycle.subscribe(() => {
                saveDraft()
            }),
        [context],
    )

    const note = draft ?? {
        entryId: entry.id,
        text: entry.note ?? '',
        isPrivate: entry.isNotePrivate,
    }

    function changeNote(changes: Partial<NoteDraft>): void {
        const nextDraft = { ...note, ...changes }
        setNoteDraft(context, nextDraft)
        setDraft(nextDraft)
    }
    return [note, changeNote]
}
