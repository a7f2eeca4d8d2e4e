import { randomUUID } from 'node:crypto'
import { WORK_ID } from '../dev/demoData/dataSet'
import { createActivity } from '../src/domain/activity'
import { createEntry } from '../src/domain/entry'
import type { Activity, PayRate, Reminder, TimeEntry, TimeRange } from '../src/domain/types'
import { parseTime } from './time'

/** The id of the "Work" activity in every test database, and the default activity of each builder. */
export { WORK_ID }

const TODAY = '2026-06-10'

/** `end: null` builds the open entry. */
export function buildEntry({
    start,
    end,
    ...fields
}: { start: string; end: string | null } & Partial<TimeEntry>): TimeEntry {
    const startAt = parseTime(start)
    const endAt = end === null ? null : parseTime(end)
    return createEntry(
        { id: randomUUID(), activityId: WORK_ID, source: 'live', startAt, endAt, ...fields },
        startAt,
    )
}

export function buildActivity(fields: Partial<Activity> & Pick<Activity, 'name'>): Activity {
    const activity = createActivity(
        { id: randomUUID(), name: fields.name, color: '#5B7BE0' },
        Date.UTC(2030, 0, 1),
    )
    return { ...activity, ...fields }
}

export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
    return {
        id: randomUUID(),
        label: 'Start of day',
        kind: 'clockIn',
        hour: 8,
        minute: 30,
        weekdays: [1, 2, 3, 4, 5],
        delivery: 'notification',
        enabled: true,
        scheduledIds: [],
        ...fields,
    }
}

export function buildPayRate(
    fields: Partial<PayRate> & Pick<PayRate, 'hourlyRateMinorUnits'>,
): PayRate {
    return {
        activityId: WORK_ID,
        effectiveDate: '2020-01-01',
        overtimeThresholdMinutes: null,
        overtimeMultiplierPercent: null,
        ...fields,
    }
}

/** `time` on the default date of a test context, 2026-06-10. */
export function getTodayInstant(time: string): number {
    return parseTime(`${TODAY} ${time}`)
}

export function buildTodayEntry(
    start: string,
    end: string | null,
    fields: Partial<TimeEntry> = {},
): TimeEntry {
    return buildEntry({ start: `${TODAY} ${start}`, end: end && `${TODAY} ${end}`, ...fields })
}

export function buildRange(start: string, end: string): TimeRange {
    return { startAt: parseTime(start), endAt: parseTime(end) }
}

export function buildTodayRange(start: string, end: string): TimeRange {
    return { startAt: getTodayInstant(start), endAt: getTodayInstant(end) }
}

/** 12.00 an hour, and 1.5 times that after 40 hours a week. */
export const OVERTIME_RATE = buildPayRate({
    hourlyRateMinorUnits: 1200,
    overtimeThresholdMinutes: 2400,
    overtimeMultiplierPercent: 150,
})
