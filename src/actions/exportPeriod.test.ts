import {
    buildActivity,
    buildEntry,
    buildPayRate,
    OVERTIME_RATE,
    WORK_ID,
} from '../../test/builders'
import { createTestContext } from '../../test/context'
import { parseTime, setTimeZone } from '../../test/time'
import { getSharedContent, listDisplayedRows, readSharedWorkbook } from '../../test/workbook'
import { HOUR_MS, MINUTE_MS } from '../domain/duration'
import { buildReport } from '../domain/report'
import { exportPeriod } from './exportPeriod'

const JUNE = { kind: 'monthly', startDate: '2026-06-01', endDate: '2026-06-30' }
const ALL_OF_JUNE = { period: JUNE, activityIds: [] }
const TEN_COLUMNS = [
    'Date',
    'Activity',
    'Start',
    'End',
    'Hours',
    'Rounded hours',
    'Source',
    'Note',
    'In location',
    'Out location',
]
const STAMPS = {
    locationStatus: 'captured',
    inLat: 40.74171,
    inLng: -73.98931,
    inAccuracyM: 11.6,
    outLocationStatus: 'captured',
    outLat: 0,
    outLng: 0,
}

function buildMorning(fields = {}) {
    return buildEntry({ start: '2026-06-08 09:00', end: '2026-06-08 11:20', ...fields })
}

function buildRepeatedEntries(count, intervalMs, durationMs) {
    const firstEntry = buildMorning()
    return Array.from({ length: count }, (_, index) => {
        const startAt = firstEntry.startAt + index * intervalMs
        return { ...firstEntry, id: String(index), startAt, endAt: startAt + durationMs }
    })
}

async function exportWorkbook(setup, selection = {}) {
    const context = await createTestContext({ now: '2026-12-01 12:00', ...setup })
    await exportPeriod(context, { ...ALL_OF_JUNE, ...selection })
    const workbook = readSharedWorkbook(context.services)
    return {
        sheetNames: workbook.SheetNames,
        cells: workbook.Sheets[workbook.SheetNames[0]],
        rows: listDisplayedRows(workbook, 0),
        summaryRows: listDisplayedRows(workbook, 1).map((row) => row.filter((text) => text !== '')),
        // The archive is not compressed, so this holds the text of every part.
        fileText: Buffer.from(getSharedContent(context.services)).toString(),
    }
}

