import type { ReactNode } from 'react'
import { IconButton } from '../../components/IconButton'
import { useLocalization } from '../../context/localization'
import type { TimeEntry } from '../../domain/types'
import { formatNoteLine } from '../../formats/sharedNotes'
import { useActivity } from '../../store/useActivity'
import { useRunAction } from '../../store/useRunAction'

/** Disabled while `entry` has no note or a private one. */
export function ShareNoteButton({ entry }: Readonly<{ entry: TimeEntry }>): ReactNode {
    const { t, formatter } = useLocalization()
    const runAction = useRunAction()
    const activity = useActivity(entry.activityId)
    const line = formatNoteLine({
        entry,
        activityName: activity?.name ?? '',
        formatter,
        inProgressLabel: t('common.inProgress'),
    })

    function shareNote(): void {
        if (line === null) return
        void runAction(
            ({ services }) => services.sharing.shareText(line),
            t('entryForm.note.shareFailed'),
        )
    }

    return (
        <IconButton
            icon="share-variant-outline"
            label={t('entryForm.note.share')}
            isDisabled={line === null}
            onPress={shareNote}
        />
    )
}
