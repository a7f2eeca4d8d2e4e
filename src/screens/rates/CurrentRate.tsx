import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useLocalization } from '../../context/localization'
import type { PayRate } from '../../domain/types'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'
import { SPACING, TABULAR_DIGITS } from '../../theme/tokens'

/** `rate` is missing while the first rate is still in the future. */
export function CurrentRate({ rate }: Readonly<{ rate: PayRate | undefined }>): ReactNode {
    const { t, formatter } = useLocalization()
    const { colors } = useAppTheme()
    const currencyCode = useAppStore((state) => state.settings.currencyCode)
    const minorUnits = rate?.hourlyRateMinorUnits ?? 0

    return (
        <View style={styles.container}>
            <Text variant="displayMedium" maxFontSizeMultiplier={1.2} style={styles.amount}>
                {minorUnits === 0
                    ? t('pay.unpaid')
                    : formatter.formatMoney(minorUnits, currencyCode)}
            </Text>
            {minorUnits > 0 && (
                <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
                    {t('pay.perHourUnit')}
                </Text>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', paddingBottom: SPACING.sm },
    amount: { ...TABULAR_DIGITS, textAlign: 'center' },
})
