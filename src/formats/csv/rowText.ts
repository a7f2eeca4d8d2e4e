import { normalizeActivityName } from '../../domain/activity'
import { MAX_ACTIVITY_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits'
import { foldCase } from '../../domain/text'
import type { CsvProblem, WarningCode } from './problems'
import type { WrittenRow } from './writtenRow'

interface RowText {
    activityName: string
    note: string | null
    warnings: CsvProblem<WarningCode>[]
}

/** Room to number as many names as a file can hold. */
const NUMBER_SUFFIX_LENGTH = 7

/** Never ends in the first half of a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
    if (text.length <= maxLength) return text
    return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`
}

/** The returned function numbers long names that begin alike, so that they stay separate activities. */
function createNameShortener(): (name: string) => string {
    const shortNameByFoldedName = new Map<string, string>()
    const countByFoldedPrefix = new Map<string, number>()
    return (name) => {
        const knownShortName = shortNameByFoldedName.get(foldCase(name))
        if (knownShortName !== undefined) return knownShortName

        const prefix = shortenText(name, MAX_ACTIVITY_NAME_LENGTH - NUMBER_SUFFIX_LENGTH)
        const count = (countByFoldedPrefix.get(foldCase(prefix)) ?? 0) + 1
        const shortName = count === 1 ? prefix : `${prefix}${count}`
        countByFoldedPrefix.set(foldCase(prefix), count)
        shortNameByFoldedName.set(foldCase(name), shortName)
        return shortName
    }
}

/** The returned function fits a row's activity name and note into the app's limits. */
export function createRowTextReader(): (row: WrittenRow) => RowText {
    const shortenName = createNameShortener()
    return ({ line, activity, note }) => {
        const warnings: CsvProblem<WarningCode>[] = []
        const name = normalizeActivityName(activity)
        const isNameTooLong = name.length > MAX_ACTIVITY_NAME_LENGTH
        if (isNameTooLong) warnings.push({ line, code: 'nameShortened', value: name })
        if (note.length > MAX_NOTE_LENGTH)
            warnings.push({ line, code: 'noteShortened', value: note })
        return {
            activityName: isNameTooLong ? shortenName(name) : name,
            note: note === '' ? null : shortenText(note, MAX_NOTE_LENGTH),
            warnings,
        }
    }
}
