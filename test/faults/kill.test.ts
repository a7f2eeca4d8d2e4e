import { execFile } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createRandom } from '../../dev/demoData/random'
import { openTestDatabase } from '../fakes/database'
import { getChecksum } from './checksum'

const KILL_COUNT = 20
const SCENARIO_TIMEOUT_MS = 300_000

let workDirectory

beforeEach(() => {
    workDirectory = mkdtempSync(path.join(tmpdir(), 'hourmark-kill-'))
})

afterEach(() => {
    rmSync(workDirectory, { recursive: true })
})

function runProcess(...args) {
    const script = path.join(__dirname, 'killedProcess.ts')
    return new Promise((resolve, reject) => {
        execFile(
            process.execPath,
            ['--require', 'tsx/cjs', script, ...args],
            { env: { ...process.env, TZ: 'UTC' } },
            (error, stdout) => {
                if (error && error.signal !== 'SIGKILL') reject(error)
                else
                    resolve({
                        isKilled: error !== null,
                        acknowledgements: stdout
                            .trim()
                            .split('\n')
                            .map((line) => JSON.parse(line)),
                    })
            },
        )
    })
}

/** Distinct seeded indexes. The last statement, which is usually the commit, is always among them. */
function pickKillIndexes(statementCount) {
    if (statementCount < KILL_COUNT)
        throw new Error(`statementCount ${statementCount} is below ${KILL_COUNT}`)
    const random = createRandom(8)
    const indexes = new Set([statementCount - 1])
    while (indexes.size < KILL_COUNT) indexes.add(random.nextInteger(0, statementCount - 1))
    return [...indexes]
}

async function inspectKill(scenarioName, killIndex, completeRun) {
    const databasePath = path.join(workDirectory, `${killIndex}.db`)
    const { isKilled, acknowledgements } = await runProcess(
        scenarioName,
        databasePath,
        String(killIndex),
    )

    const database = openTestDatabase(databasePath)
    const [{ integrity_check: integrity }] = await database.getAllAsync(
        'PRAGMA integrity_check',
        [],
    )
    const checksum = await getChecksum(database)
    database.close()

    // The interrupted step may have committed without being acknowledged.
    const committedStates = completeRun.slice(
        acknowledgements.length - 1,
        acknowledgements.length + 1,
    )
    return {
        killIndex,
        isKilled,
        integrity,
        isConsistent: committedStates.some((state) => state.checksum === checksum),
    }
}

it.each(['clocking', 'firstLaunch', 'upgrade', 'import', 'restore'])(
    'a process killed during %s leaves every acknowledged write and no partial one',
    async (scenarioName) => {
        const { acknowledgements } = await runProcess(
            scenarioName,
            path.join(workDirectory, 'complete.db'),
        )
        const killIndexes = pickKillIndexes(acknowledgements.at(-1).statementCount)

        const outcomes = []
        for (const killIndex of killIndexes)
            outcomes.push(await inspectKill(scenarioName, killIndex, acknowledgements))

        expect(outcomes).toEqual(
            killIndexes.map((killIndex) => ({
                killIndex,
                isKilled: true,
                integrity: 'ok',
                isConsistent: true,
            })),
        )
    },
    SCENARIO_TIMEOUT_MS,
)
