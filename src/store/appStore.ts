import { createContext, use } from 'react'
import { createStore, useStore, type StoreApi } from 'zustand'
import type { ActionContext } from '../actions/context'
import type { Snapshot } from '../actions/snapshot'
import { getLocalDate } from '../domain/localDate'
import type { PeriodChoice } from '../domain/periodChoice'
import type { LocalDate } from '../domain/types'
import type { DeviceLocale } from '../services/locale'
import type { ClockPrompt } from './clockPrompt'

export interface Toast {
    message: string
    action?: { label: string; onPress: () => void }
}

export interface AppState extends Snapshot {
    context: ActionContext
    /** Increases whenever queries must run again: after a commit, on foreground and at midnight. */
    revision: number
    today: LocalDate
    deviceLocale: DeviceLocale
    /** The number of running actions and of forms with unsaved input. */
    reloadBlockerCount: number
    openDialogCount: number
    toast: Toast | null
    /** The height of the focused screen's tab bar, footer and FAB, which the toast stays above. */
    bottomBarHeight: number
    periodChoice: PeriodChoice
    clockPrompt: ClockPrompt | null
    /** Each of these two returns the function that undoes it. */
    postponeReload: () => () => void
    registerDialog: () => () => void
    invalidateQueries: () => void
    setBottomBarHeight: (height: number) => void
    showToast: (toast: Toast) => void
    hideToast: () => void
    choosePeriod: (choice: PeriodChoice) => void
    setClockPrompt: (prompt: ClockPrompt | null) => void
}

export type AppStore = StoreApi<AppState>

/** Returns the function that decrements the count again. */
function incrementCount(
    set: AppStore['setState'],
    name: 'reloadBlockerCount' | 'openDialogCount',
): () => void {
    set((state) => ({ [name]: state[name] + 1 }))
    return () => {
        set((state) => ({ [name]: state[name] - 1 }))
    }
}

export function createAppStore(context: ActionContext, snapshot: Snapshot): AppStore {
    return createStore<AppState>((set) => ({
        ...snapshot,
        context,
        revision: 0,
        today: getLocalDate(context.services.getNowMs()),
        deviceLocale: context.services.locale.getLocale(),
        reloadBlockerCount: 0,
        openDialogCount: 0,
        toast: null,
        bottomBarHeight: 0,
        periodChoice: { kind: 'weekly', date: null },
        clockPrompt: null,
        postponeReload: () => incrementCount(set, 'reloadBlockerCount'),
        registerDialog: () => incrementCount(set, 'openDialogCount'),
        invalidateQueries: () => {
            set((state) => ({ revision: state.revision + 1 }))
        },
        setBottomBarHeight: (bottomBarHeight) => {
            set({ bottomBarHeight })
        },
        showToast: (toast) => {
            set({ toast })
        },
        hideToast: () => {
            set({ toast: null })
        },
        choosePeriod: (periodChoice) => {
            set({ periodChoice })
        },
        setClockPrompt: (clockPrompt) => {
            set({ clockPrompt })
        },
    }))
}

export const AppStoreContext = createContext<AppStore | null>(null)

/** For reading the latest state in an event handler, without subscribing to it. */
export function useAppStoreApi(): AppStore {
    const store = use(AppStoreContext)
    if (store === null) throw new Error('AppStoreContext has no provider')
    return store
}

export function useAppStore<Value>(selector: (state: AppState) => Value): Value {
    return useStore(useAppStoreApi(), selector)
}

export function useActionContext(): ActionContext {
    return useAppStore((state) => state.context)
}
