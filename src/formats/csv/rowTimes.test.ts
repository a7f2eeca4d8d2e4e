import { buildRange } from '../../../test/builders'
import { parseCsvLines } from '../../../test/csvFiles'
import { parseTime, setTimeZone } from '../../../test/time'
import { MINUTE_MS } from '../../domain/duration'

function parseRow(start, end, duration = '', date = '2026-04-14') {
    return parseCsvLines(['Date;Start;End;Duration', [date, start, end, duration].join(';')])
}

function listMinutes({ rows }) {
    return rows.map((row) => (row.endAt - row.startAt) / MINUTE_MS)
}

describe('a time', () => {
    it.each([
        ['9:30', '09:30'],
        ['0930', '09:30'],
        ['9.30', '09:30'],
        ['9:30 Uhr', '09:30'],
        ['09:30:15', '09:30:15'],
        ['09:30:15.250', '09:30:15.250'],
        ['9:30:15\u202fPM', '21:30:15'],
        ['12:00 vorm.', '00:00'],
        ['2026-04-14 10:00 nachm.', '22:00'],
        ['9pm', '21:00'],
        ['12:00 a.m.', '00:00'],
        ['12:30 PM', '12:30'],
        ['13:30 UTC', '09:30'],
        ['06:30 UTC-7', '09:30'],
        ['2026-04-14T19:00:00+0530', '09:30'],
        ['Apr 14, 2026 at 9:30 AM', '09:30'],
        ['14.04.2026, 09:30', '09:30'],
        ['46126.375', '09:00'],
    ])('%s is %s', (text, time) => {
        expect(parseRow(text, '', '1').rows).toMatchObject([
            { startAt: parseTime(`2026-04-14 ${time}`) },
        ])
    })

    it.each(['25:00', '9:60', '09:30:60', '13:00 AM', '09:00-12:00', '09:00 CET', '2026-04-14'])(
        '%s is reported',
        (value) => {
            expect(parseRow(value, '17:00').errors).toEqual([
                { line: 2, code: 'invalidTime', value },
            ])
        },
    )

    it('does not read 8.25 as 8:25 in a file that has only quarters', () => {
        expect(parseRow('8.25', '16.50').errors).toEqual([
            { line: 2, code: 'decimalTime', value: '8.25' },
        ])
    })

    it.each([
        ['12:00', [{ line: 3, code: 'morningAssumed', value: '1:00' }]],
        ['13:00', []],
    ])('of 1:00 in a file whose latest time is %s has the warnings %j', (latestTime, warnings) => {
        const result = parseCsvLines([
            'Date,Start,End',
            `2026-04-14,9:00,${latestTime}`,
            '2026-04-15,1:00,5:00',
        ])

        expect(result).toMatchObject({ rows: { length: 2 }, warnings })
    })

    it('does not read 8.50 as 8:50 in a file that has 8.75', () => {
        const result = parseCsvLines([
            'Date,Start,End',
            '2026-04-14,8.50,17.00',
            '2026-04-15,8.75,17.00',
        ])

        expect(result.errors).toEqual([
            { line: 2, code: 'decimalTime', value: '8.50' },
            { line: 3, code: 'decimalTime', value: '8.75' },
        ])
    })
})

