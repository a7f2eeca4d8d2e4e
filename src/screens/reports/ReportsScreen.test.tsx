import { screen } from '@testing-library/react-native'
import { buildActivity, buildEntry, buildPayRate } from '../../../test/builders'
import { pressButton, pressControl } from '../../../test/interactions'
import { renderApp } from '../../../test/renderApp'

const STUDIO = buildActivity({ name: 'Studio' })

function renderReports(setup = {}) {
    const entries = [
        buildEntry({ start: '2026-06-02 09:00', end: '2026-06-02 13:00' }),
        buildEntry({ start: '2026-06-08 09:00', end: '2026-06-08 17:00' }),
        buildEntry({ start: '2026-06-09 09:00', end: '2026-06-09 11:00', activityId: STUDIO.id }),
    ]
    return renderApp({ url: '/reports', activities: [STUDIO], entries, ...setup })
}

describe('ReportsScreen', () => {
    it.each([
        ['heading', 'Total 10:00'],
        ['group', 'Studio, 2:00'],
        ['group', 'Per worked day 5:00'],
        ['group', 'So far vs. previous +6:00'],
        ['button', 'Mon, Jun 8, 8:00'],
    ])('shows the %s "%s" for the current week', async (role, name) => {
        await renderReports()

        expect(screen.getByRole(role, { name })).toBeOnTheScreen()
    })

    it('says when the period has no hours', async () => {
        await renderReports({ entries: [] })

        expect(screen.getByText('No hours in this period')).toBeOnTheScreen()
    })

    it('shows no money without a rate', async () => {
        await renderReports()

        expect(screen.getByRole('heading', { name: 'Total 10:00' })).toBeOnTheScreen()
        expect(screen.queryByText('Earnings')).not.toBeOnTheScreen()
    })

    it('shows earnings with a rate', async () => {
        await renderReports({ payRates: [buildPayRate({ hourlyRateMinorUnits: 1250 })] })

        expect(screen.getByRole('group', { name: 'Earnings $100.00' })).toBeOnTheScreen()
    })

    it('flags an open entry', async () => {
        await renderReports({ entries: [buildEntry({ start: '2026-06-10 14:00', end: null })] })

        expect(screen.getByText('in progress')).toBeOnTheScreen()
    })

    it('counts an open entry up as time passes', async () => {
        const app = await renderReports({
            entries: [buildEntry({ start: '2026-06-10 14:00', end: null })],
        })

        await app.advanceTime(60_000)

        expect(screen.getByRole('heading', { name: 'Total 1:01' })).toBeOnTheScreen()
    })

    it('returns from the previous week with "Now"', async () => {
        const app = await renderReports()
        await pressButton(app, 'Previous period')

        await pressButton(app, 'Now')

        expect(screen.getByRole('heading', { name: 'Jun 8 – Jun 14, 2026' })).toBeOnTheScreen()
    })

    it('shows weekly subtotals for a month', async () => {
        const app = await renderReports()

        await pressControl(app, 'radio', 'Monthly')

        expect(screen.getByRole('group', { name: 'Jun 1 – Jun 7, 4:00' })).toBeOnTheScreen()
    })

    it('draws a year by month', async () => {
        const app = await renderReports()

        await pressControl(app, 'radio', 'Yearly')

        expect(screen.getByRole('button', { name: 'June 2026, 14:00' })).toBeOnTheScreen()
    })

    it('leads from a tapped bar to its entries', async () => {
        const app = await renderReports()
        await pressButton(app, 'Mon, Jun 8, 8:00')

        await pressButton(app, 'View entries')

        expect(app.getPathname()).toBe('/entries')
    })

    it('shows the error state when the report cannot be read', async () => {
        const app = await renderReports()
        app.services.database.onStatement = () => {
            throw new Error('disk I/O error')
        }

        await pressControl(app, 'radio', 'Monthly')

        expect(screen.getByRole('heading', { name: 'Couldn’t load this' })).toBeOnTheScreen()
    })
})

describe('the activity filter', () => {
    async function renderFiltered() {
        const app = await renderReports()
        await pressButton(app, 'Filter by activity')
        await pressControl(app, 'checkbox', 'Studio')
        await pressButton(app, 'Apply')
        return app
    }

    it('governs the total', async () => {
        await renderFiltered()

        expect(screen.getByRole('heading', { name: 'Total 2:00' })).toBeOnTheScreen()
    })

    it('names its activities on the screen', async () => {
        await renderFiltered()

        expect(screen.getByText('Only Studio')).toBeOnTheScreen()
    })

    it('is removed by "Show all"', async () => {
        const app = await renderFiltered()

        await pressButton(app, 'Show all')

        expect(screen.getByRole('heading', { name: 'Total 10:00' })).toBeOnTheScreen()
    })
})
