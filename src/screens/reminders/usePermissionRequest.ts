import type { ActionContext } from '../../actions/context'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'

type PermissionAction = (context: ActionContext) => Promise<void>

/** Returns a function that runs a permission request and then refreshes the permission banner. */
export function usePermissionRequest(): (action: PermissionAction) => Promise<void> {
    const { t } = useLocalization()
    const invalidateQueries = useAppStore((state) => state.invalidateQueries)
    const runAction = useRunAction()

    return async (action) => {
        await runAction(action, t('reminders.permission.failed'))
        // A prompt changes no table and need not background the app, so nothing else reruns queries.
        invalidateQueries()
    }
}
