import fc from 'fast-check'
import { read, utils } from 'xlsx'
import { buildActivity, buildEntry, buildRange, WORK_ID } from '../../test/builders'
import { createTestContext, listAllEntries } from '../../test/context'
import { CSV_SAMPLE_NAMES, readCsvSample } from '../../test/csvFiles'
import { parseTime } from '../../test/time'
import { HOUR_MS } from '../domain/duration'
import { getPeriod } from '../domain/period'
import { importCsvRows } from './csvImport'
import { previewCsvImport } from './csvImportPreview'
import { exportPeriod } from './exportPeriod'

function buildFile(...rows) {
    return ['Date,Activity,Start,End,Break', ...rows].join('\n')
}

/** One entry of 30 minutes in each of `rowCount` hours. */
function buildLongFile(rowCount, getName = () => 'Studio') {
    const rows = Array.from({ length: rowCount }, (_, index) => {
        return `${new Date(Date.UTC(2025, 0, 1, index)).toISOString()},0:30,${getName(index)}`
    })
    return ['Start,Duration,Activity', ...rows].join('\n')
}

async function loadPreview(context, text) {
    return (await previewCsvImport(context, { text })).preview
}

async function importText(context, text) {
    return importCsvRows(context, (await loadPreview(context, text)).rows)
}

async function listSkippedRows(entries, ...rows) {
    const { skippedRows } = await loadPreview(
        await createTestContext({ entries }),
        buildFile(...rows),
    )
    return skippedRows.map(({ row, ...reason }) => ({ line: row.line, ...reason }))
}

describe('previewCsvImport', () => {
    it('gives the hours, range and new activities', async () => {
        const preview = await loadPreview(await createTestContext(), readCsvSample('toggl'))

        expect(preview).toMatchObject({
            totalMs: 13.25 * HOUR_MS,
            range: buildRange('2026-04-03 09:00', '2026-05-01 06:00'),
            newActivities: [
                { name: 'Café Müller', color: '#5B7BE0' },
                { name: 'Studio', color: '#C46F14' },
            ],
            hasUnnamedRows: false,
        })
    })

    it('writes nothing', async () => {
        const context = await createTestContext()

        await loadPreview(context, readCsvSample('toggl'))

        expect(await listAllEntries(context)).toEqual([])
        expect(await context.repository.activities.list()).toHaveLength(1)
    })

    it('passes on the reason for refusing a file', async () => {
        expect(await previewCsvImport(await createTestContext(), { text: '' })).toEqual({
            status: 'refused',
            error: { line: 1, code: 'emptyFile', value: '' },
        })
    })

    it('has no range if no row is readable', async () => {
        const preview = await loadPreview(
            await createTestContext(),
            buildFile('2026-06-01,A,9:99,10:00'),
        )

        expect(preview).toMatchObject({ rows: [], range: null, errors: [{ line: 2 }] })
    })

    it('names rows without an activity in the language of the app', async () => {
        const context = await createTestContext({ settings: { language: 'de' } })

        const preview = await loadPreview(context, buildFile('2026-06-01,,09:00,10:00'))

        expect(preview).toMatchObject({
            hasUnnamedRows: true,
            newActivities: [{ name: 'Importiert' }],
        })
    })

    it('takes no activity or warning from a skipped row', async () => {
        const preview = await loadPreview(
            await createTestContext(),
            buildFile('2027-01-01,,09:00,17:00,30'),
        )

        expect(preview).toMatchObject({ newActivities: [], warnings: [], hasUnnamedRows: false })
    })

    it('repeats the colors after twelve new activities', async () => {
        const text = buildLongFile(13, (index) => `Client ${index}`)

        const { newActivities } = await loadPreview(await createTestContext(), text)

        expect(new Set(newActivities.map((activity) => activity.color)).size).toBe(12)
        expect(newActivities[12].color).toBe('#5B7BE0')
    })

    it('lets a timer run between two progress reports', async () => {
        const events = []

        await previewCsvImport(await createTestContext(), { text: buildLongFile(600) }, () => {
            events.push('progress')
            setTimeout(() => events.push('timer'), 0)
        })

        expect(events).toEqual(['progress', 'timer', 'progress', 'timer'])
    })
})

