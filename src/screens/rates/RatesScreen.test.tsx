import { screen } from '@testing-library/react-native'
import { buildEntry, buildPayRate, WORK_ID } from '../../../test/builders'
import { failWrites } from '../../../test/fakes/database'
import { fillField, pressButton } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

const RATE = buildPayRate({ hourlyRateMinorUnits: 1250, effectiveDate: '2026-01-01' })

function renderRates(setup = {}) {
    return renderApp({ url: `/rates/${WORK_ID}`, ...setup })
}

describe('adding a rate', () => {
    it('starts the first rate on the day of the first entry', async () => {
        const entries = [buildEntry({ start: '2026-05-04 09:00', end: '2026-05-04 10:00' })]
        const app = await renderRates({ entries })
        await pressButton(app, 'Set a rate')
        await fillField('Rate per hour (USD)', '12,5')

        await pressButton(app, 'Save')

        expect(
            screen.getByRole('button', { name: '$12.50 per hour, From May 4, 2026' }),
        ).toBeOnTheScreen()
    })

    it('starts a change today and keeps the earlier rate', async () => {
        const app = await renderRates({ payRates: [RATE] })
        await pressButton(app, 'Add a rate change')
        await app.user.press(screen.getByRole('switch', { name: 'Weekly overtime' }))

        await pressButton(app, 'Save')

        expect(await app.repository.payRates.list()).toEqual([
            RATE,
            {
                ...RATE,
                effectiveDate: '2026-06-10',
                overtimeThresholdMinutes: 2400,
                overtimeMultiplierPercent: 150,
            },
        ])
    })

    it('warns that it replaces a rate from the same day', async () => {
        const app = await renderRates({ payRates: [{ ...RATE, effectiveDate: '2026-06-10' }] })

        await pressButton(app, 'Add a rate change')

        expect(
            screen.getByText('Saving replaces the rate that starts on this day.'),
        ).toBeOnTheScreen()
    })

    it('refuses an amount with too many decimals', async () => {
        const app = await renderRates()
        await pressButton(app, 'Set a rate')

        await fillField('Rate per hour (USD)', '1,200')

        expect(screen.getByText('Type an amount like 12.50')).toBeOnTheScreen()
        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    })

    it('keeps the typed rate when saving fails', async () => {
        const app = await renderRates()
        await pressButton(app, 'Set a rate')
        await fillField('Rate per hour (USD)', '30')
        failWrites(app.services.database, 'disk I/O error')

        await pressButton(app, 'Save')

        expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen()
        expect(screen.getByLabelText('Rate per hour (USD)')).toHaveDisplayValue('30')
    })
})

describe('editing a rate', () => {
    it('corrects the rate from its own date', async () => {
        const app = await renderRates({ payRates: [RATE] })
        await pressButton(app, /^\$12.50 per hour/)
        await fillField('Rate per hour (USD)', '13')

        await pressButton(app, 'Save')

        expect(await app.repository.payRates.list()).toEqual([
            { ...RATE, hourlyRateMinorUnits: 1300 },
        ])
    })

    it('deletes the rate after a confirmation', async () => {
        const app = await renderRates({ payRates: [RATE] })
        await pressButton(app, /^\$12.50 per hour/)
        await pressButton(app, 'Delete rate')

        await pressButton(app, 'Delete')

        expect(screen.getByText('No rate yet')).toBeOnTheScreen()
    })
})

describe('currency', () => {
    async function typeCurrency(code) {
        const app = await renderRates({ payRates: [RATE] })
        await pressButton(app, /^Currency/)
        await fillField('Currency code', code)
        return app
    }

    it('shows which rates a currency with fewer decimals will round', async () => {
        await typeCurrency('jpy')

        expect(screen.getByText(/\$12.50 → ¥13/)).toBeOnTheScreen()
    })

    it('shows the rates in the new currency', async () => {
        const app = await typeCurrency('EUR')

        await pressButton(app, 'Change')

        expect(screen.getByText('€12.50 per hour')).toBeOnTheScreen()
    })

    it('refuses an unknown code', async () => {
        await typeCurrency('ABC')

        expect(screen.getByRole('button', { name: 'Change' })).toBeDisabled()
    })
})

it('explains a link to a deleted activity', async () => {
    await renderApp({ url: '/rates/unknown' })

    expect(screen.getByText('This activity no longer exists')).toBeOnTheScreen()
})
