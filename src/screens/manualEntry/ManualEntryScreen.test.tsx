import { fireEvent, screen } from '@testing-library/react-native'
import { buildActivity, buildEntry } from '../../../test/builders'
import {
    archiveWorkActivity,
    createTestContext,
    listAllEntries,
    type TestSetup,
} from '../../../test/context'
import { failWrites } from '../../../test/fakes/database'
import { fillField, pressButton } from '../../../test/interactions'
import { flushEffects, renderWithContext, renderApp } from '../../../test/renderApp'
import { parseTime } from '../../../test/time'

async function renderFilledForm(date: string, start: string, end: string, setup: TestSetup = {}) {
    const app = await renderApp({ url: `/entry/new?date=${date}`, ...setup })
    await fillField('Start', start)
    await fillField('End', end)
    return app
}

function getSaveButton() {
    return screen.getByRole('button', { name: /^Save/ })
}

describe('saving', () => {
    it('saves the suggested times with one tap and closes', async () => {
        const app = await renderApp({ url: '/entry/new?date=2026-06-09' })

        await pressButton(app, 'Save 8:00')

        expect(await listAllEntries(app)).toMatchObject([
            { startAt: parseTime('2026-06-09 09:00'), endAt: parseTime('2026-06-09 17:00') },
        ])
        expect(screen.getByText('Added 8:00 on Tue, Jun 9')).toBeOnTheScreen()
        expect(app.getPathname()).toBe('/')
    })

    it('saves the chosen activity and a private note', async () => {
        const activity = buildActivity({ name: 'Spanish' })
        const app = await renderApp({ url: '/entry/new', activities: [activity] })
        await app.user.press(screen.getByRole('radio', { name: 'Spanish' }))
        await fillField('Note', 'Verbs')
        await app.user.press(screen.getByRole('switch', { name: 'Keep note private' }))

        await pressButton(app, /^Save/)

        expect(await listAllEntries(app)).toMatchObject([
            { activityId: activity.id, note: 'Verbs', isNotePrivate: true },
        ])
    })

    it('saves once for a double tap', async () => {
        const app = await renderApp({ url: '/entry/new' })
        const saveButton = getSaveButton()

        await fireEvent.press(saveButton)
        await fireEvent.press(saveButton)
        await flushEffects()

        expect(await listAllEntries(app)).toHaveLength(1)
        expect(screen.getByText('Added 6:00 on Wed, Jun 10')).toBeOnTheScreen()
    })

    it('keeps the input and shows a toast when the write fails', async () => {
        const app = await renderFilledForm('2026-06-09', '13:00', '14:30')
        failWrites(app.services.database, 'disk I/O error')

        await pressButton(app, 'Save 1:30')

        expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen()
        expect(screen.getByLabelText('End')).toHaveDisplayValue('14:30')
    })

    it('reports an overlap with an entry that was stored after the last check', async () => {
        const app = await renderFilledForm('2026-06-09', '13:00', '14:30')
        const entry = buildEntry({ start: '2026-06-09 14:00', end: '2026-06-09 15:00' })
        await app.repository.runTransaction((transaction) => transaction.entries.insert([entry]))

        await pressButton(app, 'Save 1:30')

        expect(screen.getByText('Overlaps entry at 14:00')).toBeOnTheScreen()
        expect(await listAllEntries(app)).toEqual([entry])
    })
})

