export interface Files {
    /** Creates or replaces a file in the cache directory and returns its URI. */
    writeCacheFile(fileName: string, content: string | Uint8Array): Promise<string>
    /** Deletes the files that the app wrote to the cache directory. */
    clearCache(): Promise<void>
}
