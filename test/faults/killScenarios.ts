import { generateHistory } from '../../dev/demoData/history'
import { insertDataSet } from '../../dev/demoData/dataSet'
import { runClockCommand } from '../../src/actions/clockCommand'
import { importCsvRows } from '../../src/actions/csvImport'
import { openContext } from '../../src/actions/startup'
import type { Database } from '../../src/db/database'
import { MIGRATIONS, prepareDatabase } from '../../src/db/migrations'
import { HOUR_MS } from '../../src/domain/duration'
import { createBackupText, restoreContent } from '../backupData'
import type { FakeServices } from '../fakes/services'

export const SCENARIO_NOW_MS = Date.UTC(2026, 5, 10, 19)

/** A write that is acknowledged when it resolves. */
type Step = () => Promise<unknown>

/** Prepares the database and returns the steps during which the process is killed. */
type Scenario = (services: FakeServices) => Promise<Step[]>

async function openWithHistory(services: FakeServices) {
    const context = { ...(await openContext(services)), services }
    await context.repository.runTransaction((transaction) =>
        insertDataSet(transaction, generateHistory(200, SCENARIO_NOW_MS)),
    )
    return context
}

/** Runs a script one statement at a time, so that a kill can fall inside a migration. */
function splitScripts(database: Database): Database {
    return {
        ...database,
        async execAsync(script) {
            for (const sql of script.split(';').filter((part) => part.trim() !== ''))
                await database.execAsync(sql)
        },
    }
}

/** A future migration of the kind that rewrites every entry. */
const REWRITING_MIGRATION = Array.from(
    { length: 10 },
    (_, index) =>
        `ALTER TABLE entries ADD COLUMN added${index} TEXT; UPDATE entries SET added${index} = id;`,
).join('')

export const KILL_SCENARIOS: Record<string, Scenario> = {
    async clocking(services) {
        const context = await openWithHistory(services)
        return (['clockIn', 'startBreak', 'resume', 'clockOut'] as const).map((kind) => () => {
            services.nowMs += HOUR_MS
            return runClockCommand(context, { kind })
        })
    },
    async firstLaunch(services) {
        return [() => prepareDatabase(splitScripts(services.database)), () => openContext(services)]
    },
    async upgrade(services) {
        await openWithHistory(services)
        return [
            () =>
                prepareDatabase(splitScripts(services.database), [
                    ...MIGRATIONS,
                    REWRITING_MIGRATION,
                ]),
        ]
    },
    async import(services) {
        const context = await openWithHistory(services)
        const rows = Array.from({ length: 3500 }, (_, index) => {
            const startAt = Date.UTC(2020, 0, 1) + index * 2 * HOUR_MS
            return {
                line: index + 2,
                activityName: 'Imported',
                startAt,
                endAt: startAt + HOUR_MS,
                note: null,
            }
        })
        return [() => importCsvRows(context, rows)]
    },
    async restore(services) {
        const context = await openWithHistory(services)
        const backupText = await createBackupText(generateHistory(1000, SCENARIO_NOW_MS, 2))
        return [() => restoreContent(context, backupText)]
    },
}
