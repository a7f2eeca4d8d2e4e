import * as z from 'zod/mini'
import {
    MAX_ACTIVITY_NAME_LENGTH,
    MAX_EXPORT_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_OVERTIME_MULTIPLIER_PERCENT,
    MAX_OVERTIME_THRESHOLD_MINUTES,
    MAX_REMINDER_LABEL_LENGTH,
    MAX_TARGET_MINUTES,
    MIN_OVERTIME_MULTIPLIER_PERCENT,
} from '../domain/limits'
import { isLocalDate } from '../domain/localDate'
import {
    LANGUAGES,
    LOCATION_STATUSES,
    REMINDER_DELIVERIES,
    REMINDER_KINDS,
    ROUNDING_OPTIONS,
    type TimeEntry,
} from '../domain/types'
import { BACKUP_FORMAT, type BackupHeader } from './backup'

// These rules mirror the database's constraints: whatever the app can store must be valid.

const MIN_INSTANT_MS = Date.UTC(1000, 0, 2)
const MAX_INSTANT_MS = Date.UTC(9999, 11, 30)

function createIntegerSchema(minimum: number, maximum: number): z.ZodMiniType<number> {
    return z.int().check(z.minimum(minimum), z.maximum(maximum))
}

/** Counts as SQLite's `length()` does: in code points, up to the first NUL. */
function isWithinLength(text: string, maxLength: number): boolean {
    if (text.length <= maxLength) return true
    // A code point has at most two code units, so this prefix decides.
    const codePoints = Array.from(text.slice(0, 2 * maxLength + 1)).slice(0, maxLength + 1)
    return codePoints.length <= maxLength || codePoints.includes('\0')
}

function createTextSchema(maxLength: number): z.ZodMiniString<string> {
    return z.string().check(z.refine((text) => isWithinLength(text, maxLength)))
}

const id = z.string().check(z.regex(/^[\w-]{1,64}$/))
const instant = createIntegerSchema(MIN_INSTANT_MS, MAX_INSTANT_MS)
const localDate = z.string().check(z.refine(isLocalDate))
const latitude = z.nullable(z.number().check(z.minimum(-90), z.maximum(90)))
const longitude = z.nullable(z.number().check(z.minimum(-180), z.maximum(180)))
const accuracy = z.nullable(z.number().check(z.positive()))

const activity = z.object({
    id,
    name: createTextSchema(MAX_ACTIVITY_NAME_LENGTH).check(
        z.refine((name) => !isWithinLength(name, 0)),
    ),
    color: z.string().check(z.regex(/^#[\da-f]{6}$/i)),
    archived: z.boolean(),
    isIncludedInTarget: z.boolean(),
    createdAt: instant,
})

const reminder = z.object({
    id,
    label: createTextSchema(MAX_REMINDER_LABEL_LENGTH),
    kind: z.enum(REMINDER_KINDS),
    hour: createIntegerSchema(0, 23),
    minute: createIntegerSchema(0, 59),
    weekdays: z.array(createIntegerSchema(0, 6)).check(
        z.minLength(1),
        z.refine((weekdays) => new Set(weekdays).size === weekdays.length),
    ),
    delivery: z.enum(REMINDER_DELIVERIES),
    enabled: z.boolean(),
})

const payRate = z
    .object({
        activityId: id,
        effectiveDate: localDate,
        hourlyRateMinorUnits: z.int().check(z.nonnegative()),
        overtimeThresholdMinutes: z.nullable(
            createIntegerSchema(1, MAX_OVERTIME_THRESHOLD_MINUTES),
        ),
        overtimeMultiplierPercent: z.nullable(
            createIntegerSchema(MIN_OVERTIME_MULTIPLIER_PERCENT, MAX_OVERTIME_MULTIPLIER_PERCENT),
        ),
    })
    .check(
        z.refine(
            (rate) =>
                (rate.overtimeThresholdMinutes === null) ===
                (rate.overtimeMultiplierPercent === null),
            { path: ['overtimeMultiplierPercent'] },
        ),
    )

const dailyTarget = z.object({
    effectiveDate: localDate,
    targetMinutes: createIntegerSchema(0, MAX_TARGET_MINUTES),
})

const settings = z.object({
    locationEnabled: z.boolean(),
    weekStart: z.enum(['mon', 'sun']),
    biweeklyAnchor: localDate,
    roundingMin: z.literal(ROUNDING_OPTIONS),
    use24h: z.nullable(z.boolean()),
    lastActivityId: z.nullable(id),
    startingBalanceMinutes: z.int(),
    currencyCode: z.string().check(z.regex(/^[A-Z]{3}$/)),
    exportName: createTextSchema(MAX_EXPORT_NAME_LENGTH),
    isLocationExported: z.boolean(),
    isAmountExported: z.boolean(),
    themeMode: z.enum(['system', 'light', 'dark']),
    isSystemPaletteEnabled: z.boolean(),
    language: z.nullable(z.enum(LANGUAGES)),
    isStatusNotificationEnabled: z.boolean(),
    shiftReminderMinutes: z.nullable(createIntegerSchema(1, 1440)),
    breakReminderMinutes: z.nullable(createIntegerSchema(1, 480)),
})

/** The fields that every version of the format has. */
export const envelopeSchema = z.object({
    format: z.literal(BACKUP_FORMAT),
    version: z.optional(z.unknown()),
})

export const headerSchema: z.ZodMiniType<BackupHeader & { entries: unknown[] }> = z.object({
    createdAt: instant,
    settings,
    activities: z.array(activity),
    reminders: z.array(reminder),
    payRates: z.array(payRate),
    dailyTargets: z.array(dailyTarget),
    entries: z.array(z.unknown()),
})

/** The first field of `entry` that contradicts another one. */
function findContradiction(entry: TimeEntry): keyof TimeEntry | null {
    const isOpen = entry.endAt === null
    const hasInFix = entry.inLat !== null && entry.inLng !== null
    const hasOutFix = entry.outLat !== null && entry.outLng !== null
    if (entry.endAt !== null && entry.endAt < entry.startAt) return 'endAt'
    if ((entry.status === 'open') !== isOpen) return 'status'
    if ((entry.endReason === null) !== isOpen) return 'endReason'
    if ((entry.locationStatus === 'captured') !== hasInFix) return 'locationStatus'
    if ((entry.outLocationStatus === 'captured') !== hasOutFix) return 'outLocationStatus'
    return null
}

export const entrySchema: z.ZodMiniType<TimeEntry> = z
    .object({
        id,
        activityId: id,
        startAt: instant,
        endAt: z.nullable(instant),
        status: z.enum(['open', 'closed']),
        source: z.enum(['live', 'manual']),
        note: z.nullable(createTextSchema(MAX_NOTE_LENGTH)),
        isNotePrivate: z.boolean(),
        inLat: latitude,
        inLng: longitude,
        inAccuracyM: accuracy,
        outLat: latitude,
        outLng: longitude,
        outAccuracyM: accuracy,
        locationStatus: z.enum(LOCATION_STATUSES),
        outLocationStatus: z.enum(LOCATION_STATUSES),
        tzOffsetMin: createIntegerSchema(-1440, 1440),
        isTimeEdited: z.boolean(),
        endReason: z.nullable(z.enum(['clockOut', 'break'])),
        createdAt: instant,
        updatedAt: instant,
    })
    .check((payload) => {
        const field = findContradiction(payload.value)
        if (field !== null)
            payload.issues.push({ code: 'custom', path: [field], input: payload.value })
    })
