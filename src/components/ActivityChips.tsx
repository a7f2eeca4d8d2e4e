import { useRef, type ComponentRef, type ReactNode } from 'react'
import {
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
    type LayoutChangeEvent,
} from 'react-native'
import { useLocalization } from '../context/localization'
import type { Activity } from '../domain/types'
import { SPACING } from '../theme/tokens'
import { Chip } from './Chip'

interface ActivityChipsProps {
    activities: readonly Activity[]
    selectedIds: readonly string[]
    /** `radio` picks one activity, `checkbox` filters by several. */
    role?: 'radio' | 'checkbox'
    onPress: (activityId: string) => void
    /** Extra chips, such as "All" before the activities or "New" after them. */
    leading?: ReactNode
    trailing?: ReactNode
}

/** A scrolling row that extends over the 16 dp margins of its parent. */
export function ActivityChips({
    activities,
    selectedIds,
    role = 'radio',
    onPress,
    leading,
    trailing,
}: Readonly<ActivityChipsProps>): ReactNode {
    const { t } = useLocalization()
    const windowWidth = useWindowDimensions().width
    const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)

    // The selected chip must be visible, or the user would record hours on an activity they cannot see.
    function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        const overflowWidth = layout.x + layout.width + SPACING.xxl - windowWidth
        if (overflowWidth > 0)
            scrollViewRef.current?.scrollTo({ x: overflowWidth, animated: false })
    }

    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
        >
            <View role="group" aria-label={t('common.activity')} style={styles.row}>
                {leading}
                {activities.map((activity) => (
                    <Chip
                        key={activity.id}
                        role={role}
                        label={activity.name}
                        dotColor={activity.color}
                        isSelected={selectedIds.includes(activity.id)}
                        onPress={() => {
                            onPress(activity.id)
                        }}
                        onLayout={activity.id === selectedIds[0] ? revealChip : undefined}
                    />
                ))}
                {trailing}
            </View>
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
    row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
})
