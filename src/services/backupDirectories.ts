export interface BackupDirectory {
    uri: string
    /** Null if the directory's provider does not expose its name. */
    name: string | null
}

/** Directories outside the app's sandbox, to which access persists across launches. */
export interface BackupDirectories {
    /** Opens the system's directory picker. Null if the user cancels. */
    pickDirectory(): Promise<BackupDirectory | null>
    /** Creates an empty file and returns its URI. If `fileName` is taken, the provider picks another name. */
    createFile(directoryUri: string, fileName: string, mimeType: string): Promise<string>
    writeFile(fileUri: string, content: Uint8Array): Promise<void>
    /** Also resolves if the file no longer exists. */
    deleteFile(fileUri: string): Promise<void>
}
