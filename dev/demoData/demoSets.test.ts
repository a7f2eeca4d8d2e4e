import { createTestContext } from '../../test/context'
import { parseTime } from '../../test/time'
import { insertDataSet } from './dataSet'
import { DEMO_SETS } from './demoSets'
import { generateHistory } from './history'

const NOW_MS = parseTime('2026-06-10 15:00')

describe.each([
    ['recentWeeks', 92],
    ['longContent', 92],
    ['fiveYears', 18_260],
])('%s', (name, expectedCount) => {
    const dataSet = DEMO_SETS[name](NOW_MS)

    it('satisfies the constraints of the schema', async () => {
        const { repository } = await createTestContext()

        await repository.runTransaction((transaction) => insertDataSet(transaction, dataSet))

        expect(await repository.entries.count()).toBe(expectedCount)
    })

    it('has no entry that overlaps the next or ends in the future', () => {
        const { entries } = dataSet

        expect(
            entries.filter((entry, index) => entry.endAt > (entries[index + 1]?.startAt ?? NOW_MS)),
        ).toEqual([])
    })
})

describe('generateHistory', () => {
    it('returns entryCount entries when the last day is partial', () => {
        expect(generateHistory(25, NOW_MS).entries).toHaveLength(25)
    })

    it('returns the same data on every call', () => {
        expect(generateHistory(25, NOW_MS)).toEqual(generateHistory(25, NOW_MS))
    })
})
