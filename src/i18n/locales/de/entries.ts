import type { entries as english } from '../en/entries'
import type { Translation } from '../translation'

export const entries: Translation<typeof english> = {}
