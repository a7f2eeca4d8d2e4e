import { screen } from '@testing-library/react-native'
import { buildPayRate, WORK_ID } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'

const RATE = buildPayRate({ hourlyRateMinorUnits: 1250 })
const ACTIVITY_URL = `/activities/${WORK_ID}`

it.each([
    ['None', []],
    [
        '$12.50 per hour',
        [RATE, { ...RATE, hourlyRateMinorUnits: 1400, effectiveDate: '2026-07-01' }],
    ],
    ['$12.50 per hour from Jul 1, 2026', [{ ...RATE, effectiveDate: '2026-07-01' }]],
    ['Unpaid', [RATE, { ...RATE, hourlyRateMinorUnits: 0, effectiveDate: '2026-06-01' }]],
])('describes the rate as "%s"', async (description, payRates) => {
    await renderApp({ url: ACTIVITY_URL, payRates })

    expect(screen.getByRole('button', { name: `Hourly rate, ${description}` })).toBeOnTheScreen()
})

it.each([
    ['the form for a first rate', [], '/rates/edit'],
    ['the rates of the activity', [RATE], `/rates/${WORK_ID}`],
])('opens %s', async (_description, payRates, expectedPathname) => {
    const app = await renderApp({ url: ACTIVITY_URL, payRates })

    await app.user.press(screen.getByRole('button', { name: /^Hourly rate/ }))

    expect(app.getPathname()).toBe(expectedPathname)
})
