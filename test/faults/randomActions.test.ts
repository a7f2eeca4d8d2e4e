import { createRandom } from '../../dev/demoData/random'
import { runClockCommand } from '../../src/actions/clockCommand'
import { startDeviceSync } from '../../src/actions/deviceSync'
import { saveManualEntry } from '../../src/actions/manualEntry'
import { deleteReminder, saveReminder, setReminderEnabled } from '../../src/actions/reminders'
import { loadReport } from '../../src/actions/report'
import { openContext } from '../../src/actions/startup'
import { MINUTE_MS } from '../../src/domain/duration'
import { getLocalDate } from '../../src/domain/localDate'
import { getPeriod, getPeriodRange } from '../../src/domain/period'
import { buildActivity, buildReminder, WORK_ID } from '../builders'
import { listAllEntries } from '../context'
import { createPermittedContext } from '../notifications'
import { ReferenceModel } from './referenceModel'

const SEED = 20270110
const ACTION_COUNT = 10_000
const MAX_REMINDER_COUNT = 6
const COMMAND_KINDS = ['clockIn', 'clockIn', 'clockOut', 'startBreak', 'switchActivity']

function failOnSyncError() {
    throw new Error('The notification sync failed')
}

async function createSimulation() {
    const studio = buildActivity({ name: 'Studio' })
    const context = await createPermittedContext({ now: '2026-03-01 08:00', activities: [studio] })
    const random = createRandom(SEED)
    const pickItem = (items) => items[random.nextInteger(0, items.length - 1)]
    return {
        context,
        random,
        pickItem,
        pickActivityId: () => pickItem([WORK_ID, studio.id]),
        model: new ReferenceModel(context.services.nowMs),
        stopSync: startDeviceSync(context, failOnSyncError),
    }
}

function moveClock({ context, model }, minutes) {
    model.nowMs += minutes * MINUTE_MS
    context.services.nowMs = model.nowMs
    context.services.scheduler.deliverDue()
}

function tapCommand({ context, model, pickItem, pickActivityId }) {
    const command = { kind: pickItem(COMMAND_KINDS), activityId: pickActivityId() }
    model.runCommand(command.kind, command.activityId)
    return runClockCommand(context, command)
}

function waitAndTap(simulation) {
    moveClock(simulation, simulation.random.nextInteger(1, 300))
    return tapCommand(simulation)
}

function tapConcurrently(simulation) {
    return Promise.all([waitAndTap(simulation), tapCommand(simulation), tapCommand(simulation)])
}

function jumpClock(simulation) {
    moveClock(simulation, simulation.pickItem([-180, -60, -1, 600, 4260]))
}

function addHours({ context, model, random, pickActivityId }) {
    const startAt = model.nowMs - random.nextInteger(0, 3000) * MINUTE_MS
    const endAt = startAt + random.nextInteger(1, 120) * MINUTE_MS
    const activityId = pickActivityId()
    model.addManualEntry(activityId, startAt, endAt)
    return saveManualEntry(context, {
        range: { startAt, endAt },
        breakRange: null,
        activityId,
        noteText: '',
        isNotePrivate: false,
    })
}

async function changeReminder({ context, random, pickItem }) {
    const reminders = await context.repository.reminders.list()
    const fields = buildReminder({
        hour: random.nextInteger(0, 23),
        weekdays: pickItem([[0], [1, 2, 3, 4, 5], [2, 6]]),
    })
    const reminder = reminders[random.nextInteger(0, MAX_REMINDER_COUNT - 1)]
    if (reminder === undefined) return saveReminder(context, { id: null, fields })
    return pickItem([
        () => saveReminder(context, { id: reminder.id, fields }),
        () => setReminderEnabled(context, { id: reminder.id, enabled: !reminder.enabled }),
        () => deleteReminder(context, reminder.id),
    ])()
}

async function relaunch(simulation) {
    simulation.stopSync()
    simulation.context = await openContext(simulation.context.services)
    simulation.stopSync = startDeviceSync(simulation.context, failOnSyncError)
}

const ACTIONS = [
    ...Array(5).fill(waitAndTap),
    tapConcurrently,
    jumpClock,
    addHours,
    changeReminder,
    relaunch,
]

function describeTrigger({ sourceId, weekday, hour, minute }) {
    return `${sourceId} ${weekday} ${hour}:${minute}`
}

function describeEntry({ startAt, endAt, activityId, endReason, source }) {
    return `${startAt} ${endAt} ${activityId} ${endReason} ${source}`
}

async function compareWithModel({ context, model }) {
    const { repository, services } = context
    const period = getPeriod('weekly', getLocalDate(model.nowMs), { weekStart: 'mon' })
    const { startAt, endAt } = getPeriodRange(period)
    const { report } = await loadReport(context, { period, activityIds: [], nowMs: model.nowMs })
    const [{ openCount }] = await services.database.getAllAsync(
        "SELECT count(*) AS openCount FROM entries WHERE status = 'open'",
        [],
    )
    const enabledReminders = (await repository.reminders.list()).filter(
        (reminder) => reminder.enabled,
    )
    const weeklyNotifications = services.scheduler.scheduled.filter(
        ({ trigger }) => trigger.type === 'weekly',
    )

    return {
        actual: {
            totalMs: report.totalMs,
            openCount,
            triggers: weeklyNotifications
                .map(({ sourceId, trigger }) => describeTrigger({ sourceId, ...trigger }))
                .sort(),
        },
        expected: {
            totalMs: model.getTotalMs(startAt, endAt),
            openCount: model.entries.some((entry) => entry.endAt === null) ? 1 : 0,
            triggers: enabledReminders
                .flatMap((reminder) =>
                    reminder.weekdays.map((weekday) =>
                        describeTrigger({ ...reminder, sourceId: reminder.id, weekday }),
                    ),
                )
                .sort(),
        },
    }
}

it('agrees with the reference model through 10,000 random user actions', async () => {
    const simulation = await createSimulation()

    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
        await simulation.pickItem(ACTIONS)(simulation)
        // The notification sync that the commit started finishes before the event loop turns.
        await new Promise(setImmediate)

        const { actual, expected } = await compareWithModel(simulation)
        expect({ actionIndex, ...actual }).toEqual({ actionIndex, ...expected })
    }

    const entries = await listAllEntries(simulation.context)
    expect(entries.filter((entry) => entry.endAt !== null && entry.endAt < entry.startAt)).toEqual(
        [],
    )
    expect(entries.map(describeEntry).sort()).toEqual(
        simulation.model.entries.map(describeEntry).sort(),
    )
}, 300_000)
