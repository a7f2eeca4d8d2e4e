import type { csvImport as english } from '../en/csvImport'
import type { Translation } from '../translation'

export const csvImport: Translation<typeof english> = {}
