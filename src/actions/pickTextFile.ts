import type { ActionContext } from './context'

export const MAX_FILE_MEGABYTES = 100
const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1_000_000

export type PickTextFileResult =
    | { status: 'canceled' }
    | { status: 'tooLarge' }
    | { status: 'notUtf8' }
    | { status: 'picked'; fileName: string | null; text: string }

interface PickTextFileOptions {
    /** Drops an incomplete last character, for a format whose parser detects truncation itself. */
    allowsTruncation?: boolean
}

/** The text without its byte order mark, or null if `bytes` is not UTF-8 text. */
function decodeUtf8(bytes: Uint8Array, allowsTruncation: boolean): string | null {
    // Hermes has a built-in TextDecoder. With `fatal` it throws instead of inserting U+FFFD.
    const decoder = new TextDecoder('utf-8', { fatal: true })
    try {
        const text = decoder.decode(bytes, { stream: allowsTruncation })
        // UTF-16 without a byte order mark is valid UTF-8 in which every second character is NUL.
        return text.includes('\0') ? null : text
    } catch {
        return null
    }
}

export async function pickTextFile(
    { services }: ActionContext,
    { allowsTruncation = false }: PickTextFileOptions = {},
): Promise<PickTextFileResult> {
    const file = await services.files.pickFile()
    if (file === null) return { status: 'canceled' }

    try {
        if (file.byteCount > MAX_FILE_BYTE_COUNT) return { status: 'tooLarge' }
        const bytes = await file.readBytes()
        // A provider that does not know the size reports 0.
        if (bytes.byteLength > MAX_FILE_BYTE_COUNT) return { status: 'tooLarge' }

        const text = decodeUtf8(bytes, allowsTruncation)
        if (text === null) return { status: 'notUtf8' }
        return { status: 'picked', fileName: file.name, text }
    } finally {
        file.release()
    }
}
