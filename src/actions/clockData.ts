import { getFirstDayOfWeek, addDays, getDateRange } from '../domain/localDate'
import type { Workday } from '../domain/target'
import type { EntrySpan, LocalDate, TimeEntry, TimeRange, WeekStart } from '../domain/types'
import { loadWorkday } from './balance'
import { findCurrentEntry } from './clockState'
import type { ActionContext } from './context'

export interface ClockData {
    /** The argument for `getClockState`, which also depends on the current time. */
    currentEntry: TimeEntry | null
    todayRange: TimeRange
    weekRange: TimeRange
    /** The entries that have time today, oldest first. */
    todayEntries: TimeEntry[]
    weekSpans: EntrySpan[]
    workday: Workday
}

/** Everything on the Clock screen but the balance. Totals are left to the screen, so time can pass without a query. */
export async function loadClockData(
    context: ActionContext,
    { today, weekStart }: { today: LocalDate; weekStart: WeekStart },
): Promise<ClockData> {
    const { repository } = context
    const firstDayOfWeek = getFirstDayOfWeek(today, weekStart)
    const todayRange = getDateRange(today, today)
    const weekRange = getDateRange(firstDayOfWeek, addDays(firstDayOfWeek, 6))

    const [currentEntry, todayEntries, weekSpans, workday] = await Promise.all([
        findCurrentEntry(repository),
        repository.entries.listInRange(todayRange),
        repository.entries.listSpansInRange(weekRange),
        loadWorkday(context),
    ])
    return { currentEntry, todayRange, weekRange, todayEntries, weekSpans, workday }
}
