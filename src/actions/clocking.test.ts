import { buildActivity, buildEntry, WORK_ID } from '../../test/builders'
import { runCommandAt } from '../../test/clock'
import { archiveWorkActivity, createTestContext, listAllEntries } from '../../test/context'
import { parseTime, setTimeZone } from '../../test/time'
import { formatDuration } from '../domain/duration'
import { getDurationMs } from '../domain/entry'
import type { TimeEntry } from '../domain/types'
import { runClockCommand, type ClockCommand } from './clockCommand'
import { loadClockState } from './clockState'

const STUDIO = buildActivity({ name: 'Studio' })
const ARCHIVED = buildActivity({ name: 'Old client', archived: true })

const ENTRIES_BY_STATE = {
    out: [],
    in: [buildEntry({ start: '2026-06-10 09:00', end: null })],
    onBreak: [
        buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 12:00', endReason: 'break' }),
    ],
}

function createContextInState(stateKind: keyof typeof ENTRIES_BY_STATE) {
    return createTestContext({
        activities: [STUDIO, ARCHIVED],
        entries: ENTRIES_BY_STATE[stateKind],
    })
}

function formatTotal(entries: TimeEntry[]) {
    return formatDuration(entries.reduce((sum, entry) => sum + getDurationMs(entry, 0), 0))
}

describe('clocking in', () => {
    it('opens a live entry at the time of the tap', async () => {
        const context = await createTestContext()

        await runCommandAt(context, '2026-06-10 09:00:07', { kind: 'clockIn' })

        expect(await listAllEntries(context)).toMatchObject([
            {
                activityId: WORK_ID,
                startAt: parseTime('2026-06-10 09:00:07'),
                endAt: null,
                status: 'open',
                source: 'live',
                isTimeEdited: false,
                tzOffsetMin: -240,
            },
        ])
    })

    it('defaults to the activity of the previous clock-in', async () => {
        const context = await createContextInState('out')
        await runCommandAt(context, '2026-06-10 09:00', { kind: 'clockIn', activityId: STUDIO.id })
        await runCommandAt(context, '2026-06-10 10:00', { kind: 'clockOut' })

        const result = await runCommandAt(context, '2026-06-10 11:00', { kind: 'clockIn' })

        expect(result).toMatchObject({ change: 'clockedIn', entry: { activityId: STUDIO.id } })
    })

    it('is refused when all activities are archived', async () => {
        const context = await createTestContext()
        await archiveWorkActivity(context)

        const result = await runClockCommand(context, { kind: 'clockIn' })

        expect(result).toEqual({ kind: 'refused', reason: 'noActiveActivity' })
    })
})

describe('clocking in during an entry that ends in the future', () => {
    const times = { start: '2026-06-10 09:00', end: '2026-06-10 17:00' }

    it.each([
        ['a manual entry', { source: 'manual' }],
        ['an edited live entry', { isTimeEdited: true }],
    ] as const)('asks before it changes %s', async (_, fields) => {
        const entry = buildEntry({ ...times, ...fields })
        const context = await createTestContext({ entries: [entry] })

        const result = await runCommandAt(context, '2026-06-10 15:00', { kind: 'clockIn' })

        expect(result).toEqual({ kind: 'overlapsFutureEntry', entry, activityId: WORK_ID })
        expect(await listAllEntries(context)).toEqual([entry])
    })

    it('ends that entry now when the user agrees', async () => {
        const entry = buildEntry({ ...times, source: 'manual' })
        const context = await createTestContext({ entries: [entry] })

        await runCommandAt(context, '2026-06-10 15:00', {
            kind: 'clockIn',
            shouldEndFutureEntry: true,
        })

        expect(await listAllEntries(context)).toMatchObject([
            { id: entry.id, endAt: parseTime('2026-06-10 15:00') },
            { startAt: parseTime('2026-06-10 15:00'), endAt: null },
        ])
    })

    it('does not ask once that entry has ended', async () => {
        const entry = buildEntry({ ...times, source: 'manual' })
        const context = await createTestContext({ entries: [entry] })

        const result = await runCommandAt(context, '2026-06-10 17:00', { kind: 'clockIn' })

        expect(result).toMatchObject({ change: 'clockedIn' })
    })
})

