import { loadClockState } from '../actions/clockState'
import { useLocalization } from '../context/localization'
import { isOverlong, isReminderSuppressed } from '../domain/clockState'
import type { ReminderKind } from '../domain/types'
import { useAppStoreApi } from './appStore'
import { useRunAction } from './useRunAction'

/** Returns a function that makes Clock ask whether to act on a tapped reminder, unless that is suppressed. */
export function useReminderPrompt(): (reminderKind: ReminderKind) => Promise<void> {
    const { t } = useLocalization()
    const store = useAppStoreApi()
    const runAction = useRunAction()

    return async (reminderKind) => {
        const { result: state } = await runAction(loadClockState, t('common.refreshFailed'))
        if (state === undefined || isReminderSuppressed(reminderKind, state)) return

        const { context, setClockPrompt } = store.getState()
        // Clocking out now would record the hours since a forgotten clock-out.
        const shouldAskForEnd =
            state.kind === 'in' && isOverlong(state.entry, context.services.getNowMs())
        setClockPrompt(
            shouldAskForEnd ? { kind: 'overlongEntry' } : { kind: 'reminder', reminderKind },
        )
    }
}
