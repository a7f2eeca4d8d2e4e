import { buildEntry } from '../../test/builders'
import { parseTime } from '../../test/time'
import { countWorkedDays } from './reportSubtotals'

const WEEK = { kind: 'weekly', startDate: '2026-06-08', endDate: '2026-06-14' } as const
const NOW_MS = parseTime('2026-06-20 12:00')

describe('countWorkedDays', () => {
    it('counts two shifts of one day once', () => {
        const entries = [
            buildEntry({ start: '2026-06-08 09:00', end: '2026-06-08 11:00' }),
            buildEntry({ start: '2026-06-08 14:00', end: '2026-06-08 16:00' }),
        ]

        expect(countWorkedDays(entries, WEEK, NOW_MS)).toBe(1)
    })

    it('counts a night shift with a break after midnight as one day', () => {
        const entries = [
            buildEntry({ start: '2026-06-08 22:00', end: '2026-06-09 02:00', endReason: 'break' }),
            buildEntry({ start: '2026-06-09 02:30', end: '2026-06-09 06:30' }),
        ]

        expect(countWorkedDays(entries, WEEK, NOW_MS)).toBe(1)
    })

    it('leaves out a shift before the period', () => {
        const entries = [buildEntry({ start: '2026-06-07 09:00', end: '2026-06-07 17:00' })]

        expect(countWorkedDays(entries, WEEK, NOW_MS)).toBe(0)
    })
})