describe('clocking out', () => {
    it('closes the open entry at the time of the tap', async () => {
        const context = await createContextInState('in')

        const result = await runCommandAt(context, '2026-06-10 17:00:31', { kind: 'clockOut' })

        const [entry] = await listAllEntries(context)
        expect(result).toEqual({ kind: 'changed', change: 'clockedOut', entry })
        expect(entry).toMatchObject({
            endAt: parseTime('2026-06-10 17:00:31'),
            status: 'closed',
            endReason: 'clockOut',
        })
    })

    it('succeeds after 71 hours with a warning', async () => {
        const context = await createContextInState('in')

        const result = await runCommandAt(context, '2026-06-13 08:00', { kind: 'clockOut' })

        expect(result).toMatchObject({ change: 'clockedOut', warning: { kind: 'overlong' } })
        expect(formatTotal(await listAllEntries(context))).toBe('71:00')
    })

    it('records 4 hours from 09:00 in New York to 12:00 in Chicago', async () => {
        const context = await createContextInState('in')
        setTimeZone('America/Chicago')

        await runCommandAt(context, '2026-06-10 12:00', { kind: 'clockOut' })

        expect(formatTotal(await listAllEntries(context))).toBe('4:00')
    })
})

describe('a double tap', () => {
    it.each(['clockIn', 'clockOut', 'startBreak', 'toggle'] as const)(
        'leaves one open entry when %s follows a clock-in by 200 ms',
        async (kind) => {
            const context = await createTestContext()
            await runCommandAt(context, '2026-06-10 09:00:00.000', { kind: 'clockIn' })

            const result = await runCommandAt(context, '2026-06-10 09:00:00.200', { kind })

            expect(result).toEqual({ kind: 'refused', reason: 'doubleTap' })
            expect(await listAllEntries(context)).toMatchObject([{ status: 'open' }])
        },
    )

    it('leaves one open entry when two toggles run concurrently', async () => {
        const context = await createTestContext()

        await Promise.all([
            runClockCommand(context, { kind: 'toggle' }),
            runClockCommand(context, { kind: 'toggle' }),
        ])

        expect(await listAllEntries(context)).toMatchObject([{ status: 'open' }])
    })

    it('does not include a tap 500 ms later', async () => {
        const context = await createTestContext()
        await runCommandAt(context, '2026-06-10 09:00:00.000', { kind: 'clockIn' })

        const result = await runCommandAt(context, '2026-06-10 09:00:00.500', { kind: 'clockOut' })

        expect(result).toMatchObject({ change: 'clockedOut' })
    })

    it('does not include a tap that follows a refused command', async () => {
        const context = await createTestContext()
        await runCommandAt(context, '2026-06-10 09:00:00.000', { kind: 'clockOut' })

        const result = await runCommandAt(context, '2026-06-10 09:00:00.200', { kind: 'clockIn' })

        expect(result).toMatchObject({ change: 'clockedIn' })
    })
})

describe('after the device clock is set back', () => {
    it('ends the entry at its start with a warning', async () => {
        const context = await createTestContext()
        await runCommandAt(context, '2026-06-10 09:00', { kind: 'clockIn' })

        const result = await runCommandAt(context, '2026-06-10 08:30', { kind: 'clockOut' })

        expect(result).toMatchObject({ change: 'clockedOut', warning: { kind: 'clockSetBack' } })
        expect(await listAllEntries(context)).toMatchObject([
            { startAt: parseTime('2026-06-10 09:00'), endAt: parseTime('2026-06-10 09:00') },
        ])
    })

    it('clocks in during a recorded live entry and leaves that entry unchanged', async () => {
        const entry = buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 12:00' })
        const context = await createTestContext({ entries: [entry] })

        await runCommandAt(context, '2026-06-10 11:00', { kind: 'clockIn' })

        expect(await listAllEntries(context)).toMatchObject([entry, { status: 'open' }])
    })

    it('does not return to a break that was resumed', async () => {
        const context = await createContextInState('onBreak')
        await runCommandAt(context, '2026-06-10 08:00', { kind: 'resume' })

        await runCommandAt(context, '2026-06-10 08:30', { kind: 'clockOut' })

        expect(await loadClockState(context)).toEqual({ kind: 'out' })
    })
})

