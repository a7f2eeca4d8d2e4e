import { registerRootComponent } from 'expo'
import './preview.css'
import { useDeviceStore, type DeviceState } from './fakes/deviceStore'
import { simulateAppSwitch } from './fakes/lifecycle'
import './panel/panel.css'
import { PreviewRoot } from './PreviewRoot'
import { createPreviewServices } from './previewServices'

/** What end-to-end tests can call in the page. */
interface PreviewHandle {
    setDevice(changes: Partial<DeviceState>): void
    simulateAppSwitch(): void
}

declare global {
    var hourmarkPreview: PreviewHandle
}

globalThis.hourmarkPreview = {
    setDevice(changes) {
        useDeviceStore.setState(changes)
    },
    simulateAppSwitch,
}

const services = createPreviewServices()

registerRootComponent(() => <PreviewRoot services={services} />)
