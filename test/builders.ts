import { randomUUID } from 'node:crypto'
import { createActivity } from '../src/domain/activity'
import { createEntry } from '../src/domain/entry'
import type { Activity, PayRate, Reminder, TimeEntry } from '../src/domain/types'
import { parseTime } from './time'

/** The id of the "Work" activity in every test database, and the default activity of each builder. */
export const WORK_ID = '00000000-0000-4000-8000-000000000001'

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
