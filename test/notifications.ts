import { startDeviceSync } from '../src/actions/deviceSync'
import type { Reminder } from '../src/domain/types'
import { buildReminder } from './builders'
import { createTestContext, type TestContext, type TestSetup } from './context'

/** Enabled reminders that together need `triggerCount` weekly triggers. */
export function buildRemindersWithTriggers(triggerCount: number): Reminder[] {
    return Array.from({ length: Math.ceil(triggerCount / 7) }, (_, index) =>
        buildReminder({
            id: `filler-${index}`,
            hour: index,
            weekdays: [0, 1, 2, 3, 4, 5, 6].slice(0, triggerCount - index * 7),
        }),
    )
}

/** A test context on a device that allows notifications. */
export async function createPermittedContext(setup?: TestSetup): Promise<TestContext> {
    const context = await createTestContext(setup)
    context.services.scheduler.permissions.notifications = 'granted'
    return context
}

/** The fakes settle in microtasks, so every queued sync has finished by the next macrotask. */
export function waitForSync(): Promise<void> {
    return new Promise((resolve) => setImmediate(resolve))
}

/** Starts the subscriber as a launch does, and forgets the calls of its first sync. */
export async function startSyncedContext(setup?: TestSetup) {
    const context = await createPermittedContext(setup)
    const onFailure = jest.fn()
    const stopSync = startDeviceSync(context, onFailure)
    await waitForSync()
    const { scheduler } = context.services
    scheduler.calls = []
    return { context, scheduler, onFailure, stopSync }
}

export function listScheduledIds({ services }: TestContext): string[] {
    return services.scheduler.scheduled.map(({ id }) => id)
}

/** The recorded calls that scheduled or canceled something. */
export function listScheduleChanges({ services }: TestContext): string[] {
    return services.scheduler.calls.filter((call) => /^(schedule|cancel) /.test(call))
}

export function failSchedulerCall({ services }: TestContext, failingCall: string): void {
    services.scheduler.onCall = (call) => {
        if (call === failingCall) throw new Error(`${call} failed`)
    }
}
