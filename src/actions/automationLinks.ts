import type { DeviceStateKey } from '../db/deviceStateTable'
import { parseAutomationLink, type LinkCommand } from '../formats/automationLink'
import type { ActionContext } from './context'

interface AutomationState {
    isEnabled: boolean
    /** Kept while the links are off, so that written tags work again when they are turned back on. */
    token: string | null
}

const AUTOMATION_KEY: DeviceStateKey<AutomationState> = {
    name: 'automation',
    defaultValue: { isEnabled: false, token: null },
}

const LAST_LINK_KEY: DeviceStateKey<{ command: LinkCommand; openedAt: number } | null> = {
    name: 'lastAutomationLink',
    defaultValue: null,
}

// A phone held against a tag can read it twice, which would undo a toggle.
const DUPLICATE_WINDOW_MS = 5000

/** Null while the links are off. */
export async function loadAutomationToken({ repository }: ActionContext): Promise<string | null> {
    const { isEnabled, token } = await repository.deviceState.get(AUTOMATION_KEY)
    return isEnabled ? token : null
}

export function setAutomationEnabled(
    { repository, services }: ActionContext,
    isEnabled: boolean,
): Promise<void> {
    return repository.runTransaction(async ({ deviceState }) => {
        const { token } = await deviceState.get(AUTOMATION_KEY)
        await deviceState.set(AUTOMATION_KEY, { isEnabled, token: token ?? services.createId() })
    })
}

export function resetAutomationToken({ repository, services }: ActionContext): Promise<void> {
    return repository.runTransaction(({ deviceState }) =>
        deviceState.set(AUTOMATION_KEY, { isEnabled: true, token: services.createId() }),
    )
}

export type ClaimLinkResult =
    | { status: 'accepted'; command: LinkCommand }
    | { status: 'unauthorized' }
    | { status: 'ignored' }

/** Decides whether `url` may run its command. A duplicate and any link of another kind are ignored. */
export async function claimAutomationLink(
    context: ActionContext,
    url: string,
): Promise<ClaimLinkResult> {
    const link = parseAutomationLink(url)
    if (link === null) return { status: 'ignored' }

    const { command, token } = link
    const openedAt = context.services.getNowMs()
    if (token === null || token !== (await loadAutomationToken(context)))
        return { status: 'unauthorized' }

    return context.repository.runTransaction(async ({ deviceState }) => {
        const lastLink = await deviceState.get(LAST_LINK_KEY)
        const isDuplicate =
            lastLink?.command === command &&
            Math.abs(openedAt - lastLink.openedAt) < DUPLICATE_WINDOW_MS
        if (isDuplicate) return { status: 'ignored' }
        await deviceState.set(LAST_LINK_KEY, { command, openedAt })
        return { status: 'accepted', command }
    })
}
