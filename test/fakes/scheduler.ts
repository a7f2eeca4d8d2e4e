import type { Scheduler } from '../../src/services/scheduler'

export type FakeScheduler = Scheduler

export function createFakeScheduler(): FakeScheduler {
    return {}
}
