import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { turnOffDailyTarget } from '../../actions/dailyTarget'
import { BalanceFigure } from '../../components/BalanceFigure'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { Figure } from '../../components/Figure'
import { ListRow } from '../../components/ListRow'
import { Caption, Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { formatMinutes, formatSignedDuration, MINUTE_MS } from '../../domain/duration'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'
import { SPACING } from '../../theme/tokens'
import { StartingBalanceDialog } from './StartingBalanceDialog'

export function CurrentTarget({
    targetMinutes,
    onChange,
}: Readonly<{ targetMinutes: number; onChange: () => void }>): ReactNode {
    const { t } = useLocalization()
    const runAction = useRunAction()
    const startingBalanceMinutes = useAppStore((state) => state.settings.startingBalanceMinutes)
    const [dialog, setDialog] = useState<'startingBalance' | 'turnOff' | null>(null)

    function closeDialog(): void {
        setDialog(null)
    }

    return (
        <>
            <Section isPadded>
                <View style={styles.figures}>
                    <Figure
                        label={t('target.perWorkingDay')}
                        value={formatMinutes(targetMinutes)}
                    />
                    <BalanceFigure />
                </View>
            </Section>
            <Caption>{t('target.explanation')}</Caption>
            <Section>
                <ListRow icon="flag-outline" title={t('target.change')} onPress={onChange} />
                <ListRow
                    icon="plus-minus-variant"
                    title={t('target.startingBalance')}
                    description={formatSignedDuration(startingBalanceMinutes * MINUTE_MS)}
                    onPress={() => {
                        setDialog('startingBalance')
                    }}
                />
                <ListRow
                    icon="power"
                    title={t('target.turnOff')}
                    onPress={() => {
                        setDialog('turnOff')
                    }}
                />
            </Section>
            {dialog === 'startingBalance' && <StartingBalanceDialog onDismiss={closeDialog} />}
            {dialog === 'turnOff' && (
                <ConfirmDialog
                    title={t('target.turnOffTitle')}
                    message={t('target.turnOffMessage')}
                    confirmLabel={t('target.turnOff')}
                    onDismiss={closeDialog}
                    onConfirm={() => {
                        closeDialog()
                        void runAction(turnOffDailyTarget)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})
