import { MAX_ACTIVITY_NAME_LENGTH } from './limits'
import { foldCase } from './text'
import type { Activity } from './types'

/** Each has a contrast of at least 3:1 on the light and the dark cards. */
export const ACTIVITY_COLORS = [
    '#219183',
    '#5B7BE0',
    '#C46F14',
    '#C2569B',
    '#5A922E',
    '#8E68D8',
    '#D9534A',
    '#1A8DC0',
    '#9A8200',
    '#A0705A',
    '#6B8290',
    '#E0457B',
] as const

/** The first colour that the fewest of `activities` use. */
export function pickUnusedColor(activities: readonly Pick<Activity, 'color'>[]): string {
    const countUses = (color: string): number =>
        activities.filter((activity) => activity.color === color).length
    return ACTIVITY_COLORS.reduce(
        (rarestColor, color) => (countUses(color) < countUses(rarestColor) ? color : rarestColor),
        ACTIVITY_COLORS[0],
    )
}

export function createActivity(
    fields: Pick<Activity, 'id' | 'name' | 'color'>,
    nowMs: number,
): Activity {
    return { ...fields, archived: false, isIncludedInTarget: true, createdAt: nowMs }
}

/** The last used activity, else the first active one. Null when all are archived. */
export function getDefaultActivity(
    activities: readonly Activity[],
    lastActivityId: string | null,
): Activity | null {
    const activeActivities = activities.filter((activity) => !activity.archived)
    return (
        activeActivities.find((activity) => activity.id === lastActivityId) ??
        activeActivities[0] ??
        null
    )
}

export type ActivityNameError = 'empty' | 'tooLong' | 'duplicate' | 'duplicateOfArchived'

export function normalizeActivityName(text: string): string {
    return text.trim().replace(/\s+/g, ' ')
}

/** `activityId` is the activity that gets the name, or null for a new one. */
export function validateActivityName(
    text: string,
    activityId: string | null,
    activities: readonly Activity[],
): ActivityNameError | null {
    const name = normalizeActivityName(text)
    if (name === '') return 'empty'
    if (name.length > MAX_ACTIVITY_NAME_LENGTH) return 'tooLong'

    const duplicate = activities.find(
        (activity) => activity.id !== activityId && foldCase(activity.name) === foldCase(name),
    )
    if (!duplicate) return null
    return duplicate.archived ? 'duplicateOfArchived' : 'duplicate'
}
