import { insertDataSet, WORK_ID, type DataSet } from '../dev/demoData/dataSet'
import type { ActionContext } from '../src/actions/context'
import { openContext } from '../src/actions/startup'
import type { TimeEntry } from '../src/domain/types'
import type { DeviceLocale } from '../src/services/locale'
import type { TestDatabase } from './fakes/database'
import { createFakeServices, type FakeServices } from './fakes/services'
import { parseTime } from './time'

export interface TestContext extends ActionContext {
    services: FakeServices
}

/** Data to add to a fresh install, which already has the "Work" activity (`WORK_ID`). */
export interface TestSetup extends DataSet {
    /** Defaults to Wednesday `2026-06-10 15:00`. */
    now?: string
    database?: TestDatabase
    locale?: Partial<DeviceLocale>
}

export async function createTestContext(setup: TestSetup = {}): Promise<TestContext> {
    const services = createFakeServices(parseTime(setup.now ?? '2026-06-10 15:00'), setup.database)
    services.deviceLocale = { ...services.deviceLocale, ...setup.locale }
    const context = await openContext(services)
    await context.repository.runTransaction((transaction) => insertDataSet(transaction, setup))
    return { ...context, services }
}

/** Every stored entry, oldest first. */
export function listAllEntries({ repository }: ActionContext): Promise<TimeEntry[]> {
    return repository.entries.listAfter(null, Number.MAX_SAFE_INTEGER)
}

export async function archiveWorkActivity({ repository }: ActionContext): Promise<void> {
    await repository.runTransaction(({ activities }) =>
        activities.update(WORK_ID, { archived: true }),
    )
}