describe('period sheet', () => {
    it('is named after the period and followed by Summary', async () => {
        const period = { kind: 'biweekly', startDate: '2026-10-18', endDate: '2026-10-31' }
        const entries = [buildEntry({ start: '2026-10-19 09:00', end: '2026-10-19 10:00' })]

        const { sheetNames } = await exportWorkbook({ entries }, { period })

        expect(sheetNames).toEqual(['2026-10-18 to 2026-10-31', 'Summary'])
    })

    it('has the header, one row for each entry and the totals', async () => {
        const entries = [buildMorning({ note: 'Inventory' })]

        const { rows } = await exportWorkbook({ entries, settings: { roundingMin: 15 } })

        expect(rows).toEqual([
            TEN_COLUMNS,
            ['2026-06-08', 'Work', '09:00', '11:20', '2.33', '2.25', 'Live', 'Inventory', '', ''],
            ['Total', '', '', '', '2.33', '2.25', '', '', '', ''],
        ])
    })

    it('stores dates, times and hours as formatted numbers', async () => {
        const { cells } = await exportWorkbook({ entries: [buildMorning()] })

        expect(cells).toMatchObject({
            A2: { t: 'n', v: 46181, z: 'yyyy-mm-dd' },
            C2: { t: 'n', v: 46181.375, z: 'hh:mm' },
            E2: { t: 'n', v: 140 / 60, z: '0.00' },
        })
    })

    it('totals sixty 20-minute entries as 20.00 with a formula', async () => {
        const entries = buildRepeatedEntries(60, HOUR_MS, 20 * MINUTE_MS)

        const { cells } = await exportWorkbook({ entries })

        expect(cells.E62).toMatchObject({ f: 'SUM(E2:E61)', v: 20, w: '20.00' })
    })

    it('has the total of the report as its rounded total', async () => {
        const entries = [
            buildEntry({ start: '2026-05-31 18:53', end: '2026-06-01 07:22' }),
            buildMorning(),
        ]
        const report = buildReport({ entries, period: JUNE, roundingMin: 15, nowMs: 0 })

        const { cells } = await exportWorkbook({ entries, settings: { roundingMin: 15 } })

        expect(cells.F4.v).toBe(report.totalMs / HOUR_MS)
    })

    it('clips entries to the period', async () => {
        const entries = [
            buildEntry({ start: '2026-05-31 22:00', end: '2026-06-01 06:00' }),
            buildEntry({ start: '2026-06-30 22:00', end: '2026-07-01 06:00' }),
        ]

        const { rows } = await exportWorkbook({ entries })

        expect(rows.slice(1, 3).map((row) => row.slice(0, 5))).toEqual([
            ['2026-06-01', 'Work', '00:00', '06:00', '6.00'],
            ['2026-06-30', 'Work', '22:00', '2026-07-01 00:00', '2.00'],
        ])
    })

    it('shows wall times and elapsed hours across a clock change', async () => {
        setTimeZone('Europe/Berlin')
        const entries = [buildEntry({ start: '2022-03-26 22:00', end: '2022-03-27 06:00' })]
        const period = { kind: 'monthly', startDate: '2022-03-01', endDate: '2022-03-31' }

        const { rows } = await exportWorkbook({ entries }, { period })

        expect(rows[1].slice(2, 5)).toEqual(['22:00', '2022-03-27 06:00', '7.00'])
    })

    it('follows the 12-hour time format', async () => {
        const entries = [buildMorning({ end: '2026-06-09 00:30' })]

        const { rows } = await exportWorkbook({ entries, settings: { use24h: false } })

        expect(rows[1].slice(2, 4)).toEqual(['9:00 AM', '2026-06-09 12:30 AM'])
    })

    it('counts the open entry up to now and marks it in progress', async () => {
        const entries = [buildMorning({ end: null })]

        const { rows } = await exportWorkbook({ entries, now: '2026-06-08 10:30' })

        expect(rows[1].slice(3, 5)).toEqual(['in progress', '1.50'])
    })

    it.each([
        [{ source: 'manual' }, 'Manual'],
        [{ isTimeEdited: true }, 'Live (edited)'],
    ])('shows the source of %j as %s', async (fields, source) => {
        const { cells } = await exportWorkbook({ entries: [buildMorning(fields)] })

        expect(cells.G2.v).toBe(source)
    })

    it('shows coordinates with their accuracy where it is known', async () => {
        const { rows } = await exportWorkbook({ entries: [buildMorning(STAMPS)] })

        expect(rows[1].slice(8)).toEqual(['40.74171, -73.98931 (±12 m)', '0.00000, 0.00000'])
    })

    it('shows no location for an end that the period cut off', async () => {
        const entries = [
            buildEntry({ start: '2026-05-31 22:00', end: '2026-07-01 06:00', ...STAMPS }),
        ]

        const { rows } = await exportWorkbook({ entries })

        expect(rows[1].slice(8)).toEqual(['', ''])
    })

    it.each([
        '=1+1',
        '@SUM(A1)',
        '007',
        'Café, "会议"',
        '🙂👩‍💻',
        'one\ntwo\r\nthree',
        '_x0041_',
        '_x0041_x0042_',
        '_x0041\rb',
        '<b>&amp;</b>',
        'a\u0007\uffffb',
    ])('returns the note %j unchanged as a string', async (note) => {
        const { cells } = await exportWorkbook({ entries: [buildMorning({ note })] })

        expect([cells.H2.t, cells.H2.v, cells.H2.f]).toEqual(['s', note, undefined])
    })

    it('uses the language of the app', async () => {
        const { sheetNames, rows } = await exportWorkbook({
            entries: [buildMorning()],
            settings: { language: 'de' },
        })

        expect([...sheetNames, rows[0][1], rows[2][0]]).toEqual([
            '2026-06-01 bis 2026-06-30',
            'Übersicht',
            'Tätigkeit',
            'Summe',
        ])
    })
})

