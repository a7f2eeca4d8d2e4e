import { parse } from 'csv-parse/sync'
import { buildRange } from '../../test/builders'
import { CSV_SAMPLE_NAMES, parseCsvLines, readCsvSample } from '../../test/csvFiles'
import { parseEntryCsv, parseEntryCsvInSteps } from './entryCsv'

const HEADER = 'Date,Activity,Start,End,Note'

function listSampleRows() {
    return [
        {
            activityName: 'Café Müller',
            note: 'Menu, second draft',
            ...buildRange('2026-04-03 09:00', '2026-04-03 10:30'),
        },
        {
            activityName: 'Studio',
            note: null,
            ...buildRange('2026-04-14 13:15', '2026-04-14 17:00'),
        },
        {
            activityName: 'Studio',
            note: 'Night "shoot"',
            ...buildRange('2026-04-30 22:00', '2026-05-01 06:00'),
        },
    ]
}

function writeCsv(table, { delimiter = ',', lineEnding = '\n', padding = '' } = {}) {
    const writeCell = (cell) =>
        cell.includes(delimiter) || cell.includes('"') ? `"${cell.replaceAll('"', '""')}"` : cell
    return table
        .map((cells) => cells.map(writeCell).join(padding + delimiter + padding))
        .join(lineEnding)
}

