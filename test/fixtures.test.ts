import { copyFileSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { previewReplacedData } from '../src/actions/restorePreview'
import { openContext } from '../src/actions/startup'
import { readUserData, restoreContent } from './backupData'
import { createTestContext } from './context'
import { openTestDatabase } from './fakes/database'
import { createFakeServices } from './fakes/services'
import { setUpDatabasePath } from './temporaryDatabase'

// The fixtures stand for files on users' phones: add one for a new version, and never regenerate one.
const BACKUP_V1 = readFileSync(join(__dirname, 'fixtures/backup-v1.json'), 'utf8')
const DATABASE_V1_PATH = join(__dirname, 'fixtures/database-v1.db')

const { settings, activities, reminders, payRates, dailyTargets, entries } = JSON.parse(BACKUP_V1)
const EXPECTED_DATA = { settings, activities, reminders, payRates, dailyTargets, entries }

const getDatabasePath = setUpDatabasePath()

function openDatabaseFixture() {
    copyFileSync(DATABASE_V1_PATH, getDatabasePath())
    return openContext(createFakeServices(0, openTestDatabase(getDatabasePath())))
}

function listSchemaObjects({ services }) {
    return services.database.getAllAsync('SELECT sql FROM sqlite_schema ORDER BY name', [])
}

it('restores a version 1 backup whole', async () => {
    const context = await createTestContext()

    await restoreContent(context, BACKUP_V1)

    expect(await context.repository.entries.count()).toBe(5)
    expect(await readUserData(context)).toMatchObject(EXPECTED_DATA)
})

describe('a version 1 database', () => {
    it('opens whole', async () => {
        const context = await openDatabaseFixture()

        expect(await readUserData(context)).toMatchObject(EXPECTED_DATA)
    })

    it('still holds the data that its last restore replaced', async () => {
        const context = await openDatabaseFixture()

        const { preview } = await previewReplacedData(context)

        expect(preview.backup.activities).toMatchObject([{ name: 'Work' }])
    })

    it('has the schema of a fresh install once it is opened', async () => {
        const context = await openDatabaseFixture()

        expect(await listSchemaObjects(context)).toEqual(
            await listSchemaObjects(await createTestContext()),
        )
    })
})
