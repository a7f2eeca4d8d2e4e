import { getAdjacentPeriod, getPeriod } from './period'

const SETTINGS = { weekStart: 'mon', biweeklyAnchor: '2026-01-05' } as const

describe('getPeriod', () => {
    it.each([
        ['weekly', '2024-12-30', '2024-12-30', '2025-01-05'],
        ['weekly', '2025-01-05', '2024-12-30', '2025-01-05'],
        ['biweekly', '2026-01-04', '2025-12-22', '2026-01-04'],
        ['biweekly', '2026-01-18', '2026-01-05', '2026-01-18'],
        ['biweekly', '2026-03-16', '2026-03-16', '2026-03-29'],
        ['monthly', '2028-02-10', '2028-02-01', '2028-02-29'],
        ['monthly', '2026-12-31', '2026-12-01', '2026-12-31'],
        ['yearly', '2026-06-10', '2026-01-01', '2026-12-31'],
    ] as const)('finds the %s period of %s: %s to %s', (kind, date, startDate, endDate) => {
        expect(getPeriod(kind, date, SETTINGS)).toEqual({ kind, startDate, endDate })
    })

    it('starts a week on Sunday when weekStart is sun', () => {
        expect(getPeriod('weekly', '2020-11-03', { ...SETTINGS, weekStart: 'sun' }).startDate).toBe(
            '2020-11-01',
        )
    })
})

describe('getAdjacentPeriod', () => {
    it('steps from March back to all of February', () => {
        const march = getPeriod('monthly', '2026-03-31', SETTINGS)

        expect(getAdjacentPeriod(march, -1, SETTINGS)).toEqual({
            kind: 'monthly',
            startDate: '2026-02-01',
            endDate: '2026-02-28',
        })
    })

    it('moves a custom period by its own length', () => {
        const period = { kind: 'custom', startDate: '2026-06-01', endDate: '2026-06-10' } as const

        expect(getAdjacentPeriod(period, 1, SETTINGS)).toEqual({
            kind: 'custom',
            startDate: '2026-06-11',
            endDate: '2026-06-20',
        })
    })
})
