import '@shopify/flash-list/jestSetup'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { buildActivity, buildEntry } from '../../../test/builders'
import { listAllEntries } from '../../../test/context'
import { pressButton, pressControl } from '../../../test/interactions'
import { flushEffects, renderApp } from '../../../test/renderApp'
import { HOUR_MS, MINUTE_MS } from '../../domain/duration'

const STUDIO = buildActivity({ name: 'Studio' })

function renderEntries(setup = {}) {
    return renderApp({
        url: '/entries',
        activities: [STUDIO],
        ...setup,
        settings: { use24h: true },
    })
}

function buildTwoDays() {
    return [
        buildEntry({ start: '2026-06-08 09:00', end: '2026-06-08 11:00', note: 'Café rota' }),
        buildEntry({ start: '2026-06-09 09:00', end: '2026-06-09 12:00', endReason: 'break' }),
        buildEntry({ start: '2026-06-09 12:30', end: '2026-06-09 13:00', activityId: STUDIO.id }),
        buildEntry({ start: '2026-06-09 13:00', end: '2026-06-09 17:00' }),
    ]
}

/** Sorted, because the list recycles rows and does not keep their order in the tree. */
function listRowLabels() {
    return screen
        .queryAllByRole('button', { name: / – / })
        .map((row) => row.props.accessibilityLabel)
        .sort()
}

async function navigateToEntries(params) {
    await act(() => router.navigate({ pathname: '/entries', params }))
    await flushEffects()
}

describe('rows', () => {
    it('says how to start when there are no entries', async () => {
        await renderEntries()

        expect(screen.getByText('No hours yet — clock in to start')).toBeOnTheScreen()
    })

    it("shows a day's total without its labeled break", async () => {
        await renderEntries({ entries: buildTwoDays() })

        expect(screen.getByText('7:30')).toBeOnTheScreen()
        expect(screen.getByText('Break 0:30')).toBeOnTheScreen()
    })

    it('marks a location, a private note and an overlap', async () => {
        await renderEntries({
            entries: [
                buildEntry({
                    start: '2026-06-10 08:00',
                    end: '2026-06-10 10:00',
                    locationStatus: 'captured',
                    inLat: 0,
                    inLng: 0,
                }),
                buildEntry({
                    start: '2026-06-10 09:00',
                    end: '2026-06-10 11:00',
                    note: 'Dentist',
                    isNotePrivate: true,
                }),
            ],
        })

        expect(listRowLabels()).toEqual([
            'Work, 08:00 – 10:00, 2:00, overlaps, has a location',
            'Work, 09:00 – 11:00, 2:00, overlaps, has a private note',
        ])
    })

    it('marks an overnight entry and explains its time on the next day', async () => {
        await renderEntries({
            entries: [buildEntry({ start: '2026-04-30 22:00', end: '2026-05-01 06:00' })],
        })

        expect(listRowLabels()).toEqual(['Work, 22:00 – 06:00, 8:00, ends next day'])
        expect(
            screen.getByRole('button', { name: 'Work, continued from Apr 30, 6:00' }),
        ).toBeOnTheScreen()
    })

    it.each([
        ['2026-06-02 00:00', 'Work, 22:00 – 00:00, 2:00'],
        ['2026-06-04 21:00', 'Work, 22:00 – 21:00, 71:00, ends Jun 4'],
    ])('labels an entry from June 1 at 22:00 to %s as "%s"', async (end, expectedLabel) => {
        await renderEntries({ entries: [buildEntry({ start: '2026-06-01 22:00', end })] })

        expect(listRowLabels()).toEqual([expectedLabel])
    })

    it('keeps counting the open entry', async () => {
        const app = await renderEntries({
            entries: [buildEntry({ start: '2026-06-10 14:00', end: null })],
        })

        await app.advanceTime(2 * MINUTE_MS)

        expect(listRowLabels()).toEqual(['Work, 14:00 – now, 1:02, in progress'])
    })

    it('starts a new day for the open entry at midnight', async () => {
        const app = await renderEntries({
            now: '2026-06-10 23:30',
            entries: [buildEntry({ start: '2026-06-10 22:00', end: null })],
        })

        await app.advanceTime(HOUR_MS)

        expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: 'Work, continued from Jun 10, 0:30' }),
        ).toBeOnTheScreen()
    })

    it('opens the entry that is tapped', async () => {
        const entries = buildTwoDays()
        const app = await renderEntries({ entries })

        await pressButton(app, /09:00 – 11:00/)

        expect(app.getPathname()).toBe(`/entry/${entries[0].id}`)
    })

    it('deletes through the accessibility action after a confirmation', async () => {
        const app = await renderEntries({ entries: buildTwoDays() })
        await fireEvent(screen.getByRole('button', { name: /^Studio, / }), 'accessibilityAction', {
            nativeEvent: { actionName: 'delete' },
        })

        await pressButton(app, 'Delete')

        expect(await listAllEntries(app)).toHaveLength(3)
        expect(screen.getByText('7:00')).toBeOnTheScreen()
    })

    it('opens the manual form with +', async () => {
        const app = await renderEntries()

        await pressButton(app, 'Add hours')

        expect(app.getPathname()).toBe('/entry/new')
    })
})

