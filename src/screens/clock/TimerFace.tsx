import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text } from 'react-native-paper'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useAppTheme } from '../../theme/theme'
import { SPACING } from '../../theme/tokens'
import { formatSince } from './formatSince'
import { Timer } from './Timer'

interface TimerFaceProps {
    title: string
    /** Shown before `title`. */
    symbol: ReactNode
    startAt: number
    hasLocation: boolean
}

const MAX_FONT_SCALE = 1.3

/** The inside of the ring while clocked in or on a break. */
export function TimerFace({
    title,
    symbol,
    startAt,
    hasLocation,
}: Readonly<TimerFaceProps>): ReactNode {
    const localization = useLocalization()
    const color = useAppTheme().colors.onSurfaceVariant
    const today = useAppStore((state) => state.today)
    return (
        <View style={styles.face}>
            <View style={styles.line}>
                {symbol}
                <Text
                    variant="titleMedium"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={styles.text}
                >
                    {title}
                </Text>
            </View>
            <Timer startAt={startAt} />
            <View style={styles.line}>
                <Text
                    variant="bodyMedium"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    style={[styles.text, { color }]}
                >
                    {formatSince(localization, startAt, today)}
                </Text>
                {hasLocation && (
                    <View
                        accessible
                        role="img"
                        aria-label={localization.t('clock.locationCaptured')}
                    >
                        <Icon source="map-marker-outline" size={16} color={color} />
                    </View>
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    line: { maxWidth: '94%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
    text: { flexShrink: 1, textAlign: 'center' },
})
