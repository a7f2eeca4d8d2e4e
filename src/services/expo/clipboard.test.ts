import { setStringAsync } from 'expo-clipboard'
import { createExpoClipboard } from './clipboard'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))

it('copies plain text', async () => {
    await createExpoClipboard().copyText('hourmark://clock')

    expect(setStringAsync.mock.calls).toEqual([['hourmark://clock']])
})
