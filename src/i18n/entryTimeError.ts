import type { EntryTimeError } from '../domain/entryValidation'
import type { Localization } from './localization'

export function describeEntryTimeError(
    { t, formatter }: Localization,
    error: EntryTimeError,
): string {
    return error.kind === 'overlap'
        ? t('entryForm.errors.overlap', { time: formatter.formatTime(error.otherStartAt) })
        : t(`entryForm.errors.${error.kind}`)
}
