import { screen } from '@testing-library/react-native'
import { buildEntry } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'

describe("the Clock tab's entry group", () => {
    it('says when an entry started before today', async () => {
        await renderApp({
            settings: { use24h: true },
            entries: [buildEntry({ start: '2026-06-09 22:00', end: '2026-06-10 06:00' })],
        })

        expect(
            screen.getByRole('button', { name: 'Work, 22:00 – 06:00, 8:00, started Jun 9' }),
        ).toBeOnTheScreen()
    })

    it('labels the break between two entries', async () => {
        await renderApp({
            entries: [
                buildEntry({
                    start: '2026-06-10 08:30',
                    end: '2026-06-10 12:00',
                    endReason: 'break',
                }),
                buildEntry({ start: '2026-06-10 12:45', end: null }),
            ],
        })

        expect(screen.getByText('Break 0:45')).toBeOnTheScreen()
    })
})
