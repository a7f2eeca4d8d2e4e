import { reloadAppAsync } from 'expo'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { AppState } from 'react-native'
import { createExpoLifecycle } from './lifecycle'

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }))
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }))

beforeEach(() => jest.clearAllMocks())

it('holds the splash screen from its creation', () => {
    createExpoLifecycle()

    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1)
    expect(hide).not.toHaveBeenCalled()
})

it('hides the splash screen', () => {
    createExpoLifecycle().hideSplashScreen()

    expect(hide.mock.calls).toEqual([[]])
})

it('reloads the JavaScript runtime', async () => {
    await createExpoLifecycle().reload()

    expect(reloadAppAsync.mock.calls).toEqual([[]])
})

it.each([
    ['active', 'foreground'],
    ['inactive', 'background'],
    ['background', 'background'],
])('reports the app state %s as %s', (appState, expectedState) => {
    const listener = jest.fn()
    createExpoLifecycle().subscribe(listener)
    const [, emitChange] = AppState.addEventListener.mock.calls.find(([type]) => type === 'change')

    emitChange(appState)

    expect(listener.mock.calls).toEqual([[expectedState]])
})

it('removes its app state listener on unsubscribe', () => {
    const unsubscribe = createExpoLifecycle().subscribe(jest.fn())

    unsubscribe()

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1)
})
