import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useAppTheme } from '../theme/theme'
import { RADIUS, SPACING, TABULAR_DIGITS } from '../theme/tokens'
import { ContainerColorContext } from './containerColor'

/** The line above a card: a heading, and optionally a total or count at its end. */
export function SectionHeader({
    title,
    detail,
}: Readonly<{ title: string; detail?: string }>): ReactNode {
    const color = useAppTheme().colors.onSurfaceVariant
    return (
        <View style={styles.header}>
            <Text role="heading" variant="labelLarge" style={[styles.title, { color }]}>
                {title}
            </Text>
            {detail !== undefined && (
                <Text variant="labelLarge" style={[TABULAR_DIGITS, { color }]}>
                    {detail}
                </Text>
            )}
        </View>
    )
}

/** A sentence of explanation below a card or field. */
export function Caption({ children }: Readonly<{ children: ReactNode }>): ReactNode {
    const color = useAppTheme().colors.onSurfaceVariant
    return (
        <Text variant="bodyMedium" style={[styles.caption, { color }]}>
            {children}
        </Text>
    )
}

interface SectionProps {
    title?: string
    detail?: string
    /** For content other than rows, which bring their own padding. */
    isPadded?: boolean
    children: ReactNode
}

/** A tonal card. */
export function Section({
    title,
    detail,
    isPadded = false,
    children,
}: Readonly<SectionProps>): ReactNode {
    const { colors } = useAppTheme()
    return (
        <View>
            {title !== undefined && <SectionHeader title={title} detail={detail} />}
            <View
                style={[
                    styles.card,
                    isPadded && styles.padded,
                    { backgroundColor: colors.surfaceContainer },
                ]}
            >
                <ContainerColorContext value={colors.surfaceContainer}>
                    {children}
                </ContainerColorContext>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom: SPACING.sm,
    },
    title: { flex: 1 },
    caption: { paddingHorizontal: SPACING.lg },
    card: { borderRadius: RADIUS.card, overflow: 'hidden' },
    padded: { gap: SPACING.md, padding: SPACING.lg },
})
