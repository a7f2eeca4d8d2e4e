import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { SPACING } from '../theme/tokens'
import { Button, type ButtonProps } from './Button'
import { DialogSurface } from './DialogSurface'

interface DialogProps {
    title: string
    message?: string
    /** Text buttons, the dismissing one first. */
    actions?: readonly ButtonProps[]
    onDismiss?: () => void
    /** False for `ListRow` children, which bring their own padding. */
    isPadded?: boolean
    children?: ReactNode
}

/** A `DialogSurface` with a title, scrolling content and buttons. */
export function Dialog({
    title,
    message,
    actions = [],
    onDismiss,
    isPadded = true,
    children,
}: Readonly<DialogProps>): ReactNode {
    const { colors } = useAppTheme()
    const [viewportHeight, setViewportHeight] = useState(0)
    const [contentHeight, setContentHeight] = useState(0)
    // The divider shows that there is more to scroll to. Layout rounding can add a fraction of a point.
    const dividerColor =
        viewportHeight > 0 && contentHeight > viewportHeight + 1
            ? colors.outlineVariant
            : 'transparent'

    return (
        <DialogSurface title={title} onDismiss={onDismiss}>
            <ScrollView
                // A bounce on iOS would take the drag from the time dial.
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                tabIndex={0}
                persistentScrollbar
                onLayout={(event) => {
                    setViewportHeight(event.nativeEvent.layout.height)
                }}
                onContentSizeChange={(_width, height) => {
                    setContentHeight(height)
                }}
                contentContainerStyle={styles.body}
            >
                <Text role="heading" variant="titleLarge" style={styles.padded}>
                    {title}
                </Text>
                {message !== undefined && (
                    <Text
                        variant="bodyMedium"
                        style={[styles.padded, { color: colors.onSurfaceVariant }]}
                    >
                        {message}
                    </Text>
                )}
                {children !== undefined && (
                    <View style={isPadded ? [styles.padded, styles.fields] : styles.rows}>
                        {children}
                    </View>
                )}
            </ScrollView>
            <View style={[styles.actions, { borderTopColor: dividerColor }]}>
                {actions.map((action) => (
                    <Button key={action.label} variant="text" {...action} />
                ))}
            </View>
        </DialogSurface>
    )
}

const styles = StyleSheet.create({
    body: { gap: SPACING.md, paddingTop: SPACING.xl },
    padded: { paddingHorizontal: SPACING.xl },
    fields: { gap: SPACING.md },
    rows: { paddingHorizontal: SPACING.sm },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        columnGap: SPACING.xs,
        padding: SPACING.md,
        borderTopWidth: 1,
    },
})
