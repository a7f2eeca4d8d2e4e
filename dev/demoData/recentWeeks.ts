import { getItem } from '../../src/domain/array'
import { MINUTE_MS } from '../../src/domain/duration'
import { createEntry } from '../../src/domain/entry'
import { addDays, getDayStartMs, getLocalDate, getWeekday } from '../../src/domain/localDate'
import type { LocalDate, Reminder, TimeEntry } from '../../src/domain/types'
import { createActivities } from './activities'
import { WORK_ID, type DataSet } from './dataSet'
import { createRandom, type Random } from './random'
import { LOCATION_STAMPS } from './stamps'

const DAY_COUNT = 42

/** The activity index, start minute, end minute and other fields of an entry. */
type Slot = [number, number, number, Partial<TimeEntry>?]

const [WORK, STUDIO, CLIENT_SITE, SPANISH] = [0, 1, 2, 3]

const BREAK = { endReason: 'break' } as const

/** Index 0 is Sunday. Minutes count from midnight. */
const WEEK_SCHEDULE: Slot[][] = [
    [],
    [
        [WORK, 510, 735, { ...BREAK, ...LOCATION_STAMPS }],
        [WORK, 775, 1040, { note: 'Sprint planning and estimates' }],
        [SPANISH, 1170, 1230, { source: 'manual' }],
    ],
    [
        [
            CLIENT_SITE,
            480,
            720,
            { ...BREAK, ...LOCATION_STAMPS, note: 'Measured the second floor' },
        ],
        [CLIENT_SITE, 760, 900],
        [STUDIO, 945, 1060, { note: 'Ask about the day rate', isNotePrivate: true }],
    ],
    [
        [STUDIO, 510, 720, { ...BREAK, ...LOCATION_STAMPS, note: 'Logo drafts, second round' }],
        [WORK, 755, 870],
        [WORK, 900, 1060],
    ],
    [
        [WORK, 525, 750, BREAK],
        [STUDIO, 790, 1050, { note: 'Print proofs approved' }],
        [SPANISH, 1170, 1245],
    ],
    [
        [WORK, 510, 720, { ...BREAK, ...LOCATION_STAMPS }],
        [CLIENT_SITE, 765, 1000, { note: 'Handover walk-through' }],
    ],
    [[SPANISH, 600, 690, { note: 'Conversation class' }]],
]

const WEEKDAY_REMINDER = { weekdays: [1, 2, 3, 4, 5], enabled: true, scheduledIds: [] }

const REMINDERS: Omit<Reminder, 'id'>[] = [
    {
        ...WEEKDAY_REMINDER,
        label: 'Start of day',
        kind: 'clockIn',
        hour: 8,
        minute: 25,
        delivery: 'alarm',
    },
    {
        ...WEEKDAY_REMINDER,
        label: 'Wrap up',
        kind: 'clockOut',
        hour: 17,
        minute: 15,
        delivery: 'notification',
    },
    {
        ...WEEKDAY_REMINDER,
        label: 'Spanish class',
        kind: 'clockIn',
        hour: 10,
        minute: 0,
        delivery: 'notification',
        weekdays: [6],
        enabled: false,
    },
]

function generateDay(date: LocalDate, activityIds: string[], random: Random): TimeEntry[] {
    const toInstant = (minute: number): number =>
        getDayStartMs(date) + (minute + random.nextInteger(-9, 9)) * MINUTE_MS

    return getItem(WEEK_SCHEDULE, getWeekday(date)).map(
        ([activityIndex, startMinute, endMinute, fields]) => {
            const startAt = toInstant(startMinute)
            const endAt = toInstant(endMinute)
            const activityId = getItem(activityIds, activityIndex)
            return createEntry(
                { id: random.nextId(), activityId, startAt, endAt, source: 'live', ...fields },
                endAt,
            )
        },
    )
}

/** Six weeks of a part-time employee who also freelances and studies. The user is clocked out. */
export function generateRecentWeeks(nowMs: number): DataSet {
    const random = createRandom(20_260_429)
    const activities = createActivities(['Studio', 'Client site', 'Spanish'], random, nowMs).map(
        (activity) => ({ ...activity, isIncludedInTarget: activity.name !== 'Spanish' }),
    )
    const activityIds = [WORK_ID, ...activities.map((activity) => activity.id)]
    const effectiveDate = addDays(getLocalDate(nowMs), -DAY_COUNT)
    const entries = Array.from({ length: DAY_COUNT + 1 }, (_, dayIndex) =>
        generateDay(addDays(effectiveDate, dayIndex), activityIds, random),
    )
        .flat()
        .filter((entry) => entry.endAt !== null && entry.endAt <= nowMs)

    return {
        activities,
        entries: entries.map((entry) =>
            entry === entries.at(-1) ? { ...entry, endReason: 'clockOut' } : entry,
        ),
        reminders: REMINDERS.map((reminder) => ({ ...reminder, id: random.nextId() })),
        payRates: [2800, 6500, 8000].map((hourlyRateMinorUnits, activityIndex) => ({
            activityId: getItem(activityIds, activityIndex),
            effectiveDate,
            hourlyRateMinorUnits,
            overtimeThresholdMinutes: activityIndex === WORK ? 20 * 60 : null,
            overtimeMultiplierPercent: activityIndex === WORK ? 150 : null,
        })),
        dailyTargets: [{ effectiveDate, targetMinutes: 8 * 60 }],
    }
}
