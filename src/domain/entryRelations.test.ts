import { buildTodayEntry } from '../../test/builders'
import { parseTime } from '../../test/time'
import { MINUTE_MS } from './duration'
import { findEntryRelations } from './entryRelations'

const NOW_MS = parseTime('2026-06-10 23:00')

function buildEntryWithId(id, start, end, fields = {}) {
    return buildTodayEntry(start, end, { id, ...fields })
}

describe('findEntryRelations', () => {
    it.each([
        ['a break of 30 minutes', 'break', '09:30', [['second', 30 * MINUTE_MS]]],
        ['a gap after a clock-out', 'clockOut', '09:30', []],
        ['a gap of over 8 h', 'break', '17:01', []],
        ['a break without length', 'break', '09:00', []],
    ])(
        'for %s (%s, resumed at %s) finds the breaks %j',
        (_title, endReason, start, expectedBreaks) => {
            const entries = [
                buildEntryWithId('first', '08:00', '09:00', { endReason }),
                buildEntryWithId('second', start, '18:00'),
            ]

            expect([...findEntryRelations(entries, NOW_MS).breakMsByEntryId]).toEqual(
                expectedBreaks,
            )
        },
    )

    it('marks every entry inside a longer one, and not the one that touches it', () => {
        const entries = [
            buildEntryWithId('long', '08:00', '12:00'),
            buildEntryWithId('early', '09:00', '09:30'),
            buildEntryWithId('late', '11:00', '11:30'),
            buildEntryWithId('touching', '12:00', '13:00'),
        ]

        expect([...findEntryRelations(entries, NOW_MS).overlappingEntryIds]).toEqual([
            'long',
            'early',
            'late',
        ])
    })

    it('does not mark a zero-length entry', () => {
        const entries = [
            buildEntryWithId('long', '08:00', '12:00'),
            buildEntryWithId('empty', '09:00', '09:00'),
        ]

        expect(findEntryRelations(entries, NOW_MS).overlappingEntryIds.size).toBe(0)
    })

    it('treats the open entry as running to now', () => {
        const entries = [
            buildEntryWithId('open', '08:00', null),
            buildEntryWithId('closed', '09:00', '10:00'),
        ]

        expect([...findEntryRelations(entries, NOW_MS).overlappingEntryIds]).toEqual([
            'open',
            'closed',
        ])
    })
})
