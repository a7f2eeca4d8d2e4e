import { getItem } from '../../src/domain/array'
import { HOUR_MS, SECOND_MS } from '../../src/domain/duration'
import { createEntry } from '../../src/domain/entry'
import { addDays, getDayStartMs, getLocalDate } from '../../src/domain/localDate'
import type { LocalDate, TimeEntry } from '../../src/domain/types'
import { createActivities } from './activities'
import type { DataSet } from './dataSet'
import { createRandom, type Random } from './random'
import { LOCATION_STAMPS } from './stamps'

export const ENTRIES_PER_DAY = 10

const ACTIVITY_NAMES = ['Studio', 'Client site', 'Support', 'Café shifts', 'Spanish', 'Admin']

const NOTES = [
    'Reviewed the floor plan',
    'Call about the résumé template',
    'Invoices and receipts',
    'Prepared the workshop, ordered materials and answered the open questions',
    'Covered the late shift',
]

function generateDay(date: LocalDate, activityIds: string[], random: Random): TimeEntry[] {
    const entries: TimeEntry[] = []
    let startAt = getDayStartMs(date) + 7 * HOUR_MS + random.nextInteger(0, 3600) * SECOND_MS
    while (entries.length < ENTRIES_PER_DAY) {
        const endAt = startAt + random.nextInteger(20 * 60, 70 * 60) * SECOND_MS
        const isBeforeBreak = entries.length % 3 === 1
        const hasNote = random.nextInteger(1, 3) === 1
        entries.push(
            createEntry(
                {
                    id: random.nextId(),
                    activityId: getItem(activityIds, random.nextInteger(0, activityIds.length - 1)),
                    startAt,
                    endAt,
                    source: 'live',
                    endReason: isBeforeBreak ? 'break' : 'clockOut',
                    note: hasNote ? getItem(NOTES, random.nextInteger(0, NOTES.length - 1)) : null,
                    ...(entries.length === 0 && LOCATION_STAMPS),
                },
                endAt,
            ),
        )
        startAt = endAt + (isBeforeBreak ? random.nextInteger(5 * 60, 30 * 60) * SECOND_MS : 0)
    }
    return entries
}

/** `entryCount` closed entries, ten a day up to yesterday, with their activities, rates and a target. */
export function generateHistory(
    entryCount: number,
    nowMs: number,
    seed = 20_260_610,
): Required<Pick<DataSet, 'activities' | 'entries' | 'payRates' | 'dailyTargets'>> {
    const random = createRandom(seed)
    const activities = createActivities(ACTIVITY_NAMES, random, nowMs)
    const activityIds = activities.map((activity) => activity.id)
    const dayCount = Math.ceil(entryCount / ENTRIES_PER_DAY)
    const effectiveDate = addDays(getLocalDate(nowMs), -dayCount)

    return {
        activities,
        entries: Array.from({ length: dayCount }, (_, dayIndex) =>
            generateDay(addDays(effectiveDate, dayIndex), activityIds, random),
        )
            .flat()
            .slice(0, entryCount),
        payRates: activityIds.slice(0, 3).map((activityId, index) => ({
            activityId,
            effectiveDate,
            hourlyRateMinorUnits: 2400 + index * 1800,
            overtimeThresholdMinutes: 10 * 60,
            overtimeMultiplierPercent: 150,
        })),
        dailyTargets: [{ effectiveDate, targetMinutes: 7.5 * 60 }],
    }
}
