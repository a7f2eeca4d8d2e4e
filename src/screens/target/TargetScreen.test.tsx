import { screen } from '@testing-library/react-native'
import { buildEntry } from '../../../test/builders'
import { flushEffects, renderApp } from '../../../test/renderApp'

const JANUARY = { effectiveDate: '2026-01-01', targetMinutes: 480 }

/** The balance starts at +0:30. */
function renderTarget(dailyTargets = [JANUARY]) {
    const entries = [buildEntry({ start: '2026-06-01 22:00', end: '2026-06-02 06:30' })]
    return renderApp({ url: '/target', dailyTargets, entries })
}

/** The last match is the button of the open dialog. */
async function press(app, role, name) {
    await app.user.press(screen.getAllByRole(role, { name }).at(-1))
    await flushEffects()
}

async function replaceText(app, label, text) {
    await app.user.clear(screen.getByLabelText(label))
    await app.user.type(screen.getByLabelText(label), text)
}

describe('daily target', () => {
    it('sets a first target from today', async () => {
        const app = await renderTarget([])
        await press(app, 'button', 'Set a target')
        await replaceText(app, 'Hours per day', '7,5')

        await press(app, 'button', 'Save')

        expect(await app.repository.dailyTargets.list()).toEqual([
            { effectiveDate: '2026-06-10', targetMinutes: 450 },
        ])
    })

    it('blocks a target over 24 hours', async () => {
        const app = await renderTarget()
        await press(app, 'button', 'Change target')

        await replaceText(app, 'Hours per day', '25')

        expect(
            screen.getByText('Type a duration up to 24 hours, like 8:00 or 7.5'),
        ).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    })

    it('leaves the balance as it was after a change from today', async () => {
        const app = await renderTarget()
        await press(app, 'button', 'Change target')
        await replaceText(app, 'Hours per day', '6')

        await press(app, 'button', 'Save')

        expect(screen.getByLabelText('Per working day 6:00')).toBeOnTheScreen()
        expect(screen.getByLabelText('Balance +0:30')).toBeOnTheScreen()
    })

    it('recalculates the balance when a past target is corrected', async () => {
        const app = await renderTarget()
        await press(app, 'button', 'Edit the target from Jan 1, 2026')
        await replaceText(app, 'Hours per day', '6')

        await press(app, 'button', 'Save')

        expect(screen.getByLabelText('Balance +2:30')).toBeOnTheScreen()
    })

    it('adds a negative starting balance', async () => {
        const app = await renderTarget()
        await press(app, 'button', /^Starting balance/)
        await press(app, 'radio', 'Behind')
        await replaceText(app, 'Hours', '12:30')

        await press(app, 'button', 'Save')

        expect(screen.getByLabelText('Balance −12:00')).toBeOnTheScreen()
    })

    it('takes an excluded activity out of the balance', async () => {
        const app = await renderTarget()

        await press(app, 'switch', 'Work')

        expect(screen.getByLabelText('Balance 0:00')).toBeOnTheScreen()
    })

    it('hides the balance and keeps the history when it is turned off', async () => {
        const app = await renderTarget()
        await press(app, 'button', 'Turn off')

        await press(app, 'button', 'Turn off')

        expect(screen.queryByLabelText(/^Balance/)).not.toBeOnTheScreen()
        expect(screen.getByText('8:00 a day')).toBeOnTheScreen()
    })

    it('returns to the earlier target when a change is deleted', async () => {
        const app = await renderTarget([JANUARY, { effectiveDate: '2026-05-01', targetMinutes: 0 }])
        await press(app, 'button', 'Delete the change from May 1, 2026')

        await press(app, 'button', 'Delete')

        expect(screen.getByLabelText('Balance +0:30')).toBeOnTheScreen()
    })
})
