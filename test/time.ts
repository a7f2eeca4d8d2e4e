declare const setProcessTimeZone: (timeZone: string) => void

/** Changes the zone for the rest of the current test. Every test starts in America/New_York. */
export function setTimeZone(timeZone: string): void {
    setProcessTimeZone(timeZone)
}

/** Reads `2026-04-30 22:00`, with optional seconds and UTC offset, in the current zone. */
export function parseTime(text: string): number {
    const instantMs = new Date(text.replace(' ', 'T')).getTime()
    if (Number.isNaN(instantMs)) throw new Error(`Invalid time: ${text}`)
    return instantMs
}
