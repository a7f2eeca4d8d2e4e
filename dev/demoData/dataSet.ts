import type { Transaction } from '../../src/db/tables'
import type {
    Activity,
    DailyTarget,
    PayRate,
    Reminder,
    Settings,
    TimeEntry,
} from '../../src/domain/types'

/** The id of the default activity in every seeded database. */
export const WORK_ID = '00000000-0000-4000-8000-000000000001'

/** Rows to add to a fresh install. */
export interface DataSet {
    settings?: Partial<Settings>
    activities?: Activity[]
    entries?: TimeEntry[]
    reminders?: Reminder[]
    payRates?: PayRate[]
    dailyTargets?: DailyTarget[]
}

export async function insertDataSet(transaction: Transaction, dataSet: DataSet): Promise<void> {
    await transaction.activities.insert(dataSet.activities ?? [])
    await transaction.entries.insert(dataSet.entries ?? [])
    await transaction.reminders.insert(dataSet.reminders ?? [])
    await transaction.payRates.insert(dataSet.payRates ?? [])
    await transaction.dailyTargets.insert(dataSet.dailyTargets ?? [])
    if (dataSet.settings) await transaction.settings.update(dataSet.settings)
}