describe('a break', () => {
    it('from 12:00 to 12:30 leaves 7:30 of 09:00 to 17:00', async () => {
        const context = await createContextInState('in')

        await runCommandAt(context, '2026-06-10 12:00', { kind: 'startBreak' })
        await runCommandAt(context, '2026-06-10 12:30', { kind: 'resume' })
        await runCommandAt(context, '2026-06-10 17:00', { kind: 'clockOut' })

        const entries = await listAllEntries(context)
        expect(entries.map((entry) => entry.endReason)).toEqual(['break', 'clockOut'])
        expect(formatTotal(entries)).toBe('7:30')
    })

    it('is still running after a relaunch', async () => {
        const context = await createContextInState('in')
        await runCommandAt(context, '2026-06-10 12:00', { kind: 'startBreak' })

        const relaunchedContext = await createTestContext({
            database: context.services.database,
            now: '2026-06-10 12:20',
        })

        expect(await loadClockState(relaunchedContext)).toMatchObject({
            kind: 'onBreak',
            startAt: parseTime('2026-06-10 12:00'),
        })
    })

    it('resumes with its own activity', async () => {
        const context = await createTestContext({
            activities: [STUDIO],
            entries: ENTRIES_BY_STATE.onBreak,
            settings: { lastActivityId: STUDIO.id },
        })

        const result = await runClockCommand(context, { kind: 'resume' })

        expect(result).toMatchObject({ change: 'resumed', entry: { activityId: WORK_ID } })
    })

    it('cannot be resumed after more than 8 hours', async () => {
        const context = await createContextInState('onBreak')

        const result = await runCommandAt(context, '2026-06-10 20:01', { kind: 'resume' })

        expect(result).toEqual({ kind: 'refused', reason: 'notOnBreak' })
    })

    it('adds no time when a clock-out ends the shift', async () => {
        const context = await createContextInState('onBreak')

        const result = await runCommandAt(context, '2026-06-10 12:40', { kind: 'clockOut' })

        expect(result).toMatchObject({ change: 'shiftEnded' })
        expect(await listAllEntries(context)).toMatchObject([
            { endAt: parseTime('2026-06-10 12:00'), endReason: 'clockOut' },
        ])
    })
})

describe('switching the activity', () => {
    it('opens the new entry at the instant that closes the old one', async () => {
        const context = await createContextInState('in')

        await runCommandAt(context, '2026-06-10 10:15:42', {
            kind: 'switchActivity',
            activityId: STUDIO.id,
        })

        expect(await listAllEntries(context)).toMatchObject([
            { activityId: WORK_ID, endAt: parseTime('2026-06-10 10:15:42') },
            { activityId: STUDIO.id, startAt: parseTime('2026-06-10 10:15:42'), endAt: null },
        ])
    })
})

describe('toggling', () => {
    it.each([
        ['out', 'clockedIn'],
        ['in', 'clockedOut'],
        ['onBreak', 'resumed'],
    ] as const)('in state %s gives %s', async (stateKind, change) => {
        const context = await createContextInState(stateKind)

        const result = await runClockCommand(context, { kind: 'toggle' })

        expect(result).toMatchObject({ kind: 'changed', change })
    })
})

describe('a command that does not apply', () => {
    const earlierAt = parseTime('2026-06-10 14:00')

    it.each<[ClockCommand, keyof typeof ENTRIES_BY_STATE, string]>([
        [{ kind: 'clockIn' }, 'in', 'alreadyClockedIn'],
        [{ kind: 'clockIn', activityId: ARCHIVED.id }, 'out', 'activityUnavailable'],
        [{ kind: 'clockIn', activityId: 'deleted' }, 'out', 'activityUnavailable'],
        [{ kind: 'clockOut' }, 'out', 'notClockedIn'],
        [{ kind: 'startBreak' }, 'out', 'notClockedIn'],
        [{ kind: 'startBreak' }, 'onBreak', 'alreadyOnBreak'],
        [{ kind: 'resume' }, 'out', 'notOnBreak'],
        [{ kind: 'resume' }, 'in', 'alreadyClockedIn'],
        [{ kind: 'switchActivity', activityId: STUDIO.id }, 'out', 'notClockedIn'],
        [{ kind: 'switchActivity', activityId: WORK_ID }, 'in', 'sameActivity'],
        [{ kind: 'switchActivity', activityId: ARCHIVED.id }, 'in', 'activityUnavailable'],
        [{ kind: 'clockInEarlier', startAt: earlierAt }, 'in', 'alreadyClockedIn'],
        [
            { kind: 'clockInEarlier', startAt: earlierAt, activityId: ARCHIVED.id },
            'out',
            'activityUnavailable',
        ],
        [{ kind: 'clockOutEarlier', endAt: earlierAt }, 'onBreak', 'notClockedIn'],
    ])('changes nothing: %j in state %s is %s', async (command, stateKind, reason) => {
        const context = await createContextInState(stateKind)

        const result = await runClockCommand(context, command)

        expect(result).toEqual({ kind: 'refused', reason })
        expect(await listAllEntries(context)).toEqual(ENTRIES_BY_STATE[stateKind])
    })
})
