import type { LocalDate, PayRate } from '../domain/types'
import type { Database } from './database'
import { insertRows } from './sql'

export interface PayRateQueries {
    /** Sorted by ascending `effectiveDate`. */
    list(): Promise<PayRate[]>
}

export interface PayRateTable extends PayRateQueries {
    insert(rates: readonly PayRate[]): Promise<void>
    delete(activityId: string, effectiveDate: LocalDate): Promise<void>
    deleteAll(): Promise<void>
}

const COLUMNS = [
    'activityId',
    'effectiveDate',
    'hourlyRateMinorUnits',
    'overtimeThresholdMinutes',
    'overtimeMultiplierPercent',
] as const

export function createPayRateTable(database: Database): PayRateTable {
    return {
        list: () =>
            database.getAllAsync<PayRate>(
                `SELECT ${COLUMNS.join(', ')} FROM payRates ORDER BY effectiveDate, activityId`,
                [],
            ),
        insert: (rates) => insertRows(database, 'payRates', COLUMNS, rates),
        async delete(activityId, effectiveDate) {
            await database.runAsync(
                'DELETE FROM payRates WHERE activityId = ? AND effectiveDate = ?',
                [activityId, effectiveDate],
            )
        },
        async deleteAll() {
            await database.runAsync('DELETE FROM payRates', [])
        },
    }
}
