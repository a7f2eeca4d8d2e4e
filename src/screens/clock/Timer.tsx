import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { formatTimer, SECOND_MS } from '../../domain/duration'
import { useNow } from '../../store/useNow'
import { TABULAR_DIGITS } from '../../theme/tokens'
import { useRingSize } from './ProgressRing'

/** The font size, as a fraction of the ring's size, at which one character would span the ring. */
const FONT_SIZE_FACTOR = 1.35

/** The only component on Clock that renders every second. */
export function Timer({ startAt }: Readonly<{ startAt: number }>): ReactNode {
    const nowMs = useNow(SECOND_MS, startAt)
    const text = formatTimer(Math.max(0, nowMs - startAt))
    const fontSize = Math.round((useRingSize() * FONT_SIZE_FACTOR) / text.length)
    return (
        <Text
            role="timer"
            variant="displayMedium"
            allowFontScaling={false}
            style={[TABULAR_DIGITS, { fontSize, lineHeight: fontSize * 1.2 }]}
        >
            {text}
        </Text>
    )
}
