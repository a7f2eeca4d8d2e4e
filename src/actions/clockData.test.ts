import { buildEntry } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { parseTime } from '../../test/time'
import { loadClockData } from './clockData'

const SUNDAY_ENTRY = buildEntry({ start: '2026-06-07 09:00', end: '2026-06-07 12:00' })
const NIGHT_ENTRY = buildEntry({ start: '2026-06-09 22:00', end: '2026-06-10 06:00' })
const OPEN_ENTRY = buildEntry({ start: '2026-06-10 13:00', end: null })
const entries = [SUNDAY_ENTRY, NIGHT_ENTRY, OPEN_ENTRY]

describe('loadClockData', () => {
    it('lists the entries that have time today, including one from last night', async () => {
        const context = await createTestContext({ entries })

        const data = await loadClockData(context)

        expect(data.todayEntries).toEqual([NIGHT_ENTRY, OPEN_ENTRY])
    })

    it.each([
        ['mon', '2026-06-09 22:00'],
        ['sun', '2026-06-07 09:00'],
    ] as const)('reads the week from %s', async (weekStart, firstStart) => {
        const context = await createTestContext({ entries, settings: { weekStart } })

        const data = await loadClockData(context)

        expect(data.weekSpans[0]?.startAt).toBe(parseTime(firstStart))
    })

    it('takes the open entry as current although another starts later', async () => {
        const laterEntry = buildEntry({ start: '2026-06-10 16:00', end: '2026-06-10 17:00' })
        const context = await createTestContext({ entries: [OPEN_ENTRY, laterEntry] })

        const data = await loadClockData(context)

        expect(data.currentEntry).toEqual(OPEN_ENTRY)
    })
})
