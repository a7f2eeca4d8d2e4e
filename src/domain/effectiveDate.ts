import type { LocalDate } from './types'

/** The rate or target in effect on `date`. `items` is sorted by ascending `effectiveDate`. */
export function findInEffect<Item extends { effectiveDate: LocalDate }>(
    items: readonly Item[],
    date: LocalDate,
): Item | undefined {
    return items.findLast((item) => item.effectiveDate <= date)
}
