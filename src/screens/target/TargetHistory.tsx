import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { deleteDailyTarget } from '../../actions/dailyTarget'
import { ConfirmDialog } from '../../components/ConfirmDialog'
import { IconButton } from '../../components/IconButton'
import { ListRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { useLocalization } from '../../context/localization'
import { formatMinutes } from '../../domain/duration'
import type { DailyTarget } from '../../domain/types'
import { useRunAction } from '../../store/useRunAction'
import { SPACING } from '../../theme/tokens'
import { TargetDialog } from './TargetDialog'

interface TargetsProps {
    targets: readonly DailyTarget[]
}

function HistoryRow({
    target,
    targets,
}: Readonly<TargetsProps & { target: DailyTarget }>): ReactNode {
    const { t, formatter } = useLocalization()
    const runAction = useRunAction()
    const [dialog, setDialog] = useState<'edit' | 'delete' | null>(null)
    const date = formatter.formatDate(target.effectiveDate, 'date')
    const isOff = target.targetMinutes === 0

    function closeDialog(): void {
        setDialog(null)
    }

    return (
        <>
            <ListRow
                title={
                    isOff
                        ? t('common.off')
                        : t('target.perDay', {
                              duration: formatMinutes(target.targetMinutes),
                          })
                }
                description={t('target.from', { date })}
                trailing={
                    <View style={styles.buttons}>
                        {!isOff && (
                            <IconButton
                                icon="pencil-outline"
                                label={t('target.editFrom', { date })}
                                onPress={() => {
                                    setDialog('edit')
                                }}
                            />
                        )}
                        <IconButton
                            icon="trash-can-outline"
                            label={t('target.deleteFrom', { date })}
                            onPress={() => {
                                setDialog('delete')
                            }}
                        />
                    </View>
                }
            />
            {dialog === 'edit' && (
                <TargetDialog
                    title={t('target.edit')}
                    targets={targets}
                    editedTarget={target}
                    onDismiss={closeDialog}
                />
            )}
            {dialog === 'delete' && (
                <ConfirmDialog
                    isDestructive
                    title={t('target.deleteTitle')}
                    message={t('target.deleteMessage', { date })}
                    confirmLabel={t('common.delete')}
                    onDismiss={closeDialog}
                    onConfirm={() => {
                        closeDialog()
                        void runAction((context) =>
                            deleteDailyTarget(context, target.effectiveDate),
                        )
                    }}
                />
            )}
        </>
    )
}

export function TargetHistory({ targets }: Readonly<TargetsProps>): ReactNode {
    const { t } = useLocalization()
    return (
        <Section title={t('target.history')}>
            {[...targets].reverse().map((target) => (
                <HistoryRow key={target.effectiveDate} target={target} targets={targets} />
            ))}
        </Section>
    )
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', marginRight: -SPACING.md } })
