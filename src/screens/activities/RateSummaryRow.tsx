import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { loadActivityRates } from '../../actions/payRates'
import { useLocalization } from '../../context/localization'
import { findInEffect } from '../../domain/effectiveDate'
import type { PayRate } from '../../domain/types'
import { formatHourlyRate } from '../../i18n/payRate'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'
import { ListRow } from '../../components/ListRow'

/** A row of a `Section` that shows an activity's current rate and opens its rates, or the form for the first. */
export function RateSummaryRow({ activityId }: Readonly<{ activityId: string }>): ReactNode {
    const localization = useLocalization()
    const { t, formatter } = localization
    const today = useAppStore((state) => state.today)
    const currencyCode = useAppStore((state) => state.settings.currencyCode)
    const { data } = useQuery(loadActivityRates, { activityId })

    function describeRates(rates: readonly PayRate[]): string {
        const currentRate = findInEffect(rates, today)
        if (currentRate) return formatHourlyRate(localization, currentRate, currencyCode)
        const [futureRate] = rates
        if (!futureRate) return t('pay.noRate')
        return t('pay.rateFrom', {
            rate: formatHourlyRate(localization, futureRate, currencyCode),
            date: formatter.formatDate(futureRate.effectiveDate, 'date'),
        })
    }

    return (
        <ListRow
            hasChevron
            icon="cash"
            title={t('pay.title')}
            description={data && describeRates(data.rates)}
            onPress={() => {
                const pathname = data?.rates.length === 0 ? '/rates/edit' : '/rates/[activityId]'
                router.navigate({ pathname, params: { activityId } })
            }}
        />
    )
}
