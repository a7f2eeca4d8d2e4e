import { openSettings, openURL } from 'expo-linking'
import { Platform } from 'react-native'
import { createExpoLinks } from './links'

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }))

const POSITION = { latitude: 40.74171, longitude: -73.98931, label: 'R&D #2' }

beforeEach(() => jest.resetAllMocks())

it('opens the map link of the platform, with the label as text', async () => {
    await createExpoLinks().openMap(POSITION)

    expect(openURL).toHaveBeenCalledWith(
        Platform.select({
            android: 'geo:40.741710,-73.989310?q=40.741710,-73.989310',
            ios: 'maps://?ll=40.741710,-73.989310&q=R%26D%20%232',
        }),
    )
})

it('writes a coordinate near 0 without an exponent', async () => {
    await createExpoLinks().openMap({ ...POSITION, latitude: 1e-7, longitude: 0 })

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('0.000000,0.000000'))
})

it('rejects when no app handles the map link', async () => {
    openURL.mockRejectedValue(new Error('No Activity found'))

    await expect(createExpoLinks().openMap(POSITION)).rejects.toThrow('No Activity found')
})

it("opens the app's page in the system settings", async () => {
    await createExpoLinks().openSystemSettings()

    expect(openSettings.mock.calls).toEqual([[]])
})
