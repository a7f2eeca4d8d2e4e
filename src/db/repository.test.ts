import { setImmediate as flushPromises } from 'node:timers/promises'
import { buildEntry } from '../../test/builders'
import { createTestContext } from '../../test/context'
import { openTestDatabase } from '../../test/fakes/database'
import { openRepository } from './repository'

const KEY = { name: 'counter', defaultValue: 0 }
const MORNING = { start: '2026-06-10 09:00', end: '2026-06-10 11:00' }

function recordChanges(repository) {
    const changes = []
    const unsubscribe = repository.subscribe((changedTables) => changes.push([...changedTables]))
    return { changes, unsubscribe }
}

async function insertThenFail({ entries }) {
    await entries.insert([buildEntry(MORNING)])
    await flushPromises()
    throw new Error('Callback failed')
}

describe('runTransaction', () => {
    it('commits and returns the result of its callback', async () => {
        const { repository } = await createTestContext()

        const result = await repository.runTransaction(async ({ entries }) => {
            await entries.insert([buildEntry(MORNING)])
            return 'saved'
        })

        expect(result).toBe('saved')
        expect(await repository.entries.count()).toBe(1)
    })

    it('rolls back if its callback rejects', async () => {
        const { repository } = await createTestContext()

        await expect(repository.runTransaction(insertThenFail)).rejects.toThrow('Callback failed')

        expect(await repository.entries.count()).toBe(0)
    })

    it('runs concurrent transactions one at a time', async () => {
        const { repository } = await createTestContext()
        const incrementCounter = () =>
            repository.runTransaction(async ({ deviceState }) => {
                const count = await deviceState.get(KEY)
                await flushPromises()
                await deviceState.set(KEY, count + 1)
            })

        await Promise.all([incrementCounter(), incrementCounter(), incrementCounter()])

        expect(await repository.deviceState.get(KEY)).toBe(3)
    })

    it('hides uncommitted rows from a concurrent query', async () => {
        const { repository } = await createTestContext()
        let concurrentCount

        await Promise.allSettled([
            repository.runTransaction(async (transaction) => {
                await transaction.entries.insert([buildEntry(MORNING)])
                concurrentCount = repository.entries.count()
                await insertThenFail(transaction)
            }),
        ])

        expect(await concurrentCount).toBe(0)
    })

    it('reports a full disk, after which SQLite has rolled back by itself', async () => {
        const { repository, services } = await createTestContext()
        await services.database.execAsync('PRAGMA max_page_count = 1')

        const write = repository.runTransaction(({ deviceState }) =>
            deviceState.set(KEY, 'x'.repeat(100_000)),
        )

        await expect(write).rejects.toMatchObject({ message: 'database or disk is full' })
        expect(await repository.deviceState.get(KEY)).toBe(0)
    })
})

describe('subscribe', () => {
    it('reports the changed tables once per commit', async () => {
        const { repository } = await createTestContext()
        const { changes } = recordChanges(repository)

        await repository.runTransaction(async ({ entries, settings }) => {
            await entries.insert([buildEntry(MORNING)])
            await settings.update({ roundingMin: 5 })
        })

        expect(changes).toEqual([['entries', 'settings']])
    })

    it.each([
        ['a rollback', insertThenFail],
        ['a transaction that only reads', ({ entries }) => entries.count()],
    ])('reports nothing after %s', async (_title, callback) => {
        const { repository } = await createTestContext()
        const { changes } = recordChanges(repository)

        await Promise.allSettled([repository.runTransaction(callback)])

        expect(changes).toEqual([])
    })

    it('reports nothing after unsubscribing', async () => {
        const { repository } = await createTestContext()
        const { changes, unsubscribe } = recordChanges(repository)
        unsubscribe()

        await repository.runTransaction(({ settings }) => settings.update({ roundingMin: 5 }))

        expect(changes).toEqual([])
    })
})

it.each([
    ['a write of user data', 1, ({ settings }) => settings.update({ roundingMin: 5 })],
    ['deleting all rows', 1, (transaction) => transaction.deleteAllRows()],
    ['a write of device state', 0, ({ deviceState }) => deviceState.set(KEY, 1)],
    ['a rollback', 0, insertThenFail],
])('%s increases the data revision by %i', async (_title, expectedIncrease, callback) => {
    const { repository } = await createTestContext()
    const previousRevision = await repository.getDataRevision()

    await Promise.allSettled([repository.runTransaction(callback)])

    expect((await repository.getDataRevision()) - previousRevision).toBe(expectedIncrease)
})

it('rejects a read of the settings before they are stored', async () => {
    const repository = await openRepository(openTestDatabase())

    await expect(repository.settings.get()).rejects.toThrow('Table settings has no row')
})
