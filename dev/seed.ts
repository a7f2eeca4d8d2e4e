import { insertInitialData } from '../src/actions/startup'
import type { Database } from '../src/db/database'
import { openRepository } from '../src/db/repository'
import type { Services } from '../src/services/services'
import { insertDataSet, WORK_ID, type DataSet } from './demoData/dataSet'
import { DEMO_SETS, type DemoSetName } from './demoData/demoSets'
import { PENDING_SEED_KEY } from './storageKeys'

/** Replaces the database's content: a fresh install, then the demo set, then the other rows. */
export interface Seed extends DataSet {
    demo?: DemoSetName
}

/** A seed waits in `sessionStorage` for the next launch, so the app never sees its data replaced. */

export function restartWithSeed(seed: Seed): void {
    sessionStorage.setItem(PENDING_SEED_KEY, JSON.stringify(seed))
    location.assign('/')
}

export async function applyPendingSeed(database: Database, services: Services): Promise<void> {
    const seedJson = sessionStorage.getItem(PENDING_SEED_KEY)
    if (seedJson === null) return
    sessionStorage.removeItem(PENDING_SEED_KEY)

    const seed = JSON.parse(seedJson) as Seed
    const repository = await openRepository(database)
    await repository.runTransaction(async (transaction) => {
        await transaction.deleteAllRows()
        await insertInitialData(transaction, { ...services, createId: () => WORK_ID })
        await insertDataSet(transaction, DEMO_SETS[seed.demo ?? 'empty'](services.getNowMs()))
        await insertDataSet(transaction, seed)
    })
}
