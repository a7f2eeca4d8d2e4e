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

/** The first color that the fewest of `activities` use. */
export function pickLeastUsedColor(activities: readonly Pick<Activity, 'color'>[]): string {
    const countUses = (color: string): number =>
        activities.filter((activity) => activity.color === color).length
    return ACTIVITY_COLORS.reduce(
        (leastUsedColor, color) =>
            countUses(color) < countUses(leastUsedColor) ? color : leastUsedColor,
        ACTIVITY_COLORS[0],
    )
}

export function createActivity(
    fields: Pick<Activity, 'id' | 'name' | 'color'> & Partial<Pick<Activity, 'isIncludedInTarget'>>,
    nowMs: number,
): Activity {
    return { isIncludedInTarget: true, ...fields, archived: false, createdAt: nowMs }
}

export function listActiveActivities(activities: readonly Activity[]): Activity[] {
    return activities.filter((activity) => !activity.archived)
}

/** The last used activity, else the first active one. Null when all are archived. */
export function getDefaultActivity(
    activities: readonly Activity[],
    lastActivityId: string | null,
): Activity | null {
    const activeActivities = listActiveActivities(activities)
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

/** An archived activity is offered only to the entry that already has it. */
export function listSelectableActivities(
    activities: readonly Activity[],
    currentActivityId: string,
): Activity[] {
    return activities.filter(({ id, archived }) => !archived || id === currentActivityId)
}

/** The returned function throws for an id that is not in `activities`. */
export function createActivityNameLookup(
    activities: readonly Activity[],
): (activityId: string) => string {
    const nameById = new Map(activities.map(({ id, name }) => [id, name]))
    return (activityId) => {
        const name = nameById.get(activityId)
        if (name === undefined) throw new RangeError(`No activity has activityId ${activityId}`)
        return name
    }
}
