import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import type { Sharing } from '../sharing'

export function createExpoSharing(): Sharing {
    return {
        async shareText(text) {
            await Share.share({ message: text })
        },
        shareFile: ({ uri, mimeType, uti, dialogTitle }) =>
            shareAsync(uri, { mimeType, UTI: uti, dialogTitle }),
    }
}
