import type { DailyTarget, LocalDate } from '../domain/types'
import type { Database } from './database'
import { insertRows } from './sql'

export interface DailyTargetQueries {
    /** Sorted by ascending `effectiveDate`. */
    list(): Promise<DailyTarget[]>
}

export interface DailyTargetTable extends DailyTargetQueries {
    insert(targets: readonly DailyTarget[]): Promise<void>
    delete(effectiveDate: LocalDate): Promise<void>
}

export function createDailyTargetTable(database: Database): DailyTargetTable {
    return {
        list: () =>
            database.getAllAsync<DailyTarget>(
                'SELECT effectiveDate, targetMinutes FROM dailyTargets ORDER BY effectiveDate',
                [],
            ),
        insert: (targets) =>
            insertRows(database, 'dailyTargets', ['effectiveDate', 'targetMinutes'], targets),
        async delete(effectiveDate) {
            await database.runAsync('DELETE FROM dailyTargets WHERE effectiveDate = ?', [
                effectiveDate,
            ])
        },
    }
}
