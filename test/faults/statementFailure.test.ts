import {
    archiveActivity,
    deleteActivity,
    restoreActivity,
    saveActivity,
    setActivityIncludedInTarget,
} from '../../src/actions/activities'
import { resetAutomationToken, setAutomationEnabled } from '../../src/actions/automationLinks'
import { runClockCommand } from '../../src/actions/clockCommand'
import { importCsvRows } from '../../src/actions/csvImport'
import {
    deleteDailyTarget,
    saveDailyTarget,
    turnOffDailyTarget,
} from '../../src/actions/dailyTarget'
import { deleteAllData } from '../../src/actions/deleteAllData'
import { deleteEntry } from '../../src/actions/deleteEntry'
import { updateEntry } from '../../src/actions/entryDetail'
import { setLocationEnabled } from '../../src/actions/locationSetting'
import { saveManualEntry } from '../../src/actions/manualEntry'
import { saveNoteDrafts, setNoteDraft } from '../../src/actions/noteDraft'
import { snoozeReminder } from '../../src/actions/notificationResponse'
import { changeCurrency, deletePayRate, savePayRate } from '../../src/actions/payRates'
import {
    deleteReminder,
    saveReminder,
    setReminderEnabled,
    updateClockAlerts,
} from '../../src/actions/reminders'
import { updateSettings } from '../../src/actions/settings'
import { insertBreak, splitEntry } from '../../src/actions/splitEntry'
import { createBackupText, restoreContent } from '../backupData'
import {
    buildActivity,
    buildEntry,
    buildPayRate,
    buildRange,
    buildReminder,
    WORK_ID,
} from '../builders'
import { createTestContext } from '../context'
import { parseTime } from '../time'
import { getChecksum } from './checksum'

const STUDIO = buildActivity({ name: 'Studio' })
const ARCHIVED = buildActivity({ name: 'Archived', archived: true })
const REMINDER = buildReminder()
const RATE = buildPayRate({ hourlyRateMinorUnits: 1200 })
const MORNING = buildEntry({
    start: '2026-06-09 08:00',
    end: '2026-06-09 12:00',
    endReason: 'break',
})
const AFTERNOON = buildEntry({ start: '2026-06-09 13:00', end: '2026-06-09 17:00' })
const OPEN_ENTRY = buildEntry({ start: '2026-06-10 09:00', end: null })
const BREAK_ENTRY = buildEntry({
    start: '2026-06-10 09:00',
    end: '2026-06-10 14:30',
    endReason: 'break',
})

function runCommand(command) {
    return (context) => runClockCommand(context, command)
}

