import { generateHistory } from '../dev/demoData/history'
import { loadActivityUsage } from '../src/actions/activities'
import { runClockCommand } from '../src/actions/clockCommand'
import { loadClockData } from '../src/actions/clockData'
import { syncDevice } from '../src/actions/deviceSync'
import { loadEntryPage } from '../src/actions/entryPage'
import { loadManualEntry } from '../src/actions/manualEntry'
import { loadReport } from '../src/actions/report'
import { loadHasShareableNotes } from '../src/actions/sharePeriodNotes'
import { loadSnapshot } from '../src/actions/snapshot'
import { createTestContext } from './context'
import { parseTime } from './time'

const WEEK = {
    period: { kind: 'weekly', startDate: '2026-06-08', endDate: '2026-06-14' },
    activityIds: [],
}

async function listPlanSteps(action) {
    const context = await createTestContext(generateHistory(100, parseTime('2026-06-10 15:00')))
    const { database } = context.services
    const statements = []
    database.onStatement = (sql) => statements.push(sql)
    await action(context)
    database.onStatement = null

    const queries = statements.filter((sql) => /^\s*SELECT/.test(sql))
    const plans = await Promise.all(
        queries.map((sql) => database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, [])),
    )
    return plans.flat().map((step) => step.detail)
}

it.each([
    ['launch', loadSnapshot],
    ['clock in', (context) => runClockCommand(context, { kind: 'clockIn' })],
    ['Clock', loadClockData],
    ['Entries', (context) => loadEntryPage(context, {})],
    ['Manual entry', (context) => loadManualEntry(context, {})],
    ['Reports', (context) => loadReport(context, { ...WEEK, nowMs: context.services.nowMs })],
    ['Share notes', (context) => loadHasShareableNotes(context, WEEK)],
    ['Activities', loadActivityUsage],
    ['the notification sync', syncDevice],
])('%s reads entries through an index search, never a scan', async (_name, action) => {
    const steps = await listPlanSteps(action)

    expect(steps).toContainEqual(expect.stringMatching(/^SEARCH entries/))
    expect(steps).not.toContainEqual(expect.stringMatching(/^SCAN entries/))
})
