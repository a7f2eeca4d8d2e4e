import { openDatabaseAsync } from 'expo-sqlite'
import { openExpoDatabase } from './database'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))

const SQL = 'SELECT name FROM activities WHERE id = ?'

async function openWithMocks() {
    const statement = {
        executeAsync: jest
            .fn()
            .mockResolvedValue({ getAllAsync: () => Promise.resolve([{ name: 'Work' }]) }),
        finalizeAsync: jest.fn(),
    }
    const connection = {
        execAsync: jest.fn(),
        runAsync: jest.fn(),
        prepareAsync: jest.fn().mockResolvedValue(statement),
    }
    jest.mocked(openDatabaseAsync).mockReset().mockResolvedValue(connection)
    return { database: await openExpoDatabase(), connection, statement }
}

it('opens hourmark.db with the default options and directory', async () => {
    await openWithMocks()

    expect(openDatabaseAsync.mock.calls).toEqual([['hourmark.db']])
})

it('passes a script on unchanged', async () => {
    const { database, connection } = await openWithMocks()

    await database.execAsync('COMMIT')

    expect(connection.execAsync.mock.calls).toEqual([['COMMIT']])
})

it('passes the parameters of a write as one array', async () => {
    const { database, connection } = await openWithMocks()

    await database.runAsync('DELETE FROM entries WHERE id = ?', ['a'])

    expect(connection.runAsync.mock.calls).toEqual([['DELETE FROM entries WHERE id = ?', ['a']]])
})

it('returns the rows of a query', async () => {
    const { database } = await openWithMocks()

    expect(await database.getAllAsync(SQL, ['a'])).toEqual([{ name: 'Work' }])
})

it('reuses the statement of a repeated query with new parameters', async () => {
    const { database, connection, statement } = await openWithMocks()

    await database.getAllAsync(SQL, ['a'])
    await database.getAllAsync(SQL, ['b'])

    expect(connection.prepareAsync.mock.calls).toEqual([[SQL]])
    expect(statement.executeAsync.mock.calls).toEqual([[['a']], [['b']]])
})

it('prepares a second statement for a concurrent query', async () => {
    const { database, connection } = await openWithMocks()
    await database.getAllAsync(SQL, ['a'])

    await Promise.all([database.getAllAsync(SQL, ['b']), database.getAllAsync(SQL, ['c'])])

    expect(connection.prepareAsync).toHaveBeenCalledTimes(2)
})

it('finalizes a statement that fails', async () => {
    const { database, statement } = await openWithMocks()
    statement.executeAsync.mockRejectedValue(new Error('disk I/O error'))

    await expect(database.getAllAsync(SQL, ['a'])).rejects.toThrow('disk I/O error')

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1)
})
