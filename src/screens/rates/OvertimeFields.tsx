import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Caption, Section } from '../../components/Section'
import { SwitchRow } from '../../components/SwitchRow'
import { TextField } from '../../components/TextField'
import { useLocalization } from '../../context/localization'
import type { RateDraft, RateField } from '../../domain/rateDraft'
import { SPACING } from '../../theme/tokens'

interface OvertimeFieldsProps {
    draft: RateDraft
    invalidFields: readonly RateField[]
    onChange: (changes: Partial<RateDraft>) => void
}

export function OvertimeFields({
    draft,
    invalidFields,
    onChange,
}: Readonly<OvertimeFieldsProps>): ReactNode {
    const { t, formatter } = useLocalization()
    return (
        <>
            <Section>
                <SwitchRow
                    icon="clock-plus-outline"
                    title={t('pay.form.overtime')}
                    description={t('pay.form.overtimeDescription')}
                    isOn={draft.hasOvertime}
                    onChange={(hasOvertime) => {
                        onChange({ hasOvertime })
                    }}
                />
                {draft.hasOvertime && (
                    <View style={styles.fields}>
                        <TextField
                            selectTextOnFocus
                            label={t('pay.form.threshold')}
                            inputMode="decimal"
                            value={draft.thresholdText}
                            error={
                                invalidFields.includes('threshold') && t('pay.form.thresholdError')
                            }
                            onChangeText={(thresholdText) => {
                                onChange({ thresholdText })
                            }}
                        />
                        <TextField
                            selectTextOnFocus
                            label={t('pay.form.multiplier')}
                            hint={t('pay.form.multiplierHint', {
                                example: formatter.formatNumber(1.5),
                            })}
                            inputMode="decimal"
                            value={draft.multiplierText}
                            error={
                                invalidFields.includes('multiplier') &&
                                t('pay.form.multiplierError')
                            }
                            onChangeText={(multiplierText) => {
                                onChange({ multiplierText })
                            }}
                        />
                    </View>
                )}
            </Section>
            <Caption>{t('pay.form.overtimeScopeHint')}</Caption>
        </>
    )
}

const styles = StyleSheet.create({
    fields: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
})
