import { getLocalDate } from '../domain/localDate'
import { rescaleMinorUnits } from '../domain/money'
import type { LocalDate, PayRate } from '../domain/types'
import type { ActionContext } from './context'

export interface ActivityRates {
    /** Sorted by ascending `effectiveDate`. */
    rates: PayRate[]
    /** Null if the activity has no entries. */
    firstEntryDate: LocalDate | null
}

export function loadPayRates({ repository }: ActionContext): Promise<PayRate[]> {
    return repository.payRates.list()
}

export async function loadActivityRates(
    { repository }: ActionContext,
    { activityId }: { activityId: string },
): Promise<ActivityRates> {
    const rates = await repository.payRates.list()
    const [firstStartAt] = await repository.entries.listStarts(
        { startAt: Number.MIN_SAFE_INTEGER, endAt: Number.MAX_SAFE_INTEGER },
        { activityIds: [activityId] },
        'ASC',
        1,
    )
    return {
        rates: rates.filter((rate) => rate.activityId === activityId),
        firstEntryDate: firstStartAt === undefined ? null : getLocalDate(firstStartAt),
    }
}

/** Replaces the activity's rates from `replacedDate` and from `rate.effectiveDate`, if they exist. */
export function savePayRate(
    { repository }: ActionContext,
    { rate, replacedDate }: { rate: PayRate; replacedDate: LocalDate | null },
): Promise<void> {
    return repository.runTransaction(async (transaction) => {
        if (replacedDate !== null) await transaction.payRates.delete(rate.activityId, replacedDate)
        await transaction.payRates.delete(rate.activityId, rate.effectiveDate)
        await transaction.payRates.insert([rate])
    })
}

export function deletePayRate(
    { repository }: ActionContext,
    { activityId, effectiveDate }: Pick<PayRate, 'activityId' | 'effectiveDate'>,
): Promise<void> {
    return repository.runTransaction((transaction) =>
        transaction.payRates.delete(activityId, effectiveDate),
    )
}

/** Every rate keeps its figure, rounded to the new currency's decimals: 25.00 USD becomes 25 JPY, not 2,500. */
export function changeCurrency({ repository }: ActionContext, currencyCode: string): Promise<void> {
    return repository.runTransaction(async (transaction) => {
        const previousCode = (await transaction.settings.get()).currencyCode
        const rescaledRates = (await transaction.payRates.list()).map((rate) => ({
            ...rate,
            hourlyRateMinorUnits: rescaleMinorUnits(
                rate.hourlyRateMinorUnits,
                previousCode,
                currencyCode,
            ),
        }))
        await transaction.payRates.deleteAll()
        await transaction.payRates.insert(rescaledRates)
        await transaction.settings.update({ currencyCode })
    })
}
