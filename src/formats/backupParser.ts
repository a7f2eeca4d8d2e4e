import type * as z from 'zod/mini'
import { getItem } from '../domain/array'
import { foldCase } from '../domain/text'
import type { TimeEntry } from '../domain/types'
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup'
import { entrySchema, envelopeSchema, headerSchema } from './backupSchema'

export type BackupSection = Exclude<keyof Backup, 'createdAt'>

/** A value in the file. `itemNumber` counts from 1; null stands for the whole section or item. */
export interface BackupPath {
    section: BackupSection | 'version' | 'createdAt'
    itemNumber: number | null
    field: string | null
}

export type BackupError =
    | { cause: 'empty' | 'foreign' | 'truncated' | 'malformed' | 'newer' }
    | {
          cause: 'invalidValue' | 'duplicate' | 'unknownActivity' | 'secondOpenEntry'
          path: BackupPath
      }

export type ParseBackupResult =
    { status: 'valid'; backup: Backup } | { status: 'invalid'; error: BackupError }

const ENTRIES_PER_BATCH = 1000

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text)
    } catch {
        return undefined
    }
}

function diagnoseSyntaxError(text: string): BackupError {
    const signature = `{"format":"${BACKUP_FORMAT}"`
    const start = text.slice(0, 100).replace(/\s/g, '').slice(0, signature.length)
    if (text.trim() === '') return { cause: 'empty' }
    if (start === '' || !signature.startsWith(start)) return { cause: 'foreign' }
    const hasFooter = text.slice(-100).replace(/\s/g, '').endsWith(']}')
    return { cause: hasFooter ? 'malformed' : 'truncated' }
}

/** `parentKeys` leads to the value that was parsed, if that is not the whole file. */
function describeIssue(error: z.core.$ZodError, parentKeys: PropertyKey[] = []): BackupError {
    const [section, ...keys] = [...parentKeys, ...getItem(error.issues, 0).path]
    const [firstKey] = keys
    return {
        cause: 'invalidValue',
        path: {
            section: section as BackupPath['section'],
            itemNumber: typeof firstKey === 'number' ? firstKey + 1 : null,
            field: keys.find((key) => typeof key === 'string') ?? null,
        },
    }
}

/** The index of the first item whose key an earlier item has, or -1. Null keys are ignored. */
function findDuplicateIndex<Item>(
    items: readonly Item[],
    getKey: (item: Item) => string | null,
): number {
    const keys = new Set<string>()
    return items.findIndex((item) => {
        const key = getKey(item)
        if (key === null) return false
        if (keys.has(key)) return true
        keys.add(key)
        return false
    })
}

/** Checks the unique keys and the foreign keys of the database. */
function findInconsistency(backup: Backup): BackupError | null {
    const { settings, activities, entries, reminders, payRates, dailyTargets } = backup
    const activityIds = new Set(activities.map((activity) => activity.id))
    const getId = (item: { id: string }): string => item.id
    const lacksActivity = (item: { activityId: string }): boolean =>
        !activityIds.has(item.activityId)

    if (settings.lastActivityId !== null && !activityIds.has(settings.lastActivityId)) {
        return {
            cause: 'unknownActivity',
            path: { section: 'settings', itemNumber: null, field: null },
        }
    }

    const checks = [
        ['duplicate', 'activities', findDuplicateIndex(activities, getId)],
        ['duplicate', 'activities', findDuplicateIndex(activities, ({ name }) => foldCase(name))],
        ['duplicate', 'entries', findDuplicateIndex(entries, getId)],
        ['duplicate', 'reminders', findDuplicateIndex(reminders, getId)],
        [
            'duplicate',
            'payRates',
            findDuplicateIndex(payRates, (rate) => rate.effectiveDate + rate.activityId),
        ],
        [
            'duplicate',
            'dailyTargets',
            findDuplicateIndex(dailyTargets, (target) => target.effectiveDate),
        ],
        ['unknownActivity', 'entries', entries.findIndex(lacksActivity)],
        ['unknownActivity', 'payRates', payRates.findIndex(lacksActivity)],
        [
            'secondOpenEntry',
            'entries',
            findDuplicateIndex(entries, ({ status }) => (status === 'open' ? status : null)),
        ],
    ] as const
    for (const [cause, section, index] of checks) {
        if (index !== -1) return { cause, path: { section, itemNumber: index + 1, field: null } }
    }
    return null
}

function createInvalidResult(error: BackupError): ParseBackupResult {
    return { status: 'invalid', error }
}

/** Validates all of `text`. Awaits `onProgress` (0 to 1) between batches of entries. */
export async function parseBackup(
    text: string,
    onProgress: (fraction: number) => Promise<void>,
): Promise<ParseBackupResult> {
    const json = parseJson(text)
    if (json === undefined) return createInvalidResult(diagnoseSyntaxError(text))

    const envelope = envelopeSchema.safeParse(json)
    if (!envelope.success) return createInvalidResult({ cause: 'foreign' })
    const { version } = envelope.data
    if (typeof version === 'number' && version > BACKUP_VERSION)
        return createInvalidResult({ cause: 'newer' })
    if (version !== BACKUP_VERSION) {
        return createInvalidResult({
            cause: 'invalidValue',
            path: { section: 'version', itemNumber: null, field: null },
        })
    }

    const header = headerSchema.safeParse(json)
    if (!header.success) return createInvalidResult(describeIssue(header.error))

    for (const [index, value] of header.data.entries.entries()) {
        if (index > 0 && index % ENTRIES_PER_BATCH === 0) {
            await onProgress(index / header.data.entries.length)
        }
        const entry = entrySchema.safeParse(value)
        if (!entry.success)
            return createInvalidResult(describeIssue(entry.error, ['entries', index]))
    }

    // The validated originals are kept: zod's copies would double the memory of a large file.
    const backup = { ...header.data, entries: header.data.entries as TimeEntry[] }
    const inconsistency = findInconsistency(backup)
    return inconsistency === null ? { status: 'valid', backup } : createInvalidResult(inconsistency)
}
