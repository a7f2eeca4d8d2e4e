import * as ExpoQuickActions from 'expo-quick-actions'
import { Platform } from 'react-native'
import type { QuickActions } from '../quickActions'

/** The Android names are drawables that app.config.ts generates. */
const ANDROID_ICONS = { clockIn: 'shortcut_clock_in', clockOut: 'shortcut_clock_out' }
const IOS_ICONS = { clockIn: 'symbol:play.fill', clockOut: 'symbol:stop.fill' }

export function createExpoQuickActions(): QuickActions {
    const icons = Platform.OS === 'ios' ? IOS_ICONS : ANDROID_ICONS
    return {
        publish: (quickActions) =>
            ExpoQuickActions.setItems(
                quickActions.map(({ id, title, icon, nonce }) => ({
                    id,
                    title,
                    icon: icons[icon],
                    params: { nonce },
                })),
            ),
        subscribe(listener) {
            function handleAction({ id, params }: ExpoQuickActions.Action): void {
                listener({ id, nonce: String(params?.nonce) })
            }
            const subscription = ExpoQuickActions.addListener(handleAction)
            if (ExpoQuickActions.initial) handleAction(ExpoQuickActions.initial)
            return () => {
                subscription.remove()
            }
        },
    }
}
