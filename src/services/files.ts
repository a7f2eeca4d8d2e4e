export interface PickedFile {
    /** Null if the file's provider does not expose its name. */
    name: string | null
    /** 0 if the file's provider does not know it. */
    byteCount: number
    readBytes(): Promise<Uint8Array>
    /** Deletes the temporary copy that the picker made, if any. It never touches the user's file. */
    release(): void
}

export interface Files {
    /** Creates or replaces a file in the cache directory and returns its URI. */
    writeCacheFile(fileName: string, content: string | Uint8Array): Promise<string>
    /** Deletes the files that the app wrote to the cache directory. */
    clearCache(): Promise<void>
    /** Opens the system's file picker. Null if the user cancels. */
    pickFile(): Promise<PickedFile | null>
}
