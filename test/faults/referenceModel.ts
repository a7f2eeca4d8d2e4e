// The rules of clocking over a plain array. It shares no code with the app.

const HOUR_MS = 3_600_000
const MAX_BREAK_MS = 8 * HOUR_MS

export interface ModelEntry {
    activityId: string
    startAt: number
    endAt: number | null
    endReason: 'clockOut' | 'break' | null
    source: 'live' | 'manual'
}

export class ReferenceModel {
    entries: ModelEntry[] = []
    private lastChangeAt: number | null = null

    constructor(public nowMs: number) {}

    private getOpenEntry() {
        return this.entries.find((entry) => entry.endAt === null)
    }

    private getEndAt(entry: ModelEntry) {
        return entry.endAt ?? Math.max(entry.startAt, this.nowMs)
    }

    private getBreakEntry() {
        const latestEntry = this.entries.reduce<ModelEntry | undefined>(
            (latest, entry) =>
                latest && (latest.startAt - entry.startAt || latest.endAt - entry.endAt) > 0
                    ? latest
                    : entry,
            undefined,
        )
        return latestEntry?.endReason === 'break' && this.nowMs - latestEntry.endAt <= MAX_BREAK_MS
            ? latestEntry
            : undefined
    }

    private closeEntry(entry: ModelEntry, endReason: ModelEntry['endReason']) {
        Object.assign(entry, { endAt: this.getEndAt(entry), endReason })
    }

    private openEntry(activityId: string) {
        this.entries.push({
            activityId,
            startAt: this.nowMs,
            endAt: null,
            endReason: null,
            source: 'live',
        })
    }

    private clockIn(activityId: string) {
        const isInManualEntry = this.entries.some(
            (entry) =>
                entry.source === 'manual' &&
                entry.startAt <= this.nowMs &&
                this.nowMs < entry.endAt,
        )
        if (this.getOpenEntry() || isInManualEntry) return false
        const breakEntry = this.getBreakEntry()
        if (breakEntry && this.nowMs < breakEntry.endAt) breakEntry.endReason = 'clockOut'
        this.openEntry(activityId)
        return true
    }

    private applyCommand(kind: string, activityId: string) {
        if (kind === 'clockIn') return this.clockIn(activityId)

        const openEntry = this.getOpenEntry()
        if (!openEntry) {
            const breakEntry = kind === 'clockOut' ? this.getBreakEntry() : undefined
            if (breakEntry) breakEntry.endReason = 'clockOut'
            return breakEntry !== undefined
        }
        if (kind === 'switchActivity' && openEntry.activityId === activityId) return false
        this.closeEntry(openEntry, kind === 'startBreak' ? 'break' : 'clockOut')
        if (kind === 'switchActivity') this.openEntry(activityId)
        return true
    }

    /** Time moves in whole minutes, so a double tap is a second command at the same instant. */
    runCommand(kind: string, activityId: string) {
        if (this.lastChangeAt !== this.nowMs && this.applyCommand(kind, activityId))
            this.lastChangeAt = this.nowMs
    }

    addManualEntry(activityId: string, startAt: number, endAt: number) {
        const isOverlapping = this.entries.some(
            (entry) =>
                entry.endAt !== entry.startAt &&
                entry.startAt < endAt &&
                startAt < this.getEndAt(entry),
        )
        if (!isOverlapping)
            this.entries.push({
                activityId,
                startAt,
                endAt,
                endReason: 'clockOut',
                source: 'manual',
            })
    }

    getTotalMs(startAt: number, endAt: number) {
        return this.entries.reduce(
            (sum, entry) =>
                sum +
                Math.max(
                    0,
                    Math.min(this.getEndAt(entry), endAt) - Math.max(entry.startAt, startAt),
                ),
            0,
        )
    }
}
