import type { deletion as english } from '../en/deletion'
import type { Translation } from '../translation'

export const deletion: Translation<typeof english> = {}
