import { runClockCommand, type ClockCommand } from '../actions/clockCommand'
import type { ClockResult } from '../actions/clockResult'
import { useLocalization } from '../context/localization'
import { useAppStoreApi } from './appStore'
import { createClockToast } from './clockToast'
import { useRunAction } from './useRunAction'

/**
 * Returns a function that runs a command and tells the user its outcome. It never rejects: the result is
 * undefined after a failed write. Only an `invalidTime` result is left for the caller to show.
 */
export function useClockCommand(): (command: ClockCommand) => Promise<ClockResult | undefined> {
    const localization = useLocalization()
    const store = useAppStoreApi()
    const runAction = useRunAction()

    function showResult(result: ClockResult): void {
        const { context, activities, showToast, setClockPrompt } = store.getState()
        if (result.kind === 'changed') {
            context.services.haptics.playConfirmation()
            setClockPrompt(null)
            showToast(
                createClockToast(result, activities, localization, context.services.getNowMs()),
            )
        } else if (result.kind === 'overlapsFutureEntry') {
            setClockPrompt({
                kind: 'futureEntry',
                entry: result.entry,
                activityId: result.activityId,
            })
        } else if (result.kind === 'refused' && result.reason !== 'doubleTap') {
            setClockPrompt(null)
            showToast({ message: localization.t(`clock.refused.${result.reason}`) })
        }
    }

    return async (command) => {
        const { result } = await runAction((context) => runClockCommand(context, command))
        if (result) showResult(result)
        return result
    }
}
