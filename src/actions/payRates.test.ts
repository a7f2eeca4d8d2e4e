import { buildActivity, buildEntry, buildPayRate, WORK_ID } from '../../test/builders'
import { createTestContext } from '../../test/context'
import {
    changeCurrency,
    deletePayRate,
    loadActivityRates,
    loadPayRates,
    savePayRate,
} from './payRates'

const STUDIO = buildActivity({ name: 'Studio' })
const FIRST_RATE = buildPayRate({ hourlyRateMinorUnits: 1250 })
const RAISE = buildPayRate({ hourlyRateMinorUnits: 1400, effectiveDate: '2026-06-01' })
const STUDIO_RATE = { ...RAISE, activityId: STUDIO.id }

describe('loadActivityRates', () => {
    it('gives the rates and the first entry date of that activity alone', async () => {
        const context = await createTestContext({
            activities: [STUDIO],
            payRates: [RAISE, FIRST_RATE, STUDIO_RATE],
            entries: [
                buildEntry({
                    start: '2026-05-01 09:00',
                    end: '2026-05-01 10:00',
                    activityId: STUDIO.id,
                }),
                buildEntry({ start: '2026-05-04 23:00', end: '2026-05-05 01:00' }),
                buildEntry({ start: '2026-05-06 09:00', end: '2026-05-06 10:00' }),
            ],
        })

        expect(await loadActivityRates(context, { activityId: WORK_ID })).toEqual({
            rates: [FIRST_RATE, RAISE],
            firstEntryDate: '2026-05-04',
        })
    })

    it('has no first entry date for an unused activity', async () => {
        const context = await createTestContext()

        expect(await loadActivityRates(context, { activityId: WORK_ID })).toEqual({
            rates: [],
            firstEntryDate: null,
        })
    })
})

describe('savePayRate', () => {
    it('keeps earlier rates', async () => {
        const context = await createTestContext({ payRates: [FIRST_RATE] })

        await savePayRate(context, { rate: RAISE, replacedDate: null })

        expect(await loadPayRates(context)).toEqual([FIRST_RATE, RAISE])
    })

    it('replaces the rate with the same effective date', async () => {
        const context = await createTestContext({ payRates: [RAISE] })
        const correctedRate = { ...RAISE, hourlyRateMinorUnits: 1450 }

        await savePayRate(context, { rate: correctedRate, replacedDate: null })

        expect(await loadPayRates(context)).toEqual([correctedRate])
    })

    it('moves an edited rate to its new effective date', async () => {
        const context = await createTestContext({ payRates: [FIRST_RATE, RAISE] })
        const movedRate = { ...RAISE, effectiveDate: '2026-06-15' }

        await savePayRate(context, { rate: movedRate, replacedDate: RAISE.effectiveDate })

        expect(await loadPayRates(context)).toEqual([FIRST_RATE, movedRate])
    })
})

describe('deletePayRate', () => {
    it('deletes only that rate', async () => {
        const payRates = [FIRST_RATE, RAISE, STUDIO_RATE]
        const context = await createTestContext({ activities: [STUDIO], payRates })

        await deletePayRate(context, RAISE)

        expect(await loadPayRates(context)).toEqual([FIRST_RATE, STUDIO_RATE])
    })
})

describe('changeCurrency', () => {
    it('keeps the figure of every rate in the decimals of the new currency', async () => {
        const payRates = [FIRST_RATE, STUDIO_RATE]
        const context = await createTestContext({ activities: [STUDIO], payRates })

        await changeCurrency(context, 'JPY')

        expect((await context.repository.settings.get()).currencyCode).toBe('JPY')
        expect(await loadPayRates(context)).toEqual([
            { ...FIRST_RATE, hourlyRateMinorUnits: 13 },
            { ...STUDIO_RATE, hourlyRateMinorUnits: 14 },
        ])
    })
})
