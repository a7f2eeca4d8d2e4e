import { useState } from 'react'
import type { ActionContext } from '../../actions/context'
import { loadEntryPage, loadNewerEndDate, type EntryPage } from '../../actions/entryPage'
import { useLocalization } from '../../context/localization'
import type { EntryDay } from '../../domain/entryDay'
import type { LocalDate } from '../../domain/types'
import { useQuery, type Query } from '../../store/useQuery'
import { useRunAction } from '../../store/useRunAction'
import type { EntryView } from './useEntryView'

export interface EntryPages {
    /** The view that `days` belong to. It lags behind the requested view while that loads. */
    view: EntryView
    days: EntryDay[]
    /** The newest day that the list covers. Null when it starts at the newest entry. */
    endDate: LocalDate | null
    /** Null when there is nothing older. */
    loadOlder: (() => void) | null
    /** Null when there is nothing newer. */
    loadNewer: (() => void) | null
}

/** The days that the user has paged to in the view `viewId`. */
interface DateWindow {
    viewId: number
    endDate: LocalDate | null
    throughDate: LocalDate | null
}

interface FirstPage extends EntryPage {
    view: EntryView
    endDate: LocalDate | null
}

/**
 * Older pages are appended to the first one. A refresh reloads the first page through the oldest day
 * that was reached and replaces them all at once, so the list keeps its scroll position.
 */
export function useEntryPages(view: EntryView): Query<EntryPages> {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const [dateWindow, setDateWindow] = useState<DateWindow | null>(null)
    const [extension, setExtension] = useState<{ firstPage: FirstPage; page: EntryPage } | null>(
        null,
    )
    const { endDate, throughDate } =
        dateWindow?.viewId === view.id ? dateWindow : { endDate: view.jumpDate, throughDate: null }

    // `throughDate` is not a query parameter, because reaching an older page must not reload the others.
    const query = useQuery(
        async (
            context: ActionContext,
            params: EntryView & Pick<FirstPage, 'endDate'>,
        ): Promise<FirstPage> => ({
            ...(await loadEntryPage(context, { ...params, throughDate })),
            view,
            endDate,
        }),
        { ...view, endDate },
    )
    if (query.status !== 'ready') return query

    const firstPage = query.data
    const { days, nextEndDate } = extension?.firstPage === firstPage ? extension.page : firstPage
    const isCurrent = firstPage.view.id === view.id && firstPage.endDate === endDate

    async function appendPage(pageEndDate: LocalDate): Promise<void> {
        const { result: page } = await runAction(
            (context) => loadEntryPage(context, { ...view, endDate: pageEndDate }),
            t('common.refreshFailed'),
        )
        if (!page) return
        const allDays = [...days, ...page.days]
        setExtension({ firstPage, page: { ...page, days: allDays } })
        setDateWindow({ viewId: view.id, endDate, throughDate: allDays.at(-1)?.date ?? null })
    }

    async function prependPage(currentEndDate: LocalDate): Promise<void> {
        const outcome = await runAction(
            (context) => loadNewerEndDate(context, { ...view, endDate: currentEndDate }),
            t('common.refreshFailed'),
        )
        if (!outcome.isSuccess) return
        setDateWindow({
            viewId: view.id,
            endDate: outcome.result,
            throughDate: days.at(-1)?.date ?? null,
        })
    }

    return {
        status: 'ready',
        data: {
            view: firstPage.view,
            days,
            endDate: firstPage.endDate,
            loadOlder:
                isCurrent && nextEndDate !== null ? () => void appendPage(nextEndDate) : null,
            loadNewer: endDate === null ? null : () => void prependPage(endDate),
        },
    }
}
