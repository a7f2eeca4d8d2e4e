import { getItem } from '../domain/array'
import { MINUTE_MS } from '../domain/duration'
import { MAX_BREAK_MS } from '../domain/entry'
import { addDays, getDayStartMs, getLocalDate } from '../domain/localDate'
import { appendShifts, getExcludedActivityIds, type Shift } from '../domain/shift'
import { buildWorkday, getTargetMinutes, sumBalanceMs, type Workday } from '../domain/target'
import type { LocalDate } from '../domain/types'
import type { ActionContext } from './context'

// The page size bounds how long one query holds the database mutex.
const SPANS_PER_PAGE = 1000

/** An instant before the end of any entry whose shift continues into `date`. */
function getLookbackStartAt(date: LocalDate): number {
    return getDayStartMs(date) - MAX_BREAK_MS - 1
}

/** Reads from yesterday on: a shift that has lasted longer than that is past any target. */
export async function loadWorkday({ repository, services }: ActionContext): Promise<Workday> {
    const nowMs = services.getNowMs()
    const startAt = getLookbackStartAt(addDays(getLocalDate(nowMs), -1))
    const [entries, activities, targets] = await Promise.all([
        repository.entries.listSpansInRange({ startAt, endAt: nowMs + 1 }),
        repository.activities.list(),
        repository.dailyTargets.list(),
    ])
    return buildWorkday({ entries, activities, targets, nowMs })
}

/** The signed balance in milliseconds, including the starting balance. Null when today has no target. */
export async function loadBalance({ repository, services }: ActionContext): Promise<number | null> {
    const nowMs = services.getNowMs()
    const targets = await repository.dailyTargets.list()
    if (getTargetMinutes(targets, getLocalDate(nowMs)) === null) return null

    const excludedActivityIds = getExcludedActivityIds(await repository.activities.list())
    const { startingBalanceMinutes } = await repository.settings.get()
    const lookbackStartAt = getLookbackStartAt(getItem(targets, 0).effectiveDate)

    // The first page is the entry that runs at `lookbackStartAt`, which may have started long before.
    let spans = await repository.entries.listSpansInRange({
        startAt: lookbackStartAt,
        endAt: lookbackStartAt + 1,
    })
    let cursorAt = lookbackStartAt
    const shifts: Shift[] = []
    do {
        appendShifts(shifts, spans, excludedActivityIds)
        spans = await repository.entries.listSpansAfter(cursorAt, SPANS_PER_PAGE)
        cursorAt = spans.at(-1)?.startAt ?? cursorAt
    } while (spans.length > 0)

    return startingBalanceMinutes * MINUTE_MS + sumBalanceMs(shifts, targets, nowMs)
}
