import type { ActionContext } from '../src/actions/context'
import { openContext } from '../src/actions/startup'
import type {
    Activity,
    DailyTarget,
    PayRate,
    Reminder,
    Settings,
    TimeEntry,
} from '../src/domain/types'
import type { DeviceLocale } from '../src/services/locale'
import type { TestDatabase } from './fakes/database'
import { createFakeServices, type FakeServices } from './fakes/services'
import { parseTime } from './time'

export interface TestContext extends ActionContext {
    services: FakeServices
}

/** Data to add to a fresh install, which already has the "Work" activity (`WORK_ID`). */
export interface TestSetup {
    /** Defaults to Wednesday `2026-06-10 15:00`. */
    now?: string
    database?: TestDatabase
    locale?: Partial<DeviceLocale>
    settings?: Partial<Settings>
    activities?: Activity[]
    entries?: TimeEntry[]
    reminders?: Reminder[]
    payRates?: PayRate[]
    dailyTargets?: DailyTarget[]
}

export async function createTestContext(setup: TestSetup = {}): Promise<TestContext> {
    const services = createFakeServices(parseTime(setup.now ?? '2026-06-10 15:00'), setup.database)
    services.deviceLocale = { ...services.deviceLocale, ...setup.locale }
    const { repository } = await openContext(services)

    await repository.runTransaction(async (transaction) => {
        await transaction.activities.insert(setup.activities ?? [])
        await transaction.entries.insert(setup.entries ?? [])
        await transaction.reminders.insert(setup.reminders ?? [])
        await transaction.payRates.insert(setup.payRates ?? [])
        await transaction.dailyTargets.insert(setup.dailyTargets ?? [])
        if (setup.settings) await transaction.settings.update(setup.settings)
    })
    return { repository, services }
}

/** Every stored entry, oldest first. */
export function listAllEntries({ repository }: ActionContext): Promise<TimeEntry[]> {
    return repository.entries.listAfter(null, Number.MAX_SAFE_INTEGER)
}