describe('skipped rows', () => {
    const buildMorning = () => [
        buildEntry({ start: '2026-06-01 09:00:40', end: '2026-06-01 11:00:29' }),
    ]

    it('include a stored entry without its seconds', async () => {
        expect(await listSkippedRows(buildMorning(), '2026-06-01,work,09:00,11:00')).toEqual([
            { line: 2, code: 'alreadyStored' },
        ])
    })

    it.each([
        '2026-06-01,Studio,09:00,11:00',
        '2026-06-01,Work,10:00,12:00',
        '2026-06-01,Work,09:30,10:30',
        '2026-06-01,Work,11:00:05,11:00:20',
        '2026-06-01,Work,05:00,11:00,60',
    ])('include %s as overlapping', async (row) => {
        expect(await listSkippedRows(buildMorning(), row)).toEqual([
            { line: 2, code: 'overlapsEntry', otherStartAt: parseTime('2026-06-01 09:00:40') },
        ])
    })

    it.each([
        ['09:00', '12:30'],
        ['13:00', '17:00'],
    ])(
        'include a row with a break as overlapping if only %s to %s is stored',
        async (start, end) => {
            const entry = buildEntry({ start: `2026-06-01 ${start}`, end: `2026-06-01 ${end}` })

            expect(await listSkippedRows([entry], '2026-06-01,Work,09:00,17:00,30')).toEqual([
                { line: 2, code: 'overlapsEntry', otherStartAt: entry.startAt },
            ])
        },
    )

    it('include a row with a break as stored if both parts are', async () => {
        const entries = [
            buildEntry({ start: '2026-06-01 09:00', end: '2026-06-01 12:30' }),
            buildEntry({ start: '2026-06-01 13:00', end: '2026-06-01 17:00' }),
        ]

        expect(await listSkippedRows(entries, '2026-06-01,Work,09:00,17:00,30')).toEqual([
            { line: 2, code: 'alreadyStored' },
        ])
    })

    it('include a row during the open entry', async () => {
        const openEntry = buildEntry({ start: '2026-06-10 09:00', end: null })

        expect(await listSkippedRows([openEntry], '2026-06-10,Work,13:00,14:00')).toMatchObject([
            { code: 'overlapsEntry' },
        ])
    })

    it('include repeats and the later of two overlapping rows', async () => {
        const rows = [
            '2026-06-01,A,10:00,12:00',
            '2026-06-01,B,09:00,11:00',
            '2026-06-01,B,09:00,11:00',
        ]

        expect(await listSkippedRows([], ...rows)).toEqual([
            { line: 2, code: 'overlapsRow', otherLine: 3 },
            { line: 4, code: 'repeatsRow', otherLine: 3 },
        ])
    })

    it('include what a manual entry may not be', async () => {
        const rows = [
            '2026-06-01,A,09:00,2026-06-02 09:01',
            '2026-06-01,A,10:00,11:00',
            '2026-06-10,A,15:01,16:00',
        ]

        expect(await listSkippedRows([], ...rows)).toEqual([
            { line: 2, code: 'tooLong' },
            { line: 4, code: 'startInFuture' },
        ])
    })

    it('exclude touching rows and a row inside a break', async () => {
        const rows = [
            '2026-06-01,A,08:00,09:00',
            '2026-06-01,A,09:00,17:00,1:00',
            '2026-06-01,B,12:30,13:30',
        ]

        expect(await listSkippedRows([], ...rows)).toEqual([])
    })
})

