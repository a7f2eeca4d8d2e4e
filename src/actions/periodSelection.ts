import type { TFunction } from 'i18next'
import type { Period } from '../domain/period'

/** What Reports shows, and therefore all that an export or shared text may contain. */
export interface PeriodSelection {
    period: Period
    /** Empty means every activity. */
    activityIds: readonly string[]
}

/** `2026-10-18 to 2026-10-31`. It fits a sheet name, which has at most 31 characters and no slash. */
export function formatPeriodName(t: TFunction, { startDate, endDate }: Period): string {
    return t('workbook.dateRange', { startDate, endDate })
}
