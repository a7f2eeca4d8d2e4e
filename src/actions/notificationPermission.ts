import type { SchedulerPermissions } from '../services/scheduler'
import type { ActionContext } from './context'
import { syncDevice } from './deviceSync'

export function loadSchedulerPermissions({
    services,
}: ActionContext): Promise<SchedulerPermissions> {
    return services.scheduler.getPermissions()
}

/** Prompts only if the system still allows it. The sync follows because a prompt need not background the app. */
export async function requestNotificationPermission(context: ActionContext): Promise<void> {
    const { notifications } = await loadSchedulerPermissions(context)
    if (notifications !== 'undetermined') return
    await context.services.scheduler.requestNotificationPermission()
    await syncDevice(context)
}

export async function requestExactAlarmPermission(context: ActionContext): Promise<void> {
    await context.services.scheduler.requestExactAlarmPermission()
    await syncDevice(context)
}
