import { useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, {
    SwipeDirection,
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon, Text } from 'react-native-paper'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { EntryRow, type EntryRowProps } from '../../components/EntryRow'
import { useLocalization } from '../../context/localization'
import type { TimeEntry } from '../../domain/types'
import { openEntryDetail } from '../../store/openEntryDetail'
import { useAppTheme } from '../../theme/theme'
import { SPACING } from '../../theme/tokens'

type RowAction = 'edit' | 'delete'

/** What a swipe uncovers. Screen readers get the row's accessibility actions instead. */
function SwipeHint({
    action,
    progress,
}: Readonly<{ action: RowAction; progress: SharedValue<number> }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const isDelete = action === 'delete'
    const color = isDelete ? colors.onError : colors.onPrimary
    // At rest its color would show as a fringe at the card's rounded corners.
    const visibility = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }))
    return (
        <Animated.View
            aria-hidden
            style={[
                styles.hint,
                visibility,
                { backgroundColor: isDelete ? colors.error : colors.primary },
            ]}
        >
            <Icon
                source={isDelete ? 'trash-can-outline' : 'pencil-outline'}
                size={24}
                color={color}
            />
            <Text variant="labelMedium" maxFontSizeMultiplier={1.3} style={{ color }}>
                {t(`common.${action}`)}
            </Text>
        </Animated.View>
    )
}

/** A swipe to the right edits and one to the left deletes. The row never stays open, so it can be recycled. */
export function SwipeableEntryRow({
    onDelete,
    ...rowProps
}: Readonly<Omit<EntryRowProps, 'onPress'> & { onDelete: (entry: TimeEntry) => void }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const swipeableRef = useRef<SwipeableMethods>(null)
    // The row moves with the pointer, so the release that ends a swipe can also arrive as a press.
    const hasDraggedRef = useRef(false)

    function runRowAction(actionName: string): void {
        if (actionName === 'edit') openEntryDetail(rowProps.entry.id)
        if (actionName === 'delete') onDelete(rowProps.entry)
    }

    return (
        <Swipeable
            ref={swipeableRef}
            overshootLeft={false}
            overshootRight={false}
            renderLeftActions={(progress) => <SwipeHint progress={progress} action="edit" />}
            renderRightActions={(progress) => <SwipeHint progress={progress} action="delete" />}
            onSwipeableOpenStartDrag={() => {
                hasDraggedRef.current = true
            }}
            onSwipeableWillOpen={(direction) => {
                swipeableRef.current?.close()
                runRowAction(direction === SwipeDirection.RIGHT ? 'edit' : 'delete')
            }}
        >
            <View
                style={{ backgroundColor: colors.surfaceContainer }}
                onStartShouldSetResponderCapture={() => {
                    hasDraggedRef.current = false
                    return false
                }}
            >
                <EntryRow
                    {...rowProps}
                    onPress={() => {
                        if (!hasDraggedRef.current) runRowAction('edit')
                    }}
                    accessibilityActions={[
                        { name: 'edit', label: t('common.edit') },
                        { name: 'delete', label: t('common.delete') },
                    ]}
                    onAccessibilityAction={(event) => {
                        runRowAction(event.nativeEvent.actionName)
                    }}
                />
            </View>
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
