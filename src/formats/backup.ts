import { padTwoDigits } from '../domain/duration'
import { getLocalDate } from '../domain/localDate'
import type { Activity, DailyTarget, PayRate, Reminder, Settings, TimeEntry } from '../domain/types'

export const BACKUP_FORMAT = 'hourmark-backup'
export const BACKUP_VERSION = 1
export const BACKUP_MIME_TYPE = 'application/json'

export type BackupReminder = Omit<Reminder, 'scheduledIds'>

/** Everything but the entries, which are written and validated in batches. */
export interface BackupHeader {
    createdAt: number
    settings: Settings
    activities: Activity[]
    reminders: BackupReminder[]
    payRates: PayRate[]
    dailyTargets: DailyTarget[]
}

export interface Backup extends BackupHeader {
    entries: TimeEntry[]
}

/** `hourmark-backup-2026-06-10-150000.json`, in local time. */
export function formatBackupFileName(createdAt: number): string {
    const date = new Date(createdAt)
    const time = [date.getHours(), date.getMinutes(), date.getSeconds()].map(padTwoDigits).join('')
    return `${BACKUP_FORMAT}-${getLocalDate(createdAt)}-${time}.json`
}

// A file is the header, any number of entry batches and the footer, concatenated.

export function formatBackupHeader(header: BackupHeader): string {
    const json = JSON.stringify(
        { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...header },
        (key, value: unknown) => (key === 'scheduledIds' ? undefined : value),
        2,
    )
    return `${json.slice(0, -'\n}'.length)},\n  "entries": [`
}

/** One entry a line. `firstEntryIndex` is the position of `entries[0]` in the whole file. */
export function formatBackupEntries(
    entries: readonly TimeEntry[],
    firstEntryIndex: number,
): string {
    return entries
        .map((entry, index) => (firstEntryIndex + index > 0 ? ',\n' : '\n') + JSON.stringify(entry))
        .join('')
}

export const BACKUP_FOOTER = '\n  ]\n}\n'
