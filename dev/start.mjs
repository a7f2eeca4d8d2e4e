import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli')
const devDirectory = fileURLToPath(new URL('.', import.meta.url))

const server = spawn(
    process.execPath,
    [expoCliPath, 'start', devDirectory, ...process.argv.slice(2)],
    {
        stdio: 'inherit',
        // The CLI must not contact Expo's servers, download its debugger or write dev/tsconfig.json.
        env: {
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_NO_TYPESCRIPT_SETUP: '1',
            EXPO_UNSTABLE_HEADLESS: '1',
            ...process.env,
        },
    },
)

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal))
server.on('exit', (exitCode) => process.exit(exitCode ?? 1))
