import { openTestDatabase } from '../../test/fakes/database'
import { insertRows, selectValue } from './sql'

it('inserts more values than one statement can bind', async () => {
    const database = openTestDatabase()
    await database.execAsync('CREATE TABLE flags (isSet INTEGER)')

    await insertRows(database, 'flags', ['isSet'], Array(40_001).fill({ isSet: true }))

    expect(await selectValue(database, 'SELECT sum(isSet) FROM flags')).toBe(40_001)
})

it('rejects a value query that returns no row', async () => {
    const query = selectValue(openTestDatabase(), 'SELECT 1 WHERE false')

    await expect(query).rejects.toThrow('Query returned no row: SELECT 1 WHERE false')
})
