import { chooseAdjacent, chooseKind, resolvePeriod } from './periodChoice'

const SETTINGS = { weekStart: 'mon', biweeklyAnchor: '2026-01-05' } as const
const TODAY = '2026-06-10'
const MAY = { kind: 'monthly', startDate: '2026-05-01', endDate: '2026-05-31' } as const
const FIRST_DAYS_OF_MAY = {
    kind: 'custom',
    startDate: '2026-05-01',
    endDate: '2026-05-03',
} as const

describe('resolvePeriod', () => {
    it('follows today when the choice has no date', () => {
        expect(resolvePeriod({ kind: 'monthly', date: null }, TODAY, SETTINGS).startDate).toBe(
            '2026-06-01',
        )
    })

    it('returns a custom range unchanged', () => {
        expect(resolvePeriod(FIRST_DAYS_OF_MAY, TODAY, SETTINGS)).toEqual(FIRST_DAYS_OF_MAY)
    })
})

describe('chooseKind', () => {
    it('stays in the past when a past period is shown', () => {
        expect(chooseKind('weekly', MAY, TODAY)).toEqual({ kind: 'weekly', date: '2026-05-01' })
    })
})

describe('chooseAdjacent', () => {
    it('follows today again on reaching the current period', () => {
        expect(chooseAdjacent(MAY, 1, TODAY, SETTINGS)).toEqual({ kind: 'monthly', date: null })
    })

    it('keeps a custom range custom', () => {
        expect(chooseAdjacent(FIRST_DAYS_OF_MAY, -1, TODAY, SETTINGS)).toEqual({
            kind: 'custom',
            startDate: '2026-04-28',
            endDate: '2026-04-30',
        })
    })
})
