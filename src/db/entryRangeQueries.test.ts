import { buildActivity, buildEntry } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { getDateRange } from '../domain/localDate'

const JUNE_10 = getDateRange('2026-06-10', '2026-06-10')

describe('listInRange', () => {
    it.each([
        ['an entry inside the range', '2026-06-10 09:00', '2026-06-10 10:00', 1],
        ['an entry that began three days earlier', '2026-06-07 09:00', '2026-06-10 08:00', 1],
        ['an entry that ends at the start of the range', '2026-06-09 22:00', '2026-06-10 00:00', 0],
        ['an entry that starts at the end of the range', '2026-06-11 00:00', '2026-06-11 01:00', 0],
        [
            'a zero-length entry at the start of the range',
            '2026-06-10 00:00',
            '2026-06-10 00:00',
            1,
        ],
        ['an open entry that began a month earlier', '2026-05-10 09:00', null, 1],
        ['an open entry that starts after the range', '2026-06-11 09:00', null, 0],
    ])('for %s (%s to %s) returns %i rows', async (_description, start, end, expectedCount) => {
        const { repository } = await createTestContext({ entries: [buildEntry({ start, end })] })

        expect(await repository.entries.listInRange(JUNE_10)).toHaveLength(expectedCount)
    })

    it('returns only the entries of activityIds', async () => {
        const studio = buildActivity({ name: 'Studio' })
        const studioEntry = buildEntry({
            start: '2026-06-10 09:00',
            end: '2026-06-10 10:00',
            activityId: studio.id,
        })
        const workEntry = buildEntry({ start: '2026-06-10 11:00', end: null })
        const { repository } = await createTestContext({
            activities: [studio],
            entries: [studioEntry, workEntry],
        })

        expect(await repository.entries.listInRange(JUNE_10, [studio.id])).toEqual([studioEntry])
    })
})
