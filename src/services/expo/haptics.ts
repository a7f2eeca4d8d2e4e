import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import type { Haptics } from '../haptics'

export function createExpoHaptics(): Haptics {
    return {
        playConfirmation() {
            // A failed vibration must not be reported as a failed clock action.
            notificationAsync(NotificationFeedbackType.Success).catch(() => undefined)
        },
    }
}
