import type { workbook as english } from '../en/workbook'
import type { Translation } from '../translation'

export const workbook: Translation<typeof english> = {}
