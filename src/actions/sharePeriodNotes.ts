import { createActivityNameLookup } from '../domain/activity'
import { splitAtBoundaries } from '../domain/allocation'
import { getPeriodRange } from '../domain/period'
import { formatNoteLine } from '../formats/sharedNotes'
import type { ActionContext } from './context'
import { loadLocalization } from './localization'
import { formatPeriodName, type PeriodSelection } from './periodSelection'

/** Android fails on an intent near 1 MB, and messaging apps truncate text well before that. */
const MAX_SHARED_TEXT_LENGTH = 50_000

export type ShareNotesResult = { status: 'shared' | 'empty' }

export function loadHasShareableNotes(
    { repository }: ActionContext,
    { period, activityIds }: PeriodSelection,
): Promise<boolean> {
    return repository.entries.hasShareableNoteInRange(getPeriodRange(period), activityIds)
}

/** Opens the share sheet with one line for each shareable note, oldest first. */
export async function sharePeriodNotes(
    context: ActionContext,
    { period, activityIds }: PeriodSelection,
): Promise<ShareNotesResult> {
    const { repository, services } = context
    const { t, formatter } = await loadLocalization(context)
    const range = getPeriodRange(period)
    const entries = await repository.entries.listInRange(range, activityIds)
    const getActivityName = createActivityNameLookup(await repository.activities.list())
    const inProgressLabel = t('common.inProgress')
    const nowMs = services.getNowMs()

    const text = entries
        // The query also returns the open entry for a period that it has not reached yet.
        .filter(
            (entry) => splitAtBoundaries(entry, [range.startAt, range.endAt], 0, nowMs).length > 0,
        )
        .flatMap((entry) => {
            const activityName = getActivityName(entry.activityId)
            return formatNoteLine({ entry, activityName, formatter, inProgressLabel }) ?? []
        })
        .join('\n')
    if (text === '') return { status: 'empty' }

    if (text.length <= MAX_SHARED_TEXT_LENGTH) {
        await services.sharing.shareText(text)
    } else {
        const fileName = `Hourmark ${formatPeriodName(t, period)}.txt`
        await services.sharing.shareFile({
            uri: await services.files.writeCacheFile(fileName, text),
            mimeType: 'text/plain',
            uti: 'public.plain-text',
            dialogTitle: t('reports.shareNotes'),
        })
    }
    return { status: 'shared' }
}
