import { ACTIVITY_COLORS, createActivity } from '../../src/domain/activity'
import { getItem } from '../../src/domain/array'
import type { Activity } from '../../src/domain/types'
import type { Random } from './random'

/** The colors start after the default activity's. */
export function createActivities(names: string[], random: Random, nowMs: number): Activity[] {
    return names.map((name, index) =>
        createActivity(
            { id: random.nextId(), name, color: getItem(ACTIVITY_COLORS, index + 1) },
            nowMs,
        ),
    )
}
