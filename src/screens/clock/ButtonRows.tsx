import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, type ButtonProps } from '../../components/Button'
import { SPACING } from '../../theme/tokens'

/** The two large buttons below the ring. When they do not fit side by side, `primary` goes on top. */
export function MainButtons({
    secondary,
    primary,
}: Readonly<{ secondary: ButtonProps; primary: ButtonProps }>): ReactNode {
    return (
        <View style={styles.mainRow}>
            <Button isLarge variant="tonal" {...secondary} style={styles.secondary} />
            <Button isLarge {...primary} style={styles.primary} />
        </View>
    )
}

/** Text buttons for what is needed less often. */
export function TextButtons({ buttons }: Readonly<{ buttons: readonly ButtonProps[] }>): ReactNode {
    return (
        <View style={styles.textRow}>
            {buttons.map((button) => (
                <Button key={button.label} variant="text" {...button} />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    mainRow: {
        flexDirection: 'row',
        flexWrap: 'wrap-reverse',
        gap: SPACING.sm,
        marginTop: SPACING.xs,
    },
    secondary: { flexGrow: 1 },
    primary: { flexGrow: 6 },
    // The buttons' touch targets already contain the spacing.
    textRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-evenly',
        marginVertical: -SPACING.sm,
        marginHorizontal: -SPACING.md,
    },
})
