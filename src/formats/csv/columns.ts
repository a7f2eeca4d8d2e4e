import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../domain/duration'
import { foldForSearch } from '../../domain/text'

/**
 * The header names of each role, best first, without case, accents, punctuation and units.
 * "Start date" and "End date" are also the last choice for the times, since they can hold timestamps.
 */
const NAMES_BY_ROLE = {
    activity:
        'activity, activity name, tatigkeit, taetigkeit, aktivitat, project, project name, projekt, job, task, aufgabe, client, customer, kunde, subject, course, fach, kurs, modul, category, kategorie',
    client: 'client, client name, customer, kunde',
    note: 'note, notes, description, comment, comments, notiz, notizen, beschreibung, kommentar, bemerkung, bemerkungen, anmerkung, memo, remarks, details',
    type: 'type, typ',
    date: 'start date, date started, startdatum, date, work date, datum, day, tag',
    start: 'start time, time started, start, started, started at, start at, start date time, clock in, time in, in, from, begin, startzeit, anfangszeit, beginn, arbeitsbeginn, anfang, von, kommen, start date, startdatum',
    endDate: 'end date, stop date, date ended, enddatum',
    end: 'end time, stop time, time ended, end, stop, ended, ended at, end at, end date time, finish, finish time, clock out, time out, out, to, until, endzeit, ende, arbeitsende, bis, gehen, end date, stop date, enddatum',
    duration:
        'duration, dauer, worked, time worked, work time, arbeitszeit, arbeitsstunden, hours, total, summe, gesamt',
    break: 'break, breaks, break time, break duration, unpaid break, lunch, lunch break, meal, meal break, meal period, pause, pausen, pausenzeit, pausendauer, mittagspause',
    breakStart:
        'break start, break from, break out, lunch start, lunch out, meal start, meal out, pause von, pause beginn, pausenbeginn',
    breakEnd:
        'break end, break to, break in, lunch end, lunch in, meal end, meal in, pause bis, pause ende, pausenende',
} as const

export type Role = keyof typeof NAMES_BY_ROLE

export interface Column {
    index: number
    /** The header cell as the file has it. */
    title: string
    /** The folded title without units. A title that is only a unit, such as "Minutes", is named HOURS. */
    name: string
    /** The unit that the title gives to a plain number. */
    unitMs: number | null
    isUtc: boolean
}

export type Columns = Partial<Record<Role, Column>>

const UNITS = [
    { pattern: /^(H|HRS?|HOURS?|STD|STUNDEN?|DECIMAL|DEZIMAL)$/, unitMs: HOUR_MS },
    { pattern: /^(MINS?|MINUTE[NS]?)$/, unitMs: MINUTE_MS },
    { pattern: /^(S|SECS?|SECONDS|SEKUNDEN)$/, unitMs: SECOND_MS },
]

const BREAK_TITLE = /BREAK(?!DOWN)|LUNCH|MEAL|PAUSE/
const START_OR_END_WORD = /START|BEGIN|ANFANG|\b(END|ENDED?|ENDZEIT|ARBEITSENDE|STOP|FINISH)\b/
const DIRECTION_WORD = /\b(OUT|FROM|TO|UNTIL|VON|BIS|KOMMEN|GEHEN)\b/
/** Matches "PM in" and "Time in PM", but not "Amount in USD". */
const CLOCK_IN_WORD = /(?:^IN\b)|\b(?:CLOCK|TIME|PUNCH) ?IN\b|(?:\bIN$)/

function getUnitMs(word: string): number | undefined {
    return UNITS.find((unit) => unit.pattern.test(word))?.unitMs
}

function isUtcWord(word: string): boolean {
    return word === 'UTC' || word === 'GMT'
}

/** Digits separate words, so that "Start 2" is recognized as a second "Start". */
function splitWords(foldedTitle: string): string[] {
    return foldedTitle.match(/[A-Z]+/g) ?? []
}

function describeColumn(title: string, index: number): Column {
    const foldedTitle = foldForSearch(title)
    const words = splitWords(foldedTitle)
    const nameWords = splitWords(foldedTitle.replace(/[([].*/s, '').replace(/ IN (?=[A-Z])/, ' '))
    const name = nameWords.filter((word) => !getUnitMs(word) && !isUtcWord(word)).join('')
    const unitMs = words.map(getUnitMs).find(Boolean) ?? null
    return {
        index,
        title,
        name: name === '' && unitMs !== null ? 'HOURS' : name,
        unitMs,
        isUtc: words.some(isUtcWord),
    }
}

export function assignRoles(titles: readonly string[]): Columns {
    const candidates = titles.map(describeColumn)
    const columns: Columns = {}
    for (const [role, names] of Object.entries(NAMES_BY_ROLE) as [Role, string][]) {
        const bestColumn = names
            .toUpperCase()
            .replaceAll(' ', '')
            .split(',')
            .map((name) => candidates.find((column) => column.name === name))
            .find(Boolean)
        if (bestColumn) columns[role] = bestColumn
    }
    return columns
}

export function listUnassignedColumns(titles: readonly string[], columns: Columns): Column[] {
    const assignedIndexes = Object.values(columns).map((column) => column.index)
    return titles
        .map(describeColumn)
        .filter((column) => column.title !== '' && !assignedIndexes.includes(column.index))
}

/** True for "Start PM", but also for "Start location": only the cells show whether it holds times. */
export function namesStartOrEnd({ title }: Column): boolean {
    const words = splitWords(foldForSearch(title)).join(' ')
    return [START_OR_END_WORD, DIRECTION_WORD, CLOCK_IN_WORD].some((pattern) => pattern.test(words))
}

/**
 * A column that changes the hours of a row but has no role: a second start, end or break, or
 * "Minutes" beside "Hours" where no end shows whether they add up.
 */
export function findUnsupportedColumn(
    unassignedColumns: readonly Column[],
    columns: Columns,
): Column | undefined {
    return unassignedColumns.find(
        (column) =>
            column.name === columns.start?.name ||
            column.name === columns.end?.name ||
            (column.name === 'HOURS' && columns.duration?.name === 'HOURS' && !columns.end) ||
            BREAK_TITLE.test(column.name),
    )
}
