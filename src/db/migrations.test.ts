import { readFileSync } from 'node:fs'
import { openTestDatabase } from '../../test/fakes/database'
import { setUpDatabasePath } from '../../test/temporaryDatabase'
import { DatabaseTooNewError, prepareDatabase } from './migrations'
import { selectValue } from './sql'

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)'
const INSERT_NOTE = "INSERT INTO notes VALUES ('first')"

const getDatabasePath = setUpDatabasePath()

it.each([
    ['journal_mode', 'wal'],
    ['synchronous', 2],
    ['foreign_keys', 1],
    ['secure_delete', 1],
    ['user_version', 1],
])('sets PRAGMA %s to %s', async (pragma, expectedValue) => {
    const database = openTestDatabase(getDatabasePath())

    await prepareDatabase(database)

    expect(await selectValue(database, `PRAGMA ${pragma}`)).toBe(expectedValue)
})

it('runs only the migrations that the database lacks', async () => {
    const database = openTestDatabase()
    await prepareDatabase(database, [CREATE_NOTES, INSERT_NOTE])

    await prepareDatabase(database, [CREATE_NOTES, INSERT_NOTE, INSERT_NOTE])

    expect(await selectValue(database, 'SELECT count(*) FROM notes')).toBe(2)
    expect(await selectValue(database, 'PRAGMA user_version')).toBe(3)
})

it('rolls a failed migration back to the previous version', async () => {
    const database = openTestDatabase()

    const upgrade = prepareDatabase(database, [CREATE_NOTES, `${INSERT_NOTE}; DROP TABLE missing`])

    await expect(upgrade).rejects.toMatchObject({ message: 'no such table: missing' })
    expect(await selectValue(database, 'SELECT count(*) FROM notes')).toBe(0)
    expect(await selectValue(database, 'PRAGMA user_version')).toBe(1)
})

it('rejects a newer database and leaves its file untouched', async () => {
    const database = openTestDatabase(getDatabasePath())
    await database.execAsync(`${CREATE_NOTES}; PRAGMA user_version = 99`)
    const expectedBytes = readFileSync(getDatabasePath())

    await expect(prepareDatabase(database)).rejects.toThrow(DatabaseTooNewError)

    expect(readFileSync(getDatabasePath()).equals(expectedBytes)).toBe(true)
})
