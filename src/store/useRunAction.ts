import type { ActionContext } from '../actions/context'
import { isStorageFullError } from '../actions/storageError'
import { useLocalization } from '../context/localization'
import { useActionContext, useAppStore } from './appStore'

export type ActionOutcome<Result> =
    { isSuccess: true; result: Result } | { isSuccess: false; result?: undefined }

export type RunAction = <Result>(
    action: (context: ActionContext) => Promise<Result>,
    failureMessage?: string,
) => Promise<ActionOutcome<Result>>

/** Returns a function that runs an action and never rejects: a failure becomes a toast. */
export function useRunAction(): RunAction {
    const { t } = useLocalization()
    const context = useActionContext()
    const postponeReload = useAppStore((state) => state.postponeReload)
    const showToast = useAppStore((state) => state.showToast)

    return (action, failureMessage) => {
        const allowReload = postponeReload()
        return action(context)
            .finally(allowReload)
            .then(
                (result) => ({ isSuccess: true, result }),
                (error: unknown) => {
                    const message = isStorageFullError(error)
                        ? t('common.storageFull')
                        : (failureMessage ?? t('common.saveFailed'))
                    showToast({ message })
                    return { isSuccess: false }
                },
            )
    }
}
