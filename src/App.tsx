import { ExpoRoot } from 'expo-router'
import type { ReactNode } from 'react'
import { AppShell } from './screens/root/AppShell'
import type { Services } from './services/services'

const routes = require.context('./app')

export function App({ services }: Readonly<{ services: Services }>): ReactNode {
    return (
        <AppShell services={services}>
            <ExpoRoot context={routes} />
        </AppShell>
    )
}
