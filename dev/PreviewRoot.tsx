import type { ReactElement } from 'react'
import { App } from '../src/App'
import type { Services } from '../src/services/services'
import { NotificationTray } from './fakes/scheduler/NotificationTray'
import { DevPanel } from './panel/DevPanel'
import { SystemSheet } from './panel/SystemSheet'

export function PreviewRoot({ services }: Readonly<{ services: Services }>): ReactElement {
    return (
        <>
            <NotificationTray />
            <App services={services} />
            <SystemSheet />
            <DevPanel />
        </>
    )
}
