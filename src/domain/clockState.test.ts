import { buildEntry } from '../../test/builders'
import { parseTime } from '../../test/time'
import { getClockState, isOverlong, isReminderSuppressed } from './clockState'

const buildOpenEntry = () => buildEntry({ start: '2026-06-10 09:00', end: null })
const buildBreakEntry = () =>
    buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 12:00', endReason: 'break' })

describe('getClockState', () => {
    it('is out when there is no entry', () => {
        expect(getClockState(null, parseTime('2026-06-10 09:00'))).toEqual({ kind: 'out' })
    })

    it('is out after a clock-out', () => {
        const entry = buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 12:00' })

        expect(getClockState(entry, parseTime('2026-06-10 12:10'))).toEqual({ kind: 'out' })
    })

    it('is in since the start of the open entry', () => {
        const state = getClockState(buildOpenEntry(), parseTime('2026-06-10 10:00'))

        expect(state).toMatchObject({ kind: 'in', startAt: parseTime('2026-06-10 09:00') })
    })

    it('is on a break for 8 hours after the end of its entry', () => {
        const state = getClockState(buildBreakEntry(), parseTime('2026-06-10 20:00'))

        expect(state).toMatchObject({ kind: 'onBreak', startAt: parseTime('2026-06-10 12:00') })
    })

    it('is out once the gap is over 8 hours', () => {
        const state = getClockState(buildBreakEntry(), parseTime('2026-06-10 20:00:01'))

        expect(state).toEqual({ kind: 'out' })
    })
})

describe('isOverlong', () => {
    it.each([
        ['2026-06-11 01:00:00', false],
        ['2026-06-11 01:00:01', true],
    ])('at %s is %s for an entry open since 09:00 the day before', (now, expected) => {
        expect(isOverlong(buildOpenEntry(), parseTime(now))).toBe(expected)
    })
})

describe('isReminderSuppressed', () => {
    const entriesByState = { out: null, in: buildOpenEntry(), onBreak: buildBreakEntry() }

    it.each([
        ['clockIn', 'out', false],
        ['clockIn', 'onBreak', false],
        ['clockIn', 'in', true],
        ['clockOut', 'out', true],
        ['clockOut', 'onBreak', true],
        ['clockOut', 'in', false],
    ] as const)('for a %s reminder in state %s is %s', (reminderKind, stateKind, expected) => {
        const state = getClockState(entriesByState[stateKind], parseTime('2026-06-10 12:10'))

        expect(isReminderSuppressed(reminderKind, state)).toBe(expected)
    })
})
