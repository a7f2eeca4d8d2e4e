import { useState, type ReactNode } from 'react'
import { loadPayRates } from '../../actions/payRates'
import { ListRow } from '../../components/ListRow'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useQuery } from '../../store/useQuery'
import { CurrencyDialog } from './CurrencyDialog'

export function CurrencyRow(): ReactNode {
    const { t } = useLocalization()
    const currencyCode = useAppStore((state) => state.settings.currencyCode)
    const { data: rates } = useQuery(loadPayRates)
    const [isEditing, setIsEditing] = useState(false)

    return (
        <>
            <ListRow
                icon="cash-multiple"
                title={t('pay.currency.title')}
                description={t('pay.currency.description', { currencyCode })}
                onPress={() => {
                    setIsEditing(true)
                }}
            />
            {isEditing && rates && (
                <CurrencyDialog
                    rates={rates}
                    onDismiss={() => {
                        setIsEditing(false)
                    }}
                />
            )}
        </>
    )
}
