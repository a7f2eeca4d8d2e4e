import * as ExpoQuickActions from 'expo-quick-actions'
import { Platform } from 'react-native'
import { createExpoQuickActions } from './quickActions'

jest.mock('expo-quick-actions', () => ({
    initial: { id: 'clockOut', title: 'Clock out', params: { nonce: 'launch' } },
    setItems: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
}))

describe('createExpoQuickActions', () => {
    it('passes the icon of the platform and the nonce', async () => {
        await createExpoQuickActions().publish([
            { id: 'resume', title: 'Resume', icon: 'clockIn', nonce: 'abc' },
        ])

        expect(ExpoQuickActions.setItems).toHaveBeenCalledWith([
            {
                id: 'resume',
                title: 'Resume',
                icon: Platform.select({ android: 'shortcut_clock_in', ios: 'symbol:play.fill' }),
                params: { nonce: 'abc' },
            },
        ])
    })

    it('delivers the launch action, then later ones', () => {
        const listener = jest.fn()
        createExpoQuickActions().subscribe(listener)

        jest.mocked(ExpoQuickActions.addListener).mock.lastCall[0]({
            id: 'resume',
            params: { nonce: 'later' },
        })

        expect(listener.mock.calls).toEqual([
            [{ id: 'clockOut', nonce: 'launch' }],
            [{ id: 'resume', nonce: 'later' }],
        ])
    })
})
