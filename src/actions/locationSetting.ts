import type { ActionContext } from './context'
import { dropPendingFixes } from './locationCapture'
import { updateSettings } from './settings'

/** Turning capture on asks for permission. If that is refused, the setting does not change. */
export async function setLocationEnabled(
    context: ActionContext,
    isEnabled: boolean,
): Promise<{ isDenied: boolean }> {
    if (isEnabled && (await context.services.location.requestPermission()) !== 'granted') {
        return { isDenied: true }
    }
    await updateSettings(context, { locationEnabled: isEnabled })
    if (!isEnabled) dropPendingFixes(context)
    return { isDenied: false }
}
