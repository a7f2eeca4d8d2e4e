import { buildEntry } from '../../test/builders'
import { createFakeServices } from '../../test/fakes/services'
import { describeEntryTimes } from './entryTimes'
import { createLocalization } from './localization'

describe('describeEntryTimes', () => {
    it.each([
        ['2026-06-10 12:00', 'Wed, Jun 10 · 08:30 – 12:00'],
        ['2026-06-11 00:00', 'Wed, Jun 10 · 08:30 – Thu, Jun 11 · 00:00'],
        [null, 'Wed, Jun 10 · 08:30 – in progress'],
    ])('describes the end %s as "%s"', (end, expectedText) => {
        const { deviceLocale } = createFakeServices(0)
        const localization = createLocalization({ language: 'en', use24h: true }, deviceLocale)
        const entry = buildEntry({ start: '2026-06-10 08:30', end })

        expect(describeEntryTimes(localization, entry)).toBe(expectedText)
    })
})
