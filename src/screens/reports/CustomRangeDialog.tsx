import { useState, type ReactNode } from 'react'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { DateField } from '../../components/DateField'
import { useLocalization } from '../../context/localization'
import type { Period } from '../../domain/period'
import { useAppStore } from '../../store/appStore'

export function CustomRangeDialog({
    period,
    onDismiss,
}: Readonly<{ period: Period; onDismiss: () => void }>): ReactNode {
    const { t } = useLocalization()
    const choosePeriod = useAppStore((state) => state.choosePeriod)
    const [{ startDate, endDate }, setRange] = useState({
        startDate: period.startDate,
        endDate: period.endDate,
    })

    // Moving one end past the other sets both to that date, so the range is always valid.
    return (
        <ConfirmDialog
            title={t('reports.range.open')}
            confirmLabel={t('reports.range.apply')}
            onDismiss={onDismiss}
            onConfirm={() => {
                choosePeriod({ kind: 'custom', startDate, endDate })
                onDismiss()
            }}
        >
            <DateField
                label={t('reports.range.from')}
                value={startDate}
                onChange={(date) => {
                    setRange({ startDate: date, endDate: date > endDate ? date : endDate })
                }}
            />
            <DateField
                label={t('reports.range.to')}
                value={endDate}
                onChange={(date) => {
                    setRange({ startDate: date < startDate ? date : startDate, endDate: date })
                }}
            />
        </ConfirmDialog>
    )
}
