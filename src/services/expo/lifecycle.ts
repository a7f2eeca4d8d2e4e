import { reloadAppAsync } from 'expo'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { AppState } from 'react-native'
import type { Lifecycle } from '../lifecycle'

/** Call it before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createExpoLifecycle(): Lifecycle {
    void preventAutoHideAsync()

    return {
        subscribe(listener) {
            // iOS can end an `inactive` app from the app switcher without a `background` event.
            const subscription = AppState.addEventListener('change', (state) => {
                listener(state === 'active' ? 'foreground' : 'background')
            })
            return () => {
                subscription.remove()
            }
        },
        reload: () => reloadAppAsync(),
        hideSplashScreen: hide,
    }
}
