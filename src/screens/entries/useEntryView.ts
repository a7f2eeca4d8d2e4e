import { router, useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import { isLocalDate } from '../../domain/localDate'
import type { LocalDate } from '../../domain/types'
import { useAppStore } from '../../store/appStore'

/** What the list is asked to show. */
export interface EntryView {
    /** Increases with each change, which restarts the list at its top. */
    id: number
    activityIds: string[]
    /** Undefined while the search field is closed. */
    searchText: string | undefined
    jumpDate: LocalDate | null
}

export type ViewChanges = Partial<Omit<EntryView, 'id'>>

export const UNFILTERED: Required<ViewChanges> = {
    activityIds: [],
    searchText: undefined,
    jumpDate: null,
}

export function hasSearchText({ searchText = '' }: EntryView): boolean {
    return searchText.trim() !== ''
}

export function hasFilter(view: EntryView): boolean {
    return view.activityIds.length > 0 || hasSearchText(view)
}

/** The route parameters `date` and `activityIds` (comma-separated) replace the view. */
export function useEntryView(): [EntryView, (changes: ViewChanges) => void] {
    const { date, activityIds } = useLocalSearchParams<{ date?: string; activityIds?: string }>()
    const activities = useAppStore((state) => state.activities)
    const [view, setView] = useState<EntryView>({ ...UNFILTERED, id: 0 })
    const [appliedDate, setAppliedDate] = useState<string>()

    function changeView(changes: ViewChanges): void {
        setView((currentView) => ({ ...currentView, ...changes, id: currentView.id + 1 }))
    }

    if (date !== appliedDate) {
        setAppliedDate(date)
        if (date !== undefined && isLocalDate(date)) {
            changeView({
                ...UNFILTERED,
                jumpDate: date,
                activityIds: activityIds?.split(',') ?? [],
            })
        }
    }

    // Clearing the parameters lets the same link take effect a second time.
    useEffect(() => {
        if (date !== undefined) router.setParams({ date: undefined, activityIds: undefined })
    }, [date])

    // A deleted activity has no chip that could deselect it.
    const existingIds = view.activityIds.filter((id) =>
        activities.some((activity) => activity.id === id),
    )
    return [{ ...view, activityIds: existingIds }, changeView]
}