describe('Summary', () => {
    it('names the user, period, time zone and rounding above the hours of each activity', async () => {
        const studio = buildActivity({ name: 'Studio' })
        const entries = [
            buildMorning(),
            buildEntry({
                start: '2026-06-09 09:00',
                end: '2026-06-09 13:00',
                activityId: studio.id,
            }),
        ]
        const settings = { exportName: 'A. Lee', roundingMin: 15 }

        const { summaryRows } = await exportWorkbook({ activities: [studio], entries, settings })

        expect(summaryRows).toEqual([
            ['Name', 'A. Lee'],
            ['Period', '2026-06-01 to 2026-06-30'],
            ['Time zone', 'America/New_York'],
            ['Rounding', 'Nearest 15 min per entry'],
            [],
            ['Activity', 'Hours', 'Rounded hours'],
            ['Studio', '4.00', '4.00'],
            ['Work', '2.33', '2.25'],
            ['Total', '6.33', '6.25'],
        ])
    })
})

describe('pay', () => {
    const longWeek = [buildEntry({ start: '2026-06-08 00:00', end: '2026-06-09 22:00' })]

    it('adds Rate and Amount after the ten columns, empty for entries without a rate', async () => {
        const entries = [
            buildMorning(),
            buildEntry({ start: '2026-06-15 09:00', end: '2026-06-15 09:50' }),
        ]
        const payRates = [
            buildPayRate({ hourlyRateMinorUnits: 10000, effectiveDate: '2026-06-15' }),
        ]

        const { rows } = await exportWorkbook({ entries, payRates })

        expect(rows.map((row) => row.slice(10))).toEqual([
            ['Rate', 'Amount'],
            ['', ''],
            ['100.00', '83.33'],
            ['', '83.33'],
        ])
    })

    it('keeps to ten columns when no rate applies in the period', async () => {
        const payRates = [
            buildPayRate({ hourlyRateMinorUnits: 10000, effectiveDate: '2026-07-01' }),
        ]

        const { rows } = await exportWorkbook({ entries: [buildMorning()], payRates })

        expect(rows[0]).toEqual(TEN_COLUMNS)
    })

    it.each([
        ['JPY', '3,500'],
        ['KWD', '3.500'],
    ])('uses the decimals of %s', async (currencyCode, amount) => {
        const { cells } = await exportWorkbook({
            entries: [buildMorning()],
            payRates: [buildPayRate({ hourlyRateMinorUnits: 1500 })],
            settings: { currencyCode },
        })

        expect(cells.L2.w).toBe(amount)
    })

    it('shows the currency and the overtime rule, hours and amount in Summary', async () => {
        const { summaryRows } = await exportWorkbook({
            entries: longWeek,
            payRates: [OVERTIME_RATE],
        })

        expect(summaryRows.slice(3)).toEqual([
            ['Currency', 'USD'],
            ['Overtime', 'Work: 1.5× after 40:00 h a week'],
            [],
            ['Activity', 'Hours', 'Rounded hours', 'Overtime hours', 'Amount'],
            ['Work', '46.00', '46.00', '6.00', '588.00'],
            ['Total', '46.00', '46.00', '6.00', '588.00'],
        ])
    })

    it('counts hours before the period toward overtime without listing them', async () => {
        const entries = [
            ...longWeek,
            buildEntry({ start: '2026-06-10 09:00', end: '2026-06-10 10:00' }),
        ]
        const period = { kind: 'custom', startDate: '2026-06-10', endDate: '2026-06-10' }

        const { rows } = await exportWorkbook({ entries, payRates: [OVERTIME_RATE] }, { period })

        expect(rows.map((row) => row[11])).toEqual(['Amount', '18.00', '18.00'])
    })

    it('keeps overtime hours but no money when amounts are switched off', async () => {
        const { rows, summaryRows } = await exportWorkbook({
            entries: longWeek,
            payRates: [OVERTIME_RATE],
            settings: { isAmountExported: false },
        })

        expect(rows[0]).toEqual(TEN_COLUMNS)
        expect(summaryRows.slice(3)).toEqual([
            [],
            ['Activity', 'Hours', 'Rounded hours', 'Overtime hours'],
            ['Work', '46.00', '46.00', '6.00'],
            ['Total', '46.00', '46.00', '6.00'],
        ])
    })
})

