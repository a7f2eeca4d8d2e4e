import { parseCsvLines } from '../../../test/csvFiles'
import { MINUTE_MS } from '../../domain/duration'

function parseRow(row) {
    return parseCsvLines(['Date;Start;End;Break;Hours', `14.04.2026;${row}`])
}

describe('a row of start, end, break and hours', () => {
    it.each([
        ['8.00;16.30;0.30;', 'decimalTime', '0.30'],
        ['8.00 Uhr;16.30 Uhr;0,30;', 'decimalTime', '0,30'],
        ['8.15;;;7.30', 'decimalTime', '7.30'],
        ['8.00;16.30;0.30;8.30', 'decimalTime', '0.30'],
        ['8.00;16.30;0.45;8:15', 'decimalTime', '0.45'],
        ['8.00;16.30;0.30;4', 'durationMismatch', '8.00 – 16.30 ≠ 4'],
    ])('%s is reported as %s', (row, code, value) => {
        expect(parseRow(row)).toMatchObject({ rows: [], errors: [{ line: 2, code, value }] })
    })

    it.each([
        ['8.00;16.30;0.30;8.00', 480],
        ['8.00;16.30;0.50;8.00', 480],
        ['8.00;16.30;0.45;7.45', 465],
        ['8.15;16.15;0.30;7.50', 450],
        ['8.00;15.30;;7.30', 450],
        ['8.00;16.30;0.75;', 465],
        ['8.00;16.30;1.00;', 450],
        ['8.00;16.30;30;', 480],
        ['8:15;;;7.30', 438],
    ])('%s is %i minutes of work', (row, minutes) => {
        const totalMs = parseRow(row).rows.reduce(
            (sumMs, part) => sumMs + part.endAt - part.startAt,
            0,
        )

        expect(totalMs / MINUTE_MS).toBe(minutes)
    })
})
