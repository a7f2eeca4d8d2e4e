import type { TextStyle } from 'react-native'

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const RADIUS = { chip: 10, field: 12, card: 20, dialog: 28, full: 999 } as const

export const MIN_TOUCH_SIZE = 48

/** The bottom padding that keeps the end of a list clear of the FAB. */
export const FAB_CLEARANCE = 88

export const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] }

export const DISABLED_OPACITY = 0.38
