export type QuickActions = object
