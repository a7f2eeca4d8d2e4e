import { MAX_NOTE_LENGTH } from '../../src/domain/limits'
import { getItem } from '../../src/domain/array'
import type { DataSet } from './dataSet'
import { generateRecentWeeks } from './recentWeeks'

const LONG_NAMES = [
    'Northern District Heritage Restoration 2',
    'Grundstücksverkehrsgenehmigungsverfahren',
    '会议 🎨 Café, "quoted" and WWWWWWWWWWWWWW',
]

const LONG_NOTE =
    'Walked through every room, listed the remaining defects and agreed who fixes which by when.\n'
        .repeat(30)
        .slice(0, MAX_NOTE_LENGTH)

/** The recent weeks with names, labels and notes at their length limits. */
export function generateLongContent(nowMs: number): DataSet {
    const dataSet = generateRecentWeeks(nowMs)
    return {
        ...dataSet,
        activities: dataSet.activities?.map((activity, index) => ({
            ...activity,
            name: getItem(LONG_NAMES, index),
        })),
        entries: dataSet.entries?.map((entry) => ({ ...entry, note: entry.note && LONG_NOTE })),
        reminders: dataSet.reminders?.map((reminder, index) => ({
            ...reminder,
            label: getItem(LONG_NAMES, index),
        })),
    }
}