describe('filter', () => {
    it('totals only the selected activity', async () => {
        const app = await renderEntries({ entries: buildTwoDays() })

        await pressControl(app, 'checkbox', 'Work')

        expect(screen.getByText('7:00')).toBeOnTheScreen()
    })

    it('labels no break across a hidden entry', async () => {
        const app = await renderEntries({ entries: buildTwoDays() })

        await pressControl(app, 'checkbox', 'Work')

        expect(screen.getByRole('checkbox', { name: 'Work' })).toBeChecked()
        expect(screen.queryByText(/^Break/)).not.toBeOnTheScreen()
    })

    it('offers an archived activity only if it has entries', async () => {
        await renderEntries({
            activities: [
                { ...STUDIO, archived: true },
                buildActivity({ name: 'Unused', archived: true }),
            ],
            entries: buildTwoDays(),
        })

        expect(screen.getByRole('checkbox', { name: 'Studio' })).toBeOnTheScreen()
        expect(screen.queryByRole('checkbox', { name: 'Unused' })).not.toBeOnTheScreen()
    })
})

describe('search', () => {
    async function searchFor(app, text) {
        await pressButton(app, 'Search')
        await app.user.type(screen.getByLabelText('Search notes and activities'), text)
        await app.advanceTime(200)
    }

    it('shows the matching entry with its note', async () => {
        const app = await renderEntries({ entries: buildTwoDays() })

        await searchFor(app, 'cafe')

        expect(listRowLabels()).toEqual(['Work, 09:00 – 11:00, 2:00, has a note, Café rota'])
    })

    it('leads from no results back to all entries', async () => {
        const app = await renderEntries({ entries: buildTwoDays() })
        await searchFor(app, 'zzz')

        await pressButton(app, 'Show all entries')

        expect(listRowLabels()).toHaveLength(4)
    })
})

describe('route parameters', () => {
    it('jump to date and filter by activityIds while the tab is mounted', async () => {
        await renderEntries({ entries: buildTwoDays() })

        await navigateToEntries({ date: '2026-06-09', activityIds: STUDIO.id })

        expect(screen.getByText('Up to Jun 9, 2026')).toBeOnTheScreen()
        expect(listRowLabels()).toEqual(['Studio, 12:30 – 13:00, 0:30'])
    })

    it('jump to the same date a second time', async () => {
        const app = await renderEntries({
            url: '/entries?date=2026-06-08',
            entries: buildTwoDays(),
        })
        await pressButton(app, 'Back to latest')
        await app.openTab('Reports')

        await navigateToEntries({ date: '2026-06-08' })

        expect(listRowLabels()).toEqual(['Work, 09:00 – 11:00, 2:00, has a note'])
    })

    it('show the latest entries for today', async () => {
        await renderEntries({ url: '/entries?date=2026-06-10', entries: buildTwoDays() })

        expect(listRowLabels()).toHaveLength(4)
        expect(screen.queryByText(/^Up to/)).not.toBeOnTheScreen()
    })

    it('are ignored when date is invalid', async () => {
        await renderEntries({ url: '/entries?date=2026-02-30', entries: buildTwoDays() })

        expect(listRowLabels()).toHaveLength(4)
    })

    it('lead to newer entries from a date before the first one', async () => {
        const app = await renderEntries({
            url: '/entries?date=2020-01-01',
            entries: buildTwoDays(),
        })

        await pressButton(app, 'Show newer entries')

        expect(listRowLabels()).toHaveLength(4)
    })
})
