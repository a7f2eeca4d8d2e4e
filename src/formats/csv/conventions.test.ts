import { parseCsvLines } from '../../../test/csvFiles'
import { getLocalDate } from '../../domain/localDate'

function parseDates(dates, options?) {
    const { rows, errors } = parseCsvLines(
        ['Date;Start;End', ...dates.map((date) => `${date};09:00;10:00`)],
        options,
    )
    return { dates: rows.map((row) => getLocalDate(row.startAt)), errors }
}

describe('a date', () => {
    it.each([
        '2026-04-03',
        '2026/4/3',
        '20260403',
        '3.4.2026',
        '03.04.26',
        '3. 4. 2026',
        '3 Apr 2026',
        '03-Apr-26',
        '3. April 2026',
        'April 3, 2026',
        'Friday, April 3rd, 2026',
        'Fr., 03.04.2026',
        '2026-04-03 (Fri)',
        '2026-04-03 00:00:00',
        '\u200e2026–04–03',
        '46115',
    ])('%s is 3 April 2026', (text) => {
        expect(parseDates([text])).toEqual({ dates: ['2026-04-03'], errors: [] })
    })

    it.each([
        ['1. März 2026', '2026-03-01'],
        ['1 Okt 2025', '2025-10-01'],
        ['Sept. 1, 2025', '2025-09-01'],
        ['12/31/99', '1999-12-31'],
        ['04/04/2026', '2026-04-04'],
    ])('%s is %s', (text, date) => {
        expect(parseDates([text]).dates).toEqual([date])
    })

    it.each([
        '2026-02-29',
        '31/04/2026',
        '14-Apr',
        '14 Abc 2026',
        '0026-04-14',
        '2206-04-14',
        '2026-13-01 09:00',
    ])('%s is reported', (value) => {
        expect(parseDates([value])).toEqual({
            dates: [],
            errors: [{ line: 2, code: 'invalidDate', value }],
        })
    })

    it('is not copied from the row above', () => {
        expect(parseDates(['2026-04-03', '']).errors).toEqual([
            { line: 3, code: 'noDate', value: '' },
        ])
    })
})

describe('the order of day and month', () => {
    it.each([
        [
            ['03/04/2023', '14/04/2023'],
            ['2023-04-03', '2023-04-14'],
        ],
        [
            ['03/04/2023', '03/14/2023'],
            ['2023-03-04', '2023-03-14'],
        ],
        [
            ['03.04.2023', '03.14.2023'],
            ['2023-03-04', '2023-03-14'],
        ],
        [
            ['03-04-23', '14-04-23'],
            ['2023-04-03', '2023-04-14'],
        ],
    ])('is settled for all of %j', (texts, dates) => {
        expect(parseDates(texts)).toEqual({ dates, errors: [] })
    })

    it.each([
        [['04/04/2023', '03/04/2023'], '03/04/2023'],
        [['2023-04-14', '03/04/2023'], '03/04/2023'],
        [['14/04/2023', '04/14/2023'], '04/14/2023'],
        [['14.04.2023', '03.04.2023', '04.14.2023'], '03.04.2023'],
    ])('is asked for %j', (texts, value) => {
        expect(parseDates(texts)).toEqual({
            dates: [],
            errors: [{ line: 3, code: 'ambiguousDateOrder', value }],
        })
    })

    it.each([
        ['dayFirst', '2023-04-03'],
        ['monthFirst', '2023-03-04'],
    ])('follows the option %s', (dateOrder, date) => {
        expect(parseDates(['03/04/2023'], { dateOrder }).dates).toEqual([date])
    })

    it('reports a date that contradicts the option', () => {
        expect(parseDates(['14/04/2023'], { dateOrder: 'monthFirst' }).errors).toEqual([
            { line: 2, code: 'invalidDate', value: '14/04/2023' },
        ])
    })

    it('refuses dates that seem to start with a two-digit year', () => {
        expect(parseDates(['26-04-14', '26-04-15']).errors).toEqual([
            { line: 2, code: 'ambiguousYear', value: '26-04-14' },
        ])
    })
})
