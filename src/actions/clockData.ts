import { getDateRange, getLocalDate } from '../domain/localDate'
import { getPeriod, getPeriodRange, type Period } from '../domain/period'
import type { Workday } from '../domain/target'
import type { EntrySpan, LocalDate, TimeEntry } from '../domain/types'
import { loadWorkday } from './balance'
import { findCurrentEntry } from './clockState'
import type { ActionContext } from './context'

export interface ClockData {
    /** The argument for `getClockState`, which also depends on the current time. */
    currentEntry: TimeEntry | null
    today: LocalDate
    /** The entries that have time today, oldest first. */
    todayEntries: TimeEntry[]
    week: Period
    weekSpans: EntrySpan[]
    workday: Workday
}

/** The Clock screen's data, without the balance. The screen derives totals, so time passes without a query. */
export async function loadClockData(context: ActionContext): Promise<ClockData> {
    const { repository, services } = context
    const today = getLocalDate(services.getNowMs())
    const week = getPeriod('weekly', today, await repository.settings.get())

    const [currentEntry, todayEntries, weekSpans, workday] = await Promise.all([
        findCurrentEntry(repository),
        repository.entries.listInRange(getDateRange(today, today)),
        repository.entries.listSpansInRange(getPeriodRange(week)),
        loadWorkday(context),
    ])
    return { currentEntry, today, todayEntries, week, weekSpans, workday }
}
