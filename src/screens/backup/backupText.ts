import { MAX_FILE_MEGABYTES } from '../../actions/pickTextFile'
import type { RestoreRefusal } from '../../actions/restorePreview'
import { countDaysBetween, getLocalDate } from '../../domain/localDate'
import type { LocalDate } from '../../domain/types'
import type { Localization } from '../../i18n/localization'

export function describeLastBackup(
    { t }: Localization,
    lastBackupAt: number | null,
    today: LocalDate,
): string {
    if (lastBackupAt === null) return t('backup.lastBackup.never')
    const dayCount = countDaysBetween(getLocalDate(lastBackupAt), today)
    if (dayCount <= 0) return t('backup.lastBackup.today')
    if (dayCount === 1) return t('backup.lastBackup.yesterday')
    return t('backup.lastBackup.daysAgo', { dayCount })
}

export function describeRefusal({ t }: Localization, refusal: RestoreRefusal): string {
    if (!('path' in refusal)) {
        return t(`backup.refusal.${refusal.cause}`, { megabytes: MAX_FILE_MEGABYTES })
    }
    const { section, itemNumber, field } = refusal.path
    const item = itemNumber === null ? null : t('backup.path.item', { itemNumber })
    const fieldText = field === null ? null : t('backup.path.field', { field })
    const path = [t(`backup.path.${section}`), item, fieldText].filter((part) => part !== null)
    return t(`backup.refusal.${refusal.cause}`, { path: path.join(', ') })
}