/** Each is [name, action, today's entry]. */
const WRITE_ACTIONS = [
    ['clock in', runCommand({ kind: 'clockIn' })],
    [
        'clock in earlier',
        runCommand({ kind: 'clockInEarlier', startAt: parseTime('2026-06-10 14:00') }),
    ],
    ['clock out', runCommand({ kind: 'clockOut' }), OPEN_ENTRY],
    [
        'clock out earlier',
        runCommand({ kind: 'clockOutEarlier', endAt: parseTime('2026-06-10 14:00') }),
        OPEN_ENTRY,
    ],
    ['start a break', runCommand({ kind: 'startBreak' }), OPEN_ENTRY],
    ['resume', runCommand({ kind: 'resume' }), BREAK_ENTRY],
    ['end the shift', runCommand({ kind: 'clockOut' }), BREAK_ENTRY],
    ['switch activity', runCommand({ kind: 'switchActivity', activityId: STUDIO.id }), OPEN_ENTRY],
    [
        'save a note',
        (context) => {
            setNoteDraft(context, { entryId: OPEN_ENTRY.id, text: 'Typed', isPrivate: false })
            return saveNoteDrafts(context)
        },
        OPEN_ENTRY,
    ],
    [
        'add hours',
        (context) =>
            saveManualEntry(context, {
                range: buildRange('2026-06-08 09:00', '2026-06-08 17:00'),
                breakRange: buildRange('2026-06-08 12:00', '2026-06-08 12:30'),
                activityId: WORK_ID,
                noteText: '',
                isNotePrivate: false,
            }),
    ],
    [
        'edit an entry',
        (context) =>
            updateEntry(context, {
                id: AFTERNOON.id,
                changes: { note: 'Edited', endAt: parseTime('2026-06-09 18:00') },
            }),
    ],
    [
        'split an entry',
        (context) =>
            splitEntry(context, { id: AFTERNOON.id, splitAt: parseTime('2026-06-09 15:00') }),
    ],
    [
        'insert a break',
        (context) =>
            insertBreak(context, {
                id: AFTERNOON.id,
                breakRange: buildRange('2026-06-09 15:00', '2026-06-09 15:15'),
            }),
    ],
    ['delete an entry', (context) => deleteEntry(context, AFTERNOON.id)],
    [
        'add an activity',
        (context) =>
            saveActivity(context, {
                id: null,
                name: 'New',
                color: '#5B7BE0',
                isIncludedInTarget: true,
            }),
    ],
    ['rename an activity', (context) => saveActivity(context, { ...STUDIO, name: 'Renamed' })],
    ['archive an activity', (context) => archiveActivity(context, STUDIO.id)],
    ['restore an activity', (context) => restoreActivity(context, ARCHIVED.id)],
    [
        'exclude an activity from the target',
        (context) =>
            setActivityIncludedInTarget(context, { id: STUDIO.id, isIncludedInTarget: false }),
    ],
    ['delete an activity', (context) => deleteActivity(context, STUDIO.id)],
    [
        'save a target',
        (context) =>
            saveDailyTarget(context, {
                target: { effectiveDate: '2026-02-01', targetMinutes: 420 },
                replacedDate: '2026-01-01',
            }),
    ],
    ['delete a target', (context) => deleteDailyTarget(context, '2026-01-01')],
    ['turn the target off', turnOffDailyTarget],
    [
        'save a rate',
        (context) =>
            savePayRate(context, {
                rate: { ...RATE, effectiveDate: '2026-01-01' },
                replacedDate: RATE.effectiveDate,
            }),
    ],
    ['delete a rate', (context) => deletePayRate(context, RATE)],
    ['change the currency', (context) => changeCurrency(context, 'JPY')],
    ['add a reminder', (context) => saveReminder(context, { id: null, fields: REMINDER })],
    [
        'turn a reminder off',
        (context) => setReminderEnabled(context, { id: REMINDER.id, enabled: false }),
    ],
    ['snooze a reminder', (context) => snoozeReminder(context, REMINDER.id)],
    ['delete a reminder', (context) => deleteReminder(context, REMINDER.id)],
    [
        'change a clock alert',
        (context) => updateClockAlerts(context, { shiftReminderMinutes: 480 }),
    ],
    ['change a setting', (context) => updateSettings(context, { roundingMin: 15 })],
    ['turn location on', (context) => setLocationEnabled(context, true)],
    ['turn automation links on', (context) => setAutomationEnabled(context, true)],
    ['reset automation links', resetAutomationToken],
    [
        'import',
        (context) =>
            importCsvRows(context, [
                {
                    line: 2,
                    activityName: 'Imported',
                    note: null,
                    ...buildRange('2026-06-01 09:00', '2026-06-01 10:00'),
                },
            ]),
    ],
    ['restore a backup', async (context) => restoreContent(context, await createBackupText())],
    ['delete all data', deleteAllData],
]

async function runWithFailure(action, todayEntry, failingIndex) {
    const context = await createTestContext({
        activities: [STUDIO, ARCHIVED],
        entries: [MORNING, AFTERNOON].concat(todayEntry ?? []),
        reminders: [REMINDER],
        payRates: [RATE],
        dailyTargets: [{ effectiveDate: '2026-01-01', targetMinutes: 480 }],
    })
    const { database } = context.services
    const checksumBefore = await getChecksum(database)
    const statements = []
    database.onStatement = (sql) => {
        if (statements.push(sql) - 1 === failingIndex) throw new Error('disk I/O error')
    }

    const isRejected = await action(context).then(
        () => false,
        () => true,
    )

    database.onStatement = null
    return { statements, isRejected, isUnchanged: (await getChecksum(database)) === checksumBefore }
}

// The screens run every action through useRunAction, which turns a rejection into a toast.
describe.each(WRITE_ACTIONS.map(([name, action, todayEntry]) => ({ name, action, todayEntry })))(
    '$name',
    ({ action, todayEntry }) => {
        it('rejects and changes nothing, whichever statement up to its commit fails', async () => {
            const success = await runWithFailure(action, todayEntry, -1)
            const statementCount = success.statements.indexOf('COMMIT') + 1

            const outcomes = []
            for (let index = 0; index < statementCount; index++) {
                const { isRejected, isUnchanged } = await runWithFailure(action, todayEntry, index)
                outcomes.push({ isRejected, isUnchanged })
            }

            expect(success).toMatchObject({ isRejected: false, isUnchanged: false })
            expect(outcomes).toEqual(
                Array(statementCount).fill({ isRejected: true, isUnchanged: true }),
            )
        })
    },
)
