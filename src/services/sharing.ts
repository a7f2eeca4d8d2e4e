export interface SharedFile {
    uri: string
    mimeType: string
    /** The iOS Uniform Type Identifier that matches `mimeType`. */
    uti: string
    dialogTitle: string
}

/** Both calls also resolve when the user cancels the share sheet. */
export interface Sharing {
    shareText(text: string): Promise<void>
    shareFile(file: SharedFile): Promise<void>
}
