import { openDatabaseAsync } from 'expo-sqlite'
import { openExpoDatabase } from './database'

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))

it('opens hourmark.db with the default options and directory', async () => {
    await openExpoDatabase()

    expect(openDatabaseAsync.mock.calls).toEqual([['hourmark.db']])
})
