import type { ActionContext } from '../../actions/context'
import { requestNotificationPermission } from '../../actions/notificationPermission'
import type { ReminderWriteResult } from '../../actions/reminders'
import { useLocalization } from '../../context/localization'
import { useAppStore } from '../../store/appStore'
import { useRunAction } from '../../store/useRunAction'
import { usePermissionRequest } from './usePermissionRequest'

type WriteAlert = (
    action: (context: ActionContext) => Promise<ReminderWriteResult>,
    options: { isEnabling: boolean },
) => Promise<void>

/** Returns a function that turns a reminder or alert on or off. Turning one on asks for permission. */
export function useAlertWrite(): WriteAlert {
    const { t } = useLocalization()
    const showToast = useAppStore((state) => state.showToast)
    const runAction = useRunAction()
    const requestPermission = usePermissionRequest()

    return async (action, { isEnabling }) => {
        const { result } = await runAction(action)
        if (result?.status === 'limitExceeded') {
            showToast({ message: t('reminders.limitExceeded', { ...result }) })
        }
        if (result?.status === 'saved' && isEnabling) {
            await requestPermission(requestNotificationPermission)
        }
    }
}
