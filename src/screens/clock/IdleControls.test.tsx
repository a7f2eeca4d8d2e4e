import { screen } from '@testing-library/react-native'
import { buildEntry } from '../../../test/builders'
import { listAllEntries } from '../../../test/context'
import { fillField, pressButton, pressDialogButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'
import { parseTime } from '../../../test/time'

describe('ending the shift after a break of over two hours', () => {
    async function renderQuestion() {
        const entry = buildEntry({
            start: '2026-06-10 08:00',
            end: '2026-06-10 12:00',
            endReason: 'break',
        })
        const app = await renderApp({ entries: [entry] })
        await pressButton(app, 'End shift')
        return app
    }

    it('resumes at the given time if the user went back to work', async () => {
        const app = await renderQuestion()

        await pressDialogButton(app, 'Yes, I did')
        await fillField('Start', '12:30')
        await pressDialogButton(app, 'Resume')

        expect(await listAllEntries(app)).toMatchObject([
            { endReason: 'break' },
            { startAt: parseTime('2026-06-10 12:30'), endAt: null },
        ])
    })

    it('ends the shift at the break if not', async () => {
        const app = await renderQuestion()

        await pressDialogButton(app, 'No, end shift')

        expect(await listAllEntries(app)).toMatchObject([{ endReason: 'clockOut' }])
    })
})

describe('clocking in earlier', () => {
    it('reads an evening time typed after midnight as yesterday', async () => {
        const app = await renderApp({ now: '2026-06-10 00:20' })
        await pressButton(app, 'Clock in earlier')

        await fillField('Start', '22:00')
        await pressDialogButton(app, 'Clock in')

        expect(await listAllEntries(app)).toMatchObject([
            { startAt: parseTime('2026-06-09 22:00') },
        ])
    })

    it('reads a time without AM or PM as the nearer one on a 12-hour phone', async () => {
        const app = await renderApp({ locale: { is24HourClock: false } })
        await pressButton(app, 'Clock in earlier')

        await fillField('Start', '2:30')
        await pressDialogButton(app, 'Clock in')

        expect(await listAllEntries(app)).toMatchObject([
            { startAt: parseTime('2026-06-10 14:30') },
        ])
    })
})

describe('adding an activity from Clock', () => {
    it('picks the new activity', async () => {
        const app = await renderApp()
        await pressButton(app, 'New activity')

        await fillField('Name', 'Studio')
        await pressButton(app, 'Save')

        expect(screen.getByRole('radio', { name: 'Studio' })).toBeChecked()
    })
})
