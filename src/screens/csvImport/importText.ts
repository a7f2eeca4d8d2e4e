import { shortenText } from '../../formats/csv/rowText'
import type { Formatter } from '../../i18n/formatter'

const MAX_EXCERPT_LENGTH = 80

/** A value from the file, as one short line. */
export function formatExcerpt(value: string): string {
    return shortenText(
        value.slice(0, 2 * MAX_EXCERPT_LENGTH).replace(/\s+/g, ' '),
        MAX_EXCERPT_LENGTH,
    )
}

/** The parameters of a plural message whose number can have thousands. */
export function buildCountParameters(
    formatter: Formatter,
    count: number,
): { count: number; formattedCount: string } {
    return { count, formattedCount: formatter.formatNumber(count) }
}
