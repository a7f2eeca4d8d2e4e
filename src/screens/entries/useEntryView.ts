import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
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

export const UNFILTERED: Omit<EntryView, 'id'> = {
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
    const params = useLocalSearchParams()
    // A parameter that a link repeats arrives as an array.
    const date = params.date?.toString()
    const activityIds = params.activityIds?.toString()
    const activities = useAppStore((state) => state.activities)
    const today = useAppStore((state) => state.today)
    const [view, setView] = useState<EntryView>({ ...UNFILTERED, id: 0 })
    const [appliedDate, setAppliedDate] = useState<string>()

    function changeView(changes: ViewChanges): void {
        setView((currentView) => {
            const nextView = { ...currentView, ...changes, id: currentView.id + 1 }
            // No entry is newer than today.
            const isLatest = nextView.jumpDate !== null && nextView.jumpDate >= today
            return isLatest ? { ...nextView, jumpDate: null } : nextView
        })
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
    useFocusEffect(() => {
        if (date !== undefined) router.setParams({ date: undefined, activityIds: undefined })
    })

    // A deleted activity has no chip that could deselect it.
    const existingIds = view.activityIds.filter((id) =>
        activities.some((activity) => activity.id === id),
    )
    return [{ ...view, activityIds: existingIds }, changeView]
}
