import type { DataSet } from './dataSet'
import { ENTRIES_PER_DAY, generateHistory } from './history'
import { generateLongContent } from './longContent'
import { generateRecentWeeks } from './recentWeeks'

const FIVE_YEARS_DAY_COUNT = 5 * 365 + 1

export const DEMO_SETS = {
    empty: () => ({}),
    recentWeeks: generateRecentWeeks,
    longContent: generateLongContent,
    fiveYears: (nowMs) => generateHistory(FIVE_YEARS_DAY_COUNT * ENTRIES_PER_DAY, nowMs),
    hundredThousand: (nowMs) => generateHistory(100_000, nowMs),
} satisfies Record<string, (nowMs: number) => DataSet>

export type DemoSetName = keyof typeof DEMO_SETS
