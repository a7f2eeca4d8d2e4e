import * as Location from 'expo-location'
import { createExpoLocationProvider } from './location'

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    getCurrentPositionAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
}))

const provider = createExpoLocationProvider()

function mockPosition(accuracy) {
    Location.hasServicesEnabledAsync.mockResolvedValue(true)
    Location.getCurrentPositionAsync.mockResolvedValue({
        coords: { latitude: 0, longitude: -73.98931, accuracy },
        timestamp: 1_781_118_000_000,
    })
}

beforeEach(() => jest.clearAllMocks())

it.each(['granted', 'denied', 'undetermined'])(
    'reads the permission %s without a prompt',
    async (status) => {
        Location.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain: true })

        expect(await provider.getPermission()).toBe(status)
        expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled()
    },
)

it('prompts for the foreground permission and returns the answer', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' })

    expect(await provider.requestPermission()).toBe('denied')
    expect(Location.requestForegroundPermissionsAsync.mock.calls).toEqual([[]])
})

it('requests balanced accuracy without the settings dialog', async () => {
    mockPosition(12)

    await provider.getFix()

    expect(Location.getCurrentPositionAsync.mock.calls).toEqual([
        [{ accuracy: 3, mayShowUserSettingsDialog: false }],
    ])
})

it('returns the coordinates, accuracy and time of the fix', async () => {
    mockPosition(12)

    expect(await provider.getFix()).toEqual({
        latitude: 0,
        longitude: -73.98931,
        accuracyM: 12,
        measuredAt: 1_781_118_000_000,
    })
})

it.each([null, 0, -1])('reports the accuracy %s as unknown', async (accuracy) => {
    mockPosition(accuracy)

    expect((await provider.getFix()).accuracyM).toBeNull()
})

it('rejects without requesting a fix when location services are off', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false)

    await expect(provider.getFix()).rejects.toThrow('Location services are off')
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled()
})
