import type { entryForm as english } from '../en/entryForm'
import type { Translation } from '../translation'

export const entryForm: Translation<typeof english> = {}
