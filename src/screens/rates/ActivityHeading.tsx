import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActivityDot } from '../../components/ActivityDot'
import type { Activity } from '../../domain/types'
import { SPACING } from '../../theme/tokens'

export function ActivityHeading({ activity }: Readonly<{ activity: Activity }>): ReactNode {
    return (
        <View style={styles.heading}>
            <ActivityDot color={activity.color} />
            <Text variant="titleMedium" style={styles.name}>
                {activity.name}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
    },
    name: { flexShrink: 1 },
})
