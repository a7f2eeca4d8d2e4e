import { shortenText } from '../../domain/text'

const MAX_EXCERPT_LENGTH = 80

/** A value from the file, as one short line. */
export function formatExcerpt(value: string): string {
    return shortenText(
        value.slice(0, 2 * MAX_EXCERPT_LENGTH).replace(/\s+/g, ' '),
        MAX_EXCERPT_LENGTH,
    )
}
