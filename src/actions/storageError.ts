// SQLite, Android and iOS each word it differently, and none of them passes a code to JavaScript.
const STORAGE_FULL_PATTERN =
    /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|Code=640/i

export function isStorageFullError(error: unknown): boolean {
    return STORAGE_FULL_PATTERN.test(String(error))
}
