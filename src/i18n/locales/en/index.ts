import { about } from './about'
import { activities } from './activities'
import { automation } from './automation'
import { backup } from './backup'
import { clock } from './clock'
import { common } from './common'
import { csvImport } from './csvImport'
import { deletion } from './deletion'
import { entries } from './entries'
import { entryForm } from './entryForm'
import { exportSettings } from './exportSettings'
import { pay } from './pay'
import { reminders } from './reminders'
import { reports } from './reports'
import { settings } from './settings'
import { target } from './target'
import { workbook } from './workbook'

export const en = {
    about,
    activities,
    automation,
    backup,
    clock,
    common,
    csvImport,
    deletion,
    entries,
    entryForm,
    exportSettings,
    pay,
    reminders,
    reports,
    settings,
    target,
    workbook,
}
