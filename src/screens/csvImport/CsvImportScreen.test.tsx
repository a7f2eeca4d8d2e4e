import { act, screen } from '@testing-library/react-native'
import { buildEntry, buildRange } from '../../../test/builders'
import { listAllEntries } from '../../../test/context'
import { readCsvSample } from '../../../test/csvFiles'
import { failWrites } from '../../../test/fakes/database'
import { pressButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

const MORNING = { start: '2026-06-01 09:00', end: '2026-06-01 11:00' }

function buildFile(...rows) {
    return ['Date,Activity,Start,End', ...rows].join('\n')
}

async function renderPickedFile(content, { entries = [], byteCount = undefined } = {}) {
    const app = await renderApp({ url: '/import', entries })
    app.services.files.fileToPick =
        content === null ? null : { name: 'hours.csv', content, byteCount }
    await pressButton(app, 'Choose a file')
    return app
}

describe('choosing a file', () => {
    it('stays on the explanation when the picker is canceled', async () => {
        await renderPickedFile(null)

        expect(screen.getByText('Toggl Track and Clockify')).toBeOnTheScreen()
    })

    it('says how to save a Windows-1252 file as UTF-8', async () => {
        await renderPickedFile(Uint8Array.of(0x43, 0x61, 0x66, 0xe9, 0x0a))

        expect(screen.getByText('Save As, then the type “CSV UTF-8”')).toBeOnTheScreen()
    })

    it('refuses a file over 100 MB', async () => {
        await renderPickedFile('', { byteCount: 100_000_001 })

        expect(screen.getByText(/^It is larger than 100 MB/)).toBeOnTheScreen()
    })

    it('names the line and the columns of a header without a start', async () => {
        await renderPickedFile('Summary\nProject,Duration\nStudio,1:00')

        expect(
            screen.getByText(/^The columns in line 2 \(Project, Duration\) have no start time/),
        ).toBeOnTheScreen()
    })

    it('says so when the file cannot be read', async () => {
        const app = await renderApp({ url: '/import' })
        app.services.files.pickFile = () => Promise.reject(new Error('Permission denied'))

        await pressButton(app, 'Choose a file')

        expect(screen.getByText('Couldn’t read the file. Try again.')).toBeOnTheScreen()
    })

    it('shows progress until the file is read', async () => {
        const app = await renderApp({ url: '/import' })
        let finishPicking
        app.services.files.pickFile = () => new Promise((resolve) => (finishPicking = resolve))

        await pressButton(app, 'Choose a file')

        expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen()
        await act(async () => finishPicking(null))
        expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen()
    })
})

describe('the day and month question', () => {
    it.each([
        ['Day first, Fri, Apr 3, 2026', 'Apr 3, 2026'],
        ['Month first, Wed, Mar 4, 2026', 'Mar 4, 2026'],
    ])('previews the answer "%s"', async (answer, date) => {
        const app = await renderPickedFile(buildFile('03/04/2026,Work,09:00,10:00'))

        await pressButton(app, answer)

        expect(screen.getByText(date)).toBeOnTheScreen()
    })
})

describe('the preview', () => {
    it.each([
        'hours.csv',
        '13:15',
        'hours in 3 entries',
        'Apr 3 – May 1, 2026',
        'Café Müller',
        /not imported: User, Email/,
    ])('shows %s', async (text) => {
        await renderPickedFile(readCsvSample('toggl'))

        expect(screen.getByText(text)).toBeOnTheScreen()
    })

    it.each([
        ['2026-06-31,Work,09:00,11:00', 'Skipped: unreadable', /“2026-06-31” isn’t a valid date/],
        ['2026-06-01,Work,09:00,11:00', 'Skipped: already there', /You already have this entry/],
        [
            '2026-06-01,Work,10:00,12:00',
            'Skipped: overlapping',
            /overlaps your entry of Jun 1, 2026, 09:00/,
        ],
        ['2026-06-02,Work,09:30,12:00', 'Skipped: overlapping', /overlaps line 2/],
        ['2027-06-01,Work,09:00,11:00', 'Skipped: not allowed', /starts in the future/],
        ['Total,,,', 'Good to know', /totals row/],
    ])('lists %s under "%s"', async (row, heading, reason) => {
        await renderPickedFile(buildFile('2026-06-02,Work,09:00,10:00', row), {
            entries: [buildEntry(MORNING)],
        })

        expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen()
        expect(screen.getByText('Line 3')).toBeOnTheScreen()
        expect(screen.getByText(reason)).toBeOnTheScreen()
    })

    it('announces skipped and adjusted rows above the list', async () => {
        await renderPickedFile(
            buildFile(`2026-06-02,${'n'.repeat(41)},09:00,10:00`, '2026-06-03,A', '2026-06-04,A'),
        )

        expect(
            screen.getByText('2 rows will be skipped. 1 row needs a look. Details are below.'),
        ).toBeOnTheScreen()
    })

    it('offers no import when every row is already there', async () => {
        await renderPickedFile(buildFile('2026-06-01,Work,09:00,11:00'), {
            entries: [buildEntry(MORNING)],
        })

        expect(screen.getByRole('heading', { name: 'Nothing new to import' })).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: /^Import/ })).not.toBeOnTheScreen()
    })
})

describe('importing', () => {
    const ONE_ROW = buildFile('2026-06-01,Studio,10:00,12:00')

    it('stores the entries and says how many', async () => {
        const app = await renderPickedFile(ONE_ROW)

        await pressButton(app, 'Import 1 entry')

        expect(screen.getByRole('heading', { name: '1 entry imported' })).toBeOnTheScreen()
        expect(await listAllEntries(app)).toMatchObject([
            buildRange('2026-06-01 10:00', '2026-06-01 12:00'),
        ])
    })

    it('leads to Entries', async () => {
        const app = await renderPickedFile(ONE_ROW)
        await pressButton(app, 'Import 1 entry')

        await pressButton(app, 'View entries')

        expect(app.getPathname()).toBe('/entries')
    })

    it('lists a row that an entry made since the preview overlaps', async () => {
        const app = await renderPickedFile(ONE_ROW)
        await app.repository.runTransaction((transaction) =>
            transaction.entries.insert([buildEntry(MORNING)]),
        )

        await pressButton(app, 'Import 1 entry')

        expect(screen.getByRole('heading', { name: '0 entries imported' })).toBeOnTheScreen()
        expect(screen.getByText(/overlaps your entry of Jun 1/)).toBeOnTheScreen()
    })

    it('keeps the preview when the write fails', async () => {
        const app = await renderPickedFile(ONE_ROW)
        failWrites(app.services.database, 'disk I/O error')

        await pressButton(app, 'Import 1 entry')

        expect(
            screen.getByText('Couldn’t import, so nothing was added. Try again.'),
        ).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled()
    })
})
