import { notificationAsync } from 'expo-haptics'
import { createExpoHaptics } from './haptics'

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(),
}))

it('plays the success pattern', () => {
    notificationAsync.mockResolvedValue(undefined)

    createExpoHaptics().playConfirmation()

    expect(notificationAsync.mock.calls).toEqual([['success']])
})
