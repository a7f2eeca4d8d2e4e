import { create } from 'zustand'
import { useDeviceStore } from './deviceStore'

/** What the phone would show in another app: a share sheet, a map or the system settings. */
interface SystemSheet {
    title: string
    text: string
}

export const useSystemSheetStore = create<{ sheet: SystemSheet | null }>(() => ({ sheet: null }))

export function showSystemSheet(title: string, text: string): void {
    useSystemSheetStore.setState({ sheet: { title, text } })
}

/** Runs `open`, or rejects when the dev panel has made external apps unavailable. */
export function openExternalApp(open: () => void): Promise<void> {
    if (useDeviceStore.getState().externalApps === 'unavailable') {
        return Promise.reject(new Error('externalApps is unavailable'))
    }
    open()
    return Promise.resolve()
}
