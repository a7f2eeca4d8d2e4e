import type { Activity } from '../domain/types'
import { useAppStore } from './appStore'

/** Undefined between the commit that creates an activity and the store's next snapshot. */
export function useActivity(activityId: string): Activity | undefined {
    return useAppStore((state) => state.activities.find(({ id }) => id === activityId))
}
