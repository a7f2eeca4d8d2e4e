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
