import type { QuickActions } from '../../src/services/quickActions'

export type FakeQuickActions = QuickActions

export function createFakeQuickActions(): FakeQuickActions {
    return {}
}
