import { setBackgroundColorAsync } from 'expo-system-ui'
import { Platform } from 'react-native'
import { createExpoPaletteProvider } from './palette'

const mockCompose = { isDynamicColorAvailable: true, getMaterialColors: jest.fn() }

jest.mock('@expo/ui/jetpack-compose', () => mockCompose)
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }))

const provider = createExpoPaletteProvider()

beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android')
    mockCompose.getMaterialColors.mockReturnValue({ primary: '#006B5EFF', surface: '#F4FBF8FF' })
})

afterEach(() => jest.restoreAllMocks())

it('requests the wallpaper palette of a scheme', () => {
    provider.getSystemPalette('dark')

    expect(mockCompose.getMaterialColors).toHaveBeenLastCalledWith({ scheme: 'dark' })
})

it('removes the alpha channel', () => {
    expect(provider.getSystemPalette('light')).toEqual({ primary: '#006B5E', surface: '#F4FBF8' })
})

it('has no system palette before Android 12', () => {
    jest.replaceProperty(mockCompose, 'isDynamicColorAvailable', false)

    expect(provider.getSystemPalette('light')).toBeNull()
})

it('has no system palette on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios')

    expect(provider.getSystemPalette('light')).toBeNull()
})

it('sets the root background', () => {
    provider.setRootBackground('#0E1513')

    expect(setBackgroundColorAsync.mock.calls).toEqual([['#0E1513']])
})