describe('importCsvRows', () => {
    it('stores manual entries without locations', async () => {
        const context = await createTestContext()

        const result = await importText(context, readCsvSample('clockify'))

        expect(result).toEqual({ entryCount: 3, skippedRows: [] })
        expect((await listAllEntries(context))[0]).toMatchObject({
            ...buildRange('2026-04-03 09:00', '2026-04-03 10:30'),
            note: 'Menu, second draft',
            source: 'manual',
            locationStatus: 'off',
            tzOffsetMin: -240,
        })
    })

    it('matches activities ignoring case, archived ones included', async () => {
        const archivedActivity = buildActivity({ name: 'Studio', archived: true })
        const context = await createTestContext({ activities: [archivedActivity] })

        await importText(
            context,
            buildFile('2026-06-01,WORK,09:00,10:00', '2026-06-02,studio,09:00,10:00'),
        )

        expect(await listAllEntries(context)).toMatchObject([
            { activityId: WORK_ID },
            { activityId: archivedActivity.id },
        ])
    })

    it('joins the parts of a row by a break', async () => {
        const context = await createTestContext()

        await importText(context, buildFile('2026-06-01,Work,09:00,17:00,30'))

        expect(await listAllEntries(context)).toMatchObject([
            { endReason: 'break' },
            { endReason: 'clockOut' },
        ])
    })

    it('starts a row at the exact end of the entry that it touches', async () => {
        const entries = [buildEntry({ start: '2026-06-01 09:00', end: '2026-06-01 11:00:29' })]
        const context = await createTestContext({ entries })

        await importText(context, buildFile('2026-06-01,Work,11:00,12:00'))

        expect((await listAllEntries(context))[1]).toMatchObject(
            buildRange('2026-06-01 11:00:29', '2026-06-01 12:00'),
        )
    })

    it('skips rows that were stored after the preview', async () => {
        const context = await createTestContext()
        const { rows } = await loadPreview(context, readCsvSample('toggl'))

        const results = await Promise.all([
            importCsvRows(context, rows),
            importCsvRows(context, rows),
        ])

        expect(results.map((result) => [result.entryCount, result.skippedRows.length])).toEqual([
            [3, 0],
            [0, 3],
        ])
    })

    it('reports progress after each batch', async () => {
        const context = await createTestContext()
        const { rows } = await loadPreview(context, buildLongFile(1250))
        const fractions = []

        await importCsvRows(context, rows, (fraction) => fractions.push(fraction))

        expect(fractions).toEqual([0.8, 1])
    })

    // BEGIN, two reads, the activity, five batches of entries and COMMIT.
    it.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
        'stores nothing if statement %i fails',
        async (failingNumber) => {
            const context = await createTestContext()
            const { rows } = await loadPreview(context, buildLongFile(1250))
            let statementCount = 0
            context.services.database.onStatement = () => {
                statementCount += 1
                if (statementCount === failingNumber) throw new Error('disk I/O error')
            }

            await expect(importCsvRows(context, rows)).rejects.toThrow('disk I/O error')

            expect(await listAllEntries(context)).toEqual([])
            expect(await context.repository.activities.list()).toHaveLength(1)
        },
    )
})

describe.each([
    ['en', false],
    ['de', true],
])('an exported sheet (language %s, use24h %s)', (language, use24h) => {
    async function exportMay() {
        const context = await createTestContext({
            now: '2026-05-31 15:00',
            settings: { language, use24h },
            entries: [
                buildEntry({ start: '2026-04-30 22:00:10', end: '2026-05-01 06:00:50' }),
                buildEntry({
                    start: '2026-05-04 09:00:45',
                    end: '2026-05-04 11:00:29',
                    note: 'a, "b"\nc',
                }),
                buildEntry({ start: '2026-05-04 11:00:29', end: '2026-05-04 17:59:59' }),
                buildEntry({ start: '2026-05-05 22:00', end: '2026-05-06 06:00' }),
                buildEntry({ start: '2026-05-31 09:00', end: null }),
            ],
        })
        const period = getPeriod('monthly', '2026-05-01', await context.repository.settings.get())
        await exportPeriod(context, { period, activityIds: [] })
        const [bytes] = context.services.files.contentByUri.values()
        const workbook = read(bytes)
        return { context, text: utils.sheet_to_csv(workbook.Sheets[workbook.SheetNames[0]]) }
    }

    it('adds nothing to the entries that it came from', async () => {
        const { context, text } = await exportMay()

        expect(await loadPreview(context, text)).toMatchObject({
            rows: [],
            skippedRows: Array(4).fill({ code: 'alreadyStored' }),
            errors: [{ line: 7, code: 'inProgress' }],
            warnings: [{ line: 8, code: 'totalsRow' }],
        })
    })

    it('gives its closed entries to a fresh install', async () => {
        const { text } = await exportMay()

        const { rows } = await loadPreview(await createTestContext(), text)

        expect(rows).toMatchObject([
            buildRange('2026-05-01 00:00', '2026-05-01 06:00'),
            { note: 'a, "b"\nc', ...buildRange('2026-05-04 09:00', '2026-05-04 11:00') },
            buildRange('2026-05-04 11:00', '2026-05-04 17:59'),
            buildRange('2026-05-05 22:00', '2026-05-06 06:00'),
        ])
    })
})

