// Usage: killedProcess.ts <scenario> <databasePath> [killIndex]
// With killIndex, the process sends itself SIGKILL just before that statement. Without it, it runs to the end.
import { writeSync } from 'node:fs'
import { openTestDatabase } from '../fakes/database'
import { createFakeServices } from '../fakes/services'
import { getChecksum } from './checksum'
import { KILL_SCENARIOS, SCENARIO_NOW_MS } from './killScenarios'

async function runScenario([scenarioName, databasePath, killIndex]: string[]) {
    const database = openTestDatabase(databasePath)
    // A tiny cache makes an open transaction spill uncommitted pages to the files.
    await database.execAsync('PRAGMA cache_size = 8')
    const steps = await KILL_SCENARIOS[scenarioName](createFakeServices(SCENARIO_NOW_MS, database))
    let statementCount = 0

    async function writeAcknowledgement() {
        database.onStatement = null
        const checksum = await getChecksum(database)
        writeSync(process.stdout.fd, `${JSON.stringify({ statementCount, checksum })}\n`)
    }

    await writeAcknowledgement()
    for (const step of steps) {
        database.onStatement = () => {
            if (statementCount === Number(killIndex)) process.kill(process.pid, 'SIGKILL')
            statementCount += 1
        }
        await step()
        await writeAcknowledgement()
    }
}

void runScenario(process.argv.slice(2))