describe('privacy', () => {
    it('leaves a private note out of the file', async () => {
        const { fileText } = await exportWorkbook({
            entries: [
                buildMorning({ note: 'Dentist', isNotePrivate: true }),
                buildEntry({
                    start: '2026-06-09 09:00',
                    end: '2026-06-09 10:00',
                    note: 'Inventory',
                }),
            ],
        })

        expect(fileText.match(/Dentist|Inventory/g)).toEqual(['Inventory'])
    })

    it('leaves locations out when they are switched off', async () => {
        const { rows } = await exportWorkbook({
            entries: [buildMorning(STAMPS)],
            settings: { isLocationExported: false },
        })

        expect(rows[1].slice(8)).toEqual(['', ''])
    })

    it('leaves out the name, hours, notes and rate of a filtered-out activity', async () => {
        const rival = buildActivity({ name: 'Rival' })
        const rivalTimes = { start: '2026-06-09 09:00', end: '2026-06-09 17:00' }
        const setup = {
            activities: [rival],
            entries: [
                buildMorning({ note: 'Inventory' }),
                buildEntry({ ...rivalTimes, activityId: rival.id, note: 'Merger' }),
            ],
            payRates: [{ ...OVERTIME_RATE, activityId: rival.id }],
        }

        const { fileText, summaryRows } = await exportWorkbook(setup, { activityIds: [WORK_ID] })

        expect(fileText.match(/Rival|Merger|USD|Overtime|Inventory/g)).toEqual(['Inventory'])
        expect(summaryRows.at(-1)).toEqual(['Total', '2.33', '2.33'])
    })
})

describe('result', () => {
    it('names the file after the one filtered activity, without its punctuation', async () => {
        const activity = buildActivity({ name: '../Müller & Co?' })
        const entries = [{ ...buildMorning(), activityId: activity.id }]
        const context = await createTestContext({ activities: [activity], entries })

        await exportPeriod(context, { ...ALL_OF_JUNE, activityIds: [activity.id] })

        expect([...context.services.files.contentByUri.keys()]).toEqual([
            'file:///cache/Hourmark Müller Co 2026-06-01 to 2026-06-30.xlsx',
        ])
    })

    it('shares an .xlsx file with its media type', async () => {
        const context = await createTestContext({ entries: [buildMorning()] })

        await exportPeriod(context, ALL_OF_JUNE)

        expect(context.services.sharing.sharedFiles).toEqual([
            {
                uri: 'file:///cache/Hourmark 2026-06-01 to 2026-06-30.xlsx',
                mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
                uti: 'org.openxmlformats.spreadsheetml.sheet',
                dialogTitle: 'Export',
            },
        ])
    })

    it('refuses a period without entries', async () => {
        const context = await createTestContext()

        expect(await exportPeriod(context, ALL_OF_JUNE)).toEqual({ status: 'empty' })
    })

    it('exports a period whose hours round to 0', async () => {
        const entries = [buildMorning({ endAt: parseTime('2026-06-08 09:02') })]

        const { rows } = await exportWorkbook({ entries, settings: { roundingMin: 15 } })

        expect(rows[2].slice(4, 6)).toEqual(['0.03', '0.00'])
    })

    it.each([
        [20_000, 'shared'],
        [20_001, 'tooManyEntries'],
    ])('answers %d entries with %s', async (entryCount, status) => {
        const entries = buildRepeatedEntries(entryCount, MINUTE_MS, MINUTE_MS)
        const context = await createTestContext({ entries })

        expect(await exportPeriod(context, ALL_OF_JUNE)).toEqual({ status })
    })
})
