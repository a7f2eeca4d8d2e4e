import type { automation as english } from '../en/automation'
import type { Translation } from '../translation'

export const automation: Translation<typeof english> = {}