const VARIANTS = {
    commas: (table) => writeCsv(table),
    semicolons: (table) => writeCsv(table, { delimiter: ';' }),
    tabs: (table) => writeCsv(table, { delimiter: '\t' }),
    'spaces around delimiters': (table) => writeCsv(table, { padding: ' ' }),
    'a byte order mark': (table) => `\ufeff${writeCsv(table)}`,
    CRLF: (table) => `${writeCsv(table, { lineEnding: '\r\n' })}\r\n`,
    CR: (table) => writeCsv(table, { lineEnding: '\r' }),
    'blank lines': (table) => writeCsv(table, { lineEnding: '\n\n' }),
    'rows of empty cells': (table) =>
        writeCsv(table.flatMap((cells) => [cells.map(() => ''), cells])),
    'a title': (table) =>
        writeCsv([
            ['Hours, April; draft'],
            ['From', '2026-04-01', 'To', '2026-04-30'],
            [],
            ...table,
        ]),
    'a sep= line': (table) => `sep=;\n${writeCsv(table, { delimiter: ';' })}`,
    'decimal commas': (table) =>
        writeCsv(
            table.map((cells) => cells.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'))),
            { delimiter: ';' },
        ),
    'reversed columns': (table) => writeCsv(table.map((cells) => [...cells].reverse())),
    'upper-case headers': ([titles, ...rows]) =>
        writeCsv([titles.map((title) => title.toUpperCase()), ...rows]),
    'snake-case headers': ([titles, ...rows]) =>
        writeCsv([titles.map((title) => title.replaceAll(' ', '_')), ...rows]),
    'a repeated header': ([titles, first, ...rows]) => writeCsv([titles, first, titles, ...rows]),
    'trailing delimiters': ([titles, ...rows]) =>
        writeCsv([titles, ...rows.map((cells) => [...cells, ''])]),
    'a totals row': (table) => writeCsv([...table, ['Total']]),
}

describe.each(CSV_SAMPLE_NAMES)('the sample %s', (name) => {
    it('gives its three entries', () => {
        expect(parseEntryCsv(readCsvSample(name))).toMatchObject({
            rows: listSampleRows(),
            errors: [],
            warnings: [],
        })
    })

    it.each(Object.entries(VARIANTS))(
        'gives the same when saved with %s',
        (_variant, saveTable) => {
            const table = parse(readCsvSample(name), {
                delimiter: name.endsWith('german') ? ';' : ',',
            })

            expect(parseEntryCsv(saveTable(table))).toMatchObject({
                rows: listSampleRows(),
                errors: [],
            })
        },
    )
})

describe('the header', () => {
    it.each([
        ['\n \n', { line: 1, code: 'emptyFile', value: '' }],
        [
            '\n2026-04-14,09:00,17:00',
            { line: 2, code: 'noHeader', value: '2026-04-14,09:00,17:00' },
        ],
        ['"Hours', { line: 1, code: 'noHeader', value: '"Hours' }],
        [
            'Title\nDate;Project;Hours',
            { line: 2, code: 'noStartColumn', value: 'Date, Project, Hours' },
        ],
        ['Date,Start,Note', { line: 1, code: 'noEndColumn', value: 'Date, Start, Note' }],
        [`${HEADER}\n\nTotal`, { line: 1, code: 'noRows', value: '' }],
        ['Date,In,Out,In,Out', { line: 1, code: 'unsupportedColumn', value: 'In' }],
        ['Date,Start,End,End 2', { line: 1, code: 'unsupportedColumn', value: 'End 2' }],
        [
            'Date,Start,End,Lunch,Coffee break',
            { line: 1, code: 'unsupportedColumn', value: 'Coffee break' },
        ],
        ['Date,Start,Hours,Minutes', { line: 1, code: 'unsupportedColumn', value: 'Minutes' }],
        [
            'Date,Start,End\nDate,End,Start,Note',
            { line: 2, code: 'secondHeader', value: 'Date, End, Start, Note' },
        ],
    ])('of %j refuses the file', (text, error) => {
        expect(parseEntryCsv(text)).toEqual({ status: 'refused', rows: [], errors: [error] })
    })

    it.each([
        ['Start,End,Start PM,End PM', 'Start PM'],
        ['Beginn,Ende,Beginn Nachmittag,Ende Nachmittag', 'Beginn Nachmittag'],
        ['Von,Bis,Nachmittag von,Nachmittag bis', 'Nachmittag von'],
        ['In,Out,PM In,PM Out', 'PM In'],
        ['Start (scheduled),End (scheduled),Clock in,Clock out', 'Clock in'],
    ])('%s refuses the file for the times under %s', (titles, value) => {
        const { errors } = parseCsvLines([`Date,${titles}`, '2026-04-14,09:00,12:00,13:00,17:00'])

        expect(errors).toEqual([{ line: 1, code: 'unsupportedColumn', value }])
    })

    it.each([
        ['Start location', 'Depot'],
        ['Start PM', ''],
        ['Amount in USD', '12.50'],
        ['Created at', '17:05'],
        ['Overtime in hours', '1.50'],
    ])('ignores the column %s with the value "%s"', (title, value) => {
        expect(
            parseCsvLines([`Date,Start,End,${title}`, `2026-04-14,09:00,12:00,${value}`]),
        ).toMatchObject({ rows: { length: 1 }, ignoredColumnTitles: [title] })
    })

    it('lists the columns that are not imported', () => {
        expect(parseEntryCsv(readCsvSample('toggl-stop'))).toMatchObject({
            ignoredColumnTitles: ['Member', 'Email', 'Tags'],
        })
    })

    it('applies "(UTC)" in a title to times without an offset', () => {
        const { rows } = parseCsvLines([
            'Clock in (UTC),Clock out (UTC)',
            '2026-04-14 13:00,2026-04-14 16:00+02:00',
        ])

        expect(rows).toMatchObject([buildRange('2026-04-14 09:00', '2026-04-14 10:00')])
    })

    it('reads whole timestamps from "Start date" and "End date"', () => {
        const { rows } = parseCsvLines(['Start date,End date', '2026-04-14 09:00,2026-04-15 08:00'])

        expect(rows).toMatchObject([buildRange('2026-04-14 09:00', '2026-04-15 08:00')])
    })
})

describe('quotes and lines', () => {
    it('counts the lines of a multi-line note', () => {
        const text = `${HEADER}\r\n2026-04-14,A,09:00,10:00,"one\r\n\r\ntwo"\r\n\r\n2026-04-15,A,09:00,late,`

        expect(parseEntryCsv(text)).toMatchObject({
            rows: [{ line: 2, note: 'one\n\ntwo' }],
            errors: [{ line: 6, code: 'invalidTime', value: 'late' }],
        })
    })

    it('reads a note with more lines than one batch', () => {
        const note = Array(600).fill('x').join('\n')

        const { rows } = parseCsvLines([
            HEADER,
            `2026-04-14,A,09:00,10:00,"${note}"`,
            '2026-04-15,A,09:00,10:00,',
        ])

        expect(rows).toMatchObject([{ line: 2, note }, { line: 602 }])
    })

    it.each(['27" monitor', '"Done" at last'])('keeps the typed quotes of %s', (note) => {
        expect(parseCsvLines([HEADER, `2026-04-14,A,09:00,10:00,${note}`]).rows).toMatchObject([
            { note },
        ])
    })

    it.each(['plain', '"quoted, too"'])(
        'loses only the line of an unclosed quote before a %s note',
        (note) => {
            const result = parseCsvLines([
                HEADER,
                '2026-04-14,A,09:00,10:00,"oops',
                `2026-04-15,A,09:00,10:00,${note}`,
            ])

            expect(result).toMatchObject({
                rows: [{ line: 3 }],
                errors: [
                    { line: 2, code: 'unclosedQuote', value: '2026-04-14,A,09:00,10:00,"oops' },
                ],
            })
        },
    )

    it.each([
        [HEADER, '2026-04-14,A,09:00,17:00,"open', '2026-04-15,A,09:00,17:00,pipe 3"'],
        [HEADER, '2026-04-14,A,9.00,17.00,"', '2026-04-15,A,9.00,17.00,"'],
        [HEADER, '2026-04-14,",09:00,17:00', '2026-04-15,",09:00,17:00'],
        [HEADER, '2026-04-14,"A, B",09:00,17:00,"', '2026-04-15,A,09:00,17:00,"'],
        [HEADER, 'Total,,,,"', '2026-04-15,A,09:00,17:00,"'],
    ])('under %s reports both of the lines %s and %s', (header, firstRow, secondRow) => {
        expect(parseCsvLines([header, firstRow, secondRow])).toMatchObject({
            rows: [],
            errors: [
                { line: 2, code: 'joinedByQuotes', value: firstRow },
                { line: 3, code: 'joinedByQuotes', value: secondRow },
            ],
        })
    })

    it('reports a row between two stray quotes', () => {
        const { errors } = parseCsvLines([
            HEADER,
            '2026-04-14,A,09:00,17:00,"open',
            '',
            '2026-04-15,A,09:00,17:00,plain',
            '2026-04-16,A,09:00,17:00,pipe 3"',
        ])

        expect(errors).toMatchObject([2, 4, 5].map((line) => ({ line, code: 'joinedByQuotes' })))
    })

    it('reads a multi-line note that precedes the times', () => {
        expect(
            parseCsvLines(['Note,Date,Start,End', '"one', 'two",2026-04-14,09:00,17:00']),
        ).toMatchObject({
            rows: [{ note: 'one\ntwo' }],
            errors: [],
        })
    })

    it.each([
        [HEADER, '2026-04-14,A,09:00,10:00,Menu, draft'],
        ['Date,Start,Hours,Note', '2026-04-14,09:00,1,5,'],
    ])('under %s refuses the shifted cells of %s', (header, value) => {
        expect(parseCsvLines([header, value]).errors).toEqual([
            { line: 2, code: 'tooManyCells', value },
        ])
    })

    it('reads a row that omits its last cells', () => {
        expect(parseCsvLines([HEADER, '2026-04-14,A,09:00,10:00']).rows).toMatchObject([
            { note: null },
        ])
    })
})

describe('rows that are no entries', () => {
    it('reports an entry above the header', () => {
        const value = '2026-04-14,A,09:00,10:00,'

        expect(parseCsvLines([value, HEADER, '2026-04-15,E,09:00,10:00,'])).toMatchObject({
            rows: [{ line: 3 }],
            errors: [{ line: 1, code: 'aboveHeader', value }],
        })
    })

    it('does not count a row of type "Break" as work', () => {
        const result = parseCsvLines([
            'Date,Start,End,Type',
            '2026-04-14,09:00,12:00,Regular',
            '2026-04-14,12:00,12:30,Break',
        ])

        expect(result).toMatchObject({
            rows: [{ line: 2 }],
            errors: [{ line: 3, code: 'breakRow' }],
        })
    })

    it.each(['Total,,,,', 'Summe,,,37:30,', ',,Week total:,,', 'Gesamtstunden April,,,,'])(
        '%s is a totals row',
        (row) => {
            expect(parseCsvLines([HEADER, '2026-04-14,A,09:00,10:00,', row])).toMatchObject({
                errors: [],
                warnings: [{ line: 3, code: 'totalsRow' }],
            })
        },
    )

    it('reports a dated row without times, even if it says "Total"', () => {
        expect(parseCsvLines([HEADER, '2026-04-14,Total Fitness,,,']).errors).toEqual([
            { line: 2, code: 'noStart', value: '2026-04-14' },
        ])
    })

    it.each(['in progress', 'läuft'])(
        'does not close an entry that reads "%s" at its hours so far',
        (value) => {
            const result = parseCsvLines(['Date,Start,End,Hours', `2026-04-14,09:00,${value},2.50`])

            expect(result).toMatchObject({
                rows: [],
                errors: [{ line: 2, code: 'inProgress', value }],
            })
        },
    )
})

describe('names and notes', () => {
    const parseText = (activity, note) =>
        parseCsvLines([HEADER, `2026-04-14,${activity},09:00,10:00,${note}`])

    it('leaves the name of a row without an activity empty', () => {
        expect(parseText('-', '').rows).toMatchObject([{ activityName: '' }])
    })

    it('removes control characters', () => {
        expect(parseText('Stu\u0007dio\u00a0 B', 'a\0b\u001a').rows).toMatchObject([
            { activityName: 'Studio B', note: 'ab' },
        ])
    })

    it('keeps a name and a note of the maximum length', () => {
        const [activityName, note] = ['n'.repeat(40), 'x'.repeat(2000)]

        expect(parseText(activityName, note)).toMatchObject({
            rows: [{ activityName, note }],
            warnings: [],
        })
    })

    it('shortens an over-long note without splitting an emoji, and says so', () => {
        expect(parseText('A', `${'x'.repeat(1998)}😀 end`)).toMatchObject({
            rows: [{ note: `${'x'.repeat(1998)}…` }],
            warnings: [{ line: 2, code: 'noteShortened' }],
        })
    })

    it.each([
        ['north', 'Spring campaign for the municip… #fxewbo'],
        ['NORTH', 'Spring campaign for the municip… #fxewbo'],
        ['south', 'Spring campaign for the municip… #6razdn'],
    ])('shortens an over-long name that ends in %s to %s', (branch, activityName) => {
        expect(parseText(`Spring campaign for the municipal library ${branch}`, '')).toMatchObject({
            rows: [{ activityName }],
            warnings: [{ line: 2, code: 'nameShortened' }],
        })
    })
})

describe('clients', () => {
    const parseProjects = (...rows) =>
        parseCsvLines([
            'Project,Client,Start,Hours',
            ...rows.map((row) => `${row},2026-04-14 09:00,1`),
        ])

    it.each([
        [
            ['Web,Acme', 'web,Globex', 'Logo,Acme'],
            ['Web (Acme)', 'web (Globex)', 'Logo'],
        ],
        [
            ['Web,Acme', 'Web,'],
            ['Web (Acme)', 'Web'],
        ],
        [
            ['Web,Acme', 'Web,ACME'],
            ['Web', 'Web'],
        ],
        [
            [',Acme', ',Globex'],
            ['Acme', 'Globex'],
        ],
    ])('of %j give the activities %j', (rows, names) => {
        expect(parseProjects(...rows).rows.map((row) => row.activityName)).toEqual(names)
    })

    it.each([
        ['Web,Acme', ['Client']],
        ['Web,Globex', []],
    ])('of Web,Acme and %s leave the ignored columns %j', (row, ignoredColumnTitles) => {
        expect(parseProjects('Web,Acme', row)).toMatchObject({ ignoredColumnTitles })
    })
})

describe('parseEntryCsvInSteps', () => {
    it('yields rising fractions through both passes', () => {
        const text = [HEADER, ...Array(1249).fill('2026-04-14,A,09:00,10:00,')].join('\n')

        const percentages = [...parseEntryCsvInSteps(text, {})].map((fraction) =>
            Math.round(fraction * 100),
        )

        expect(percentages).toEqual([32, 64, 88, 96])
    })
})
