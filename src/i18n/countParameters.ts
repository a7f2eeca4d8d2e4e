import type { Formatter } from './formatter'

/** The parameters of a plural message whose number can have thousands. */
export function buildCountParameters(
    formatter: Formatter,
    count: number,
): { count: number; formattedCount: string } {
    return { count, formattedCount: formatter.formatNumber(count) }
}
