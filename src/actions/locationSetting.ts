import type { ActionContext } from './context'
import { dropPendingFixes } from './locationCapture'
import { updateSettings } from './settings'

/** Turning capture on asks for permission. If that is refused, the setting does not change. */
export async function setLocationEnabled(
    context: ActionContext,
    isEnabled: boolean,
): Promise<{ status: 'saved' | 'denied' }> {
    if (isEnabled && (await context.services.location.requestPermission()) !== 'granted') {
        return { status: 'denied' }
    }
    await updateSettings(context, { locationEnabled: isEnabled })
    if (!isEnabled) dropPendingFixes(context)
    return { status: 'saved' }
}
