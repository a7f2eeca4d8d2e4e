import type { target as english } from '../en/target'
import type { Translation } from '../translation'

export const target: Translation<typeof english> = {}
