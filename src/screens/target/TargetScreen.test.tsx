import { screen } from '@testing-library/react-native'
import { buildEntry } from '../../../test/builders'
import { fillField, pressButton, pressControl, pressDialogButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

const JANUARY = { effectiveDate: '2026-01-01', targetMinutes: 480 }

/** The balance starts at +0:30. */
function renderTarget(dailyTargets = [JANUARY]) {
    const entries = [buildEntry({ start: '2026-06-01 22:00', end: '2026-06-02 06:30' })]
    return renderApp({ url: '/target', dailyTargets, entries })
}

describe('daily target', () => {
    it('sets a first target from today', async () => {
        const app = await renderTarget([])
        await pressButton(app, 'Set a target')
        await fillField('Hours per day', '7,5')

        await pressButton(app, 'Save')

        expect(await app.repository.dailyTargets.list()).toEqual([
            { effectiveDate: '2026-06-10', targetMinutes: 450 },
        ])
    })

    it('blocks a target over 24 hours', async () => {
        const app = await renderTarget()
        await pressButton(app, 'Change target')

        await fillField('Hours per day', '25')

        expect(
            screen.getByText('Type a duration up to 24 hours, like 8:00 or 7.5'),
        ).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    })

    it('leaves the balance as it was after a change from today', async () => {
        const app = await renderTarget()
        await pressButton(app, 'Change target')
        await fillField('Hours per day', '6')

        await pressButton(app, 'Save')

        expect(screen.getByLabelText('Per working day 6:00')).toBeOnTheScreen()
        expect(screen.getByLabelText('Balance +0:30')).toBeOnTheScreen()
    })

    it('recalculates the balance when a past target is corrected', async () => {
        const app = await renderTarget()
        await pressButton(app, 'Edit the target from Jan 1, 2026')
        await fillField('Hours per day', '6')

        await pressButton(app, 'Save')

        expect(screen.getByLabelText('Balance +2:30')).toBeOnTheScreen()
    })

    it('adds a negative starting balance', async () => {
        const app = await renderTarget()
        await pressButton(app, /^Starting balance/)
        await app.user.press(screen.getByRole('radio', { name: 'Behind' }))
        await fillField('Hours', '12:30')

        await pressButton(app, 'Save')

        expect(screen.getByLabelText('Balance −12:00')).toBeOnTheScreen()
    })

    it('takes an excluded activity out of the balance', async () => {
        const app = await renderTarget()

        await pressControl(app, 'switch', 'Work')

        expect(screen.getByLabelText('Balance 0:00')).toBeOnTheScreen()
    })

    it('hides the balance and keeps the history when it is turned off', async () => {
        const app = await renderTarget()
        await pressButton(app, 'Turn off')

        await pressDialogButton(app, 'Turn off')

        expect(screen.queryByLabelText(/^Balance/)).not.toBeOnTheScreen()
        expect(screen.getByText('8:00 a day')).toBeOnTheScreen()
    })

    it('returns to the earlier target when a change is deleted', async () => {
        const app = await renderTarget([JANUARY, { effectiveDate: '2026-05-01', targetMinutes: 0 }])
        await pressButton(app, 'Delete the change from May 1, 2026')

        await pressButton(app, 'Delete')

        expect(screen.getByLabelText('Balance +0:30')).toBeOnTheScreen()
    })
})
