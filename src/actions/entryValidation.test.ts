import { buildEntry, buildTodayEntry, getTodayInstant } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { parseTime } from '../../test/time'
import type { TimeProposal } from '../domain/entryValidation'
import type { TimeEntry } from '../domain/types'
import { validateEntryTimes } from './entryValidation'

function buildProposal(start: string, end: string | null): TimeProposal {
    return {
        startAt: getTodayInstant(start),
        endAt: end === null ? null : getTodayInstant(end),
        source: 'manual',
    }
}

function buildValidResult(start: string, end: string | null) {
    const { startAt, endAt } = buildProposal(start, end)
    return { status: 'valid', startAt, endAt }
}

function buildOverlapResult(time: string) {
    return { status: 'invalid', error: { kind: 'overlap', otherStartAt: getTodayInstant(time) } }
}

async function validateProposal(
    proposal: TimeProposal,
    entries: TimeEntry[] = [],
    now = '2026-06-10 15:00',
) {
    const { repository, services } = await createTestContext({ entries, now })
    return validateEntryTimes(repository, proposal, services.nowMs)
}

describe('order and start', () => {
    it.each([
        ['equal times', '09:00', '09:00', 'endNotAfterStart'],
        ['an end before the start', '09:00', '08:59', 'endNotAfterStart'],
        ['a start after now', '15:01', '16:00', 'startInFuture'],
        ['an open entry that starts after now', '15:01', null, 'startInFuture'],
    ])('refuses %s', async (_title, start, end, kind) => {
        const result = await validateProposal(buildProposal(start, end))

        expect(result).toEqual({ status: 'invalid', error: { kind } })
    })

    it('accepts a start at the current instant with an end in the future', async () => {
        const result = await validateProposal(buildProposal('15:00', '17:00'))

        expect(result).toEqual(buildValidResult('15:00', '17:00'))
    })
})

describe('24 h limit', () => {
    const NOW = '2026-11-05 12:00'
    const buildFallBackDay = () => ({
        startAt: parseTime('2026-10-31 09:00'),
        endAt: parseTime('2026-11-01 09:00'),
    })

    it('refuses a manual entry from Oct 31 09:00 to Nov 1 09:00, which lasts 25 h', async () => {
        const result = await validateProposal({ ...buildFallBackDay(), source: 'manual' }, [], NOW)

        expect(result).toEqual({ status: 'invalid', error: { kind: 'tooLong' } })
    })

    it('accepts a live entry of 25 h', async () => {
        const result = await validateProposal({ ...buildFallBackDay(), source: 'live' }, [], NOW)

        expect(result.status).toBe('valid')
    })

    it('accepts a manual entry of exactly 24 h', async () => {
        const range = { ...buildFallBackDay(), endAt: parseTime('2026-11-01 08:00') }

        const result = await validateProposal({ ...range, source: 'manual' }, [], NOW)

        expect(result.status).toBe('valid')
    })
})

describe('overlap', () => {
    it.each([
        ['10:00', '12:00'],
        ['08:00', '09:01'],
        ['09:30', '10:30'],
        ['08:00', '12:00'],
        ['09:00', '11:00'],
        ['10:59', null],
    ])('refuses %s to %s next to 09:00–11:00', async (start, end) => {
        const entries = [buildTodayEntry('09:00', '11:00')]

        const result = await validateProposal(buildProposal(start, end), entries)

        expect(result).toEqual(buildOverlapResult('09:00'))
    })

    it.each([
        ['11:00', '12:00'],
        ['08:00', '09:00'],
        ['11:00', null],
    ])('accepts %s to %s, which touches 09:00–11:00', async (start, end) => {
        const entries = [buildTodayEntry('09:00', '11:00')]

        const result = await validateProposal(buildProposal(start, end), entries)

        expect(result).toEqual(buildValidResult(start, end))
    })

    it('names the earliest of several overlapping entries', async () => {
        const entries = [buildTodayEntry('12:00', '13:00'), buildTodayEntry('09:00', '11:00')]

        const result = await validateProposal(buildProposal('08:00', '14:00'), entries)

        expect(result).toEqual(buildOverlapResult('09:00'))
    })

    it('finds an entry that started three days earlier', async () => {
        const entry = buildEntry({ start: '2026-06-07 11:00', end: '2026-06-10 10:00' })

        const result = await validateProposal(buildProposal('09:00', '12:00'), [entry])

        expect(result).toMatchObject({ error: { otherStartAt: parseTime('2026-06-07 11:00') } })
    })

    it('counts the open entry as running to now', async () => {
        const entries = [buildTodayEntry('09:00', null)]

        const result = await validateProposal(buildProposal('14:59', '16:00'), entries)

        expect(result).toEqual(buildOverlapResult('09:00'))
    })

    it('ignores a closed entry of zero length', async () => {
        const entries = [buildTodayEntry('10:00', '10:00')]

        const result = await validateProposal(buildProposal('09:00', '11:00'), entries)

        expect(result).toEqual(buildValidResult('09:00', '11:00'))
    })

    it('ignores the edited entry', async () => {
        const editedEntry = buildTodayEntry('09:00', '11:00')
        const proposal = { ...buildProposal('10:00', '12:00'), editedEntry }

        const result = await validateProposal(proposal, [editedEntry])

        expect(result).toEqual(buildValidResult('10:00', '12:00'))
    })
})

describe('snapping', () => {
    it('starts at 11:00:29 after an entry that ended then', async () => {
        const entries = [buildTodayEntry('09:00', '11:00:29')]

        const result = await validateProposal(buildProposal('11:00', '12:00'), entries)

        expect(result).toEqual(buildValidResult('11:00:29', '12:00'))
    })

    it('ends at 12:00:29 before an entry that started then', async () => {
        const entries = [buildTodayEntry('12:00:29', null)]

        const result = await validateProposal(buildProposal('11:00', '12:00'), entries)

        expect(result).toEqual(buildValidResult('11:00', '12:00:29'))
    })

    it('starts after the last of two entries that end in the same minute', async () => {
        const entries = [
            buildTodayEntry('09:00', '11:00:10'),
            buildTodayEntry('11:00:15', '11:00:40'),
        ]

        const result = await validateProposal(buildProposal('11:00', '12:00'), entries)

        expect(result).toEqual(buildValidResult('11:00:40', '12:00'))
    })

    it('does not snap to an entry that ended in the next minute', async () => {
        const entries = [buildTodayEntry('09:00', '11:01')]

        const result = await validateProposal(buildProposal('11:00', '12:00'), entries)

        expect(result).toEqual(buildOverlapResult('09:00'))
    })

    it('leaves the untouched end of an edited entry where it is', async () => {
        const editedEntry = buildTodayEntry('11:00', '12:00')
        const entries = [editedEntry, buildTodayEntry('12:00:29', '13:00')]

        const result = await validateProposal(
            { ...buildProposal('10:00', '12:00'), editedEntry },
            entries,
        )

        expect(result).toEqual(buildValidResult('10:00', '12:00'))
    })

    it('reports an overlap when snapping would move the start past the end', async () => {
        const entries = [buildTodayEntry('09:00', '11:00:29')]

        const result = await validateProposal(buildProposal('11:00', '11:00:20'), entries)

        expect(result).toEqual(buildOverlapResult('09:00'))
    })
})
