import type { clock as english } from '../en/clock'
import type { Translation } from '../translation'

export const clock: Translation<typeof english> = {}
