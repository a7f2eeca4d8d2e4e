import { normalizeActivityName } from '../../domain/activity'
import { MAX_ACTIVITY_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits'
import { foldCase, shortenText } from '../../domain/text'
import type { CsvProblem, WarningCode } from './problems'
import type { RawRow } from './rawRow'

interface RowText {
    activityName: string
    note: string | null
    warnings: CsvProblem<WarningCode>[]
}

const HASH_LENGTH = 6
/** The largest prime that fits in 31 bits, and so in HASH_LENGTH base-36 digits. */
const HASH_MODULUS = 2 ** 31 - 1
const HASH_MULTIPLIER = 65599

/** Ends in a hash of the full name, so that a name gets the same short form in every file. */
function shortenName(name: string): string {
    const key = foldCase(name)
    let hash = 0
    for (let index = 0; index < key.length; index += 1) {
        hash = (hash * HASH_MULTIPLIER + key.charCodeAt(index)) % HASH_MODULUS
    }
    const suffix = ` #${hash.toString(36).padStart(HASH_LENGTH, '0')}`
    return shortenText(name, MAX_ACTIVITY_NAME_LENGTH - suffix.length) + suffix
}

function getNameKey(name: string): string {
    return foldCase(normalizeActivityName(name))
}

/** The keys of the activity names that occur under more than one client. No client counts as one. */
export function findMultiClientKeys(rows: readonly RawRow[]): Set<string> {
    const firstClientByKey = new Map<string, string>()
    const multiClientKeys = new Set<string>()
    for (const { activity, client } of rows) {
        const key = getNameKey(activity)
        const firstClient = firstClientByKey.get(key) ?? client
        firstClientByKey.set(key, firstClient)
        if (client !== firstClient && getNameKey(client) !== getNameKey(firstClient)) {
            multiClientKeys.add(key)
        }
    }
    return multiClientKeys
}

function getFullName({ activity, client }: RawRow, multiClientKeys: ReadonlySet<string>): string {
    if (client === '' || !multiClientKeys.has(getNameKey(activity))) return activity
    return activity === '' ? client : `${activity} (${client})`
}

/** Fits the row's activity name and note into the app's limits. */
export function readRowText(row: RawRow, multiClientKeys: ReadonlySet<string>): RowText {
    const { line, note } = row
    const warnings: CsvProblem<WarningCode>[] = []
    const name = normalizeActivityName(getFullName(row, multiClientKeys))
    const isNameTooLong = name.length > MAX_ACTIVITY_NAME_LENGTH
    if (isNameTooLong) warnings.push({ line, code: 'nameShortened', value: name })
    if (note.length > MAX_NOTE_LENGTH) warnings.push({ line, code: 'noteShortened', value: note })
    return {
        activityName: isNameTooLong ? shortenName(name) : name,
        note: note === '' ? null : shortenText(note, MAX_NOTE_LENGTH),
        warnings,
    }
}
