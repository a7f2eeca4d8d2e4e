import type { SharedFile, Sharing } from '../../src/services/sharing'

export interface FakeSharing extends Sharing {
    sharedTexts: string[]
    sharedFiles: SharedFile[]
}

export function createFakeSharing(): FakeSharing {
    const sharedTexts: string[] = []
    const sharedFiles: SharedFile[] = []
    return {
        sharedTexts,
        sharedFiles,
        shareText(text) {
            sharedTexts.push(text)
            return Promise.resolve()
        },
        shareFile(file) {
            sharedFiles.push(file)
            return Promise.resolve()
        },
    }
}
