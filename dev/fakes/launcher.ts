import { create } from 'zustand'
import type { IncomingLinks } from '../../src/services/incomingLinks'
import type { QuickAction, QuickActions } from '../../src/services/quickActions'

interface LauncherState {
    quickActions: readonly QuickAction[]
    onQuickAction: Parameters<QuickActions['subscribe']>[0] | null
    onLink: ((url: string) => void) | null
}

/** What the phone's home screen knows about the app. The dev panel shows and triggers it. */
export const useLauncherStore = create<LauncherState>(() => ({
    quickActions: [],
    onQuickAction: null,
    onLink: null,
}))

export function createBrowserQuickActions(): QuickActions {
    return {
        publish(quickActions) {
            useLauncherStore.setState({ quickActions })
            return Promise.resolve()
        },
        subscribe(onQuickAction) {
            useLauncherStore.setState({ onQuickAction })
            return () => {
                useLauncherStore.setState({ onQuickAction: null })
            }
        },
    }
}

export function createBrowserIncomingLinks(): IncomingLinks {
    return {
        subscribe(onLink) {
            useLauncherStore.setState({ onLink })
            return () => {
                useLauncherStore.setState({ onLink: null })
            }
        },
    }
}
