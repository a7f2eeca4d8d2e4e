import type { QuickAction, QuickActionEvent, QuickActions } from '../../src/services/quickActions'
import { createLaunchEvents, type LaunchEvents } from './launchEvents'

export interface FakeQuickActions extends QuickActions, LaunchEvents<QuickActionEvent> {
    published: readonly QuickAction[]
}

export function createFakeQuickActions(): FakeQuickActions {
    const quickActions: FakeQuickActions = {
        ...createLaunchEvents(),
        published: [],
        publish(published) {
            quickActions.published = published
            return Promise.resolve()
        },
    }
    return quickActions
}
