import type { Sharing } from '../../src/services/sharing'
import type { BrowserFiles } from './files'
import { openExternalApp, showSystemSheet } from './systemSheet'

export function downloadFile(file: File): void {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(file)
    link.download = file.name
    link.click()
    URL.revokeObjectURL(link.href)
}

export function createBrowserSharing(files: BrowserFiles): Sharing {
    return {
        shareText: (text) =>
            openExternalApp(() => {
                showSystemSheet('Share sheet', text)
            }),
        shareFile: ({ uri }) =>
            openExternalApp(() => {
                downloadFile(files.getCacheFile(uri))
            }),
    }
}
