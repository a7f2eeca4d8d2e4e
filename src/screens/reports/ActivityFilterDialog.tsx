import { useState, type ReactNode } from 'react'
import { Icon } from 'react-native-paper'
import { ActivityDot } from '../../components/ActivityDot'
import { Dialog } from '../../components/Dialog'
import { ListRow } from '../../components/ListRow'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'

interface ActivityFilterDialogProps {
    selectedIds: readonly string[]
    onApply: (activityIds: readonly string[]) => void
    onDismiss: () => void
}

export function ActivityFilterDialog({
    selectedIds,
    onApply,
    onDismiss,
}: Readonly<ActivityFilterDialogProps>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const activities = useAppStore((state) => state.activities)
    const [checkedIds, setCheckedIds] = useState(selectedIds)

    function applyFilter(): void {
        onApply(checkedIds)
        onDismiss()
    }

    return (
        <Dialog
            title={t('reports.filter.open')}
            message={t('reports.filter.message')}
            isPadded={false}
            onDismiss={onDismiss}
            actions={[
                { label: t('common.cancel'), onPress: onDismiss },
                { label: t('reports.filter.apply'), onPress: applyFilter },
            ]}
        >
            {activities.map(({ id, name, color }) => {
                const isChecked = checkedIds.includes(id)
                return (
                    <ListRow
                        key={id}
                        title={name}
                        toggle={{ role: 'checkbox', isChecked }}
                        leading={
                            <Icon
                                size={24}
                                source={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                                color={isChecked ? colors.primary : colors.onSurfaceVariant}
                            />
                        }
                        trailing={<ActivityDot color={color} size={12} />}
                        onPress={() => {
                            setCheckedIds(
                                isChecked
                                    ? checkedIds.filter((checkedId) => checkedId !== id)
                                    : [...checkedIds, id],
                            )
                        }}
                    />
                )
            })}
        </Dialog>
    )
}
