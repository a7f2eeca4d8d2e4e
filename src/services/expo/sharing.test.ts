import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { createExpoSharing } from './sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

it('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' })

    await createExpoSharing().shareText('First line\nSecond line')

    expect(share.mock.calls).toEqual([[{ message: 'First line\nSecond line' }]])
})

it('shares a file with its MIME type, UTI and dialog title', async () => {
    await createExpoSharing().shareFile({
        uri: 'file:///cache/backup.json',
        mimeType: 'application/json',
        uti: 'public.json',
        dialogTitle: 'Save backup',
    })

    expect(shareAsync.mock.calls).toEqual([
        [
            'file:///cache/backup.json',
            { mimeType: 'application/json', UTI: 'public.json', dialogTitle: 'Save backup' },
        ],
    ])
})
