/** A calendar day in the device's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string

export interface TimeOfDay {
    hour: number
    minute: number
}

/** A half-open interval of epoch milliseconds. */
export interface TimeRange {
    startAt: number
    endAt: number
}

export interface Activity {
    id: string
    name: string
    /** `#RRGGBB` */
    color: string
    archived: boolean
    isIncludedInTarget: boolean
    createdAt: number
}

export const LOCATION_STATUSES = ['off', 'captured', 'denied', 'unavailable'] as const
export type LocationStatus = (typeof LOCATION_STATUSES)[number]

export type EndReason = 'clockOut' | 'break'

export interface TimeEntry {
    id: string
    activityId: string
    startAt: number
    endAt: number | null
    status: 'open' | 'closed'
    source: 'live' | 'manual'
    note: string | null
    isNotePrivate: boolean
    inLat: number | null
    inLng: number | null
    inAccuracyM: number | null
    outLat: number | null
    outLng: number | null
    outAccuracyM: number | null
    /** The result of the capture at clock-in. */
    locationStatus: LocationStatus
    /** The result of the capture at clock-out; `off` while the entry is open. */
    outLocationStatus: LocationStatus
    /** The UTC offset at `startAt`, east positive. */
    tzOffsetMin: number
    isTimeEdited: boolean
    /** Null while the entry is open. */
    endReason: EndReason | null
    createdAt: number
    updatedAt: number
}

/** A null `endAt` stands for the open entry. */
export type EntryTimes = Pick<TimeEntry, 'startAt' | 'endAt'>

/** The columns that totals need. They are read from a covering index. */
export type EntrySpan = Pick<TimeEntry, 'activityId' | 'startAt' | 'endAt' | 'endReason'>

export const REMINDER_KINDS = ['clockIn', 'clockOut'] as const
export type ReminderKind = (typeof REMINDER_KINDS)[number]

export const REMINDER_DELIVERIES = ['notification', 'alarm'] as const
export type ReminderDelivery = (typeof REMINDER_DELIVERIES)[number]

export interface Reminder {
    id: string
    label: string
    kind: ReminderKind
    hour: number
    minute: number
    /** 0 is Sunday. Never empty. */
    weekdays: number[]
    delivery: ReminderDelivery
    enabled: boolean
    scheduledIds: string[]
}

export interface PayRate {
    activityId: string
    effectiveDate: LocalDate
    /** 0 ends an earlier rate. */
    hourlyRateMinorUnits: number
    /** Per week. Null, together with the multiplier, when there is no overtime. */
    overtimeThresholdMinutes: number | null
    overtimeMultiplierPercent: number | null
}

export interface DailyTarget {
    effectiveDate: LocalDate
    /** 0 ends an earlier target. */
    targetMinutes: number
}

export const ROUNDING_OPTIONS = [0, 5, 6, 15] as const
export type RoundingMin = (typeof ROUNDING_OPTIONS)[number]

export const LANGUAGES = ['en', 'de'] as const
export type Language = (typeof LANGUAGES)[number]

export type WeekStart = 'mon' | 'sun'
export type ThemeMode = 'system' | 'light' | 'dark'

export interface Settings {
    locationEnabled: boolean
    weekStart: WeekStart
    biweeklyAnchor: LocalDate
    roundingMin: RoundingMin
    /** Null follows the device. */
    use24h: boolean | null
    lastActivityId: string | null
    startingBalanceMinutes: number
    /** ISO 4217. Stored once, so that a change of region does not relabel amounts. */
    currencyCode: string
    exportName: string
    isLocationExported: boolean
    isAmountExported: boolean
    themeMode: ThemeMode
    isSystemPaletteEnabled: boolean
    /** Null follows the device. */
    language: Language | null
    isStatusNotificationEnabled: boolean
    /** Time on the clock before a one-off reminder; null turns it off. */
    shiftReminderMinutes: number | null
    /** Time on a break before a one-off reminder; null turns it off. */
    breakReminderMinutes: number | null
}