describe('an end', () => {
    it.each([
        ['19:00', '07:30', '', '2026-04-14 19:00', '2026-04-15 07:30'],
        ['17:00', '09:00', '', '2026-04-14 17:00', '2026-04-15 09:00'],
        ['07:00', '20:00', '', '2026-04-14 07:00', '2026-04-14 20:00'],
        ['22:00', '24:00', '', '2026-04-14 22:00', '2026-04-15 00:00'],
        ['12:00 AM', '12:30 PM', '', '2026-04-14 00:00', '2026-04-14 12:30'],
        ['9:00 AM', '5:00 AM', '', '2026-04-14 09:00', '2026-04-15 05:00'],
        ['9:00', '5:00', '8', '2026-04-14 09:00', '2026-04-14 17:00'],
        ['9:00', '5:00', '20', '2026-04-14 09:00', '2026-04-15 05:00'],
        ['1:00', '5:00 PM', '4', '2026-04-14 13:00', '2026-04-14 17:00'],
        ['09:00', '09:00', '24:00', '2026-04-14 09:00', '2026-04-15 09:00'],
        ['22:00', '2026-04-15 6:00 AM', '8.00', '2026-04-14 22:00', '2026-04-15 06:00'],
        ['22:00', '2026-04-15', '8', '2026-04-14 22:00', '2026-04-15 06:00'],
        ['09:00', '10:00', '#VALUE!', '2026-04-14 09:00', '2026-04-14 10:00'],
    ])(
        'from %s to %s with duration "%s" is %s to %s',
        (start, end, duration, expectedStart, expectedEnd) => {
            expect(parseRow(start, end, duration)).toMatchObject({
                rows: [buildRange(expectedStart, expectedEnd)],
                warnings: [],
            })
        },
    )

    it.each([
        ['9:00', '5:00', '', 'ambiguousMeridiem', '9:00 – 5:00'],
        ['1:00', '5:00 PM', '', 'ambiguousMeridiem', '1:00 – 5:00 PM'],
        ['09:00', '09:00', '', 'zeroLength', '09:00 – 09:00'],
        ['09:00', '09:00', '0.01', 'zeroLength', '09:00 – 09:00'],
        ['09:00', '', '0', 'zeroLength', '09:00'],
        ['09:00', '2026-04-14 08:00', '', 'endBeforeStart', '09:00 – 2026-04-14 08:00'],
        ['09:00', '17:00', '7.5', 'durationMismatch', '09:00 – 17:00 ≠ 7.5'],
        ['09:00', '-', '', 'noEnd', '09:00'],
        ['09:00', '', '-1', 'invalidDuration', '-1'],
        ['09:00', '', '90', 'ambiguousDurationUnit', '90'],
    ])(
        'from %s to "%s" with duration "%s" is reported as %s',
        (start, end, duration, code, value) => {
            expect(parseRow(start, end, duration)).toMatchObject({
                rows: [],
                errors: [{ line: 2, code, value }],
            })
        },
    )

    it('wins over a rounded duration, with a warning', () => {
        expect(parseRow('09:00', '09:52', '01:00:00')).toMatchObject({
            rows: [buildRange('2026-04-14 09:00', '2026-04-14 09:52')],
            warnings: [{ line: 2, code: 'durationRounded', value: '01:00:00' }],
        })
    })
})

describe('a duration', () => {
    it.each([
        '1:30',
        '01:30:00',
        '1:30:0',
        '1.5',
        '1,5',
        '1.5E+00',
        '１．５',
        '1h30',
        '90m',
        '1,5 Std.',
        '1 hr 30 mins',
    ])('%s is 90 minutes', (duration) => {
        expect(listMinutes(parseRow('09:00', '', duration))).toEqual([90])
    })

    it.each([
        ['Minutes', '20'],
        ['Duration in seconds', '1200'],
        ['Dauer [min]', '20'],
        ['Duration (decimal)', '0.33'],
    ])('takes its unit from the title %s', (title, duration) => {
        expect(
            listMinutes(parseCsvLines([`Start,${title}`, `2026-04-14 09:00,${duration}`])),
        ).toEqual([20])
    })

    it('does not read 15 as hours in a column that has 90', () => {
        const { errors } = parseCsvLines([
            'Start,Duration',
            '2026-04-14 09:00,15',
            '2026-04-15 09:00,90',
        ])

        expect(errors).toMatchObject([
            { code: 'ambiguousDurationUnit', value: '15' },
            { value: '90' },
        ])
    })
})

