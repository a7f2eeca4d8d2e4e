import { useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
    SwipeDirection,
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon, Text } from 'react-native-paper'
import { EntryRow, type EntryRowProps } from '../../components/EntryRow'
import { openEntryDetail } from '../../components/openEntryDetail'
import { useLocalization } from '../../context/localization'
import type { TimeEntry } from '../../domain/types'
import { useAppTheme } from '../../theme/theme'
import { SPACING } from '../../theme/tokens'

type RowAction = 'edit' | 'delete'

/** What a swipe uncovers. Screen readers get the row's accessibility actions instead. */
function SwipeHint({ action }: Readonly<{ action: RowAction }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const isDelete = action === 'delete'
    const color = isDelete ? colors.onError : colors.onPrimary
    return (
        <View
            aria-hidden
            style={[styles.hint, { backgroundColor: isDelete ? colors.error : colors.primary }]}
        >
            <Icon
                source={isDelete ? 'trash-can-outline' : 'pencil-outline'}
                size={24}
                color={color}
            />
            <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={{ color }}>
                {t(`common.${action}`)}
            </Text>
        </View>
    )
}

/** A swipe to the right edits and one to the left deletes. The row never stays open, so it can be recycled. */
export function SwipeableEntryRow({
    onDelete,
    ...rowProps
}: Readonly<EntryRowProps & { onDelete: (entry: TimeEntry) => void }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const swipeableRef = useRef<SwipeableMethods>(null)

    function runRowAction(actionName: string): void {
        if (actionName === 'edit') openEntryDetail(rowProps.entry.id)
        if (actionName === 'delete') onDelete(rowProps.entry)
    }

    return (
        <Swipeable
            ref={swipeableRef}
            overshootLeft={false}
            overshootRight={false}
            childrenContainerStyle={{ backgroundColor: colors.surfaceContainer }}
            renderLeftActions={() => <SwipeHint action="edit" />}
            renderRightActions={() => <SwipeHint action="delete" />}
            onSwipeableWillOpen={(direction) => {
                swipeableRef.current?.close()
                runRowAction(direction === SwipeDirection.RIGHT ? 'edit' : 'delete')
            }}
        >
            <EntryRow
                {...rowProps}
                accessibilityActions={[
                    { name: 'edit', label: t('common.edit') },
                    { name: 'delete', label: t('common.delete') },
                ]}
                onAccessibilityAction={(event) => {
                    runRowAction(event.nativeEvent.actionName)
                }}
            />
        </Swipeable>
    )
}

const styles = StyleSheet.create({
    hint: {
        minWidth: 112,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: SPACING.sm,
    },
})