describe('times', () => {
    it('says that 19:00–07:30 ends the next day and lasts 12:30', async () => {
        await renderFilledForm('2026-06-08', '19:00', '07:30')

        expect(screen.getByText('Ends the next day, Tue, Jun 9, at 07:30')).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Save 12:30' })).toBeEnabled()
    })

    it('reads 12:00 AM–12:30 PM as 12:30', async () => {
        await renderFilledForm('2026-06-09', '12:00 AM', '12:30 PM', {
            settings: { use24h: false },
        })

        expect(screen.getByRole('button', { name: 'Save 12:30' })).toBeEnabled()
    })

    it('shows midnight as 00:00 in 24-hour mode', async () => {
        await renderFilledForm('2026-06-08', '22:00', '12:00 AM')

        expect(screen.getByLabelText('End')).toHaveDisplayValue('00:00')
    })

    it('notes an end in the future without blocking', async () => {
        await renderFilledForm('2026-06-10', '14:00', '17:00')

        expect(screen.getByText('This entry ends in the future.')).toBeOnTheScreen()
        expect(getSaveButton()).toBeEnabled()
    })

    it.each([
        ['2026-06-09', '09:00', '09:00', 'The end must be after the start'],
        ['2026-06-10', '16:00', '17:00', 'The start can’t be in the future'],
        ['2026-06-09', '09:00', '', 'Type a time'],
        ['2025-11-01', '09:00', '08:30', 'A manual entry can last 24 hours at most'],
        [
            '2026-03-08',
            '02:30',
            '07:00',
            'There is no 02:30 on Mar 8: the clocks go forward that night.',
        ],
    ])('on %s refuses %s–%s with "%s"', async (date, start, end, message) => {
        await renderFilledForm(date, start, end)

        expect(screen.getByText(message)).toBeOnTheScreen()
        expect(getSaveButton()).toBeDisabled()
    })

    it('accepts a start once it is no longer in the future', async () => {
        const app = await renderFilledForm('2026-06-10', '15:01', '17:00')

        await app.advanceTime(60_000)

        expect(getSaveButton()).toBeEnabled()
    })

    it('blocks saving until an instant of the repeated 01:30 is chosen', async () => {
        await renderFilledForm('2026-11-01', '01:30', '07:30', { now: '2026-11-02 12:00' })

        expect(screen.getByText(/^01:30 happens twice on Nov 1/)).toBeOnTheScreen()
        expect(getSaveButton()).toBeDisabled()
    })

    it.each([
        ['The first 01:30', 'Save 7:00'],
        ['The second 01:30', 'Save 6:00'],
    ])('with "%s" on Nov 1 and an end at 07:30 offers "%s"', async (choice, saveLabel) => {
        const app = await renderFilledForm('2026-11-01', '01:30', '07:30', {
            now: '2026-11-02 12:00',
        })

        await app.user.press(screen.getByRole('radio', { name: choice }))

        expect(screen.getByRole('button', { name: saveLabel })).toBeEnabled()
    })
})

describe('duration', () => {
    async function renderDurationForm() {
        const app = await renderFilledForm('2026-06-09', '13:00', '17:00')
        await app.user.press(screen.getByRole('radio', { name: 'Duration' }))
        return screen.getByDisplayValue('4:00')
    }

    it('shows the resulting end', async () => {
        const field = await renderDurationForm()

        await fireEvent.changeText(field, '90m')

        expect(await screen.findByText('Ends at 14:30')).toBeOnTheScreen()
    })

    it('refuses text that is no duration', async () => {
        const field = await renderDurationForm()

        await fireEvent.changeText(field, 'soon')

        expect(await screen.findByText('Type a duration like 1:30, 1.5 or 90m')).toBeOnTheScreen()
        expect(getSaveButton()).toBeDisabled()
    })
})

describe('break', () => {
    async function renderFormWithBreak(start: string, end: string) {
        const app = await renderFilledForm('2026-06-09', '09:00', '17:00')
        await pressButton(app, 'Add a break')
        await fillField('Break start', start)
        await fillField('Break end', end)
        return app
    }

    it('saves 09:00–17:00 with a break 12:00–12:30 as 7:30', async () => {
        const app = await renderFormWithBreak('12:00', '12:30')

        await pressButton(app, 'Save 7:30')

        expect(await listAllEntries(app)).toMatchObject([
            { endAt: parseTime('2026-06-09 12:00'), endReason: 'break' },
            { startAt: parseTime('2026-06-09 12:30') },
        ])
    })

    it('refuses a break outside the entry', async () => {
        await renderFormWithBreak('18:00', '18:30')

        expect(screen.getByText(/^The break must lie between/)).toBeOnTheScreen()
        expect(getSaveButton()).toBeDisabled()
    })

    it('counts the whole time again when the break is removed', async () => {
        const app = await renderFormWithBreak('18:00', '18:30')

        await pressButton(app, 'Remove the break')

        expect(screen.getByRole('button', { name: 'Save 8:00' })).toBeEnabled()
    })
})

describe('leaving', () => {
    it('closes an untouched form without asking', async () => {
        const app = await renderApp({ url: '/entry/new' })

        await pressButton(app, 'Close')

        expect(app.getPathname()).toBe('/')
    })

    it('asks before closing a changed form', async () => {
        const app = await renderFilledForm('2026-06-09', '13:00', '14:30')

        await pressButton(app, 'Close')

        expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen()
        expect(app.getPathname()).toBe('/entry/new')
    })
})

describe('without an active activity', () => {
    it('leads to Activities', async () => {
        const context = await createTestContext()
        await archiveWorkActivity(context)
        const app = await renderWithContext(context, '/entry/new')

        await pressButton(app, 'Go to Activities')

        expect(app.getPathname()).toBe('/activities')
    })
})
