import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { EmptyState } from '../../components/EmptyState'
import { ListRow } from '../../components/ListRow'
import { Screen } from '../../components/Screen'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { findInEffect } from '../../domain/effectiveDate'
import type { LocalDate, PayRate } from '../../domain/types'
import { formatHourlyRate, formatOvertimeRule } from '../../i18n/payRate'
import { useAppStore } from '../../store/appStore'
import { ActivityHeading } from './ActivityHeading'
import { ActivityRatesLoader } from './ActivityRatesLoader'
import { CurrencyRow } from './CurrencyRow'
import { CurrentRate } from './CurrentRate'

function openRateEditor(params: { activityId: string; effectiveDate?: LocalDate }): void {
    router.navigate({ pathname: '/rates/edit', params })
}

function RateRow({ rate }: Readonly<{ rate: PayRate }>): ReactNode {
    const localization = useLocalization()
    const { t, formatter } = localization
    const currencyCode = useAppStore((state) => state.settings.currencyCode)
    const { activityId, effectiveDate } = rate
    const dateText = t('pay.history.from', { date: formatter.formatDate(effectiveDate, 'date') })
    const overtimeText = formatOvertimeRule(localization, rate)

    return (
        <ListRow
            hasChevron
            title={formatHourlyRate(localization, rate, currencyCode)}
            description={overtimeText === null ? dateText : `${dateText}\n${overtimeText}`}
            onPress={() => {
                openRateEditor({ activityId, effectiveDate })
            }}
        />
    )
}

export function RatesScreen(): ReactNode {
    const { t } = useLocalization()
    const { activityId } = useLocalSearchParams<{ activityId: string }>()
    const today = useAppStore((state) => state.today)

    return (
        <ActivityRatesLoader activityId={activityId}>
            {(activity, { rates }) => (
                <Screen
                    title={t('pay.title')}
                    navigation="back"
                    footer={
                        <Button
                            isLarge
                            icon="plus"
                            label={t(rates.length === 0 ? 'pay.addRate' : 'pay.changeRate')}
                            onPress={() => {
                                openRateEditor({ activityId })
                            }}
                        />
                    }
                >
                    <ActivityHeading activity={activity} />
                    {rates.length === 0 ? (
                        <EmptyState
                            icon="cash"
                            title={t('pay.emptyTitle')}
                            message={t('pay.emptyMessage')}
                        />
                    ) : (
                        <>
                            <CurrentRate rate={findInEffect(rates, today)} />
                            <Section title={t('pay.history.title')}>
                                {[...rates].reverse().map((rate) => (
                                    <RateRow key={rate.effectiveDate} rate={rate} />
                                ))}
                            </Section>
                        </>
                    )}
                    <Section>
                        <CurrencyRow />
                    </Section>
                </Screen>
            )}
        </ActivityRatesLoader>
    )
}
