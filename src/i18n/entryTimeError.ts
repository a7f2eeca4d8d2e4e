import type { EntryTimeError } from '../domain/entryValidation'
import type { Localization } from './localization'

export function describeEntryTimeError(
    error: EntryTimeError,
    { t, formatter }: Localization,
): string {
    return error.kind === 'overlap'
        ? t('entryForm.errors.overlap', { time: formatter.formatTime(error.otherStartAt) })
        : t(`entryForm.errors.${error.kind}`)
}
