import { screen } from '@testing-library/react-native'
import { buildActivity, buildEntry } from '../../../test/builders'
import { listAllEntries, type TestSetup } from '../../../test/context'
import { failWrites } from '../../../test/fakes/database'
import { fillField, pressButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'
import { parseTime, setTimeZone } from '../../../test/time'
import type { TimeEntry } from '../../domain/types'

const CLOCK_IN_STAMP = {
    locationStatus: 'captured',
    inLat: 0,
    inLng: -73.98931,
    inAccuracyM: 12,
} as const

function buildShift(fields: Partial<TimeEntry> = {}) {
    return buildEntry({ start: '2026-06-09 08:00', end: '2026-06-09 16:00', ...fields })
}

function renderDetail(entry: TimeEntry, { entries = [], ...setup }: TestSetup = {}) {
    return renderApp({ url: `/entry/${entry.id}`, entries: [entry, ...entries], ...setup })
}

describe('summary', () => {
    it.each([
        ['live', 'Live'],
        ['manual', 'Manual'],
    ] as const)('labels the source %s as %s', async (source, label) => {
        await renderDetail(buildShift({ source }))

        expect(screen.getByText(label)).toBeOnTheScreen()
        expect(screen.queryByText('Edited')).not.toBeOnTheScreen()
    })

    it('labels edited times', async () => {
        await renderDetail(buildShift({ isTimeEdited: true }))

        expect(screen.getByText('Edited')).toBeOnTheScreen()
    })

    it('shows 09:00 New York to 12:00 Chicago as 4:00 with the recorded local time', async () => {
        const entry = buildEntry({ start: '2026-06-09 09:00', end: '2026-06-09 12:00-05:00' })
        setTimeZone('America/Chicago')

        await renderDetail(entry, { locale: { timeZone: 'America/Chicago' } })

        expect(screen.getByRole('heading', { name: 'Duration 4:00' })).toBeOnTheScreen()
        expect(screen.getByLabelText('Start')).toHaveDisplayValue('08:00')
        expect(screen.getByText(/Jun 9, at 09:00 local time \(UTC−4:00\)/)).toBeOnTheScreen()
    })

    it('marks a stored overlap without blocking a note edit', async () => {
        const entries = [buildEntry({ start: '2026-06-09 15:00', end: '2026-06-09 17:00' })]
        await renderDetail(buildShift(), { entries })

        await fillField('Note', 'Plan')

        expect(screen.getByText('Overlaps entry at 15:00')).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled()
    })

    it('leads from an unknown id to Entries', async () => {
        const app = await renderApp({ url: '/entry/unknown' })

        await pressButton(app, 'Go to Entries')

        expect(app.getPathname()).toBe('/entries')
    })
})

describe('editing', () => {
    it('gives 3:55 when a Helsinki entry from 03:05 summer time is ended at 06:00', async () => {
        setTimeZone('Europe/Helsinki')
        const entry = buildEntry({ start: '2022-10-30 03:05:20+03:00', end: '2022-10-30 05:00' })
        const app = await renderDetail(entry)

        await fillField('End', '06:00')
        expect(screen.getByRole('heading', { name: 'Duration 3:55' })).toBeOnTheScreen()
        await pressButton(app, 'Save')

        expect(await listAllEntries(app)).toMatchObject([
            { startAt: entry.startAt, endAt: parseTime('2022-10-30 06:00'), isTimeEdited: true },
        ])
    })

    it('saves another activity and closes', async () => {
        const activity = buildActivity({ name: 'Spanish' })
        const app = await renderDetail(buildShift(), { activities: [activity] })
        await pressButton(app, 'Activity, Work')
        await app.user.press(screen.getByRole('radio', { name: 'Spanish' }))

        await pressButton(app, 'Save')

        expect(await listAllEntries(app)).toMatchObject([{ activityId: activity.id }])
        expect(app.getPathname()).toBe('/')
    })

    it('writes nothing when an unchanged form is saved', async () => {
        const entry = buildShift()
        const app = await renderDetail(entry)

        await pressButton(app, 'Save')

        expect(await listAllEntries(app)).toEqual([entry])
    })

    it('keeps a location fix that was stored while the form was open', async () => {
        const entry = buildShift({ locationStatus: 'unavailable' })
        const app = await renderDetail(entry)
        await fillField('End', '15:00')
        await app.repository.runTransaction((transaction) =>
            transaction.entries.update(entry.id, { ...CLOCK_IN_STAMP, updatedAt: 0 }),
        )

        await pressButton(app, 'Save')

        expect(await listAllEntries(app)).toMatchObject([
            { ...CLOCK_IN_STAMP, endAt: parseTime('2026-06-09 15:00') },
        ])
    })

    it('blocks a time that overlaps another entry', async () => {
        const entries = [buildEntry({ start: '2026-06-09 17:00', end: '2026-06-09 18:00' })]
        await renderDetail(buildShift(), { entries })

        await fillField('End', '17:30')

        expect(screen.getByRole('alert', { name: 'Overlaps entry at 17:00' })).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    })

    it('keeps the input and shows a toast when the write fails', async () => {
        const app = await renderDetail(buildShift())
        await fillField('Note', 'Plan')
        failWrites(app.services.database, 'disk I/O error')

        await pressButton(app, 'Save')

        expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen()
        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Plan')
    })

    it('asks before leaving a changed form', async () => {
        const app = await renderDetail(buildShift())
        await fillField('Note', 'Plan')

        await pressButton(app, 'Back')

        expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen()
    })
})

describe('the open entry', () => {
    const buildOpenEntry = () => buildEntry({ start: '2026-06-10 09:00', end: null })

    it('shows a running timer', async () => {
        const app = await renderDetail(buildOpenEntry())

        await app.advanceTime(2000)

        expect(screen.getByRole('heading', { name: 'Duration 6:00:02' })).toBeOnTheScreen()
    })

    it('refuses a start that overlaps an earlier entry', async () => {
        const entries = [buildEntry({ start: '2026-06-10 07:00', end: '2026-06-10 08:30' })]
        await renderDetail(buildOpenEntry(), { entries })

        await fillField('Start', '08:00')

        expect(screen.getByRole('alert', { name: 'Overlaps entry at 07:00' })).toBeOnTheScreen()
    })

    it('is closed by saving an end', async () => {
        const app = await renderDetail(buildOpenEntry())
        await pressButton(app, 'Set an end')
        await fillField('End', '12:00')

        await pressButton(app, 'Save')

        expect(await listAllEntries(app)).toMatchObject([
            { status: 'closed', endAt: parseTime('2026-06-10 12:00') },
        ])
    })

    it('stays open when the end is withdrawn before saving', async () => {
        const app = await renderDetail(buildOpenEntry())
        await pressButton(app, 'Set an end')
        await pressButton(app, 'Keep it running')

        await pressButton(app, 'Save')

        expect(await listAllEntries(app)).toMatchObject([{ status: 'open' }])
    })
})

describe('deleting', () => {
    it('keeps the entry when the confirmation is canceled', async () => {
        const app = await renderDetail(buildShift())
        await pressButton(app, 'Delete entry')

        await pressButton(app, 'Cancel')

        expect(await listAllEntries(app)).toHaveLength(1)
    })

    it('deletes after the confirmation and closes a changed form without asking again', async () => {
        const app = await renderDetail(buildShift())
        await fillField('Note', 'Plan')
        await pressButton(app, 'Delete entry')

        await pressButton(app, 'Delete')

        expect(await listAllEntries(app)).toEqual([])
        expect(app.getPathname()).toBe('/')
    })

    it('stays on the entry and shows a toast when the write fails', async () => {
        const entry = buildShift()
        const app = await renderDetail(entry)
        await pressButton(app, 'Delete entry')
        failWrites(app.services.database, 'disk I/O error')

        await pressButton(app, 'Delete')

        expect(screen.getByText('Couldn’t delete the entry. Try again.')).toBeOnTheScreen()
        expect(app.getPathname()).toBe(`/entry/${entry.id}`)
    })
})

describe('sharing the note', () => {
    it('shares one formatted line', async () => {
        const app = await renderDetail(buildShift({ note: 'Plan' }))

        await pressButton(app, 'Share note')

        expect(app.services.sharing.sharedTexts).toEqual([
            'Jun 9, 2026 · Work · 08:00–16:00 · Plan',
        ])
    })

    it.each([
        ['no note', {}],
        ['a private note', { note: 'Dentist', isNotePrivate: true }],
    ])('is disabled for %s', async (_title, fields) => {
        await renderDetail(buildShift(fields))

        expect(screen.getByRole('button', { name: 'Share note' })).toBeDisabled()
    })

    it('is disabled as soon as the private switch is turned on', async () => {
        const app = await renderDetail(buildShift({ note: 'Dentist' }))

        await app.user.press(screen.getByRole('switch', { name: 'Keep note private' }))

        expect(screen.getByRole('button', { name: 'Share note' })).toBeDisabled()
    })
})

describe('locations', () => {
    it.each([
        ['off', 'Location capture was off'],
        ['denied', 'Location permission was denied'],
        ['unavailable', 'No location signal'],
    ] as const)('describes the status %s as "%s" at both ends', async (status, text) => {
        await renderDetail(buildShift({ locationStatus: status, outLocationStatus: status }))

        expect(screen.getAllByText(text)).toHaveLength(2)
    })

    it('shows the coordinates and accuracy of both ends', async () => {
        const clockOutStamp = { outLocationStatus: 'captured', outLat: 41.5, outLng: 0 } as const

        await renderDetail(buildShift({ ...CLOCK_IN_STAMP, ...clockOutStamp }))

        expect(screen.getByText('Captured · ±12 m 0.00000, -73.98931')).toBeOnTheScreen()
        expect(screen.getByText('Captured · accuracy unknown 41.50000, 0.00000')).toBeOnTheScreen()
    })

    it('says that correcting a forgotten clock-out removes its location', async () => {
        const stamp = { outLocationStatus: 'captured', outLat: 41.5, outLng: 0 } as const
        await renderDetail(
            buildEntry({ start: '2026-06-09 06:00', end: '2026-06-09 23:30', ...stamp }),
        )

        await fillField('End', '14:00')

        expect(screen.getByText(/^Saving removes the clock-out location/)).toBeOnTheScreen()
    })

    it('hands the coordinates to the maps app', async () => {
        const app = await renderDetail(buildShift(CLOCK_IN_STAMP))

        await pressButton(app, 'Open in maps: Clock-in location')

        expect(app.services.links.openedMaps).toEqual([
            { latitude: 0, longitude: -73.98931, label: 'Clock-in location' },
        ])
    })

    it('shows a toast when no maps app opens', async () => {
        const app = await renderDetail(buildShift(CLOCK_IN_STAMP))
        app.services.links.openMap = () => Promise.reject(new Error('No handler for geo:'))

        await pressButton(app, /^Open in maps/)

        expect(screen.getByText(/^Couldn’t open a maps app/)).toBeOnTheScreen()
    })
})

describe('corrections', () => {
    it('inserts 12:30–13:00 into 08:00–16:00, which leaves 7:30', async () => {
        const app = await renderDetail(buildShift())
        await pressButton(app, /^Insert a break/)
        await fillField('Break start', '12:30')
        await fillField('Break end', '13:00')
        expect(screen.getByText('Leaves 7:30 after a break of 0:30.')).toBeOnTheScreen()

        await pressButton(app, 'Insert')

        expect(await listAllEntries(app)).toMatchObject([
            { endAt: parseTime('2026-06-09 12:30') },
            { startAt: parseTime('2026-06-09 13:00') },
        ])
        expect(app.getPathname()).toBe('/')
    })

    it('splits a night shift at a time of the next day', async () => {
        const app = await renderDetail(
            buildEntry({ start: '2026-06-08 20:00', end: '2026-06-09 02:00' }),
        )
        await pressButton(app, /^Split entry/)
        await fillField('Split at', '01:00')

        await pressButton(app, 'Split')

        expect(await listAllEntries(app)).toMatchObject([
            { endAt: parseTime('2026-06-09 01:00') },
            { startAt: parseTime('2026-06-09 01:00') },
        ])
    })

    it('refuses to split outside the entry', async () => {
        const app = await renderDetail(buildShift())
        await pressButton(app, /^Split entry/)

        await fillField('Split at', '17:00')

        expect(screen.getByText('Pick a time between the entry’s start and end')).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Split' })).toBeDisabled()
    })

    it('repeats an entry as a manual one with its private note and without stamps', async () => {
        const note = { note: 'Dentist', isNotePrivate: true }
        const app = await renderDetail(buildShift({ ...CLOCK_IN_STAMP, ...note }))
        await pressButton(app, /^Repeat on another day/)

        await pressButton(app, 'Save 8:00')

        expect((await listAllEntries(app))[1]).toMatchObject({
            ...note,
            startAt: parseTime('2026-06-10 08:00'),
            endAt: parseTime('2026-06-10 16:00'),
            source: 'manual',
            locationStatus: 'off',
            inLng: null,
        })
    })

    it('are disabled while the form has unsaved changes', async () => {
        await renderDetail(buildShift())

        await fillField('Note', 'Plan')

        expect(screen.getByRole('button', { name: /^Split entry/ })).toBeDisabled()
        expect(screen.getByRole('button', { name: /^Insert a break/ })).toBeDisabled()
        expect(screen.getByRole('button', { name: /^Repeat on another day/ })).toBeDisabled()
    })
})
