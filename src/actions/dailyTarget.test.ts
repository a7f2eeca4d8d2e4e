import { createTestContext } from '../../test/context'
import {
    deleteDailyTarget,
    loadDailyTargets,
    saveDailyTarget,
    turnOffDailyTarget,
} from './dailyTarget'

const JANUARY = { effectiveDate: '2026-01-01', targetMinutes: 480 }
const TODAY = { effectiveDate: '2026-06-10', targetMinutes: 360 }
const JULY = { effectiveDate: '2026-07-01', targetMinutes: 240 }

describe('saveDailyTarget', () => {
    it('keeps the earlier target', async () => {
        const context = await createTestContext({ dailyTargets: [JANUARY] })

        await saveDailyTarget(context, { target: TODAY, replacedDate: null })

        expect(await loadDailyTargets(context)).toEqual([JANUARY, TODAY])
    })

    it('replaces a target with the same date', async () => {
        const context = await createTestContext({ dailyTargets: [{ ...TODAY, targetMinutes: 0 }] })

        await saveDailyTarget(context, { target: TODAY, replacedDate: null })

        expect(await loadDailyTargets(context)).toEqual([TODAY])
    })

    it('moves an edited target to its new date', async () => {
        const context = await createTestContext({ dailyTargets: [JANUARY] })

        await saveDailyTarget(context, { target: JULY, replacedDate: JANUARY.effectiveDate })

        expect(await loadDailyTargets(context)).toEqual([JULY])
    })

    it('keeps the edited target when the new one cannot be stored', async () => {
        const context = await createTestContext({ dailyTargets: [JANUARY] })
        const target = { ...JULY, targetMinutes: 1441 }

        await expect(
            saveDailyTarget(context, { target, replacedDate: JANUARY.effectiveDate }),
        ).rejects.toThrow('CHECK')

        expect(await loadDailyTargets(context)).toEqual([JANUARY])
    })
})

describe('deleteDailyTarget', () => {
    it('deletes only the target of that date', async () => {
        const context = await createTestContext({ dailyTargets: [JANUARY, TODAY] })

        await deleteDailyTarget(context, TODAY.effectiveDate)

        expect(await loadDailyTargets(context)).toEqual([JANUARY])
    })
})

describe('turnOffDailyTarget', () => {
    it('keeps earlier targets and drops planned ones', async () => {
        const context = await createTestContext({ dailyTargets: [JANUARY, TODAY, JULY] })

        await turnOffDailyTarget(context)

        expect(await loadDailyTargets(context)).toEqual([
            JANUARY,
            { effectiveDate: '2026-06-10', targetMinutes: 0 },
        ])
    })

    it('leaves no history when the only target began today', async () => {
        const context = await createTestContext({ dailyTargets: [TODAY] })

        await turnOffDailyTarget(context)

        expect(await loadDailyTargets(context)).toEqual([])
    })
})
