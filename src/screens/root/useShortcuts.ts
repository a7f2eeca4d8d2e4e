import { router } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { claimAutomationLink } from '../../actions/automationLinks'
import { claimQuickAction, startQuickActionSync } from '../../actions/quickActions'
import { useLocalization } from '../../context/localization'
import type { QuickActionEvent } from '../../services/quickActions'
import { useActionContext, useAppStore } from '../../store/appStore'
import { useClockCommand } from '../../store/useClockCommand'
import { useRunAction } from '../../store/useRunAction'

/** Runs the clock commands that arrive as launcher quick actions and automation links. Mount it once. */
export function useShortcuts(): void {
    const { t } = useLocalization()
    const context = useActionContext()
    const showToast = useAppStore((state) => state.showToast)
    const runAction = useRunAction()
    const runClockCommand = useClockCommand()

    async function handleQuickAction(event: QuickActionEvent): Promise<void> {
        const { result: command } = await runAction(() => claimQuickAction(context, event))
        // Not earlier: a launch action arrives during the first commit, before the router is ready.
        router.dismissTo('/')
        if (command) await runClockCommand(command)
    }

    // The router opens Clock for these links: see redirectSystemPath.
    async function handleLink(url: string): Promise<void> {
        const { result } = await runAction(() => claimAutomationLink(context, url))
        if (result?.status === 'accepted') await runClockCommand({ kind: result.command })
        if (result?.status === 'unauthorized') showToast({ message: t('automation.unauthorized') })
    }

    const onQuickAction = useEffectEvent((event: QuickActionEvent) => void handleQuickAction(event))
    const onLink = useEffectEvent((url: string) => void handleLink(url))

    useEffect(() => context.services.quickActions.subscribe(onQuickAction), [context])
    useEffect(() => context.services.incomingLinks.subscribe(onLink), [context])
    useEffect(() => startQuickActionSync(context), [context])
}
