import type { Activity } from './types'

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
