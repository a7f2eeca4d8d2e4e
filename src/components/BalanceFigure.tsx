import type { ReactNode } from 'react'
import { loadBalance } from '../actions/balance'
import { useLocalization } from '../context/localization'
import { formatSignedDuration, roundToMinutes } from '../domain/duration'
import { useQuery } from '../store/useQuery'
import { useAppTheme } from '../theme/theme'
import { Figure } from './Figure'

/** The balance reads all history since the first target, so it has its own query and appears when that ends. */
export function BalanceFigure(): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const { status, data: balanceMs } = useQuery(loadBalance)
    const label = t('target.balance')

    if (status !== 'ready') return <Figure label={label} value={status === 'loading' ? '…' : '–'} />
    if (balanceMs === null) return null
    const signColor = balanceMs > 0 ? colors.primary : colors.error
    const isZero = roundToMinutes(Math.abs(balanceMs)) === 0
    return (
        <Figure
            label={label}
            value={formatSignedDuration(balanceMs)}
            color={isZero ? undefined : signColor}
        />
    )
}