describe('daylight saving', () => {
    it('gives a night of 7 hours in Berlin', () => {
        setTimeZone('Europe/Berlin')

        expect(listMinutes(parseRow('22:00', '06:00', '', '2022-03-26'))).toEqual([420])
    })

    it.each([
        ['2026-03-08', '02:30', '07:30', '', 'skippedWallTime'],
        ['2026-03-08', '02:30', '03:15', '', 'skippedWallTime'],
        ['2026-03-08', '02:30', '', '4', 'skippedWallTime'],
        ['2026-11-01', '01:30', '07:30', '', 'repeatedWallTime'],
        ['2026-11-01', '01:10', '01:40', '0.5', 'repeatedWallTime'],
        ['2026-10-31', '22:00', '01:30', '', 'repeatedWallTime'],
    ])(
        'on %s from %s to "%s" with duration "%s" is reported as %s',
        (date, start, end, duration, code) => {
            expect(parseRow(start, end, duration, date)).toMatchObject({
                rows: [],
                errors: [{ line: 2, code }],
            })
        },
    )

    it.each([
        ['2026-03-08', '02:30', '07:30', '4', '07:30Z', '11:30Z'],
        ['2026-11-01', '01:30', '07:30', '7', '05:30Z', '12:30Z'],
        ['2026-11-01', '01:30', '07:30', '6', '06:30Z', '12:30Z'],
        ['2026-11-01', '01:30', '01:15', '0:45', '05:30Z', '06:15Z'],
        ['2026-11-01', '01:30 UTC-4', '07:30', '', '05:30Z', '12:30Z'],
    ])(
        'on %s from %s to %s with duration "%s" is %s to %s',
        (date, start, end, duration, utcStart, utcEnd) => {
            expect(parseRow(start, end, duration, date).rows).toMatchObject([
                buildRange(`${date} ${utcStart}`, `${date} ${utcEnd}`),
            ])
        },
    )
})

describe('a break', () => {
    const parseBreaks = (...rows) =>
        parseCsvLines([
            'Date;Start;End;Break;Hours;Note',
            ...rows.map((row) => `2026-04-14;${row}`),
        ])
    const parseBreakTimes = (row) => parseCsvLines(['Date,Start,Lunch start,Lunch end,End', row])

    it('of unknown time splits the row in the middle, and says so', () => {
        expect(parseBreaks('09:00;17:00;30;;Shop')).toMatchObject({
            rows: [
                { line: 2, note: 'Shop', ...buildRange('2026-04-14 09:00', '2026-04-14 12:30') },
                { line: 2, note: null, ...buildRange('2026-04-14 13:00', '2026-04-14 17:00') },
            ],
            warnings: [{ line: 2, code: 'breakCentered', value: '30' }],
        })
    })

    it.each([
        ['09:00;17:00;0:30', [210, 240]],
        ['09:00;17:00;0,5', [210, 240]],
        ['09:00;17:00;1', [210, 210]],
        ['09:00;17:00;0', [480]],
        ['09:00;17:00;30;7,5', [210, 240]],
        ['09:00;17:00;30;8', [210, 240]],
        ['09:00;;30;7,5', [210, 240]],
        ['09:00;09:50;5', [22, 23]],
    ])('in %s leaves %j minutes', (row, minutes) => {
        expect(listMinutes(parseBreaks(row))).toEqual(minutes)
    })

    it.each(['yes', '8:00'])('of %s is reported', (value) => {
        expect(parseBreaks(`09:00;17:00;${value}`).errors).toEqual([
            { line: 2, code: 'invalidBreak', value },
        ])
    })

    it('of 1 beside one of 30 is reported', () => {
        expect(parseBreaks('09:00;17:00;30', '09:00;17:00;1').errors).toEqual([
            { line: 3, code: 'ambiguousDurationUnit', value: '1' },
        ])
    })

    it('is read from meal columns', () => {
        const { rows } = parseCsvLines([
            'Date,Time In,Meal Out,Meal In,Time Out',
            '2026-04-14,09:00,12:00,13:00,17:00',
        ])

        expect(rows).toMatchObject([
            buildRange('2026-04-14 09:00', '2026-04-14 12:00'),
            buildRange('2026-04-14 13:00', '2026-04-14 17:00'),
        ])
    })

    it('with its own times splits the row there', () => {
        expect(parseBreakTimes('2026-04-14,22:00,01:45,02:15,06:00')).toMatchObject({
            rows: [
                buildRange('2026-04-14 22:00', '2026-04-15 01:45'),
                buildRange('2026-04-15 02:15', '2026-04-15 06:00'),
            ],
            warnings: [],
        })
    })

    it.each([
        ['2026-04-14,09:00,12:00,,17:00', 'invalidBreak', '12:00–'],
        ['2026-04-14,09:00,12:00,1:00,17:00', 'invalidBreak', '12:00–1:00'],
        ['2026-10-31,22:00,01:15,02:15,06:00', 'repeatedWallTime', '01:15'],
    ])('in %s is reported as %s', (row, code, value) => {
        expect(parseBreakTimes(row).errors).toEqual([{ line: 2, code, value }])
    })
})
