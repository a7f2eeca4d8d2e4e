import { buildEntry } from '../../test/builders'
import { parseTime } from '../../test/time'
import { MINUTE_MS } from './duration'
import { findEntryRelations } from './entryRelations'

const NOW_MS = parseTime('2026-06-10 23:00')

function buildEntryToday(id, start, end, fields = {}) {
    return buildEntry({
        id,
        start: `2026-06-10 ${start}`,
        end: end && `2026-06-10 ${end}`,
        ...fields,
    })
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
                buildEntryToday('first', '08:00', '09:00', { endReason }),
                buildEntryToday('second', start, '18:00'),
            ]

            expect([...findEntryRelations(entries, NOW_MS).breakMsByEntryId]).toEqual(
                expectedBreaks,
            )
        },
    )

    it('marks every entry inside a longer one, and not the one that touches it', () => {
        const entries = [
            buildEntryToday('long', '08:00', '12:00'),
            buildEntryToday('early', '09:00', '09:30'),
            buildEntryToday('late', '11:00', '11:30'),
            buildEntryToday('touching', '12:00', '13:00'),
        ]

        expect([...findEntryRelations(entries, NOW_MS).overlappingEntryIds]).toEqual([
            'long',
            'early',
            'late',
        ])
    })

    it('does not mark a zero-length entry', () => {
        const entries = [
            buildEntryToday('long', '08:00', '12:00'),
            buildEntryToday('empty', '09:00', '09:00'),
        ]

        expect(findEntryRelations(entries, NOW_MS).overlappingEntryIds.size).toBe(0)
    })

    it('treats the open entry as running to now', () => {
        const entries = [
            buildEntryToday('open', '08:00', null),
            buildEntryToday('closed', '09:00', '10:00'),
        ]

        expect([...findEntryRelations(entries, NOW_MS).overlappingEntryIds]).toEqual([
            'open',
            'closed',
        ])
    })
})
