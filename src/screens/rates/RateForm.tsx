import { useState, type ReactNode } from 'react'
import { deletePayRate, savePayRate, type ActivityRates } from '../../actions/payRates'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { DateField } from '../../components/DateField'
import { FormScreen } from '../../components/FormScreen'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import { findInEffect } from '../../domain/effectiveDate'
import { formatFixedPoint, getCurrencyDecimals } from '../../domain/money'
import { createRateDraft, parseRateDraft, type RateDraft } from '../../domain/rateDraft'
import type { Activity, LocalDate, PayRate } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'
import { ActivityHeading } from './ActivityHeading'
import { OvertimeFields } from './OvertimeFields'

const EXAMPLE_MINOR_UNITS = 1250

interface RateFormProps extends ActivityRates {
    activity: Activity
    effectiveDate: LocalDate | undefined
}

export function RateForm({
    activity,
    effectiveDate,
    rates,
    firstEntryDate,
}: Readonly<RateFormProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const runAction = useRunAction()
    const today = useAppStore((state) => state.today)
    const currencyCode = useAppStore((state) => state.settings.currencyCode)
    const decimalSeparator = formatter.getDecimalSeparator()

    // Kept from the first render, because saving or deleting changes `rates` while the screen closes.
    const [editedRate] = useState(rates.find((rate) => rate.effectiveDate === effectiveDate))
    const [otherRates] = useState(rates.filter((rate) => rate !== editedRate))
    const [initialDraft] = useState(() => {
        // A first rate covers the hours recorded so far; a change leaves them as they were.
        const newDate = rates.length === 0 ? (firstEntryDate ?? today) : today
        const date = editedRate?.effectiveDate ?? newDate
        return createRateDraft(findInEffect(rates, date), date, currencyCode, decimalSeparator)
    })
    const [draft, setDraft] = useState(initialDraft)
    const [deletion, setDeletion] = useState<'none' | 'confirming' | 'done'>('none')

    const parsedDraft = parseRateDraft(draft, currencyCode)
    const invalidFields = parsedDraft.status === 'invalid' ? parsedDraft.invalidFields : []
    const isDirty = JSON.stringify(draft) !== JSON.stringify(initialDraft)
    const rateError = t('pay.form.rateError', {
        example: formatFixedPoint(
            EXAMPLE_MINOR_UNITS,
            getCurrencyDecimals(currencyCode),
            decimalSeparator,
        ),
    })

    function updateDraft(changes: Partial<RateDraft>): void {
        setDraft({ ...draft, ...changes })
    }

    async function saveRate(): Promise<boolean> {
        if (parsedDraft.status === 'invalid') return false
        const rate = { activityId: activity.id, ...parsedDraft.terms }
        const { isSuccess } = await runAction((context) =>
            savePayRate(context, { rate, replacedDate: editedRate?.effectiveDate ?? null }),
        )
        return isSuccess
    }

    async function deleteRate(rate: PayRate): Promise<void> {
        setDeletion('none')
        const { isSuccess } = await runAction((context) => deletePayRate(context, rate))
        if (isSuccess) setDeletion('done')
    }

    return (
        <FormScreen
            title={t(editedRate ? 'pay.form.editTitle' : 'pay.form.newTitle')}
            isDirty={isDirty}
            isSaveDisabled={parsedDraft.status === 'invalid'}
            isFinished={deletion === 'done'}
            onSave={saveRate}
            actions={
                editedRate && (
                    <IconButton
                        icon="trash-can-outline"
                        label={t('pay.history.delete')}
                        onPress={() => {
                            setDeletion('confirming')
                        }}
                    />
                )
            }
        >
            <ActivityHeading activity={activity} />
            <TextField
                selectTextOnFocus
                label={t('pay.form.rate', { currencyCode })}
                inputMode="decimal"
                value={draft.rateText}
                error={isDirty && invalidFields.includes('rate') && rateError}
                hint={otherRates.length > 0 ? t('pay.form.rateHint') : undefined}
                onChangeText={(rateText) => {
                    updateDraft({ rateText })
                }}
            />
            <DateField
                label={t('pay.form.effectiveDate')}
                value={draft.effectiveDate}
                hint={t('pay.form.effectiveDateHint')}
                onChange={(date) => {
                    updateDraft({ effectiveDate: date })
                }}
            />
            {otherRates.some((rate) => rate.effectiveDate === draft.effectiveDate) && (
                <Notice message={t('pay.form.replacesRate')} />
            )}
            <OvertimeFields draft={draft} invalidFields={invalidFields} onChange={updateDraft} />
            {editedRate && deletion === 'confirming' && (
                <ConfirmDialog
                    isDestructive
                    title={t('pay.history.deleteTitle')}
                    message={t('pay.history.deleteMessage', {
                        date: formatter.formatDate(editedRate.effectiveDate, 'date'),
                    })}
                    confirmLabel={t('common.delete')}
                    onConfirm={() => void deleteRate(editedRate)}
                    onDismiss={() => {
                        setDeletion('none')
                    }}
                />
            )}
        </FormScreen>
    )
}
