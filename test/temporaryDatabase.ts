import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** Gives each test of the calling suite an empty directory. Returns the getter of a database path in it. */
export function setUpDatabasePath(): () => string {
    let directory = ''
    beforeEach(() => {
        directory = mkdtempSync(join(tmpdir(), 'hourmark-'))
    })
    afterEach(() => {
        rmSync(directory, { recursive: true })
    })
    return () => join(directory, 'hourmark.db')
}