describe('properties', () => {
    const SEED = 20260414

    function countOverlaps(entries) {
        return entries.filter(
            (entry, index) => index > 0 && entry.startAt < entries[index - 1].endAt,
        ).length
    }

    /** Imports generated files of rows within one hour, and calls `checkImport` after each. */
    async function checkDenseImports(checkImport) {
        const rowArbitrary = fc
            .tuple(
                fc.nat(3600),
                fc.integer({ min: 1, max: 900 }),
                fc.constantFrom('', '', '2m'),
                fc.constantFrom('A', 'a', 'B'),
            )
            .map(([startSecond, seconds, breakText, name]) => {
                const start = new Date(Date.UTC(2026, 5, 1, 9, 0, startSecond)).toISOString()
                return [start, seconds, breakText, name].join(',')
            })

        await fc.assert(
            fc.asyncProperty(
                fc.array(rowArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
                async (rows) => {
                    const context = await createTestContext()
                    const text = ['Start,Seconds,Break,Activity', ...rows].join('\n')
                    const preview = await loadPreview(context, text)

                    await importCsvRows(context, preview.rows)

                    const entries = await listAllEntries(context)
                    await checkImport({ context, text, rowCount: rows.length, preview, entries })
                },
            ),
            { seed: SEED, numRuns: 150 },
        )
    }

    it('each row is imported or listed', async () => {
        await checkDenseImports(({ preview: { rows, skippedRows, errors }, rowCount }) => {
            const importedLineCount = new Set(rows.map((row) => row.line)).size
            expect(importedLineCount + skippedRows.length + errors.length).toBe(rowCount)
        })
    })

    it('the stored time equals the previewed total', async () => {
        await checkDenseImports(({ preview, entries }) => {
            expect(entries.reduce((sumMs, entry) => sumMs + entry.endAt - entry.startAt, 0)).toBe(
                preview.totalMs,
            )
        })
    })

    it('imported entries never overlap', async () => {
        await checkDenseImports(({ entries }) => {
            expect(countOverlaps(entries)).toBe(0)
        })
    })

    it('a second import adds nothing', async () => {
        await checkDenseImports(async ({ context, text }) => {
            expect((await loadPreview(context, text)).rows).toEqual([])
        })
    })

    it('a damaged sample is refused or imported exactly as previewed', async () => {
        const insertionArbitrary = fc.oneof(
            fc.constantFrom(
                '',
                '"',
                ',',
                ';',
                '\t',
                '\n',
                '\r',
                '\0',
                '-',
                ':',
                '9',
                '99999',
                'e+99',
                '😀'.repeat(1001),
            ),
            fc.string({ unit: 'binary', maxLength: 4 }),
        )
        const damageArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(6), insertionArbitrary), {
            minLength: 1,
            maxLength: 5,
        })
        let importedCount = 0

        await fc.assert(
            fc.asyncProperty(
                fc.constantFrom(...CSV_SAMPLE_NAMES),
                damageArbitrary,
                async (name, damage) => {
                    const text = damage.reduce(
                        (damagedText, [position, deletedLength, insertion]) => {
                            const index = position % damagedText.length
                            return (
                                damagedText.slice(0, index) +
                                insertion +
                                damagedText.slice(index + deletedLength)
                            )
                        },
                        readCsvSample(name),
                    )
                    const context = await createTestContext()
                    const rows = (await loadPreview(context, text))?.rows ?? []

                    await importCsvRows(context, rows)

                    expect(await listAllEntries(context)).toMatchObject(
                        rows.map(({ startAt, endAt }) => ({ startAt, endAt })),
                    )
                    importedCount += rows.length
                },
            ),
            { seed: SEED, numRuns: 400 },
        )
        expect(importedCount).toBeGreaterThan(400)
    })
})
