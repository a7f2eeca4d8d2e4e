import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseEntryCsv, type EntryCsvOptions } from '../src/formats/entryCsv'

/** Each holds the same three entries, as its source writes them in America/New_York. */
export const CSV_SAMPLE_NAMES = [
    'toggl',
    'toggl-stop',
    'clockify',
    'simple-time-tracker',
    'timesheet',
    'timesheet-hours',
    'timesheet-german',
]

export function readCsvSample(name: string): string {
    return readFileSync(path.join(__dirname, 'fixtures/csv', `${name}.csv`), 'utf8')
}

export function parseCsvLines(lines: string[], options?: EntryCsvOptions) {
    return parseEntryCsv(lines.join('\n'), options)
}
