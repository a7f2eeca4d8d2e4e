/** The key under which two texts are equal ignoring case. Upper case also maps ß to SS and ς to Σ. */
export function foldCase(text: string): string {
    return text.normalize('NFC').toLowerCase().toUpperCase()
}

/** The key under which two texts are equal ignoring case and accents. */
export function foldForSearch(text: string): string {
    return (
        foldCase(text)
            .normalize('NFD')
            .replace(/[\u0300-\u036f]/g, '')
            // Unicode has no decomposition for letters with a stroke.
            .replaceAll('Ø', 'O')
            .replaceAll('Ł', 'L')
            .replaceAll('Đ', 'D')
    )
}

/** Never ends in the first half of a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
    if (text.length <= maxLength) return text
    return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
}
