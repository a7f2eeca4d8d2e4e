import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { changeCurrency } from '../../actions/payRates'
import { Chip } from '../../components/Chip'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { Notice } from '../../components/Notice'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import {
    getCurrencyDecimals,
    isCurrencyCode,
    isRoundedByRescale,
    rescaleMinorUnits,
} from '../../domain/money'
import type { PayRate } from '../../domain/types'
import type { Formatter } from '../../i18n/formatter'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'
import { SPACING } from '../../theme/tokens'

const CODE_LENGTH = 3
const SUGGESTED_CODES = ['USD', 'EUR', 'GBP', 'CHF', 'CAD', 'AUD']
const EXAMPLE_MAJOR_UNITS = 1250

interface CurrencyDialogProps {
    /** The rates of every activity. */
    rates: readonly PayRate[]
    onDismiss: () => void
}

/** `$12.50 → ¥13` for each figure that does not survive the change. */
function listRoundedRates(
    formatter: Formatter,
    rates: readonly PayRate[],
    fromCode: string,
    toCode: string,
): string[] {
    return [...new Set(rates.map((rate) => rate.hourlyRateMinorUnits))]
        .filter((minorUnits) => isRoundedByRescale(minorUnits, fromCode, toCode))
        .map((minorUnits) => {
            const newUnits = rescaleMinorUnits(minorUnits, fromCode, toCode)
            return `${formatter.formatMoney(minorUnits, fromCode)} → ${formatter.formatMoney(newUnits, toCode)}`
        })
}

export function CurrencyDialog({ rates, onDismiss }: Readonly<CurrencyDialogProps>): ReactNode {
    const { t, formatter } = useLocalization()
    const runAction = useRunAction()
    const currentCode = useAppStore((state) => state.settings.currencyCode)
    const [codeText, setCodeText] = useState(currentCode)

    const currencyCode = codeText.toUpperCase()
    const isValid = isCurrencyCode(currencyCode)
    const exampleUnits = EXAMPLE_MAJOR_UNITS * 10 ** getCurrencyDecimals(currencyCode)
    const roundedRates = isValid
        ? listRoundedRates(formatter, rates, currentCode, currencyCode)
        : []

    async function saveCurrency(): Promise<void> {
        const { isSuccess } = await runAction((context) => changeCurrency(context, currencyCode))
        if (isSuccess) onDismiss()
    }

    return (
        <ConfirmDialog
            title={t('pay.currency.title')}
            message={rates.length > 0 ? t('pay.currency.noConversion') : undefined}
            confirmLabel={t('pay.currency.change')}
            isConfirmDisabled={!isValid || currencyCode === currentCode}
            onConfirm={() => void saveCurrency()}
            onDismiss={onDismiss}
        >
            <TextField
                selectTextOnFocus
                label={t('pay.currency.code')}
                value={codeText}
                maxLength={CODE_LENGTH}
                autoCapitalize="characters"
                autoCorrect={false}
                error={!isValid && codeText.length === CODE_LENGTH && t('pay.currency.codeError')}
                hint={
                    isValid
                        ? t('pay.currency.example', {
                              amount: formatter.formatMoney(exampleUnits, currencyCode),
                          })
                        : t('pay.currency.codeError')
                }
                onChangeText={setCodeText}
            />
            {roundedRates.length > 0 && (
                <Notice
                    message={[
                        t('pay.currency.roundingWarning', { currencyCode }),
                        ...roundedRates,
                    ].join('\n')}
                />
            )}
            <View role="radiogroup" aria-label={t('pay.currency.title')} style={styles.suggestions}>
                {SUGGESTED_CODES.map((code) => (
                    <Chip
                        key={code}
                        role="radio"
                        label={code}
                        isSelected={code === currencyCode}
                        onPress={() => {
                            setCodeText(code)
                        }}
                    />
                ))}
            </View>
        </ConfirmDialog>
    )
}

const styles = StyleSheet.create({
    suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
})
