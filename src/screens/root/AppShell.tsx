import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ServicesContext } from '../../context/services'
import { StoreProvider } from '../../context/StoreProvider'
import type { Services } from '../../services/services'
import { launchApp, type Launch } from '../../store/launch'
import { RecoveryScreen } from './RecoveryScreen'

/** Opens the database behind the splash screen, then shows `children` or the recovery screen. */
export function AppShell({
    services,
    children,
}: Readonly<{ services: Services; children: ReactNode }>): ReactNode {
    const [launch, setLaunch] = useState<Launch | null>(null)

    useEffect(() => {
        void launchApp(services).then(setLaunch)
    }, [services])

    useEffect(() => {
        if (launch !== null) services.lifecycle.hideSplashScreen()
    }, [services, launch])

    return (
        <GestureHandlerRootView style={styles.root}>
            <KeyboardProvider>
                <ServicesContext value={services}>
                    {launch?.store && (
                        <StoreProvider store={launch.store}>{children}</StoreProvider>
                    )}
                    {launch?.failure && (
                        <RecoveryScreen
                            failure={launch.failure}
                            onRetry={() => void launchApp(services).then(setLaunch)}
                        />
                    )}
                </ServicesContext>
            </KeyboardProvider>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
