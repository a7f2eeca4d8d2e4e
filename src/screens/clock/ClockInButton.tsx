import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple } from 'react-native-paper'
import { useLocalization } from '../../context/localization'
import { useAppTheme } from '../../theme/theme'
import { RADIUS, SPACING } from '../../theme/tokens'
import { useRingSize } from './ProgressRing'

/** Fills the inside of the ring. */
export function ClockInButton({ onPress }: Readonly<{ onPress: () => void }>): ReactNode {
    const { t } = useLocalization()
    const { colors } = useAppTheme()
    const ringSize = useRingSize()
    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={t('common.clockIn')}
            onPress={onPress}
            style={[styles.button, { backgroundColor: colors.primary }]}
        >
            <View style={styles.content}>
                <Icon source="play" size={ringSize / 4.5} color={colors.onPrimary} />
                <Text
                    variant="titleMedium"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1.3}
                    style={{
                        color: colors.onPrimary,
                        fontSize: ringSize / 10,
                        lineHeight: ringSize / 8,
                    }}
                >
                    {t('common.clockIn')}
                </Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    button: { flex: 1, justifyContent: 'center', borderRadius: RADIUS.full },
    content: { alignItems: 'center', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
})
