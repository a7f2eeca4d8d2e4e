import type { Settings } from '../domain/types'
import type { ActionContext } from './context'

export function updateSettings(
    { repository }: ActionContext,
    changes: Partial<Settings>,
): Promise<void> {
    return repository.runTransaction((transaction) => transaction.settings.update(changes))
}
